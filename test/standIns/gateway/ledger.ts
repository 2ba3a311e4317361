import {randomBytes} from 'node:crypto';
import {sumAmounts} from '../../../domain/rules/price';
import type {GatewayEvent, Ledger, Order, Payment, Refund} from './state';

/** An error response with the HTTP `status`. */
export class GatewayError extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

export interface PaymentOptions {
  status?: Payment['status'];
  /** Defaults to the order's amount. */
  amount?: number;
  /** The id of an earlier attempt changes that attempt's status instead of adding one. */
  paymentId?: string;
}

function createId(prefix: string): string {
  return `${prefix}_${randomBytes(9).toString('hex')}`;
}

export function getById<Row extends {id: string}>(
  rows: Row[],
  id: string,
): Row {
  const row = rows.find(candidate => candidate.id === id);
  if (!row) {
    throw new GatewayError(404, `Unknown id ${id}`);
  }
  return row;
}

/** Returns the row that an earlier request with the same key created. */
function findReplay<Row extends Order | Refund>(
  rows: Row[],
  request: Pick<Row, 'idempotencyKey' | 'amount' | 'reference'>,
): Row | undefined {
  const row = rows.find(
    candidate => candidate.idempotencyKey === request.idempotencyKey,
  );
  if (
    row &&
    (row.amount !== request.amount || row.reference !== request.reference)
  ) {
    throw new GatewayError(409, 'Idempotency-Key was used with another body');
  }
  return row;
}

export function createOrder(
  ledger: Ledger,
  request: Omit<Order, 'id' | 'createdAt'>,
): Order {
  const replay = findReplay(ledger.orders, request);
  if (replay) {
    return replay;
  }
  const order = {...request, id: createId('order'), createdAt: Date.now()};
  ledger.orders.push(order);
  return order;
}

export function listPayments(ledger: Ledger, orderId: string): Payment[] {
  return ledger.payments.filter(payment => payment.orderId === orderId);
}

export function isOrderPaid(ledger: Ledger, orderId: string): boolean {
  return listPayments(ledger, orderId).some(
    payment => payment.status === 'succeeded',
  );
}

export function recordPayment(
  ledger: Ledger,
  orderId: string,
  {
    status = 'succeeded',
    amount,
    paymentId = createId('pay'),
  }: PaymentOptions = {},
): GatewayEvent {
  const order = getById(ledger.orders, orderId);
  let payment = ledger.payments.find(({id}) => id === paymentId);
  if (payment) {
    payment.status = status;
  } else {
    payment = {id: paymentId, orderId, status, amount: amount ?? order.amount};
    ledger.payments.push(payment);
  }
  return {
    id: createId('evt'),
    type: `payment.${status}`,
    orderId,
    paymentId,
    reference: order.reference,
    amount: payment.amount,
  };
}

function getRefundableAmount(ledger: Ledger, paymentId: string): number {
  const payment = ledger.payments.find(({id}) => id === paymentId);
  const refunds = ledger.refunds.filter(
    refund => refund.paymentId === paymentId && refund.status !== 'failed',
  );
  return payment?.status === 'succeeded'
    ? payment.amount - sumAmounts(refunds)
    : 0;
}

export function createRefund(
  ledger: Ledger,
  request: Omit<Refund, 'id'>,
): Refund {
  const replay = findReplay(ledger.refunds, request);
  if (replay) {
    return replay;
  }
  const refundableAmount = getRefundableAmount(ledger, request.paymentId);
  if (request.amount > refundableAmount) {
    throw new GatewayError(
      400,
      `amount ${request.amount} exceeds the refundable amount ${refundableAmount}`,
    );
  }
  const refund = {...request, id: createId('rfnd')};
  ledger.refunds.push(refund);
  return refund;
}

export function settleRefund(
  ledger: Ledger,
  refundId: string,
  status: 'processed' | 'failed',
): GatewayEvent {
  const refund = getById(ledger.refunds, refundId);
  refund.status = status;
  return {
    id: createId('evt'),
    type: `refund.${status}`,
    orderId: getById(ledger.payments, refund.paymentId).orderId,
    paymentId: refund.paymentId,
    refundId,
    reference: refund.reference,
    amount: refund.amount,
  };
}

export function getNetAmount({payments, refunds}: Ledger): number {
  return (
    sumAmounts(payments.filter(({status}) => status === 'succeeded')) -
    sumAmounts(refunds.filter(({status}) => status === 'processed'))
  );
}
