import type {CounterPayment} from '../../domain/rules/counter';
import {DAY_MS, type Interval} from '../../domain/rules/time';
import type {Database} from '../db/database';

export interface NewBlock extends Interval, CounterPayment {
  id: string;
  turfId: string;
  pitchId: string | null;
  gridDay: number;
  reason: string;
  /** Null for a block that is not a counter booking. */
  customerName: string | null;
  customerPhone: string | null;
  sport: string | null;
  seriesId: string | null;
}

/** A whole block, however many rows store it. */
export interface BlockRecord extends NewBlock {
  pitchName: string | null;
  /** 1 when the series has another block. */
  isRepeated: number;
  otherMethodAmount: number;
  cancelledAt: number | null;
  closureStart: number | null;
  closureEnd: number | null;
}

/** Selects, in start order, the blocks whose ids the SQL `idQuery` yields. */
export function buildBlocksQuery(idQuery: string): string {
  return `
    SELECT k.id, k.turf_id AS turfId, k.pitch_id AS pitchId, pitches.name AS pitchName, min(k.start_at) AS start,
           max(k.end_at) AS end, min(k.grid_day) AS gridDay, k.reason, k.customer_name AS customerName,
           k.customer_phone AS customerPhone, k.sport, k.amount, k.paid_amount AS paidAmount,
           k.paid_method AS paidMethod, k.other_method_amount AS otherMethodAmount, k.series_id AS seriesId,
           k.cancelled_at AS cancelledAt, closures.start_at AS closureStart, closures.end_at AS closureEnd,
           EXISTS (SELECT 1 FROM blocks WHERE series_id = k.series_id AND turf_id = k.turf_id AND id <> k.id)
             AS isRepeated
    FROM blocks k LEFT JOIN pitches ON pitches.turf_id = k.turf_id AND pitches.id = k.pitch_id
    LEFT JOIN closures ON closures.turf_id = k.turf_id AND closures.id = k.series_id
    WHERE k.id IN (${idQuery})
    GROUP BY k.id ORDER BY start, pitches.sort_index`;
}

export function findBlock(
  db: Database,
  blockId: string,
): BlockRecord | undefined {
  return db.get(buildBlocksQuery('?'), blockId);
}

/** Blocks and counter bookings that reserve time in the interval. */
export function listOverlappingBlocks(
  db: Database,
  turfId: string,
  {start, end}: Interval,
): BlockRecord[] {
  return db.all(
    buildBlocksQuery(
      `SELECT id FROM blocks
       WHERE turf_id = :turfId AND start_at > :start - ${DAY_MS} AND start_at < :end AND end_at > :start
         AND cancelled_at IS NULL`,
    ),
    {turfId, start, end},
  );
}

export function isActiveCounterBooking(block: BlockRecord): boolean {
  return block.customerName !== null && block.cancelledAt === null;
}

export function listUnfinishedCounterBookings(
  db: Database,
  turfId: string,
  now: number,
): BlockRecord[] {
  const future = {start: now, end: Number.MAX_SAFE_INTEGER};
  return listOverlappingBlocks(db, turfId, future).filter(
    isActiveCounterBooking,
  );
}

/** Blocks and counter bookings, cancelled ones included, with a row that counts towards `gridDay`. */
export function listDayBlocks(
  db: Database,
  turfId: string,
  gridDay: number,
): BlockRecord[] {
  return db.all(
    buildBlocksQuery(
      `SELECT id FROM blocks
       WHERE turf_id = :turfId AND start_at BETWEEN :gridDay AND :gridDay + ${2 * DAY_MS} AND grid_day = :gridDay`,
    ),
    {turfId, gridDay},
  );
}

export function listSeriesBlocks(
  db: Database,
  turfId: string,
  seriesId: string,
): BlockRecord[] {
  return db.all(
    buildBlocksQuery(
      'SELECT id FROM blocks WHERE series_id = ? AND turf_id = ?',
    ),
    seriesId,
    turfId,
  );
}

export function insertBlockRow(db: Database, row: NewBlock, now: number): void {
  db.run(
    `INSERT INTO blocks (id, turf_id, pitch_id, start_at, end_at, grid_day, reason, customer_name, customer_phone,
                         sport, amount, paid_amount, paid_method, series_id, updated_at)
     VALUES (:id, :turfId, :pitchId, :start, :end, :gridDay, :reason, :customerName, :customerPhone,
             :sport, :amount, :paidAmount, :paidMethod, :seriesId, :now)`,
    {...row, now},
  );
}

export function saveCounterFields(
  db: Database,
  booking: BlockRecord,
  now: number,
): void {
  db.run(
    `UPDATE blocks SET customer_name = :customerName, customer_phone = :customerPhone, sport = :sport,
                       amount = :amount, paid_amount = :paidAmount, paid_method = :paidMethod,
                       other_method_amount = :otherMethodAmount, updated_at = :now
     WHERE id = :id`,
    {...booking, now},
  );
}

/** Also restores a booking that a closure cancelled. The database rejects an overlap. */
export function saveCounterSchedule(
  db: Database,
  booking: BlockRecord,
  now: number,
): void {
  db.run(
    `UPDATE blocks SET pitch_id = :pitchId, start_at = :start, end_at = :end, grid_day = :gridDay,
                       cancelled_at = NULL, updated_at = :now
     WHERE id = :id`,
    {...booking, now},
  );
}

export function saveCounterCancellation(
  db: Database,
  blockId: string,
  now: number,
): void {
  db.run(
    'UPDATE blocks SET cancelled_at = :now, updated_at = :now WHERE id = :blockId',
    {blockId, now},
  );
}

export function deleteBlockRows(db: Database, blockId: string): void {
  db.run('DELETE FROM blocks WHERE id = ?', blockId);
}

export function deleteLaterRepeats(db: Database, block: BlockRecord): void {
  db.run(
    'DELETE FROM blocks WHERE series_id = :seriesId AND turf_id = :turfId AND start_at > :start',
    block,
  );
}

export function deleteClosureBlocks(db: Database, block: BlockRecord): void {
  db.run(
    'DELETE FROM blocks WHERE series_id = :seriesId AND turf_id = :turfId AND customer_name IS NULL',
    block,
  );
}
