import type {Database} from '../db/database';
import type {BookingRecord, BookingSchedule, NewHold} from './queries';

export function insertHold(db: Database, hold: NewHold): void {
  db.run(
    `INSERT INTO bookings (id, code, turf_id, pitch_id, player_id, sport, start_at, end_at, grid_day, amount,
                           status, hold_expires_at, cancel_window_hours, reminder_minutes, created_at, updated_at)
     VALUES (:id, :code, :turfId, :pitchId, :playerId, :sport, :start, :end, :gridDay, :amount,
             'held', :holdExpiresAt, :cancelWindowHours, :reminderMinutes, :createdAt, :createdAt)`,
    hold,
  );
}

export function saveBookingStatus(
  db: Database,
  {id, status}: Pick<BookingRecord, 'id' | 'status'>,
  now: number,
): void {
  db.run(
    'UPDATE bookings SET status = ?, updated_at = ? WHERE id = ?',
    status,
    now,
    id,
  );
}

export function saveConfirmation(
  db: Database,
  change: {id: string; remindAt: number | null; now: number},
): void {
  db.run(
    `UPDATE bookings SET status = 'confirmed', confirmed_at = :now, remind_at = :remindAt, updated_at = :now
     WHERE id = :id`,
    change,
  );
}

export function saveCancellation(
  db: Database,
  change: Pick<BookingRecord, 'id' | 'cancelledBy' | 'cancelReason'> & {
    now: number;
  },
): void {
  db.run(
    `UPDATE bookings SET status = 'cancelled', cancelled_by = :cancelledBy, cancel_reason = :cancelReason,
                         remind_at = NULL, updated_at = :now
     WHERE id = :id`,
    change,
  );
}

export function saveSchedule(
  db: Database,
  change: BookingSchedule & {id: string; remindAt: number | null; now: number},
): void {
  db.run(
    `UPDATE bookings SET pitch_id = :pitchId, start_at = :start, end_at = :end, grid_day = :gridDay,
                         amount = :amount, remind_at = :remindAt, updated_at = :now
     WHERE id = :id`,
    change,
  );
}

export function saveReminder(
  db: Database,
  change: {id: string; reminderMinutes: number | null; remindAt: number | null},
): void {
  db.run(
    'UPDATE bookings SET reminder_minutes = :reminderMinutes, remind_at = :remindAt WHERE id = :id',
    change,
  );
}
