import type {IncomingHttpHeaders} from 'node:http';

export interface GatewayAttempt {
  id: string;
  status: 'succeeded' | 'failed';
  amount: number;
}

/** `rejected`: the gateway rejected the request as invalid and created no refund. */
export type RefundOutcome = 'pending' | 'processed' | 'failed' | 'rejected';

export type GatewayEvent =
  | {
      kind: 'payment';
      orderId: string;
      reference: string | null;
      attempt: GatewayAttempt;
    }
  | {kind: 'refund'; reference: string; outcome: 'processed' | 'failed'}
  | {kind: 'ignored'}
  | {kind: 'unverified'};

/** Each `reference` is also the idempotency key. A call rejects when its outcome is unknown. */
export interface PaymentGateway {
  createOrder(order: {
    amount: number;
    reference: string;
    returnUrl: string;
  }): Promise<{id: string; checkoutUrl: string}>;
  listOrderAttempts(orderId: string): Promise<GatewayAttempt[]>;
  requestRefund(refund: {
    paymentId: string;
    amount: number;
    reference: string;
  }): Promise<RefundOutcome>;
  parseWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): GatewayEvent;
}
