import {MINUTE_MS} from '../../domain/rules/time';
import {getBody, getOutcome, type ApiClient} from '../support/apiClient';
import {FRIDAY, SATURDAY, toIstInstant} from '../support/clock';
import {buildRange, requestHold} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {blockSlots} from '../support/turfActions';

const FIRST_SLOT = buildRange('05:00', '05:30');

async function listFridaySlots(player: ApiClient, turf: {id: string}) {
  return (
    await getBody(
      player.get(`/turfs/${turf.id}/slots?date=${FRIDAY}&sport=football`),
    )
  ).slots;
}

test('lists the slots from opening time to closing time after midnight', async () => {
  const {player, turf} = await setUpVenue();
  const slots = await listFridaySlots(player, turf);
  expect(slots).toHaveLength(42);
  expect(slots[0]).toEqual({
    ...FIRST_SLOT,
    status: 'free',
    freePitchIds: [turf.pitches[0].id],
    price: 60_000,
  });
});

test('keeps only the slots that have not started, also after midnight', async () => {
  const {server, player, turf} = await setUpVenue();
  server.clock.set(toIstInstant(SATURDAY, '01:00'));
  expect(await listFridaySlots(player, turf)).toMatchObject([
    buildRange('01:30', '02:00', SATURDAY),
  ]);
});

test('has no slots on a closed day', async () => {
  const {player, turf} = await setUpVenue({
    openingHours: {1: {open: '06:00', close: '22:00'}},
  });
  expect(await listFridaySlots(player, turf)).toEqual([]);
});

test('shows a hold until it expires, without waiting for the expiry job', async () => {
  const {server, player, turf} = await setUpVenue();
  await requestHold(player, turf, FIRST_SLOT);
  expect((await listFridaySlots(player, turf))[0].status).toBe('held');
  server.clock.advance(10 * MINUTE_MS);
  expect((await listFridaySlots(player, turf))[0].status).toBe('free');
});

test('shows a block as booked, without its reason', async () => {
  const {owner, player, turf} = await setUpVenue();
  await blockSlots(owner, turf, FIRST_SLOT);
  expect((await listFridaySlots(player, turf))[0]).toEqual({
    ...FIRST_SLOT,
    status: 'booked',
    freePitchIds: [],
    price: 60_000,
  });
});

test.each(['', `/slots?date=${FRIDAY}`, '/free-times', '/reviews'])(
  'hides a draft from GET /turfs/:id%s',
  async suffix => {
    const {player, turf} = await setUpVenue({status: 'draft'});
    expect(await getOutcome(player.get(`/turfs/${turf.id}${suffix}`))).toBe(
      '404 not_found',
    );
  },
);
