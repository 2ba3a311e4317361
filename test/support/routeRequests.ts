import type {Route} from '../../domain/api/route';
import {routes, type RouteName} from '../../domain/api/routes';
import type {ApiClient} from './apiClient';
import {FRIDAY} from './clock';
import {uploadPhoto} from './photoActions';
import {NEW_USER_PHONE, type RouteFixture} from './routeFixture';
import {buildRange, DEFAULT_TURF} from './serverActions';

interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

const PAGE = {limit: 10, cursor: undefined};
const POSITION = {lat: DEFAULT_TURF.lat, lng: DEFAULT_TURF.lng};
const FILTERS = {
  q: 'green',
  sport: 'football',
  facilities: 'parking',
  date: FRIDAY,
  start: '15:00',
  duration: 60,
};
const SEARCH = {...POSITION, ...FILTERS, radiusKm: 5};
const DATE_RANGE = {from: '2027-01-01', to: FRIDAY};
const FREE_RUN = {...buildRange('15:00', '16:30'), pitchId: 'north'};
const EVENING = buildRange('18:00', '21:00');
const CLIENT_ID = '7d444840-9dc0-41d2-b245-5ffdce74fad2';
const REVIEW = {stars: 5, text: 'Good lights'};
const CUSTOMER = {
  customerName: 'Imran',
  customerPhone: null,
  sport: 'football',
  amount: 100_000,
  paidAmount: 50_000,
  paidMethod: 'upi',
};
const TURF = {
  ...DEFAULT_TURF,
  contactPhone: '080 2345 6789',
  photoUrls: [],
  pitches: [
    {id: 'north', name: 'North', size: '5-a-side', sports: ['football']},
  ],
  priceBands: [
    {
      sport: 'football',
      weekdays: [5],
      from: '18:00',
      to: '01:00',
      pricePerHour: 150_000,
      pitchId: 'north',
    },
  ],
};

/** A request that succeeds, for every route. */
export function buildValidRequests(
  fixture: RouteFixture,
): Record<RouteName, RequestParts> {
  const {refreshToken} = fixture.users.player.tokens;
  const turfId = fixture.turf.id;
  const turf = {params: {id: turfId}};
  const booking = {params: {id: fixture.booking.id}};
  const review = {params: {id: fixture.review.id}};
  const counterBooking = {params: {id: fixture.counterBooking.id}};
  return {
    getHealth: {},
    requestOtp: {body: {phone: '97000 00003'}},
    verifyOtp: {body: {phone: NEW_USER_PHONE, code: fixture.otp, name: 'Asha'}},
    refreshSession: {body: {refreshToken}},
    signOut: {body: {refreshToken}},
    getMe: {},
    updateMe: {
      body: {
        name: 'Asha',
        roles: ['player', 'owner'],
        homeCity: 'Pune',
        pushToken: 'push-token',
        notifyPrefs: {updates: false},
        payoutUpiId: 'asha@okbank',
      },
    },
    requestDeletion: {},
    withdrawDeletion: {},
    listSports: {query: PAGE},
    searchPlaces: {query: {...PAGE, q: 'Koramangala'}},
    getNearestPlace: {query: POSITION},
    getNearestPlaceWithTurfs: {query: POSITION},
    searchTurfs: {query: {...SEARCH, ...PAGE, sort: 'price', freeTimeCount: 2}},
    listTurfPins: {
      query: {...FILTERS, north: 13, south: 12, east: 78, west: 77},
    },
    listAlternativeTimes: {query: SEARCH},
    getTurf: turf,
    getSlots: {...turf, query: {date: FRIDAY, sport: 'football'}},
    listFreeTimes: {
      ...turf,
      query: {sport: 'football', duration: 60, near: EVENING.start},
    },
    createHold: {body: {...FREE_RUN, id: CLIENT_ID, turfId, sport: 'football'}},
    listBookings: {query: {...PAGE, scope: 'past'}},
    getBooking: booking,
    updateBooking: {...booking, body: {reminderMinutes: 30}},
    cancelBooking: {...booking, body: {reason: 'Rain', onlyIfHeld: false}},
    moveBooking: {...booking, body: FREE_RUN},
    discardMove: booking,
    payBooking: {params: {id: fixture.hold.id}},
    receivePaymentEvent: {body: {type: 'payment.succeeded'}},
    saveSplit: {
      ...booking,
      body: {players: ['Asha', 'Ravi'], upiId: 'asha@okbank'},
    },
    getSplit: booking,
    updateShare: {params: {...booking.params, index: 1}, body: {paid: true}},
    deleteSplit: booking,
    createSlotAlert: {body: {...EVENING, turfId, sport: 'football'}},
    listSlotAlerts: {query: PAGE},
    deleteSlotAlert: {params: {id: fixture.slotAlert.id}},
    listReviews: {...turf, query: PAGE},
    createReview: {body: {...REVIEW, bookingId: fixture.completedBooking.id}},
    updateReview: {...review, body: REVIEW},
    deleteReview: review,
    reportReview: {...review, body: {reason: 'Spam'}},
    listFavourites: {query: PAGE},
    addFavourite: {params: {turfId}},
    removeFavourite: {params: {turfId}},
    listNotifications: {query: PAGE},
    updateNotification: {
      params: {id: fixture.notification.id},
      body: {read: true},
    },
    markAllNotificationsRead: {},
    listOwnerTurfs: {query: PAGE},
    createTurf: {body: TURF},
    getOwnerTurf: turf,
    updateTurf: {...turf, body: {...TURF, status: 'draft'}},
    deleteTurf: {params: {id: fixture.draft.id}},
    uploadTurfPhoto: turf,
    getCalendar: {...turf, query: {date: FRIDAY}},
    findOwnerBookings: {query: {code: fixture.booking.code}},
    getOwnerBooking: booking,
    createBlock: {...turf, body: {...FREE_RUN, reason: 'Repairs'}},
    deleteBlock: {...counterBooking, query: {scope: 'following'}},
    previewCounterBooking: {...turf, body: {...FREE_RUN, weekCount: 2}},
    createCounterBooking: {
      ...turf,
      body: {
        ...FREE_RUN,
        ...CUSTOMER,
        id: CLIENT_ID,
        weekCount: 2,
        skipConflicts: true,
      },
    },
    updateCounterBooking: {...counterBooking, body: CUSTOMER},
    previewClosure: {...turf, body: EVENING},
    createClosure: {...turf, body: {...EVENING, reason: 'Rain'}},
    getDashboard: {},
    listPayouts: {query: {...DATE_RANGE, ...PAGE}},
    exportPayouts: {query: DATE_RANGE},
  };
}

function toUrlText(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return String(new URLSearchParams({text})).slice('text='.length);
}

export function sendRouteRequest(
  client: ApiClient,
  name: RouteName,
  {params, query, body}: RequestParts,
) {
  const route: Route = routes[name];
  if (route.bodyFormat === 'multipart') {
    return uploadPhoto(client, {id: toUrlText(params?.id)});
  }
  const path = route.path.replace(/:(\w+)/g, (_match, key) =>
    toUrlText(params?.[key]),
  );
  const queryPairs = Object.entries(query ?? {}).flatMap(([key, value]) =>
    [value ?? []].flat().map(item => `${key}=${toUrlText(item)}`),
  );
  return client.sendRequest(
    route.method,
    `${path}?${queryPairs.join('&')}`,
    body,
  );
}

/** Parsing strips unknown fields, so the result differs from a body that has an undeclared one. */
export function parseResponseBody(name: RouteName, body: unknown) {
  const {response}: Route = routes[name];
  return response ? response.parse(body) : '';
}
