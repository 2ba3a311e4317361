import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {stringify, type Options} from 'csv-stringify/sync';
import type {PayoutLine} from '../../domain/api/ownerReports';
import {PAISE_PER_RUPEE} from '../../domain/rules/price';
import {toIstClock, toIstDate} from '../../domain/rules/time';
import type {Database} from '../db/database';
import {getPayoutPage} from './lines';
import type {PayoutFilter} from './queries';

const PAGE_SIZE = 50;

// `quoted_string` keeps a name in one cell in spreadsheets that also split at semicolons.
const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_string: true,
};

const STATUS_LABELS: Record<PayoutLine['status'], string> = {
  due: 'Due',
  upcoming: 'Upcoming',
  paid: 'Paid',
  refunded: 'Refunded',
};

function formatIstDateTime(timestamp: string): string {
  const instant = Date.parse(timestamp);
  return `${toIstDate(instant)} ${toIstClock(instant)}`;
}

/** Adds an apostrophe to text such as `2345E678` or `004217`, which a spreadsheet would turn into a number. */
function escapeNumericText(text: string): string {
  return /^\d+(e\d+)?$/i.test(text) ? `'${text}` : text;
}

const COLUMNS: Record<string, (line: PayoutLine) => string | number | null> = {
  Day: line => line.gridDate,
  'Start (IST)': line => formatIstDateTime(line.start),
  'End (IST)': line => formatIstDateTime(line.end),
  Turf: line => escapeNumericText(line.turfName),
  'Booking code': line => escapeNumericText(line.code),
  Player: line => line.playerName && escapeNumericText(line.playerName),
  Status: line => STATUS_LABELS[line.status],
  'Paid (₹)': line => line.paidAmount / PAISE_PER_RUPEE,
  'Refunded (₹)': line => line.refundedAmount / PAISE_PER_RUPEE,
  'Amount (₹)': line => line.amount / PAISE_PER_RUPEE,
  'Payout reference': ({payout}) =>
    payout && escapeNumericText(payout.reference),
  'Paid out (IST)': ({payout}) => payout && formatIstDateTime(payout.paidAt),
};

/** The file in chunks. It pauses after each one, so that a long export does not delay other requests. */
export async function* iteratePayoutsCsv(
  db: Database,
  filter: PayoutFilter,
): AsyncGenerator<string> {
  yield stringify([Object.keys(COLUMNS)], {...CSV_OPTIONS, bom: true});
  let cursor: string | undefined;
  do {
    const page = getPayoutPage(db, filter, {cursor, limit: PAGE_SIZE});
    const rows = page.items.map(line =>
      Object.values(COLUMNS).map(getCell => getCell(line)),
    );
    yield stringify(rows, CSV_OPTIONS);
    cursor = page.nextCursor ?? undefined;
    await yieldToEventLoop();
  } while (cursor);
}
