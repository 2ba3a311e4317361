import express, {type ErrorRequestHandler} from 'express';
import {SECOND_MS} from '../../../domain/rules/time';
import {listenOnLoopback, type LoopbackServer} from '../loopback';
import {
  createApiRouter,
  type GatewayBehaviour,
  type GatewayMode,
} from './apiRouter';
import {createCheckoutRouter} from './checkoutRouter';
import {
  getNetAmount,
  recordPayment,
  settleRefund,
  type PaymentOptions,
} from './ledger';
import {
  loadState,
  saveState,
  type GatewayEvent,
  type Ledger,
  type Refund,
} from './state';
import {createWebhookSender} from './webhooks';

export type {GatewayEvent, GatewayMode, PaymentOptions};

const SAVE_DELAY_MS = SECOND_MS;

interface GatewayOptions {
  key: string;
  webhookSecret: string;
  port?: number;
  /** A JSON file that keeps the ledger and undelivered webhooks across restarts. */
  stateFile?: string;
}

/** Recording and delivery are separate, so a test can duplicate, reorder, delay or drop events. */
export interface Gateway extends LoopbackServer {
  ledger: Ledger;
  setWebhookUrl(url: string): void;
  setMode(mode: GatewayMode): void;
  /** Sets the status that new refunds get. */
  setRefundOutcome(outcome: Refund['status']): void;
  /** Changes the ledger and returns the event without delivering it. */
  recordPayment(orderId: string, options?: PaymentOptions): GatewayEvent;
  /** Changes the ledger and returns the event without delivering it. */
  settleRefund(refundId: string, status: 'processed' | 'failed'): GatewayEvent;
  /** Posts the signed `event` once and returns the HTTP status. */
  deliverEvent(event: GatewayEvent): Promise<number>;
  /** Records a payment and delivers its event. Rejects unless the webhook responds with 200. */
  payOrder(orderId: string, options?: PaymentOptions): Promise<GatewayEvent>;
  /** Succeeded payments less processed refunds, in paise. */
  getNetAmount(): number;
}

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  response.status(error.status ?? 500).json({error: error.message});
};

/** Starts a loopback server for the payment gateway protocol, with a checkout page. */
export async function startGateway({
  key,
  webhookSecret,
  port,
  stateFile,
}: GatewayOptions): Promise<Gateway> {
  const state = loadState(stateFile);
  const {ledger} = state;
  const behaviour: GatewayBehaviour = {mode: 'ok', refundOutcome: 'processed'};
  const webhooks = createWebhookSender(webhookSecret, state);
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  const app = express();
  if (stateFile) {
    app.use((_request, _response, next) => {
      clearTimeout(saveTimer);
      saveTimer = setTimeout(() => saveState(stateFile, state), SAVE_DELAY_MS);
      next();
    });
  }
  app.use('/checkout', createCheckoutRouter(ledger, webhooks));
  app.use(createApiRouter(key, ledger, behaviour));
  app.use(sendError);
  const server = await listenOnLoopback(app, port);

  return {
    url: server.url,
    ledger,
    setWebhookUrl: webhooks.setUrl,
    setMode(mode) {
      behaviour.mode = mode;
    },
    setRefundOutcome(outcome) {
      behaviour.refundOutcome = outcome;
    },
    recordPayment: (orderId, options) =>
      recordPayment(ledger, orderId, options),
    settleRefund: (refundId, status) => settleRefund(ledger, refundId, status),
    deliverEvent: webhooks.deliverEvent,
    async payOrder(orderId, options) {
      const event = recordPayment(ledger, orderId, options);
      const status = await webhooks.deliverEvent(event);
      if (status !== 200) {
        throw new Error(
          `The webhook responded to ${event.type} with ${status}`,
        );
      }
      return event;
    },
    getNetAmount: () => getNetAmount(ledger),
    async close() {
      webhooks.stop();
      await server.close();
      clearTimeout(saveTimer);
      if (stateFile) {
        saveState(stateFile, state);
      }
    },
  };
}
