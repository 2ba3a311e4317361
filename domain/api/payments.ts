import * as z from 'zod';
import {idParamsSchema, idSchema, paiseSchema, timestampSchema} from './fields';
import type {RouteTable} from './route';

export const paymentSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  gatewayOrderId: z.string().nullable(),
  amount: paiseSchema,
  status: z.enum(['created', 'success', 'failed', 'refunded']),
  refundAmount: paiseSchema.nullable(),
  /** Increases with each failed attempt, so that a client can tell a new failure from an old one. */
  failedAttemptCount: z.int(),
  updatedAt: timestampSchema,
});
export type Payment = z.output<typeof paymentSchema>;

export const refundSchema = z.object({
  id: idSchema,
  amount: paiseSchema,
  reason: z.enum([
    'cancelled',
    'cheaper_move',
    'duplicate_payment',
    'wrong_amount',
    'slot_unavailable',
    'unconfirmed_payment',
  ]),
  /** `failed`: the gateway rejected it, and it waits for the operator. */
  status: z.enum(['pending', 'processed', 'failed']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Refund = z.output<typeof refundSchema>;

/** The gateway sends the player to `returnUrl` when the checkout page is done. */
export const checkoutOrderSchema = z.object({
  orderId: z.string(),
  checkoutUrl: z.string(),
  returnUrl: z.string(),
});
export type CheckoutOrder = z.output<typeof checkoutOrderSchema>;

export const paymentRoutes = {
  payBooking: {
    method: 'post',
    path: '/bookings/:id/pay',
    access: 'user',
    summary:
      'Returns the gateway order of a live hold or a pending move. Repeating the call returns the same order.',
    params: idParamsSchema,
    response: checkoutOrderSchema,
  },
  receivePaymentEvent: {
    method: 'post',
    path: '/webhooks/payments',
    access: 'public',
    summary:
      "The gateway's webhook. `X-Gateway-Signature` is the hex HMAC-SHA256 of the raw body.",
    bodyFormat: 'raw',
    response: z.object({received: z.literal(true)}),
  },
} as const satisfies RouteTable;
