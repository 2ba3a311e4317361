import * as z from 'zod';
import {calculateHmac, isEqualInConstantTime} from '../auth/hmac';
import type {GatewayEvent, PaymentGateway} from './gateway';
import {secureUrlSchema} from './secureUrl';
import {
  VendorStatusError,
  sendVendorRequest,
  type VendorEndpoint,
} from './vendorRequest';

const REJECTION_STATUSES = [400, 422];

const gatewayIdSchema = z.string().min(1);
const amountSchema = z.int().min(0);
const orderSchema = z.object({
  id: gatewayIdSchema,
  checkoutUrl: secureUrlSchema,
});
const orderLookupSchema = z.object({
  payments: z.array(
    z.object({
      id: gatewayIdSchema,
      status: z.enum(['succeeded', 'failed']),
      amount: amountSchema,
    }),
  ),
});
const refundSchema = z.object({
  status: z.enum(['pending', 'processed', 'failed']),
});
const eventSchema = z.union([
  z.object({
    type: z.enum(['payment.succeeded', 'payment.failed']),
    orderId: gatewayIdSchema,
    paymentId: gatewayIdSchema,
    reference: z.string().nullish(),
    amount: amountSchema,
  }),
  z.object({
    type: z.enum(['refund.processed', 'refund.failed']),
    reference: z.string(),
  }),
]);

function parseEvent(rawBody: Buffer): GatewayEvent {
  let event: z.output<typeof eventSchema>;
  try {
    event = eventSchema.parse(JSON.parse(rawBody.toString()));
  } catch {
    return {kind: 'ignored'};
  }
  if (!('orderId' in event)) {
    return {
      kind: 'refund',
      reference: event.reference,
      outcome: event.type === 'refund.processed' ? 'processed' : 'failed',
    };
  }
  return {
    kind: 'payment',
    orderId: event.orderId,
    reference: event.reference ?? null,
    attempt: {
      id: event.paymentId,
      status: event.type === 'payment.succeeded' ? 'succeeded' : 'failed',
      amount: event.amount,
    },
  };
}

export function createHttpGateway({
  url,
  key,
  webhookSecret,
}: VendorEndpoint & {webhookSecret: string}): PaymentGateway {
  async function callGateway<Body extends {reference: string}>(
    path: string,
    body?: Body,
  ): Promise<unknown> {
    const endpoint = {url: url.replace(/\/$/, '') + path, key};
    return JSON.parse(
      await sendVendorRequest(endpoint, {
        body,
        idempotencyKey: body?.reference,
      }),
    );
  }

  return {
    async createOrder(order) {
      return orderSchema.parse(
        await callGateway('/orders', {...order, currency: 'INR'}),
      );
    },

    async listOrderAttempts(orderId) {
      return orderLookupSchema.parse(
        await callGateway(`/orders/${encodeURIComponent(orderId)}`),
      ).payments;
    },

    async requestRefund(refund) {
      try {
        return refundSchema.parse(await callGateway('/refunds', refund)).status;
      } catch (error) {
        if (
          error instanceof VendorStatusError &&
          REJECTION_STATUSES.includes(error.responseStatus)
        ) {
          return 'rejected';
        }
        throw error;
      }
    },

    parseWebhook(rawBody, headers) {
      const signature = String(headers['x-gateway-signature']).toLowerCase();
      return isEqualInConstantTime(
        signature,
        calculateHmac(webhookSecret, rawBody),
      )
        ? parseEvent(rawBody)
        : {kind: 'unverified'};
    },
  };
}
