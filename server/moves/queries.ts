import type {BookingSchedule} from '../bookings/queries';
import type {Database} from '../db/database';
import {JOB_BATCH_SIZE} from '../jobs/job';

interface Move extends BookingSchedule {
  id: string;
  holdExpiresAt: number;
}

type LiveMove = Move & {pitchName: string};

export function findLiveMove(
  db: Database,
  bookingId: string,
  now: number,
): LiveMove | undefined {
  return db.get(
    `SELECT m.id, m.pitch_id AS pitchId, pitches.name AS pitchName, m.start_at AS start, m.end_at AS end,
            m.grid_day AS gridDay, m.amount, m.hold_expires_at AS holdExpiresAt
     FROM booking_moves m
     JOIN bookings ON bookings.id = m.booking_id
     JOIN pitches ON pitches.turf_id = bookings.turf_id AND pitches.id = m.pitch_id
     WHERE m.booking_id = ? AND m.status = 'pending' AND m.hold_expires_at > ?`,
    bookingId,
    now,
  );
}

export function listExpiredMoves(
  db: Database,
  now: number,
): {bookingId: string}[] {
  return db.all(
    `SELECT booking_id AS bookingId FROM booking_moves
     WHERE status = 'pending' AND hold_expires_at <= ? LIMIT ${JOB_BATCH_SIZE}`,
    now,
  );
}

export function insertMove(
  db: Database,
  move: Move & {bookingId: string; playerId: string; now: number},
): void {
  db.run(
    `INSERT INTO booking_moves (id, booking_id, player_id, pitch_id, start_at, end_at, grid_day, amount,
                                status, hold_expires_at, created_at)
     VALUES (:id, :bookingId, :playerId, :pitchId, :start, :end, :gridDay, :amount, 'pending', :holdExpiresAt, :now)`,
    move,
  );
}

export function markMoveApplied(db: Database, moveId: string): void {
  db.run("UPDATE booking_moves SET status = 'applied' WHERE id = ?", moveId);
}

export function voidPendingMove(db: Database, bookingId: string): void {
  db.run(
    "UPDATE booking_moves SET status = 'void' WHERE booking_id = ? AND status = 'pending'",
    bookingId,
  );
}

/** Leaves a move that has an order, because the player may be paying it. */
export function voidMoveWithoutOrder(db: Database, moveId: string): void {
  db.run(
    `UPDATE booking_moves SET status = 'void'
     WHERE id = ? AND status = 'pending' AND NOT EXISTS (
       SELECT 1 FROM payments
       WHERE booking_id = booking_moves.booking_id AND move_id = booking_moves.id AND gateway_order_id IS NOT NULL)`,
    moveId,
  );
}
