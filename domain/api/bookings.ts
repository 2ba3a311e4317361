import * as z from 'zod';
import {BOOKING_STATUSES} from '../rules/booking';
import {LIMITS} from '../rules/limits';
import {
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  intervalSchema,
  pageQuerySchema,
  paiseSchema,
  reasonSchema,
  sportCodeSchema,
  timestampSchema,
} from './fields';
import {checkoutOrderSchema, paymentSchema, refundSchema} from './payments';
import {reviewSchema} from './reviews';
import type {RouteTable} from './route';
import {turfSchema} from './turfs';

const pendingMoveSchema = z.object({
  start: timestampSchema,
  end: timestampSchema,
  pitchId: idSchema,
  pitchName: z.string(),
  /** The price of the new time. The player pays this less the booking's `amount`. */
  amount: paiseSchema,
  holdExpiresAt: timestampSchema,
  payment: paymentSchema.nullable(),
});

export const bookingSchema = z.object({
  id: idSchema,
  code: z.string(),
  turfId: idSchema,
  playerId: idSchema.nullable(),
  sport: z.string(),
  sportLabel: z.string(),
  start: timestampSchema,
  end: timestampSchema,
  gridDate: dateSchema,
  amount: paiseSchema,
  status: z.enum(BOOKING_STATUSES),
  holdExpiresAt: timestampSchema,
  paymentId: idSchema.nullable(),
  /** Null for a hold that was never confirmed. */
  confirmedAt: timestampSchema.nullable(),
  cancelledBy: z.enum(['player', 'owner', 'operator']).nullable(),
  cancelReason: z.string().nullable(),
  createdAt: timestampSchema,
  turf: turfSchema.pick({
    id: true,
    name: true,
    address: true,
    city: true,
    lat: true,
    lng: true,
    coverPhotoUrl: true,
    contactPhone: true,
    status: true,
  }),
  pitchId: idSchema,
  pitchName: z.string(),
  cancelWindowHours: z.int(),
  cancellableUntil: timestampSchema,
  reminderMinutes: z.int().nullable(),
  payment: paymentSchema.nullable(),
  refunds: z.array(refundSchema),
  pendingMove: pendingMoveSchema.nullable(),
  review: reviewSchema.nullable(),
});
export type Booking = z.output<typeof bookingSchema>;

const runSchema = intervalSchema.safeExtend({pitchId: idSchema.optional()});

export const bookingRoutes = {
  createHold: {
    method: 'post',
    path: '/bookings',
    access: 'user',
    summary:
      'Holds a run of slots for 10 minutes. A retry with the same `id` returns the same booking.',
    body: runSchema.safeExtend({
      id: z.guid().optional(),
      turfId: idSchema,
      sport: sportCodeSchema,
    }),
    response: bookingSchema,
    status: 201,
  },
  listBookings: {
    method: 'get',
    path: '/bookings',
    access: 'user',
    summary:
      '`upcoming` lists live holds and confirmed bookings, soonest first. `past` lists the others that have a successful payment, latest first. Without `scope`, lists every booking, latest first.',
    query: pageQuerySchema.extend({
      scope: z.enum(['upcoming', 'past']).optional(),
    }),
    response: createPageSchema(bookingSchema),
  },
  getBooking: {
    method: 'get',
    path: '/bookings/:id',
    access: 'user',
    summary: "Returns the caller's booking.",
    params: idParamsSchema,
    response: bookingSchema,
  },
  updateBooking: {
    method: 'patch',
    path: '/bookings/:id',
    access: 'user',
    summary:
      'Sets how long before the start the reminder is sent. Null turns it off.',
    params: idParamsSchema,
    body: z.object({
      reminderMinutes: z.int().min(1).max(LIMITS.maxReminderMinutes).nullable(),
    }),
    response: bookingSchema,
  },
  cancelBooking: {
    method: 'post',
    path: '/bookings/:id/cancel',
    access: 'user',
    summary:
      "Releases a hold, or cancels with a full refund: the player until the deadline, the turf's owner until completion. With `onlyIfHeld`, a confirmed booking is returned unchanged.",
    params: idParamsSchema,
    body: z.object({
      reason: reasonSchema.optional(),
      onlyIfHeld: z.boolean().optional(),
    }),
    response: bookingSchema,
  },
  moveBooking: {
    method: 'post',
    path: '/bookings/:id/move',
    access: 'user',
    summary:
      'Moves a confirmed booking within its turf. A lower price refunds the difference. A higher price holds the added time and returns an order; the webhook completes the move.',
    params: idParamsSchema,
    body: runSchema,
    response: bookingSchema.extend(checkoutOrderSchema.partial().shape),
  },
  discardMove: {
    method: 'delete',
    path: '/bookings/:id/move',
    access: 'user',
    summary: 'Voids the pending move, if any, and keeps the booking.',
    params: idParamsSchema,
    response: bookingSchema,
  },
} as const satisfies RouteTable;
