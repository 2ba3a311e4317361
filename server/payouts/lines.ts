import type {Page, PageQuery} from '../../domain/api/fields';
import type {PayoutLine} from '../../domain/api/ownerReports';
import {toIso, toIsoRange, toIstDate} from '../../domain/rules/time';
import type {Database} from '../db/database';
import {buildPage, mapPage, parseCursor} from '../http/paging';
import {
  listPayoutLines,
  type PayoutFilter,
  type PayoutLineRecord,
} from './queries';

function toPayoutLine(record: PayoutLineRecord): PayoutLine {
  const {payoutReference, paidOutAt, paidAmount, refundedAmount} = record;
  return {
    bookingId: record.bookingId,
    code: record.code,
    turfName: record.turfName,
    playerName: record.playerName,
    gridDate: toIstDate(record.gridDay),
    status: record.status,
    paidAmount,
    refundedAmount,
    amount: paidAmount - refundedAmount,
    payout:
      payoutReference === null || paidOutAt === null
        ? null
        : {reference: payoutReference, paidAt: toIso(paidOutAt)},
    ...toIsoRange(record),
  };
}

export function getPayoutPage(
  db: Database,
  filter: PayoutFilter,
  {cursor, limit}: PageQuery,
): Page<PayoutLine> {
  const [cursorStart, cursorRowNumber] = parseCursor<[number, number]>(cursor, [
    Number.MAX_SAFE_INTEGER,
    0,
  ]);
  const records = listPayoutLines(db, {
    ...filter,
    cursorStart,
    cursorRowNumber,
    limit,
  });
  return mapPage(
    buildPage(records, limit, ({start, rowNumber}) => [start, rowNumber]),
    toPayoutLine,
  );
}
