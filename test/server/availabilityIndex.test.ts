import {SECOND_MS, parseInterval, toIso} from '../../domain/rules/time';
import {createHold} from '../../server/bookings/hold';
import {getDataPaths} from '../../server/dataDirectory';
import {openDatabase} from '../../server/db/database';
import {getBody} from '../support/apiClient';
import {FRIDAY} from '../support/clock';
import {TWO_PITCHES} from '../support/ownerActions';
import {createTemporaryDirectory} from '../support/server';
import {
  bookSlots,
  buildRange,
  createTurf,
  requestHold,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {
  blockSlots,
  editTurf,
  getPositionAt,
  searchTurfs,
} from '../support/turfActions';

const EVENING_SEARCH = {date: FRIDAY, start: '19:00'};
const EVENING = buildRange('19:00', '20:00');

test('hides a slot that another connection has just taken', async () => {
  const dataDirectory = createTemporaryDirectory();
  const {server, turf, player} = await setUpVenue({}, {dataDirectory});
  expect(await searchTurfs(player, EVENING_SEARCH)).toHaveLength(1);

  const db = openDatabase(getDataPaths(dataDirectory).databaseFile);
  const request = {
    turfId: turf.id,
    sport: 'football',
    ...parseInterval(EVENING),
  };
  await db.write(() =>
    createHold({db, clock: server.clock}, player.id, request),
  );
  db.connection.close();

  expect(await searchTurfs(player, EVENING_SEARCH)).toEqual([]);
});

test('hides a taken slot whose change event was pruned before any search saw it', async () => {
  const {server, owner, turf, player} = await setUpVenue();
  const otherTurf = await createTurf(owner, getPositionAt(90));
  expect(await searchTurfs(player, EVENING_SEARCH)).toHaveLength(1);

  await blockSlots(owner, turf, EVENING);
  await blockSlots(owner, otherTurf, EVENING);
  server.db.run('DELETE FROM live_events WHERE turf_id = ?', turf.id);

  expect(await searchTurfs(player, EVENING_SEARCH)).toEqual([]);
});

test('shows a slot again as soon as it is released', async () => {
  const {owner, turf, player} = await setUpVenue();
  const block = await blockSlots(owner, turf, EVENING);
  expect(await searchTurfs(player, EVENING_SEARCH)).toEqual([]);

  await owner.delete(`/owner/blocks/${block.id}`);

  expect(await searchTurfs(player, EVENING_SEARCH)).toHaveLength(1);
});

test('shows a released slot whose change event was pruned before any search saw it', async () => {
  const {server, owner, turf, player} = await setUpVenue();
  const otherTurf = await createTurf(owner, getPositionAt(90));
  const block = await blockSlots(owner, turf, EVENING);
  expect(await searchTurfs(player, EVENING_SEARCH)).toEqual([]);

  await owner.delete(`/owner/blocks/${block.id}`);
  await blockSlots(owner, otherTurf, EVENING);
  server.db.run('DELETE FROM live_events WHERE turf_id = ?', turf.id);

  expect(await searchTurfs(player, EVENING_SEARCH)).toHaveLength(1);
});

test('shows a held slot again when the hold expires, before any job runs', async () => {
  const {server, turf, player} = await setUpVenue();
  const hold = await getBody(requestHold(player, turf, EVENING));
  expect(await searchTurfs(player, EVENING_SEARCH)).toEqual([]);

  server.clock.set(hold.holdExpiresAt);

  expect(await searchTurfs(player, EVENING_SEARCH)).toHaveLength(1);
});

test('shows a fully booked turf again when it gains a pitch', async () => {
  const {server, owner, turf, player} = await setUpVenue();
  await bookSlots(server, player, turf, EVENING);
  expect(await searchTurfs(player, EVENING_SEARCH)).toEqual([]);

  await getBody(
    editTurf(owner, turf, {pitches: [...turf.pitches, {name: 'Annexe'}]}),
  );

  expect(await searchTurfs(player, EVENING_SEARCH)).toHaveLength(1);
});

test('keeps showing a turf while one of its pitches is free', async () => {
  const {server, turf, player} = await setUpVenue(TWO_PITCHES);
  await bookSlots(server, player, turf, EVENING);
  // Loads the turf's reservations into the index.
  await searchTurfs(player, EVENING_SEARCH);

  expect(await searchTurfs(player, EVENING_SEARCH)).toHaveLength(1);
});

test.each(['18:00', '20:00'])(
  'keeps showing the hour from %s beside a fully booked hour',
  async start => {
    const {owner, turf, player} = await setUpVenue();
    await blockSlots(owner, turf, EVENING);
    expect(await searchTurfs(player, EVENING_SEARCH)).toEqual([]);

    expect(await searchTurfs(player, {date: FRIDAY, start})).toHaveLength(1);
  },
);

describe('a block that starts within a minute', () => {
  const blockStart = toIso(Date.parse(EVENING.start) + 30 * SECOND_MS);

  test('stops hiding the turf when it is deleted', async () => {
    const {owner, turf, player} = await setUpVenue();
    const block = await blockSlots(owner, turf, {
      ...EVENING,
      start: blockStart,
    });
    expect(await searchTurfs(player, EVENING_SEARCH)).toEqual([]);

    await owner.delete(`/owner/blocks/${block.id}`);

    expect(await searchTurfs(player, EVENING_SEARCH)).toHaveLength(1);
  });

  test('does not count as a second pitch beside the block before it', async () => {
    const {owner, turf, player} = await setUpVenue(TWO_PITCHES);
    await blockSlots(owner, turf, {
      ...EVENING,
      end: blockStart,
      pitchId: 'north',
    });
    await blockSlots(owner, turf, {
      ...EVENING,
      start: blockStart,
      pitchId: 'north',
    });
    await searchTurfs(player, EVENING_SEARCH);

    expect(await searchTurfs(player, EVENING_SEARCH)).toHaveLength(1);
  });
});
