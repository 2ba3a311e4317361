import {createHmac} from 'node:crypto';
import {SECOND_MS} from '../../../domain/rules/time';
import type {Delivery, GatewayEvent, GatewayState} from './state';

const DELIVERY_TIMEOUT_MS = 5 * SECOND_MS;
const RETRY_DELAY_MS = SECOND_MS;

export interface WebhookSender {
  setUrl(url: string): void;
  /** Posts the signed `event` once and returns the HTTP status. */
  deliverEvent(event: GatewayEvent): Promise<number>;
  /** Posts the event at `dueAt`, and retries until it gets a 2xx. */
  queueDelivery(delivery: Delivery): void;
  stop(): void;
}

export function buildWebhookRequest(secret: string, event: GatewayEvent) {
  const body = JSON.stringify(event);
  const signature = createHmac('sha256', secret).update(body).digest('hex');
  return {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'x-gateway-signature': signature,
    },
    body,
  };
}

export function createWebhookSender(
  secret: string,
  state: GatewayState,
): WebhookSender {
  const timers = new Map<Delivery, ReturnType<typeof setTimeout>>();
  let webhookUrl: string | undefined;
  let isStopped = false;

  async function deliverEvent(event: GatewayEvent): Promise<number> {
    if (!webhookUrl) {
      throw new Error('deliverEvent requires setWebhookUrl to be called first');
    }
    const response = await fetch(webhookUrl, {
      ...buildWebhookRequest(secret, event),
      signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
    });
    await response.arrayBuffer();
    return response.status;
  }

  async function attemptDelivery(delivery: Delivery): Promise<void> {
    const isAccepted = await deliverEvent(delivery.event).then(
      status => status >= 200 && status < 300,
      () => false,
    );
    if (isAccepted) {
      timers.delete(delivery);
      state.deliveries = state.deliveries.filter(other => other !== delivery);
    } else if (!isStopped) {
      scheduleDelivery(delivery, RETRY_DELAY_MS);
    }
  }

  function scheduleDelivery(
    delivery: Delivery,
    delayMs = Math.max(0, delivery.dueAt - Date.now()),
  ): void {
    timers.set(
      delivery,
      setTimeout(() => attemptDelivery(delivery), delayMs),
    );
  }

  state.deliveries.forEach(delivery => scheduleDelivery(delivery));

  return {
    setUrl(url) {
      webhookUrl = url;
    },
    deliverEvent,
    queueDelivery(delivery) {
      state.deliveries.push(delivery);
      scheduleDelivery(delivery);
    },
    stop() {
      isStopped = true;
      timers.forEach(timer => clearTimeout(timer));
    },
  };
}
