import type {
  Notification,
  notificationRoutes,
} from '../../domain/api/notifications';
import {toIso} from '../../domain/rules/time';
import {createNotFoundError} from '../http/apiError';
import type {Handlers} from '../http/handler';
import {buildPage, mapPage, parseCursor} from '../http/paging';
import {
  countUnreadNotifications,
  findNotification,
  listNotifications,
  markAllNotificationsRead,
  saveNotificationRead,
  type NotificationRow,
} from './queries';

function toNotification(row: NotificationRow): Notification {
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

export const notificationHandlers: Handlers<typeof notificationRoutes> = {
  listNotifications({db, clock}, {caller, query: {cursor, limit}}) {
    const now = clock.now();
    const [beforeSequence] = parseCursor(cursor, [Number.MAX_SAFE_INTEGER]);
    const rows = listNotifications(db, {
      userId: caller.id,
      now,
      beforeSequence,
      limit,
    });
    const page = buildPage(rows, limit, row => [row.sequence]);
    return {
      ...mapPage(page, toNotification),
      unreadCount: countUnreadNotifications(db, caller.id, now),
    };
  },

  updateNotification: ({db}, {caller, params, body}) =>
    db.write(() => {
      const row = findNotification(db, caller.id, params.id);
      if (!row) {
        throw createNotFoundError('Notification', params.id);
      }
      saveNotificationRead(db, row.id, body.read);
      return {...toNotification(row), read: body.read};
    }),

  markAllNotificationsRead: ({db, clock}, {caller}) =>
    db.write(() => markAllNotificationsRead(db, caller.id, clock.now())),
};
