import type {Dashboard} from '../../domain/api/ownerReports';
import {getBody, type ApiClient} from '../support/apiClient';
import {FRIDAY, SATURDAY, toIstInstant} from '../support/clock';
import {
  TWO_PITCHES,
  bookAtCounter,
  createClosure,
  requestBlock,
} from '../support/ownerActions';
import {
  bookSlots,
  buildRange,
  createTurf,
  requestHold,
  signInOwner,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';

const EVENING = buildRange('19:00', '20:00');
const NIGHT = buildRange('00:30', '01:30', SATURDAY);
const PART_PAYMENT = {paidAmount: 20_000, paidMethod: 'cash'};

function getDashboard(owner: ApiClient): Promise<Dashboard> {
  return getBody(owner.get('/owner/dashboard'));
}

test("an owner with no turfs sees none of another owner's figures", async () => {
  const {server, owner, turf, player} = await setUpVenue();
  await bookSlots(server, player, turf, EVENING);
  await bookAtCounter(owner, turf, buildRange('07:00', '08:00', '2027-01-08'));
  const empty = {count: 0, amount: 0};

  expect(await getDashboard(await signInOwner(server))).toMatchObject({
    turfs: [],
    upcoming: {online: empty, counter: empty},
    toCollect: empty,
    occupancy: [],
  });
});

test("today is still Friday while Friday's night hours run", async () => {
  const {server, owner, turf, player} = await setUpVenue();
  const booking = await bookSlots(server, player, turf, NIGHT);
  const counterBooking = await bookAtCounter(owner, turf, EVENING);
  await bookSlots(server, player, turf, buildRange('06:00', '07:00', SATURDAY));
  server.clock.set(toIstInstant(SATURDAY, '00:15'));

  expect((await getDashboard(owner)).turfs).toMatchObject([
    {
      gridDate: FRIDAY,
      todayBookings: [{id: booking.id}],
      todayCounterBookings: [counterBooking],
    },
  ]);
});

test('upcoming totals leave out holds, blocks and games that have ended', async () => {
  const {server, owner, turf, player} = await setUpVenue();
  await bookSlots(server, player, turf, buildRange('06:00', '07:00'));
  await bookSlots(server, player, turf, EVENING);
  await bookAtCounter(owner, turf, {...NIGHT, amount: 90_000});
  await getBody(requestBlock(owner, turf, buildRange('12:00', '13:00')));
  server.clock.set(toIstInstant(FRIDAY, '07:00'));
  await getBody(requestHold(player, turf, buildRange('10:00', '11:00')));

  expect((await getDashboard(owner)).upcoming).toEqual({
    online: {count: 1, amount: 120_000},
    counter: {count: 1, amount: 90_000},
  });
});

test('the amount to collect is the unpaid balance of counter bookings up to today', async () => {
  const {server, owner, turf} = await setUpVenue();
  const partlyPaid = await bookAtCounter(owner, turf, {
    ...NIGHT,
    ...PART_PAYMENT,
    weekCount: 2,
  });
  const overdue = await bookAtCounter(
    owner,
    turf,
    buildRange('19:00', '20:00', '2027-01-01'),
  );
  await bookAtCounter(owner, turf, EVENING);
  await createClosure(owner, turf, EVENING);
  server.clock.set(toIstInstant(FRIDAY, '09:00'));

  expect((await getDashboard(owner)).toCollect).toEqual({
    count: 2,
    amount: 220_000,
    counterBookings: [overdue, partlyPaid],
  });
});

test('takings cover 14 days', async () => {
  const {owner} = await setUpVenue();
  expect((await getDashboard(owner)).takings).toHaveLength(14);
});

test('takings count a night slot for the day that opened', async () => {
  const {server, owner, turf, player} = await setUpVenue();
  await bookSlots(server, player, turf, NIGHT);
  await bookAtCounter(owner, turf, {...EVENING, ...PART_PAYMENT});
  server.clock.set(toIstInstant(SATURDAY, '09:00'));
  const {takings} = await getDashboard(owner);

  expect(takings.slice(-2)).toEqual([
    {date: FRIDAY, online: 120_000, counter: 20_000},
    {date: SATURDAY, online: 0, counter: 0},
  ]);
});

test('occupancy is the booked share of four weeks of pitch time, ignoring an unused draft', async () => {
  const {server, owner, turf, player} = await setUpVenue(TWO_PITCHES);
  await createTurf(owner, {status: 'draft'});
  await bookSlots(server, player, turf, NIGHT);
  await bookAtCounter(owner, turf, {
    ...buildRange('19:00', '20:00', '2026-12-18'),
    weekCount: 6,
  });
  server.clock.set(toIstInstant(SATURDAY, '09:00'));
  const {occupancy} = await getDashboard(owner);

  expect(occupancy).toHaveLength(7 * 21);
  expect(occupancy.filter(({ratio}) => ratio > 0)).toEqual([
    {weekday: 5, hour: 19, ratio: 1 / 2},
    {weekday: 5, hour: 24, ratio: 1 / 16},
    {weekday: 5, hour: 25, ratio: 1 / 16},
  ]);
});
