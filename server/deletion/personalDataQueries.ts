// Personal data that the foreign keys on `users` do not reach.
import {CANCEL_REASON_PREFIX} from '../bookings/messages';
import type {Database} from '../db/database';

const ERASED_CUSTOMER_NAME = 'Deleted customer';

/** An owner's free text can name the owner or the player, so erasing either clears it. */
const HAS_REASON_INVOLVING_USER = `
  b.cancel_reason IS NOT NULL
  AND (b.player_id = :userId OR b.turf_id IN (SELECT id FROM turfs WHERE owner_id = :userId))`;

export function eraseNotificationReasons(db: Database, userId: string): void {
  db.run(
    `UPDATE notifications SET body = replace(body, :prefix || b.cancel_reason, '')
     FROM bookings b WHERE user_id = b.player_id AND booking_id = b.id AND ${HAS_REASON_INVOLVING_USER}`,
    {userId, prefix: CANCEL_REASON_PREFIX},
  );
}

export function eraseSmsReasons(db: Database, userId: string): void {
  db.run(
    `UPDATE sms_outbox SET text = substr(text, 1, instr(text, :prefix || b.cancel_reason) - 1)
     FROM bookings b
     WHERE user_id = b.player_id AND instr(text, :prefix || b.cancel_reason) AND ${HAS_REASON_INVOLVING_USER}`,
    {userId, prefix: CANCEL_REASON_PREFIX},
  );
}

export function eraseBookingReasons(db: Database, userId: string): void {
  db.run(
    `UPDATE bookings AS b SET cancel_reason = NULL WHERE ${HAS_REASON_INVOLVING_USER}`,
    {userId},
  );
}

export function eraseTurfContactAndPhotos(db: Database, turfId: string): void {
  db.run(
    "UPDATE turfs SET contact_phone = NULL, photo_ids = '[]' WHERE id = ?",
    turfId,
  );
}

export function anonymiseTurfBlocks(db: Database, turfId: string): void {
  db.run(
    `UPDATE blocks SET reason = '', customer_phone = NULL, customer_name = iif(customer_name IS NULL, NULL, ?)
     WHERE turf_id = ?`,
    ERASED_CUSTOMER_NAME,
    turfId,
  );
}

export function anonymiseCounterBookings(db: Database, userId: string): void {
  db.run(
    `UPDATE blocks SET customer_phone = NULL, customer_name = ?
     WHERE customer_phone = (SELECT phone FROM users WHERE id = ?)`,
    ERASED_CUSTOMER_NAME,
    userId,
  );
}

/** Foreign keys delete the user's personal rows, and detach their bookings and reviews. */
export function deleteUser(db: Database, userId: string): void {
  db.run('DELETE FROM users WHERE id = ?', userId);
}
