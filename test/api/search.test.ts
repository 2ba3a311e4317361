import {getBody, getOutcome} from '../support/apiClient';
import {FRIDAY, SATURDAY} from '../support/clock';
import {
  buildRange,
  createTurf,
  requestHold,
  signInOwner,
  signInUser,
} from '../support/serverActions';
import {setUpServer, setUpVenue} from '../support/serverFixture';
import {
  blockSlots,
  buildPrices,
  editTurf,
  getPositionAt,
  requestSearch,
  searchTurfNames,
  searchTurfs,
} from '../support/turfActions';

const FRIDAY_EVENING = {date: FRIDAY, start: '19:00'};

async function setUpTurfs(overridesList: object[]) {
  const server = await setUpServer();
  const owner = await signInOwner(server);
  const turfs = await Promise.all(
    overridesList.map(overrides => createTurf(owner, overrides)),
  );
  return {owner, turfs, player: await signInUser(server)};
}

describe('filters', () => {
  test('lists the turfs within the radius, nearest first', async () => {
    const {player} = await setUpTurfs([4.99, -2, 5.01, 0].map(getPositionAt));
    const cards = await searchTurfs(player, {radiusKm: 5});
    expect(cards.map(card => card.distanceKm)).toEqual([0, 2, 4.99]);
  });

  test.each([
    [{sport: 'football'}, 1],
    [{sport: 'cricket'}, 0],
    [{facilities: 'parking,floodlights'}, 1],
    [{facilities: 'parking,washroom'}, 0],
  ])('%j matches %i turfs', async (query, expectedCount) => {
    const {player} = await setUpVenue();
    expect(await searchTurfs(player, query)).toHaveLength(expectedCount);
  });

  test('matches text across the name, address and city', async () => {
    const {player} = await setUpTurfs([
      {name: 'Greenfield Arena'},
      {name: 'Evergreen'},
    ]);
    expect(await searchTurfNames(player, {q: '  GREEN, kora  beng '})).toEqual([
      'Greenfield Arena',
    ]);
  });

  test.each([
    {lat: ''},
    {lat: 91},
    {radiusKm: 0},
    {date: '2027-02-30'},
    {start: '7pm'},
    {duration: 45},
    {cursor: 'x'},
  ])('rejects %j', async query => {
    const {player} = await setUpVenue();
    expect(await getOutcome(requestSearch(player, query))).toBe(
      '400 invalid_request',
    );
  });
});

describe('a requested time', () => {
  test("after midnight names the previous day's grid", async () => {
    const {player} = await setUpVenue();
    const [card] = await searchTurfs(player, {
      date: SATURDAY,
      start: '00:30',
      duration: 90,
    });
    expect(card.match).toEqual({
      ...buildRange('00:30', '02:00', SATURDAY),
      sport: 'football',
      gridDate: FRIDAY,
      amount: 180_000,
    });
  });

  test("leaves out the caller's own turf", async () => {
    const {owner} = await setUpVenue();
    expect(await searchTurfs(owner)).toHaveLength(1);
    expect(await searchTurfs(owner, FRIDAY_EVENING)).toEqual([]);
  });

  test('is today when it has no date', async () => {
    const {player} = await setUpVenue();
    const [card] = await searchTurfs(player, {start: '19:00'});
    expect(card.match.gridDate).toBe('2027-01-08');
  });

  test("is the day's first free run when it has no start", async () => {
    const {owner, turf, player} = await setUpVenue();
    await blockSlots(owner, turf, buildRange('05:30', '11:00'));
    const [card] = await searchTurfs(player, {date: FRIDAY});
    expect(card.match).toMatchObject(buildRange('11:00', '12:00'));
  });
});

describe('sorting', () => {
  const PRICED_TURFS = [
    {name: 'Peak', ...buildPrices(600, 2000)},
    {name: 'Flat', ...buildPrices(1000)},
    {name: 'Discount', ...buildPrices(1500, 500)},
  ];

  test('by price uses the hourly price when no time is requested', async () => {
    const {player} = await setUpTurfs(PRICED_TURFS);
    expect(await searchTurfNames(player, {sort: 'price'})).toEqual([
      'Peak',
      'Flat',
      'Discount',
    ]);
  });

  test('by price uses the price of the requested time', async () => {
    const {player} = await setUpTurfs(PRICED_TURFS);
    expect(
      await searchTurfNames(player, {sort: 'price', ...FRIDAY_EVENING}),
    ).toEqual(['Discount', 'Flat', 'Peak']);
  });

  test('by rating orders by average, then by the number of ratings', async () => {
    const {server, owner, player} = await setUpVenue({name: 'Unrated'});
    for (const [name, average, count] of [
      ['Few', 4.5, 2],
      ['Best', 4.8, 1],
      ['Many', 4.5, 90],
    ]) {
      const {id} = await createTurf(owner, {name});
      server.db.run(
        'UPDATE turfs SET rating_avg = ?, rating_count = ? WHERE id = ?',
        average,
        count,
        id,
      );
    }
    expect(await searchTurfNames(player, {sort: 'rating'})).toEqual([
      'Best',
      'Many',
      'Few',
      'Unrated',
    ]);
  });
});

describe('paging', () => {
  const TIED_TURFS = Array.from({length: 24}, (_, index) => ({
    name: `Turf ${index}`,
    ...getPositionAt((index % 6) * 2),
    ...buildPrices(500 + (index % 4) * 100, 400 + (index % 3) * 300),
  }));

  test.each(['distance', 'rating', 'price'])(
    'by %s neither repeats nor skips while listed turfs disappear',
    async sort => {
      const {owner, player} = await setUpTurfs(TIED_TURFS);
      const query = {sort, ...FRIDAY_EVENING};
      const expectedNames = await searchTurfNames(player, {
        ...query,
        limit: 100,
      });
      const names: string[] = [];
      let cursor: string | undefined;
      do {
        const {items, nextCursor} = await getBody(
          requestSearch(player, {...query, limit: 5, cursor}),
        );
        names.push(...items.map((card: any) => card.name));
        await editTurf(owner, items.at(-1), {status: 'draft'});
        cursor = nextCursor;
      } while (cursor);
      expect(names).toHaveLength(TIED_TURFS.length);
      expect(names).toEqual(expectedNames);
    },
  );
});

describe('map pins', () => {
  const BOUNDS = {
    south: 12.9,
    north: getPositionAt(24.5).lat,
    west: 77.6,
    east: 77.7,
  };

  test('cover every turf in the bounds, beyond one page', async () => {
    const {player} = await setUpTurfs(
      Array.from({length: 30}, (_, index) => getPositionAt(index)),
    );
    const {items} = await getBody(requestSearch(player, BOUNDS, '/turfs/pins'));
    expect(items).toHaveLength(25);
  });

  test('show the turfs that are free at the requested time, with its price', async () => {
    const {player, turfs} = await setUpTurfs([{}, buildPrices(600, 2000)]);
    await requestHold(player, turfs[0], buildRange('19:30', '20:30'));
    const {items} = await getBody(
      requestSearch(player, {...BOUNDS, ...FRIDAY_EVENING}, '/turfs/pins'),
    );
    expect(items).toMatchObject([{id: turfs[1].id, amount: 200_000}]);
  });
});
