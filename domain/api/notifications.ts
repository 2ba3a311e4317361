import * as z from 'zod';
import {
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './fields';
import type {RouteTable} from './route';

const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum(['confirmation', 'reminder', 'cancellation', 'update']),
  /** The role in which the user receives it, which decides the screen that it opens. */
  audience: z.enum(['player', 'owner']),
  bookingId: idSchema.nullable(),
  /** The run that a slot alert found free. */
  slot: z
    .object({
      turfId: idSchema,
      sport: z.string(),
      start: timestampSchema,
      end: timestampSchema,
      gridDate: dateSchema,
    })
    .nullable(),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  sendAt: timestampSchema,
});
export type Notification = z.output<typeof notificationSchema>;

export const notificationRoutes = {
  listNotifications: {
    method: 'get',
    path: '/notifications',
    access: 'user',
    summary: 'Lists notifications whose `sendAt` has passed, newest first.',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema).extend({
      unreadCount: z.int(),
    }),
  },
  updateNotification: {
    method: 'patch',
    path: '/notifications/:id',
    access: 'user',
    summary: 'Marks a notification read or unread.',
    params: idParamsSchema,
    body: z.object({read: z.boolean()}),
    response: notificationSchema,
  },
  markAllNotificationsRead: {
    method: 'post',
    path: '/notifications/read-all',
    access: 'user',
    summary: 'Marks every notification read.',
  },
} as const satisfies RouteTable;
