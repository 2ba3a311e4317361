// More turfs than one batch of a scan.
import {findTurf} from '../../server/turfs/queries';
import {saveTurf} from '../../server/turfs/save';
import {getBody} from '../support/apiClient';
import {FRIDAY} from '../support/clock';
import {setUpVenue} from '../support/serverFixture';
import {
  buildPrices,
  getPositionAt,
  requestSearch,
} from '../support/turfActions';

const DENSE_TURF_COUNT = 300;
const FRIDAY_EVENING = {date: FRIDAY, start: '19:00'};
const CITY_BOUNDS = {south: 12, north: 14, west: 77, east: 78};

/** Returns a player. */
async function setUpDenseCity() {
  const {server, turf, player} = await setUpVenue({status: 'draft'});
  const template = findTurf(server.db, turf.id)!;
  for (let index = 0; index < DENSE_TURF_COUNT; index++) {
    saveTurf(server.db, {
      ...template,
      ...getPositionAt((index * 0.37) % 14),
      ...buildPrices(500 + (index % 7) * 100, 400 + (index % 11) * 150),
      id: `turf-${index}`,
      status: 'published',
    });
  }
  server.db.run('UPDATE turfs SET rating_avg = 1 + rowid % 13 / 4.0');
  return player;
}

test.each([
  ['distance', (card: any) => card.distanceKm],
  ['rating', (card: any) => -card.ratingAvg],
  ['price', (card: any) => card.match.amount],
])('pages through a dense city in order of %s', async (sort, getRank) => {
  const player = await setUpDenseCity();

  const cards: any[] = [];
  let cursor: string | undefined;
  do {
    const page = await getBody(
      requestSearch(player, {...FRIDAY_EVENING, sort, limit: 40, cursor}),
    );
    cards.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);

  const ranks = cards.map(getRank);
  expect(ranks).toHaveLength(DENSE_TURF_COUNT);
  expect(new Set(cards.map(card => card.id)).size).toBe(DENSE_TURF_COUNT);
  expect(ranks).toEqual(ranks.toSorted((first, second) => first - second));
});

test('lists one map pin for each turf of a dense city', async () => {
  const player = await setUpDenseCity();

  const {items} = await getBody(
    requestSearch(player, CITY_BOUNDS, '/turfs/pins'),
  );

  expect(items).toHaveLength(DENSE_TURF_COUNT);
  expect(new Set(items.map((pin: {id: string}) => pin.id)).size).toBe(
    DENSE_TURF_COUNT,
  );
});
