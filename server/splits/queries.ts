import {LIMITS} from '../../domain/rules/limits';
import type {SplitPlayer} from '../../domain/rules/split';
import {DAY_MS} from '../../domain/rules/time';
import type {Database} from '../db/database';
import {JOB_BATCH_SIZE} from '../jobs/job';

export interface SplitRecord {
  bookingId: string;
  organiserId: string;
  token: string;
  upiId: string;
  players: SplitPlayer[];
}

interface SplitDefaults {
  names: string[];
  upiId: string | null;
}

// CROSS JOIN makes SQLite scan the few live splits instead of every booking.
const FROM_SPLITS =
  'FROM splits CROSS JOIN bookings ON bookings.id = booking_id';
const IS_EXPIRED = `end_at <= :now - ${LIMITS.splitLinkDays * DAY_MS}`;

/** An expired split is absent whether or not the job has deleted it. */
function findLiveSplit(
  db: Database,
  column: 'booking_id' | 'token',
  value: string,
  now: number,
): SplitRecord | undefined {
  const row = db.get<Omit<SplitRecord, 'players'> & {players: string}>(
    `SELECT booking_id AS bookingId, organiser_id AS organiserId, token, upi_id AS upiId, players
     ${FROM_SPLITS} WHERE ${column} = :value AND NOT ${IS_EXPIRED}`,
    {value, now},
  );
  return row && {...row, players: JSON.parse(row.players)};
}

export function findSplitByBooking(
  db: Database,
  bookingId: string,
  now: number,
): SplitRecord | undefined {
  return findLiveSplit(db, 'booking_id', bookingId, now);
}

export function findSplitByToken(
  db: Database,
  token: string,
  now: number,
): SplitRecord | undefined {
  return findLiveSplit(db, 'token', token, now);
}

export function upsertSplit(db: Database, split: SplitRecord): void {
  db.run(
    `INSERT INTO splits (booking_id, organiser_id, token, upi_id, players)
     VALUES (:bookingId, :organiserId, :token, :upiId, :players)
     ON CONFLICT (booking_id) DO UPDATE SET upi_id = :upiId, players = :players`,
    {...split, players: JSON.stringify(split.players)},
  );
}

export function deleteSplit(db: Database, bookingId: string): void {
  db.run('DELETE FROM splits WHERE booking_id = ?', bookingId);
}

export function deleteExpiredSplits(db: Database, now: number): number {
  return db.run(
    `DELETE FROM splits
     WHERE booking_id IN (SELECT booking_id ${FROM_SPLITS} WHERE ${IS_EXPIRED} LIMIT ${JOB_BATCH_SIZE})`,
    {now},
  );
}

export function getSplitDefaults(db: Database, userId: string): SplitDefaults {
  const row = db.get<{names: string; upiId: string}>(
    'SELECT names, upi_id AS upiId FROM split_defaults WHERE user_id = ?',
    userId,
  );
  return row
    ? {names: JSON.parse(row.names), upiId: row.upiId}
    : {names: [], upiId: null};
}

export function saveSplitDefaults(
  db: Database,
  userId: string,
  {names, upiId}: SplitDefaults,
): void {
  db.run(
    'REPLACE INTO split_defaults (user_id, upi_id, names) VALUES (?, ?, ?)',
    userId,
    upiId,
    JSON.stringify(names),
  );
}
