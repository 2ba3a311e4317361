import {seedDemoData} from '../../dev/server/demo/seedDemoData';
import {listVenues} from '../../dev/server/demo/turfFields';
import type {Booking} from '../../domain/api/bookings';
import {getDistanceKm, type Coordinates} from '../../domain/rules/geo';
import {getGazetteer} from '../../server/places/gazetteer';
import {getBody} from '../support/apiClient';
import {DEFAULT_NOW} from '../support/clock';
import {startTestServer, type TestServer} from '../support/server';

const SEED_TIMEOUT_MS = 180_000;

test.each(['Mumbai', 'Delhi', 'Bengaluru', 'Hyderabad', 'Chennai'])(
  '%s has several venues within 5 km of its centre',
  city => {
    const [centre] = getGazetteer().searchPlaces(city);
    const nearbyVenues = listVenues().filter(
      ({fields}) => getDistanceKm(centre!, fields as Coordinates) < 5,
    );
    expect(nearbyVenues.length).toBeGreaterThanOrEqual(4);
  },
);

describe('a seeded server', () => {
  let server: TestServer;
  let demo: Awaited<ReturnType<typeof seedDemoData>>;

  beforeAll(async () => {
    server = await startTestServer({isManual: true});
    demo = await seedDemoData(server, {cityCount: 1});
  }, SEED_TIMEOUT_MS);

  afterAll(() => server.close());

  test('has its clock back at the present', () => {
    expect(server.clock.now()).toBe(DEFAULT_NOW);
  });

  test('has a cover photo for every turf', () => {
    expect(demo.turfs.filter(turf => !turf.coverPhotoUrl)).toEqual([]);
  });

  test('gives the demo player a booking in every state', async () => {
    const {items} = await getBody(demo.player.get('/bookings'));
    const states = items.map(({status, review}: Booking) =>
      review ? 'reviewed' : status,
    );
    expect(new Set(states)).toEqual(
      new Set(['confirmed', 'cancelled', 'completed', 'reviewed']),
    );
  });

  test('gives the demo owner paid, due and upcoming money', async () => {
    const {paid, due, upcoming} = await getBody(
      demo.owner.get('/owner/payouts'),
    );
    expect(Math.min(paid, due, upcoming)).toBeGreaterThan(0);
  });

  test('agrees with the gateway’s ledger', () => {
    const keptAmount = server.db.getNumber(
      "SELECT sum(amount) FROM bookings WHERE status IN ('confirmed', 'completed')",
    );
    expect(server.gateway.getNetAmount()).toBe(keptAmount);
  });
});
