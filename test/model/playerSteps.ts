import fc from 'fast-check';
import {addDays, toIstDate} from '../../domain/rules/time';
import {findBooking} from '../../server/bookings/queries';
import {getOutcome} from '../support/apiClient';
import {requestHold} from '../support/serverActions';
import {sendEvent} from './gatewaySteps';
import {assertGridIsCurrent} from './invariants';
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
import {getPlayer, getVenue, type ModelBooking, type World} from './world';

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
  {bookings, server: {db, clock}}: World,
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
  run: (world: World, booking: ModelBooking) => Promise<string>,
) {
  return defineStep(
    name,
    weight,
    {choice: anyBookingChoice},
    async (world, {choice}) => {
      const booking = pickBooking(world, choice);
      return booking && run(world, booking);
    },
  );
}

async function recordOrder(
  world: World,
  {
    orderId,
    bookingId,
    isPaid,
  }: {orderId?: string; bookingId: string; isPaid: boolean},
) {
  if (!orderId) {
    return;
  }
  if (!world.orders.some(({id}) => id === orderId)) {
    world.orders.push({
      id: orderId,
      bookingId,
      createdAt: world.server.clock.now(),
    });
  }
  if (isPaid) {
    await sendEvent(world, world.server.gateway.recordPayment(orderId));
  }
}

async function holdRun(
  world: World,
  {
    playerIndex,
    ownerIndex,
    run,
  }: {playerIndex: number; ownerIndex: number; run: Run},
) {
  const request = requestHold(
    await getPlayer(world, playerIndex),
    (await getVenue(world, ownerIndex)).turf,
    buildRunFields(world, ownerIndex, run),
  );
  const {status, body} = await request;
  if (status === 201) {
    world.bookings.push({id: body.id, playerIndex, ownerIndex});
  }
  return getOutcome(request);
}

async function requestOrder(
  world: World,
  booking: ModelBooking,
  isPaid: boolean,
) {
  const player = await getPlayer(world, booking.playerIndex);
  const request = player.post(`/bookings/${booking.id}/pay`);
  const {orderId} = (await request).body;
  await recordOrder(world, {orderId, bookingId: booking.id, isPaid});
  return getOutcome(request);
}

export const playerSteps = [
  defineStep(
    'readGrid',
    4,
    holdFields,
    async (world, {playerIndex, ownerIndex, run}) => {
      const player = await getPlayer(world, playerIndex);
      const {turf} = await getVenue(world, ownerIndex);
      const date = addDays(toIstDate(world.server.clock.now()), run.dayOffset);
      const request = player.get(`/turfs/${turf.id}/slots?date=${date}`);
      assertGridIsCurrent(world, turf.id, (await request).body.slots ?? []);
      return getOutcome(request);
    },
  ),

  defineStep('hold', 4, holdFields, holdRun),

  defineStep(
    'checkOut',
    24,
    {...holdFields, isPaid: fc.boolean()},
    async (world, input) => {
      const outcome = await holdRun(world, input);
      return outcome === '201'
        ? requestOrder(world, world.bookings.at(-1)!, input.isPaid)
        : outcome;
    },
  ),

  defineBookingStep('requestOrder', 3, (world, booking) =>
    requestOrder(world, booking, false),
  ),

  defineBookingStep('cancelAsPlayer', 5, async (world, booking) => {
    const player = await getPlayer(world, booking.playerIndex);
    return getOutcome(player.post(`/bookings/${booking.id}/cancel`));
  }),

  defineStep(
    'move',
    14,
    {choice: anyBookingChoice, run: anyRun, isPaid: fc.boolean()},
    async (world, {choice, run, isPaid}) => {
      const booking = pickBooking(world, choice);
      if (!booking) {
        return undefined;
      }
      const player = await getPlayer(world, booking.playerIndex);
      const request = player.post(
        `/bookings/${booking.id}/move`,
        buildRunFields(world, booking.ownerIndex, run),
      );
      const {orderId} = (await request).body;
      await recordOrder(world, {orderId, bookingId: booking.id, isPaid});
      return orderId ? '200 with an order' : getOutcome(request);
    },
  ),

  defineBookingStep('discardMove', 1, async (world, booking) => {
    const player = await getPlayer(world, booking.playerIndex);
    return getOutcome(player.delete(`/bookings/${booking.id}/move`));
  }),
];
