import express, {type Router} from 'express';
import {LIMITS} from '../../../domain/rules/limits';
import {MINUTE_MS, SECOND_MS} from '../../../domain/rules/time';
import {renderCheckoutPage} from './checkoutPage';
import {getById, isOrderPaid, recordPayment} from './ledger';
import type {Ledger} from './state';
import type {WebhookSender} from './webhooks';

// A hold starts before its order, so it has expired this long after the order was created.
const LATE_WEBHOOK_DELAY_MS = LIMITS.holdMinutes * MINUTE_MS + 5 * SECOND_MS;

/** The hosted page that a payer sees. */
export function createCheckoutRouter(
  ledger: Ledger,
  webhooks: WebhookSender,
): Router {
  const router = express.Router();

  router.get('/:id', (request, response) => {
    const order = getById(ledger.orders, request.params.id);
    response
      .set('cache-control', 'no-store')
      .send(renderCheckoutPage(order, isOrderPaid(ledger, order.id)));
  });

  router.post('/:id', express.urlencoded(), (request, response) => {
    const order = getById(ledger.orders, request.params.id);
    const outcome = request.body?.outcome;
    if (!isOrderPaid(ledger, order.id)) {
      webhooks.queueDelivery({
        event: recordPayment(ledger, order.id, {
          status: outcome === 'fail' ? 'failed' : 'succeeded',
        }),
        dueAt:
          outcome === 'late'
            ? order.createdAt + LATE_WEBHOOK_DELAY_MS
            : Date.now(),
      });
    }
    response.redirect(303, order.returnUrl);
  });

  return router;
}
