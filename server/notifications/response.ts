import type {Notification} from '../../domain/api/notifications';
import {toIso} from '../../domain/rules/time';
import type {NotificationRow} from './queries';

export function toNotificationResponse(row: NotificationRow): Notification {
  const {id, userId, type, audience, bookingId, title, body} = row;
  const slot = row.slot === null ? null : JSON.parse(row.slot);
  return {
    id,
    userId,
    type,
    audience,
    bookingId,
    slot,
    title,
    body,
    read: row.read === 1,
    sendAt: toIso(row.sendAt),
  };
}
