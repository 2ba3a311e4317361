import express, {type Request, type Response, type Router} from 'express';
import * as z from 'zod';
import {createVendorGuard, type VendorMode} from '../loopback';
import {
  createOrder,
  createRefund,
  GatewayError,
  getById,
  listPayments,
} from './ledger';
import type {Ledger, Refund} from './state';

const MIN_AMOUNT_PAISE = 100;

/** `dropResponse` processes the request, then closes the connection without a response. */
export type GatewayMode = VendorMode | 'dropResponse';

export interface GatewayBehaviour {
  mode: GatewayMode;
  refundOutcome: Refund['status'];
}

const writeSchema = z.object({
  idempotencyKey: z.string().min(1),
  amount: z.int().min(MIN_AMOUNT_PAISE),
  reference: z.string().min(1),
});
const orderSchema = writeSchema.extend({
  currency: z.literal('INR'),
  returnUrl: z.url(),
});
const refundSchema = writeSchema.extend({paymentId: z.string()});

function parseWrite<Output>(
  schema: z.ZodType<Output>,
  request: Request,
): Output {
  const result = schema.safeParse({
    ...request.body,
    idempotencyKey: request.get('idempotency-key'),
  });
  if (!result.success) {
    throw new GatewayError(400, z.prettifyError(result.error));
  }
  return result.data;
}

/** The routes that a merchant's server calls. */
export function createApiRouter(
  key: string,
  ledger: Ledger,
  behaviour: GatewayBehaviour,
): Router {
  function sendReply(response: Response, body: object): void {
    if (behaviour.mode === 'dropResponse') {
      response.destroy();
    } else {
      response.json(body);
    }
  }

  const router = express.Router();
  router.use(
    createVendorGuard(key, () => behaviour.mode),
    express.json(),
  );

  router.post('/orders', (request, response) => {
    const {id} = createOrder(ledger, parseWrite(orderSchema, request));
    sendReply(response, {
      id,
      checkoutUrl: `http://${request.host}/checkout/${id}`,
    });
  });

  router.get('/orders/:id', (request, response) => {
    const {id} = getById(ledger.orders, request.params.id);
    sendReply(response, {id, payments: listPayments(ledger, id)});
  });

  router.post('/refunds', (request, response) => {
    const {id, status} = createRefund(ledger, {
      ...parseWrite(refundSchema, request),
      status: behaviour.refundOutcome,
    });
    sendReply(response, {id, status});
  });

  return router;
}
