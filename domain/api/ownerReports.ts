import * as z from 'zod';
import {
  createPageSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  paiseSchema,
  timestampSchema,
} from './fields';
import {blockSchema, ownerBookingSchema} from './ownerCalendar';
import type {RouteTable} from './route';
import {turfSchema} from './turfs';

const totalsSchema = z.object({count: z.int(), amount: paiseSchema});

const dashboardSchema = z.object({
  turfs: z.array(
    turfSchema
      .pick({id: true, name: true, status: true, coverPhotoUrl: true})
      .extend({
        /** The turf's current day, which is yesterday's date while its night hours run. */
        gridDate: dateSchema,
        todayBookings: z.array(ownerBookingSchema),
        todayCounterBookings: z.array(blockSchema),
      }),
  ),
  upcoming: z.object({online: totalsSchema, counter: totalsSchema}),
  /** Unpaid counter balances up to the end of today, with the oldest 50 bookings. */
  toCollect: totalsSchema.extend({counterBookings: z.array(blockSchema)}),
  /** The last 14 days, oldest first. */
  takings: z.array(
    z.object({date: dateSchema, online: paiseSchema, counter: paiseSchema}),
  ),
  /** The booked fraction of open pitch time over the last 28 days. An `hour` of 24 or more is after midnight. */
  occupancy: z.array(
    z.object({weekday: z.int(), hour: z.int(), ratio: z.number()}),
  ),
});
export type Dashboard = z.output<typeof dashboardSchema>;

const payoutLineSchema = ownerBookingSchema
  .pick({code: true, turfName: true, start: true, end: true, gridDate: true})
  .extend({
    bookingId: idSchema,
    playerName: z.string().nullable(),
    status: z.enum(['due', 'upcoming', 'paid', 'refunded']),
    paidAmount: paiseSchema,
    refundedAmount: paiseSchema,
    /** `paidAmount - refundedAmount` */
    amount: paiseSchema,
    payout: z
      .object({reference: z.string(), paidAt: timestampSchema})
      .nullable(),
  });
export type PayoutLine = z.output<typeof payoutLineSchema>;

const dateRangeSchema = z.object({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

export const ownerReportRoutes = {
  getDashboard: {
    method: 'get',
    path: '/owner/dashboard',
    access: 'owner',
    summary:
      "Returns today's bookings per turf, upcoming totals, takings and occupancy.",
    response: dashboardSchema,
  },
  listPayouts: {
    method: 'get',
    path: '/owner/payouts',
    access: 'owner',
    summary:
      'Lists online money by booking, latest first, with totals for the inclusive date range. Counter money is totalled separately.',
    query: dateRangeSchema.extend(pageQuerySchema.shape),
    response: createPageSchema(payoutLineSchema).extend({
      due: paiseSchema,
      upcoming: paiseSchema,
      paid: paiseSchema,
      counter: z.object({
        cash: paiseSchema,
        upi: paiseSchema,
        unpaid: paiseSchema,
      }),
    }),
  },
  exportPayouts: {
    method: 'get',
    path: '/owner/payouts.csv',
    access: 'owner',
    summary: 'Exports the payout lines of the date range.',
    query: dateRangeSchema,
    response: z.string(),
    responseType: 'text/csv',
  },
} as const satisfies RouteTable;
