import {existsSync, readFileSync, renameSync, writeFileSync} from 'node:fs';

export interface Order {
  id: string;
  idempotencyKey: string;
  amount: number;
  currency: string;
  reference: string;
  returnUrl: string;
  createdAt: number;
}

export interface Payment {
  id: string;
  orderId: string;
  status: 'succeeded' | 'failed';
  amount: number;
}

export interface Refund {
  id: string;
  idempotencyKey: string;
  paymentId: string;
  status: 'pending' | 'processed' | 'failed';
  amount: number;
  reference: string;
}

/** The body of a webhook. */
export interface GatewayEvent {
  id: string;
  type: `payment.${Payment['status']}` | 'refund.processed' | 'refund.failed';
  orderId: string;
  paymentId: string;
  refundId?: string;
  reference: string;
  amount: number;
}

export interface Ledger {
  orders: Order[];
  payments: Payment[];
  refunds: Refund[];
}

export interface Delivery {
  event: GatewayEvent;
  dueAt: number;
}

export interface GatewayState {
  ledger: Ledger;
  /** Webhooks from the checkout page that have not had a 2xx yet. */
  deliveries: Delivery[];
}

export function loadState(stateFile?: string): GatewayState {
  return stateFile && existsSync(stateFile)
    ? JSON.parse(readFileSync(stateFile, 'utf8'))
    : {ledger: {orders: [], payments: [], refunds: []}, deliveries: []};
}

export function saveState(stateFile: string, state: GatewayState): void {
  writeFileSync(`${stateFile}.tmp`, JSON.stringify(state));
  renameSync(`${stateFile}.tmp`, stateFile);
}
