import type {PayoutLine} from '../../domain/api/ownerReports';
import {toIso, toIsoRange, toIstDate} from '../../domain/rules/time';
import type {PayoutLineRecord} from './queries';

export function toPayoutLineResponse(record: PayoutLineRecord): PayoutLine {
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
