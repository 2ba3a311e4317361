import {parseInterval} from '../../domain/rules/time';
import {createHold} from '../../server/bookings/hold';
import {getDataPaths} from '../../server/dataDirectory';
import {openDatabase} from '../../server/db/database';
import {FRIDAY} from '../support/clock';
import {createTemporaryDirectory} from '../support/server';
import {buildRange, createTurf} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {blockSlots, getPositionAt, searchTurfs} from '../support/turfActions';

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
