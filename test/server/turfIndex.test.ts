import {getDataPaths} from '../../server/dataDirectory';
import {openDatabase} from '../../server/db/database';
import {getBody, getOutcome} from '../support/apiClient';
import {FRIDAY} from '../support/clock';
import {createTemporaryDirectory} from '../support/server';
import {buildDailyHours, createTurf} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {editTurf, searchTurfNames, searchTurfs} from '../support/turfActions';

const CRICKET = {sports: ['cricket'], pricePerHourBySport: {cricket: 90_000}};

test('sees a suspension by another connection on the next read', async () => {
  const dataDirectory = createTemporaryDirectory();
  const {turf, player} = await setUpVenue({}, {dataDirectory});
  expect(await searchTurfs(player)).toHaveLength(1);

  const db = openDatabase(getDataPaths(dataDirectory).databaseFile);
  db.run("UPDATE turfs SET status = 'suspended'");
  db.connection.close();

  expect(await searchTurfs(player)).toEqual([]);
  expect(await getOutcome(player.get(`/turfs/${turf.id}`))).toBe(
    '404 not_found',
  );
});

test.each([
  ['name', {name: 'Riverside Box'}, {q: 'river'}],
  ['sport', CRICKET, {sport: 'cricket'}],
  ['sport, sorted by price', CRICKET, {sport: 'cricket', sort: 'price'}],
  ['facility', {facilities: ['washroom']}, {facilities: 'washroom'}],
  [
    'opening time',
    {openingHours: buildDailyHours('04:15', '22:15')},
    {date: FRIDAY, start: '04:15'},
  ],
])('finds an edited turf by its new %s', async (_name, edit, query) => {
  const {owner, turf, player} = await setUpVenue();
  expect(await searchTurfs(player, query)).toEqual([]);

  await getBody(editTurf(owner, turf, edit));

  expect(await searchTurfs(player, query)).toHaveLength(1);
});

test('finds a turf that reuses the row number of a deleted one', async () => {
  const {owner, turf, player} = await setUpVenue();
  await searchTurfs(player);

  await getBody(owner.delete(`/owner/turfs/${turf.id}`));
  await createTurf(owner, {name: 'Riverside Box'});

  expect(await searchTurfNames(player, {sport: 'football'})).toEqual([
    'Riverside Box',
  ]);
});
