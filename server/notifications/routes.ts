import type {notificationRoutes} from '../../domain/api/notifications';
import {createNotFoundError} from '../http/apiError';
import type {Handlers} from '../http/handler';
import {buildPage, mapPage, parseCursor} from '../http/paging';
import {
  countUnreadNotifications,
  findNotification,
  listNotifications,
  markAllNotificationsRead,
  saveNotificationRead,
} from './queries';
import {toNotificationResponse} from './response';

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
      ...mapPage(page, toNotificationResponse),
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
      return {...toNotificationResponse(row), read: body.read};
    }),

  markAllNotificationsRead: ({db, clock}, {caller}) =>
    db.write(() => markAllNotificationsRead(db, caller.id, clock.now())),
};
