import {MINUTE_MS} from '../../domain/rules/time';
import {getBody, getOutcome} from '../support/apiClient';
import {setUpBooking} from '../support/bookingFixture';
import {FRIDAY, SATURDAY, toIstInstant} from '../support/clock';
import {
  buildRange,
  listInbox,
  reloadBooking,
  requestHold,
  signInUser,
} from '../support/serverActions';

const SAME_PRICE = buildRange('20:30', '21:30');
const LOWER_PRICE = buildRange('20:30', '21:00');
const HIGHER_PRICE = buildRange('19:30', '21:30');

async function setUpMove(turfOverrides = {}) {
  const fixture = await setUpBooking(turfOverrides);
  const otherPlayer = await signInUser(fixture.server);
  return {
    ...fixture,
    requestMove: target =>
      fixture.player.post(`${fixture.bookingPath}/move`, target),
    requestOtherHold: (from, to) =>
      getOutcome(requestHold(otherPlayer, fixture.turf, buildRange(from, to))),
  };
}

describe.each([
  ['the same price', SAME_PRICE, 120_000],
  ['a lower price', LOWER_PRICE, 60_000],
  ['a higher price', HIGHER_PRICE, 240_000],
])('a move to %s', (_name, target, amount) => {
  async function completeMove() {
    const fixture = await setUpMove();
    const {orderId} = await getBody(fixture.requestMove(target));
    if (orderId) {
      await fixture.gateway.payOrder(orderId);
    }
    await fixture.server.runJobs();
    return fixture;
  }

  test('keeps the code and charges the new price in total', async () => {
    const {gateway, player, booking} = await completeMove();
    expect(await reloadBooking(player, booking)).toMatchObject({
      ...target,
      amount,
      code: booking.code,
      status: 'confirmed',
      pendingMove: null,
    });
    expect(gateway.getNetAmount()).toBe(amount);
  });

  test('followed by a cancellation returns all the money', async () => {
    const {server, gateway, player, bookingPath} = await completeMove();
    await getBody(player.post(`${bookingPath}/cancel`));
    await server.runJobs();
    expect(gateway.getNetAmount()).toBe(0);
  });

  test('can be repeated without moving money again', async () => {
    const {server, gateway, requestMove} = await completeMove();
    expect(await getBody(requestMove(target))).not.toHaveProperty('orderId');
    await server.runJobs();
    expect(gateway.getNetAmount()).toBe(amount);
  });
});

describe('a pending move', () => {
  test('holds the added time on both sides of the booking', async () => {
    const {requestMove, requestOtherHold} = await setUpMove();
    await getBody(requestMove(HIGHER_PRICE));
    expect(await requestOtherHold('19:30', '20:00')).toBe('409 slot_taken');
    expect(await requestOtherHold('21:00', '21:30')).toBe('409 slot_taken');
  });

  test('frees the added time when its hold expires', async () => {
    const {server, requestMove, requestOtherHold} = await setUpMove();
    await getBody(requestMove(HIGHER_PRICE));
    server.clock.advance(10 * MINUTE_MS);
    expect(await requestOtherHold('21:00', '21:30')).toBe('201');
  });

  test('rejects a different move', async () => {
    const {requestMove} = await setUpMove();
    await getBody(requestMove(HIGHER_PRICE));
    expect(await getOutcome(requestMove(LOWER_PRICE))).toBe('409 move_pending');
  });

  test('can be discarded', async () => {
    const {player, booking, bookingPath, requestMove} = await setUpMove();
    await getBody(requestMove(HIGHER_PRICE));
    expect(await getBody(player.delete(`${bookingPath}/move`))).toEqual(
      booking,
    );
  });

  test('refunds a payment that arrives after its hold', async () => {
    const {server, gateway, player, booking, requestMove} = await setUpMove();
    const {orderId} = await getBody(requestMove(HIGHER_PRICE));
    server.clock.advance(10 * MINUTE_MS);
    await gateway.payOrder(orderId);
    await server.runJobs();
    expect(await reloadBooking(player, booking)).toMatchObject({
      start: booking.start,
      status: 'confirmed',
    });
    expect(gateway.getNetAmount()).toBe(120_000);
  });

  test('refunds a payment that arrives after the booking is cancelled', async () => {
    const {server, gateway, player, bookingPath, requestMove} =
      await setUpMove();
    const {orderId} = await getBody(requestMove(HIGHER_PRICE));
    await getBody(player.post(`${bookingPath}/cancel`));
    await gateway.payOrder(orderId);
    await server.runJobs();
    expect(gateway.getNetAmount()).toBe(0);
  });
});

test('a move onto taken time leaves the booking unchanged', async () => {
  const {player, booking, requestMove, requestOtherHold} = await setUpMove();
  await requestOtherHold('21:00', '22:00');
  expect(await getOutcome(requestMove(SAME_PRICE))).toBe('409 slot_taken');
  expect(await reloadBooking(player, booking)).toEqual(booking);
});

test('a move whose order cannot be created leaves the booking unchanged', async () => {
  const {gateway, player, booking, requestMove} = await setUpMove();
  gateway.setMode('fail');
  expect(await getOutcome(requestMove(HIGHER_PRICE))).toBe(
    '503 gateway_unavailable',
  );
  expect(await reloadBooking(player, booking)).toEqual(booking);
});

test('a move after the deadline is rejected', async () => {
  const {server, booking, requestMove} = await setUpMove();
  server.clock.set(Date.parse(booking.cancellableUntil) + 1);
  expect(await getOutcome(requestMove(SAME_PRICE))).toBe('422 deadline_passed');
});

test('a move changes pitch when its own is taken', async () => {
  const {requestMove, requestOtherHold} = await setUpMove({
    pitches: [{name: 'A'}, {name: 'B'}],
  });
  await requestOtherHold('21:00', '22:00');
  expect((await getBody(requestMove(SAME_PRICE))).pitchName).toBe('B');
});

test('the new deadline uses the window first agreed', async () => {
  const {owner, turf, requestMove} = await setUpMove();
  await getBody(
    owner.patch(`/owner/turfs/${turf.id}`, {cancelWindowHours: 72}),
  );
  const moved = await getBody(
    requestMove(buildRange('10:00', '11:00', SATURDAY)),
  );
  expect(moved.cancellableUntil).toBe(toIstInstant(FRIDAY, '10:00'));
});

test('the reminder follows the move', async () => {
  const {server, player, requestMove} = await setUpMove();
  await getBody(requestMove(buildRange('10:00', '11:00', SATURDAY)));
  for (const instant of [
    toIstInstant(FRIDAY, '18:00'),
    toIstInstant(SATURDAY, '08:00'),
  ]) {
    server.clock.set(instant);
    await server.runJobs();
  }
  const reminders = (await listInbox(player)).filter(
    ({type}) => type === 'reminder',
  );
  expect(reminders).toMatchObject([{sendAt: toIstInstant(SATURDAY, '08:00')}]);
});
