import * as z from 'zod';
import {LIMITS} from '../rules/limits';
import {bookingSchema} from './bookings';
import {
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  intervalSchema,
  nameSchema,
  paiseSchema,
  reasonSchema,
  sportCodeSchema,
  timestampSchema,
} from './fields';
import {phoneSchema} from './phone';
import type {RouteTable} from './route';

export const ownerBookingSchema = bookingSchema
  .pick({
    id: true,
    code: true,
    turfId: true,
    pitchId: true,
    pitchName: true,
    sport: true,
    sportLabel: true,
    start: true,
    end: true,
    gridDate: true,
    amount: true,
    status: true,
    cancelledBy: true,
  })
  .extend({
    turfName: z.string(),
    /** Null for a hold that was never confirmed, and after the player's account is erased. */
    player: z.object({name: z.string(), phone: z.string()}).nullable(),
  });
export type OwnerBooking = z.output<typeof ownerBookingSchema>;

const counterAmountSchema = paiseSchema.max(24 * LIMITS.maxPricePerHour);

export const counterFieldsSchema = z.object({
  customerName: nameSchema,
  customerPhone: phoneSchema.nullable(),
  sport: sportCodeSchema,
  amount: counterAmountSchema,
  paidAmount: counterAmountSchema,
  paidMethod: z.enum(['cash', 'upi']).nullable(),
});

const timeRangeSchema = z.object({
  start: timestampSchema,
  end: timestampSchema,
});

/** The client's id for a request. A retry with the same id stores nothing and gets the same response. */
const requestIdSchema = z.guid().optional();

export const blockSchema = z.object({
  id: idSchema,
  turfId: idSchema,
  /** Null, like `pitchName`, when the block covers every pitch. */
  pitchId: idSchema.nullable(),
  pitchName: z.string().nullable(),
  start: timestampSchema,
  end: timestampSchema,
  reason: z.string(),
  /** Set when the block is a counter booking. `seriesId` links its weekly repeats. */
  counter: counterFieldsSchema
    .extend({
      customerPhone: z.string().nullable(),
      sport: z.string().nullable(),
      seriesId: idSchema.nullable(),
    })
    .nullable(),
  /** The whole closure, when this is one of several blocks that it stored. */
  closure: timeRangeSchema.nullable(),
});
export type Block = z.output<typeof blockSchema>;

const counterTargetSchema = intervalSchema.safeExtend({
  id: requestIdSchema,
  sport: sportCodeSchema.optional(),
  pitchId: idSchema.optional(),
  weekCount: z.int().min(1).max(LIMITS.maxRepeatWeeks).default(1),
});

const counterBookingBodySchema = counterTargetSchema.safeExtend({
  ...counterFieldsSchema.partial().shape,
  customerName: nameSchema,
  skipConflicts: z.boolean().default(false),
});

const closureImpactSchema = z.object({
  bookings: z.array(ownerBookingSchema),
  refundAmount: paiseSchema,
  holdCount: z.int(),
  counterBookings: z.array(blockSchema),
});
export type ClosureImpact = z.output<typeof closureImpactSchema>;

const calendarSchema = z.object({
  date: dateSchema,
  /** Includes a removed pitch while it has bookings on this day. */
  pitches: z.array(
    z.object({id: idSchema, name: z.string(), isRemoved: z.boolean()}),
  ),
  /** The day's slots, extended with closed rows to cover bookings outside the opening hours. */
  rows: z.array(timeRangeSchema.extend({isOpen: z.boolean()})),
  /** Confirmed and completed bookings. */
  bookings: z.array(ownerBookingSchema),
  /** Live holds and the added time of pending moves. */
  holds: z.array(timeRangeSchema.extend({pitchId: idSchema})),
  blocks: z.array(blockSchema),
  /** Counter bookings that a closure cancelled, so that the owner can still call the customers. */
  closedCounterBookings: z.array(blockSchema),
});
export type OwnerCalendar = z.output<typeof calendarSchema>;

const blockTargetSchema = intervalSchema.safeExtend({
  pitchId: idSchema.optional(),
});
const blockBodySchema = blockTargetSchema.safeExtend({
  id: requestIdSchema,
  reason: reasonSchema,
});

export const ownerCalendarRoutes = {
  getCalendar: {
    method: 'get',
    path: '/owner/turfs/:id/calendar',
    access: 'owner',
    summary: "Returns one day's bookings, holds and blocks, by pitch.",
    params: idParamsSchema,
    query: z.object({date: dateSchema}),
    response: calendarSchema,
  },
  findOwnerBookings: {
    method: 'get',
    path: '/owner/bookings',
    access: 'owner',
    summary:
      "Finds a booking at the caller's turfs by its code, ignoring case, spaces and hyphens.",
    query: z.object({code: z.string().max(40)}),
    response: createPageSchema(ownerBookingSchema),
  },
  getOwnerBooking: {
    method: 'get',
    path: '/owner/bookings/:id',
    access: 'owner',
    summary:
      "Returns a booking at one of the caller's turfs, with the player's name and phone number.",
    params: idParamsSchema,
    response: ownerBookingSchema,
  },
  createBlock: {
    method: 'post',
    path: '/owner/turfs/:id/blocks',
    access: 'owner',
    summary:
      'Blocks free time. Without `pitchId` it blocks every pitch. A retry with the same `id` returns the same block.',
    params: idParamsSchema,
    body: blockBodySchema,
    response: blockSchema,
    status: 201,
  },
  deleteBlock: {
    method: 'delete',
    path: '/owner/blocks/:id',
    access: 'owner',
    summary:
      'Removes a block or counter booking. `scope=following` also removes its later weekly repeats, and `scope=closure` the other blocks of its closure.',
    params: idParamsSchema,
    query: z.object({
      scope: z.enum(['single', 'following', 'closure']).default('single'),
    }),
  },
  previewCounterBooking: {
    method: 'post',
    path: '/owner/turfs/:id/counter-bookings/preview',
    access: 'owner',
    summary:
      'Lists each week of a counter booking and whether it conflicts. Weeks already stored under `id` do not conflict. Stores nothing.',
    params: idParamsSchema,
    body: counterTargetSchema,
    response: createPageSchema(
      timeRangeSchema.extend({hasConflict: z.boolean()}),
    ),
  },
  createCounterBooking: {
    method: 'post',
    path: '/owner/turfs/:id/counter-bookings',
    access: 'owner',
    summary:
      'Stores a counter booking for `weekCount` weeks. `amount` defaults to the listed price and `paidAmount` applies to the first week. A conflict rejects every week unless `skipConflicts` is set.',
    params: idParamsSchema,
    body: counterBookingBodySchema,
    response: z.object({
      blocks: z.array(blockSchema),
      skipped: z.array(timeRangeSchema),
    }),
    status: 201,
  },
  updateCounterBooking: {
    method: 'patch',
    path: '/owner/counter-bookings/:id',
    access: 'owner',
    summary:
      "Updates one counter booking's time, pitch, sport, customer, price or payment. A move keeps the price unless `amount` is given, and restores a booking that a closure cancelled. `paidMethod` applies to an increase of `paidAmount`; without an increase it corrects the method of the whole amount.",
    params: idParamsSchema,
    body: counterFieldsSchema
      .extend({...intervalSchema.shape, pitchId: idSchema})
      .partial(),
    response: blockSchema,
  },
  previewClosure: {
    method: 'post',
    path: '/owner/turfs/:id/closures/preview',
    access: 'owner',
    summary:
      'Lists who a closure would affect and what it would refund. Stores nothing.',
    params: idParamsSchema,
    body: blockTargetSchema,
    response: closureImpactSchema,
  },
  createClosure: {
    method: 'post',
    path: '/owner/turfs/:id/closures',
    access: 'owner',
    summary:
      'In one transaction, refunds bookings, releases holds, cancels counter bookings and blocks the time. A retry with the same `id` lists the same bookings.',
    params: idParamsSchema,
    body: blockBodySchema,
    response: closureImpactSchema,
    status: 201,
  },
} as const satisfies RouteTable;
