import {randomUUID} from 'node:crypto';
import type {Notification} from '../../domain/api/notifications';
import type {Database} from '../db/database';

export type NewNotification = Omit<Notification, 'id' | 'read' | 'sendAt'>;

export interface NotificationRow extends Omit<
  Notification,
  'slot' | 'read' | 'sendAt'
> {
  sequence: number;
  slot: string | null;
  read: number;
  sendAt: number;
}

const SELECT_NOTIFICATIONS = `
  SELECT sequence, id, user_id AS userId, type, audience, booking_id AS bookingId, slot, title, body,
         is_read AS read, send_at AS sendAt
  FROM notifications`;

export function insertNotification(
  db: Database,
  notification: NewNotification,
  sendAt: number,
): void {
  db.run(
    `INSERT INTO notifications (id, user_id, type, audience, booking_id, slot, title, body, send_at)
     VALUES (:id, :userId, :type, :audience, :bookingId, :slot, :title, :body, :sendAt)`,
    {
      ...notification,
      id: randomUUID(),
      slot: notification.slot && JSON.stringify(notification.slot),
      sendAt,
    },
  );
}

export function listNotifications(
  db: Database,
  filter: {userId: string; now: number; beforeSequence: number; limit: number},
): NotificationRow[] {
  return db.all(
    `${SELECT_NOTIFICATIONS} WHERE user_id = :userId AND sequence < :beforeSequence AND send_at <= :now
     ORDER BY sequence DESC LIMIT :limit + 1`,
    filter,
  );
}

export function findNotification(
  db: Database,
  userId: string,
  notificationId: string,
): NotificationRow | undefined {
  return db.get(
    `${SELECT_NOTIFICATIONS} WHERE id = ? AND user_id = ?`,
    notificationId,
    userId,
  );
}

export function countUnreadNotifications(
  db: Database,
  userId: string,
  now: number,
): number {
  return db.getNumber(
    'SELECT count(*) FROM notifications WHERE user_id = ? AND is_read = 0 AND send_at <= ?',
    userId,
    now,
  );
}

export function saveNotificationRead(
  db: Database,
  notificationId: string,
  isRead: boolean,
): void {
  db.run(
    'UPDATE notifications SET is_read = ? WHERE id = ?',
    Number(isRead),
    notificationId,
  );
}

export function markAllNotificationsRead(
  db: Database,
  userId: string,
  now: number,
): void {
  db.run(
    'UPDATE notifications SET is_read = 1 WHERE user_id = ? AND is_read = 0 AND send_at <= ?',
    userId,
    now,
  );
}
