import type {Page, PageQuery} from '../../domain/api/fields';
import type {PayoutLine} from '../../domain/api/ownerReports';
import type {Database} from '../db/database';
import {buildPage, mapPage, parseCursor} from '../http/paging';
import {listPayoutLines, type PayoutFilter} from './queries';
import {toPayoutLineResponse} from './response';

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
    toPayoutLineResponse,
  );
}
