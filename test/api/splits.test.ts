import type {Share} from '../../domain/rules/split';
import {DAY_MS} from '../../domain/rules/time';
import {getBody, getOutcome} from '../support/apiClient';
import {
  bookSlots,
  buildRange,
  requestHold,
  signInUser,
} from '../support/serverActions';
import {setUpSplit, SPLIT_BODY} from '../support/splitFixture';

test('splits a booking by name, with the organiser’s own share paid', async () => {
  const {split} = await setUpSplit();
  expect(split.shares).toEqual([
    {name: 'Asha', amount: 60_000, paid: true, paidAmount: 60_000},
    {name: 'Ravi', amount: 60_000, paid: false, paidAmount: 0},
    {name: 'Sam', amount: 60_000, paid: false, paidAmount: 0},
  ]);
});

test('splits by a count into whole rupees, keeping the names so far', async () => {
  const {saveSplit} = await setUpSplit();
  const {shares} = await saveSplit({players: 7});
  expect(
    shares.map(({name, amount}: Share) => `${name} ${amount / 100}`),
  ).toEqual([
    'Asha 258',
    'Ravi 257',
    'Sam 257',
    'Player 4 257',
    'Player 5 257',
    'Player 6 257',
    'Player 7 257',
  ]);
});

test('accepts a UPI id as people paste it', async () => {
  const {saveSplit} = await setUpSplit();
  expect((await saveSplit({upiId: ' Asha.K @OKBank '})).upiId).toBe(
    'asha.k@okbank',
  );
});

test('gives the link a 128-bit token', async () => {
  const {split} = await setUpSplit();
  expect(split.url).toMatch(/\/split\/[0-9a-f]{32}$/);
});

test('keeps the link across edits', async () => {
  const {split, saveSplit} = await setUpSplit();
  expect((await saveSplit({players: 5})).url).toBe(split.url);
});

test('keeps what a player paid when the list is edited', async () => {
  const {markSharePaid, saveSplit} = await setUpSplit();
  await getBody(markSharePaid(2));
  const {shares} = await saveSplit({players: ['Asha', 'Sam']});
  expect(shares[1]).toEqual({
    name: 'Sam',
    amount: 90_000,
    paid: true,
    paidAmount: 60_000,
  });
});

test('clears a paid mark', async () => {
  const {markSharePaid} = await setUpSplit();
  await getBody(markSharePaid(1));
  const {shares} = await getBody(markSharePaid(1, false));
  expect(shares[1]).toMatchObject({paid: false, paidAmount: 0});
});

test('rejects marking the organiser unpaid', async () => {
  const {markSharePaid} = await setUpSplit();
  expect(await getOutcome(markSharePaid(0, false))).toBe('422 invalid_fields');
});

test('rejects marking a share beyond the list', async () => {
  const {markSharePaid} = await setUpSplit();
  expect(await getOutcome(markSharePaid(3))).toBe('404 not_found');
});

test('settles a paid share again after a cancellation', async () => {
  const {player, bookingPath, splitPath, markSharePaid} = await setUpSplit();
  await getBody(markSharePaid(1));
  await getBody(player.post(`${bookingPath}/cancel`));
  const {split} = await getBody(player.get(splitPath));
  expect(split.shares[1]).toMatchObject({amount: 0, paidAmount: 60_000});
  expect((await getBody(markSharePaid(1))).shares[1]).toMatchObject({
    amount: 0,
    paidAmount: 0,
  });
});

test('remembers the names and UPI id for the next booking', async () => {
  const {server, player, turf, saveSplit} = await setUpSplit();
  await saveSplit({players: 10});
  const nextBooking = await bookSlots(
    server,
    player,
    turf,
    buildRange('21:00', '22:00'),
  );
  expect(
    await getBody(player.get(`/bookings/${nextBooking.id}/split`)),
  ).toEqual({
    split: null,
    defaults: {names: SPLIT_BODY.players, upiId: SPLIT_BODY.upiId},
  });
});

test('rejects splitting an unpaid hold', async () => {
  const {player, turf} = await setUpSplit();
  const hold = await getBody(
    requestHold(player, turf, buildRange('21:00', '22:00')),
  );
  expect(
    await getOutcome(player.put(`/bookings/${hold.id}/split`, SPLIT_BODY)),
  ).toBe('409 not_confirmed');
});

test('hides a split from another player and from the turf’s owner', async () => {
  const {server, owner, splitPath} = await setUpSplit();
  for (const user of [await signInUser(server), owner]) {
    const outcomes = await Promise.all(
      [
        user.get(splitPath),
        user.put(splitPath, SPLIT_BODY),
        user.patch(`${splitPath}/shares/1`, {paid: true}),
        user.delete(splitPath),
      ].map(getOutcome),
    );
    expect(new Set(outcomes)).toEqual(new Set(['404 not_found']));
  }
});

describe('14 days after the game', () => {
  async function setUpExpiredSplit() {
    const fixture = await setUpSplit();
    fixture.server.clock.set(Date.parse(fixture.booking.end) + 14 * DAY_MS);
    return fixture;
  }

  test('a job deletes the split', async () => {
    const {server} = await setUpExpiredSplit();
    await server.runJobs();
    expect(server.db.getNumber('SELECT count(*) FROM splits')).toBe(0);
  });

  test('the booking cannot be split again', async () => {
    const {player, splitPath} = await setUpExpiredSplit();
    expect(await getOutcome(player.put(splitPath, SPLIT_BODY))).toBe(
      '422 deadline_passed',
    );
  });
});
