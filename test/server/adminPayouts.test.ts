import {DAY_MS} from '../../domain/rules/time';
import {runAdmin} from '../support/admin';
import {getBody} from '../support/apiClient';
import {setUpBooking} from '../support/bookingFixture';
import {getPayouts} from '../support/ownerActions';
import type {TestServer} from '../support/server';
import {
  bookSlots,
  buildRange,
  createTurf,
  signInOwner,
} from '../support/serverActions';

const LATER_GAME = buildRange('22:00', '23:00');

/** ₹1,200 is due, and another ₹1,200 becomes due at the end of LATER_GAME. */
async function setUpDueBooking() {
  const venue = await setUpBooking();
  await bookSlots(venue.server, venue.player, venue.turf, LATER_GAME);
  venue.server.clock.set(venue.booking.end);
  return venue;
}

function recordPayout(server: TestServer, payeeId: string, amount: string) {
  return runAdmin(
    server,
    'payouts',
    'record',
    payeeId,
    `--amount=${amount}`,
    '--reference=UTR1',
  );
}

async function listPayeeRows(server: TestServer) {
  return (await runAdmin(server, 'payouts', 'list')).slice(1);
}

test('list shows the amount due with the UPI id', async () => {
  const {server, owner} = await setUpDueBooking();
  await getBody(owner.patch('/me', {payoutUpiId: 'arena@okbank'}));

  expect(await listPayeeRows(server)).toEqual([
    expect.stringMatching(`^${owner.id} +₹1,200 .* arena@okbank `),
  ]);
});

test('list puts an owner who asked for deletion before one who is owed more', async () => {
  const {server, player} = await setUpDueBooking();
  const ownerWithDeletionRequest = await signInOwner(server);
  await bookSlots(
    server,
    player,
    await createTurf(ownerWithDeletionRequest),
    LATER_GAME,
  );
  server.clock.set(LATER_GAME.end);
  await getBody(ownerWithDeletionRequest.post('/me/deletion-request'));

  expect(await listPayeeRows(server)).toEqual([
    expect.stringMatching(
      `^${ownerWithDeletionRequest.id} .* DELETION REQUESTED 2027-01-15`,
    ),
    expect.stringContaining('₹2,400'),
  ]);
});

test("money due to an erased owner is listed and recorded under the turf's id", async () => {
  const {server, owner, turf} = await setUpDueBooking();
  await getBody(owner.post('/me/deletion-request'));
  server.clock.advance(14 * DAY_MS);
  await server.runJobs();
  expect(await listPayeeRows(server)).toEqual([
    expect.stringMatching(`^${turf.id} +₹2,400 .* ERASED`),
  ]);

  await recordPayout(server, turf.id, '2400');
  expect(await listPayeeRows(server)).toEqual([]);
});

test('record leaves due a booking that ended after the list was read', async () => {
  const {server, owner} = await setUpDueBooking();
  server.clock.set(LATER_GAME.end);
  await recordPayout(server, owner.id, '₹1,200');

  expect(await getPayouts(owner)).toMatchObject({
    due: 120_000,
    paid: 120_000,
    items: [
      {status: 'due', payout: null},
      {status: 'paid', payout: {reference: 'UTR1'}},
    ],
  });
});

test('a repeated record marks no further booking paid', async () => {
  const {server, owner} = await setUpDueBooking();
  await recordPayout(server, owner.id, '1200');
  server.clock.set(LATER_GAME.end);

  expect(await recordPayout(server, owner.id, '1200')).toEqual([
    'Payout UTR1 of ₹1,200 was already recorded.',
  ]);
  expect((await getPayouts(owner)).paid).toBe(120_000);
});

test('record rejects a reference that was used for another amount', async () => {
  const {server, owner} = await setUpDueBooking();
  await recordPayout(server, owner.id, '1200');

  await expect(recordPayout(server, owner.id, '600')).rejects.toThrow(
    'Reference UTR1 is already recorded',
  );
});

test.each(['600', '2400'])(
  'record rejects ₹%s when ₹1,200 is due',
  async amount => {
    const {server, owner} = await setUpDueBooking();

    await expect(recordPayout(server, owner.id, amount)).rejects.toThrow(
      '₹1,200 is due in total',
    );
    expect((await getPayouts(owner)).paid).toBe(0);
  },
);
