import type {Route} from '../../domain/api/route';
import {routes, type RouteName} from '../../domain/api/routes';
import type {ApiResponse} from '../support/apiClient';
import {
  createRouteFixture,
  CUSTOMER_PHONE,
  NEW_USER_PHONE,
  type RouteFixture,
} from '../support/routeFixture';
import {
  buildValidRequests,
  parseResponseBody,
  sendRouteRequest,
} from '../support/routeRequests';
import {startTestServer} from '../support/server';
import {DEFAULT_TURF} from '../support/serverActions';

type CallerName = 'anonymous' | keyof RouteFixture['users'];
type Audience = keyof typeof ROUTES_BY_AUDIENCE;

/** Stated here a second time, so that a wrong `access` in the routes table fails a test. */
const ROUTES_BY_AUDIENCE = {
  public: ['getHealth', 'requestOtp', 'verifyOtp', 'refreshSession', 'signOut'],
  gateway: ['receivePaymentEvent'],
  anyUser: [
    'getMe',
    'updateMe',
    'requestDeletion',
    'withdrawDeletion',
    'listSports',
    'searchPlaces',
    'getNearestPlace',
    'getNearestPlaceWithTurfs',
    'searchTurfs',
    'listTurfPins',
    'listAlternativeTimes',
    'getTurf',
    'getSlots',
    'listFreeTimes',
    'createHold',
    'listBookings',
    'createSlotAlert',
    'listSlotAlerts',
    'listReviews',
    'reportReview',
    'listFavourites',
    'addFavourite',
    'removeFavourite',
    'listNotifications',
    'markAllNotificationsRead',
  ],
  anyOwner: [
    'listOwnerTurfs',
    'createTurf',
    'findOwnerBookings',
    'getDashboard',
    'listPayouts',
    'exportPayouts',
  ],
  resourcePlayer: [
    'getBooking',
    'updateBooking',
    'moveBooking',
    'discardMove',
    'payBooking',
    'saveSplit',
    'getSplit',
    'updateShare',
    'deleteSplit',
    'deleteSlotAlert',
    'createReview',
    'updateReview',
    'deleteReview',
    'updateNotification',
  ],
  resourcePlayerOrOwner: ['cancelBooking'],
  resourceOwner: [
    'getOwnerTurf',
    'updateTurf',
    'deleteTurf',
    'uploadTurfPhoto',
    'getCalendar',
    'getOwnerBooking',
    'createBlock',
    'deleteBlock',
    'previewCounterBooking',
    'createCounterBooking',
    'updateCounterBooking',
    'previewClosure',
    'createClosure',
  ],
} satisfies Record<string, RouteName[]>;

const ACCESS_RULES: Record<
  Audience,
  {rejected: Partial<Record<CallerName, number>>; allowed: CallerName[]}
> = {
  public: {rejected: {}, allowed: ['anonymous']},
  gateway: {rejected: {anonymous: 401, player: 401, owner: 401}, allowed: []},
  anyUser: {
    rejected: {anonymous: 401},
    allowed: ['otherPlayer', 'otherOwner', 'player', 'owner'],
  },
  anyOwner: {
    rejected: {anonymous: 401, otherPlayer: 403},
    allowed: ['otherOwner', 'owner'],
  },
  resourcePlayer: {
    rejected: {anonymous: 401, otherPlayer: 404, otherOwner: 404, owner: 404},
    allowed: ['player'],
  },
  resourcePlayerOrOwner: {
    rejected: {anonymous: 401, otherPlayer: 404, otherOwner: 404},
    allowed: ['player', 'owner'],
  },
  resourceOwner: {
    rejected: {anonymous: 401, otherPlayer: 403, otherOwner: 404, player: 403},
    allowed: ['owner'],
  },
};

/** These succeed for the first caller only, or never for the turf's owner. */
const SINGLE_CALLER_ROUTES: RouteName[] = ['createHold', 'createSlotAlert'];

const CASES = Object.entries(ROUTES_BY_AUDIENCE).flatMap(([audience, names]) =>
  names.map(name => ({name, ...ACCESS_RULES[audience as Audience]})),
);

/** Sends the route's valid request as each rejected caller, and then as each allowed one. */
async function sendRequestsForRoute({
  name,
  rejected,
  allowed,
}: (typeof CASES)[number]) {
  const server = await startTestServer({isManual: true});
  const fixture = await createRouteFixture(server);
  const countWrites = () => server.db.getNumber('SELECT total_changes()');

  async function sendRequestsAs(callerNames: CallerName[]) {
    const responses: (ApiResponse & {callerName: CallerName})[] = [];
    for (const callerName of callerNames) {
      const client =
        callerName === 'anonymous'
          ? server.anonymous
          : fixture.users[callerName];
      const response = await sendRouteRequest(
        client,
        name,
        buildValidRequests(fixture)[name],
      );
      responses.push({...response, callerName});
    }
    return responses;
  }

  const initialWriteCount = countWrites();
  const rejections = await sendRequestsAs(
    Object.keys(rejected) as CallerName[],
  );
  const rejectionWriteCount = countWrites() - initialWriteCount;
  const responses = await sendRequestsAs(
    SINGLE_CALLER_ROUTES.includes(name) ? allowed.slice(0, 1) : allowed,
  );
  const writeCount = countWrites() - initialWriteCount;
  await server.close();
  return {fixture, rejections, rejectionWriteCount, writeCount, responses};
}

/** What must not be in a response to `callerName`. The owner hosts the player and the counter customer. */
function listPrivateValues(
  {
    users,
    booking,
    completedBooking,
    draft,
    slotAlert,
    notification,
  }: RouteFixture,
  callerName: CallerName,
) {
  const readersByValue: Record<string, CallerName[]> = {
    [users.player.phone.slice(3)]: ['player', 'owner'],
    [users.owner.phone.slice(3)]: ['owner'],
    [users.otherPlayer.phone.slice(3)]: ['otherPlayer'],
    [users.otherOwner.phone.slice(3)]: ['otherOwner'],
    [CUSTOMER_PHONE.slice(3)]: ['owner'],
    [booking.code]: ['player', 'owner'],
    [completedBooking.code]: ['player', 'owner'],
    [slotAlert.id]: ['player'],
    [notification.id]: ['player'],
    [draft.id]: ['owner'],
  };
  return Object.keys(readersByValue).filter(
    value => !readersByValue[value]!.includes(callerName),
  );
}

test('every route has exactly one audience', () => {
  expect(CASES.map(({name}) => name).sort()).toEqual(
    Object.keys(routes).sort(),
  );
});

describe.each(CASES)('$name', routeCase => {
  const route: Route = routes[routeCase.name];
  let result: Awaited<ReturnType<typeof sendRequestsForRoute>>;

  beforeAll(async () => {
    result = await sendRequestsForRoute(routeCase);
  });

  test('rejects everyone outside its audience', () => {
    const statuses = result.rejections.map(({callerName, status}) => [
      callerName,
      status,
    ]);
    expect(Object.fromEntries(statuses)).toEqual(routeCase.rejected);
  });

  test('writes nothing for a rejected caller', () => {
    expect(result.rejectionWriteCount).toBe(0);
  });

  if (route.method === 'get') {
    test('writes nothing, because a GET runs on the read-only connection', () => {
      expect(result.writeCount).toBe(0);
    });
  }

  test('responds to its audience with the declared status and schema', () => {
    for (const {status, body} of result.responses) {
      expect(body).toEqual(parseResponseBody(routeCase.name, body));
      expect(status).toBe(route.response ? (route.status ?? 200) : 204);
    }
  });

  test("shows no other user's phone number, booking code or private row", () => {
    for (const {callerName, body} of result.responses) {
      for (const value of listPrivateValues(result.fixture, callerName)) {
        expect(JSON.stringify(body)).not.toContain(value);
      }
    }
  });

  test('logs no phone number, code, token or coordinates', () => {
    const {server, users, otp, booking, split} = result.fixture;
    // The fields that hold arbitrary digits could contain the one-time code by chance.
    const log = server.logLines
      .join('')
      .replace(/"(time|pid|hostname|requestId)":[^,]+/g, '');
    expect(log).toContain(route.path);
    for (const secret of [
      ...Object.values(users).flatMap(({phone, tokens}) => [
        phone.slice(3),
        tokens.accessToken,
        tokens.refreshToken,
      ]),
      NEW_USER_PHONE.slice(3),
      CUSTOMER_PHONE.slice(3),
      otp,
      booking.code,
      split.url.split('/').at(-1),
      String(DEFAULT_TURF.lat),
      String(DEFAULT_TURF.lng),
    ]) {
      expect(log).not.toContain(secret);
    }
  });
});
