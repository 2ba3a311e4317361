import fc from 'fast-check';
import {
  addDays,
  getDurationMinutes,
  parseInterval,
  toIstClock,
  toIstDate,
  type Interval,
} from '../../domain/rules/time';
import {findBooking} from '../../server/bookings/queries';
import {getOutcome} from '../support/apiClient';
import {requestHold, type TestUser} from '../support/serverActions';
import {searchTurfs} from '../support/turfActions';
import {sendEvent} from './gatewaySteps';
import {assertGridIsCurrent, assertSearchPredictedHold} from './invariants';
import {getPlayer, getVenue, type ModelBooking, type ModelState} from './state';
import {
  anyOwnerIndex,
  anyPlayerIndex,
  anyRecentIndex,
  anyRun,
  buildRunFields,
  defineStep,
  pickRecent,
  type Run,
} from './step';

const holdFields = {
  playerIndex: anyPlayerIndex,
  ownerIndex: anyOwnerIndex,
  run: anyRun,
};

const anyBookingChoice = fc.record({
  recentIndex: anyRecentIndex,
  status: fc.constantFrom(
    'confirmed',
    'confirmed',
    'confirmed',
    'confirmed',
    'held',
    undefined,
  ),
});

/** Without `status`, picks among all bookings. */
function pickBooking(
  {bookings, server: {db, clock}}: ModelState,
  {recentIndex, status}: {recentIndex: number; status?: string},
) {
  const candidates = bookings.filter(
    ({id}) => !status || findBooking(db, id, clock.now())?.status === status,
  );
  return pickRecent(candidates, recentIndex);
}

export function defineBookingStep(
  name: string,
  weight: number,
  run: (state: ModelState, booking: ModelBooking) => Promise<string>,
) {
  return defineStep(
    name,
    weight,
    {choice: anyBookingChoice},
    async (state, {choice}) => {
      const booking = pickBooking(state, choice);
      return booking && run(state, booking);
    },
  );
}

async function recordOrder(
  state: ModelState,
  {
    orderId,
    bookingId,
    isPaid,
  }: {orderId?: string; bookingId: string; isPaid: boolean},
) {
  if (!orderId) {
    return;
  }
  if (!state.orders.some(({id}) => id === orderId)) {
    state.orders.push({
      id: orderId,
      bookingId,
      createdAt: state.server.clock.now(),
    });
  }
  if (isPaid) {
    await sendEvent(state, state.server.gateway.recordPayment(orderId));
  }
}

async function isListedBySearch(
  player: TestUser,
  turf: {id: string},
  run: Interval,
) {
  const cards = await searchTurfs(player, {
    date: toIstDate(run.start),
    start: toIstClock(run.start),
    duration: getDurationMinutes(run),
  });
  return cards.some(({id}) => id === turf.id);
}

async function holdRun(
  state: ModelState,
  {
    playerIndex,
    ownerIndex,
    run,
  }: {playerIndex: number; ownerIndex: number; run: Run},
) {
  const player = await getPlayer(state, playerIndex);
  const {turf} = await getVenue(state, ownerIndex);
  const fields = buildRunFields(state, ownerIndex, run);
  const isListed = await isListedBySearch(player, turf, parseInterval(fields));
  const request = requestHold(player, turf, fields);
  if (!fields.pitchId) {
    assertSearchPredictedHold(isListed, await getOutcome(request));
  }
  const {status, body} = await request;
  if (status === 201) {
    state.bookings.push({id: body.id, playerIndex, ownerIndex});
  }
  return getOutcome(request);
}

async function requestOrder(
  state: ModelState,
  booking: ModelBooking,
  isPaid: boolean,
) {
  const player = await getPlayer(state, booking.playerIndex);
  const request = player.post(`/bookings/${booking.id}/pay`);
  const {orderId} = (await request).body;
  await recordOrder(state, {orderId, bookingId: booking.id, isPaid});
  return getOutcome(request);
}

export const playerSteps = [
  defineStep(
    'readGrid',
    4,
    holdFields,
    async (state, {playerIndex, ownerIndex, run}) => {
      const player = await getPlayer(state, playerIndex);
      const {turf} = await getVenue(state, ownerIndex);
      const date = addDays(toIstDate(state.server.clock.now()), run.dayOffset);
      const request = player.get(`/turfs/${turf.id}/slots?date=${date}`);
      assertGridIsCurrent(state, turf.id, (await request).body.slots ?? []);
      return getOutcome(request);
    },
  ),

  defineStep('hold', 4, holdFields, holdRun),

  defineStep(
    'checkOut',
    24,
    {...holdFields, isPaid: fc.boolean()},
    async (state, input) => {
      const outcome = await holdRun(state, input);
      return outcome === '201'
        ? requestOrder(state, state.bookings.at(-1)!, input.isPaid)
        : outcome;
    },
  ),

  defineBookingStep('requestOrder', 3, (state, booking) =>
    requestOrder(state, booking, false),
  ),

  defineBookingStep('cancelAsPlayer', 5, async (state, booking) => {
    const player = await getPlayer(state, booking.playerIndex);
    return getOutcome(player.post(`/bookings/${booking.id}/cancel`));
  }),

  defineStep(
    'move',
    14,
    {choice: anyBookingChoice, run: anyRun, isPaid: fc.boolean()},
    async (state, {choice, run, isPaid}) => {
      const booking = pickBooking(state, choice);
      if (!booking) {
        return undefined;
      }
      const player = await getPlayer(state, booking.playerIndex);
      const request = player.post(
        `/bookings/${booking.id}/move`,
        buildRunFields(state, booking.ownerIndex, run),
      );
      const {orderId} = (await request).body;
      await recordOrder(state, {orderId, bookingId: booking.id, isPaid});
      return orderId ? '200 with an order' : getOutcome(request);
    },
  ),

  defineBookingStep('discardMove', 1, async (state, booking) => {
    const player = await getPlayer(state, booking.playerIndex);
    return getOutcome(player.delete(`/bookings/${booking.id}/move`));
  }),
];
