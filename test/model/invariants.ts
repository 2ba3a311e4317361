import assert from 'node:assert/strict';
import type {Slot} from '../../domain/api/turfs';
import {isOverlapping, parseInterval} from '../../domain/rules/time';
import {findTurf} from '../../server/turfs/queries';
import {getById} from '../standIns/gateway/ledger';
import {assertNoOverlap, listLiveRows} from '../support/liveRows';
import type {ModelState} from './state';

export function assertGridIsCurrent(
  {server: {db, clock}}: ModelState,
  turfId: string,
  slots: Slot[],
) {
  const rows = listLiveRows(db, turfId, clock.now());
  const pitchIds = findTurf(db, turfId)!.pitches.map(({id}) => id);
  for (const slot of slots) {
    const takenPitchIds = rows
      .filter(row => isOverlapping(row, parseInterval(slot)))
      .flatMap(row => row.pitchId ?? pitchIds);
    assert.equal(
      slot.freePitchIds.join(),
      pitchIds.filter(id => !takenPitchIds.includes(id)).join(),
      `The grid is wrong at ${slot.start}`,
    );
  }
}

export function assertSearchPredictedHold(
  isListed: boolean,
  holdOutcome: string,
) {
  assert.notEqual(
    holdOutcome,
    isListed ? '409 slot_taken' : '201',
    `Search ${isListed ? 'listed' : 'omitted'} a run whose hold returned ${holdOutcome}`,
  );
}

/** For each booking, the total of its orders that had a signed success for their exact amount. */
function sumSignedAmounts({server, orders, deliveredEvents}: ModelState) {
  const amountByBookingId = new Map<string, number>();
  for (const {id, bookingId} of orders) {
    const {amount} = getById(server.gateway.ledger.orders, id);
    const isSigned = deliveredEvents.some(
      event =>
        event.orderId === id &&
        event.type === 'payment.succeeded' &&
        event.amount === amount,
    );
    if (isSigned) {
      amountByBookingId.set(
        bookingId,
        (amountByBookingId.get(bookingId) ?? 0) + amount,
      );
    }
  }
  return amountByBookingId;
}

function assertConfirmedByWebhook(state: ModelState) {
  const signedAmounts = sumSignedAmounts(state);
  const bookings = state.server.db.all<{id: string; amount: number}>(
    'SELECT id, amount FROM bookings WHERE confirmed_at IS NOT NULL',
  );
  for (const {id, amount} of bookings) {
    assert.ok(
      amount <= (signedAmounts.get(id) ?? 0),
      `Booking ${id} is confirmed for ${amount} paise without a signed webhook`,
    );
  }
}

/** Each sale, with its amounts subtracted, must cancel the row of its turf and day. */
function assertDailySalesAreCurrent({server}: ModelState) {
  const wrongDays = server.db.all(
    `SELECT turf_id, grid_day FROM (
       SELECT turf_id, grid_day, online_amount AS online, paid_out_amount AS paid_out,
              counter_cash_amount + counter_upi_amount AS collected, counter_unpaid_amount AS unpaid
       FROM daily_sales
       UNION ALL
       SELECT turf_id, grid_day, -amount, iif(payout_id IS NULL, 0, -amount), 0, 0
       FROM bookings WHERE status IN ('confirmed', 'completed')
       UNION ALL
       SELECT turf_id, grid_day, 0, 0, -paid_amount, paid_amount - amount FROM blocks WHERE cancelled_at IS NULL)
     GROUP BY turf_id, grid_day HAVING sum(online) OR sum(paid_out) OR sum(collected) OR sum(unpaid)`,
  );
  assert.equal(
    wrongDays.length,
    0,
    `daily_sales is wrong for ${JSON.stringify(wrongDays)}`,
  );
}

/** A 500 and a failed job step both log a stack. */
function assertNoLoggedError({server}: ModelState) {
  const errorLine = server.logLines
    .splice(0)
    .find(line => line.includes('"stack"'));
  assert.ok(!errorLine, `The server logged an error: ${errorLine}`);
}

export function assertInvariants(state: ModelState) {
  assertNoLoggedError(state);
  assertNoOverlap(state.server.db, state.server.clock.now());
  assertConfirmedByWebhook(state);
  assertDailySalesAreCurrent(state);
}
