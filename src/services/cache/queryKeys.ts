export type BookingScope = 'upcoming' | 'past';

/** Every query key. A key also matches the longer keys that start with it. */
export const queryKeys = {
  componentCode: (name: string) => ['componentCode', name],
  me: ['me'],
  sports: ['sports'],
  places: (text: string) => ['places', text],
  position: ['position'],
  nearestPlace: (coordinates: object) => ['nearestPlace', coordinates],
  nearestPlaceWithTurfs: (coordinates: object) => [
    'nearestPlaceWithTurfs',
    coordinates,
  ],

  searches: ['searches'],
  turfSearch: (query: object) => ['searches', 'turfs', query],
  turfPins: (query: object) => ['searches', 'pins', query],
  alternativeTimes: (query: object) => ['searches', 'alternatives', query],

  turf: (turfId: string) => ['turf', turfId],
  reviews: (turfId: string) => ['turf', turfId, 'reviews'],
  favourites: ['favourites'],

  availability: (turfId: string) => ['availability', turfId],
  slots: (turfId: string, query: object) => [
    'availability',
    turfId,
    'slots',
    query,
  ],
  freeTimes: (turfId: string, query: object) => [
    'availability',
    turfId,
    'freeTimes',
    query,
  ],
  calendar: (turfId: string, date: string) => [
    'availability',
    turfId,
    'calendar',
    date,
  ],
  weeklyPreview: (turfId: string, body: object) => [
    'availability',
    turfId,
    'weeklyPreview',
    body,
  ],
  closurePreview: (turfId: string, body: object) => [
    'availability',
    turfId,
    'closurePreview',
    body,
  ],

  bookings: ['bookings'],
  bookingLists: ['bookings', 'list'],
  bookingList: (scope: BookingScope) => ['bookings', 'list', scope],
  booking: (bookingId: string) => ['bookings', 'detail', bookingId],
  split: (bookingId: string) => ['bookings', 'split', bookingId],
  slotAlerts: ['slotAlerts'],
  notifications: ['notifications'],

  ownerTurfs: ['ownerTurfs'],
  ownerTurf: (turfId: string) => ['ownerTurfs', turfId],

  ownerActivity: ['ownerActivity'],
  dashboard: ['ownerActivity', 'dashboard'],
  payouts: (range: object) => ['ownerActivity', 'payouts', range],
  ownerBooking: (bookingId: string) => ['ownerActivity', 'booking', bookingId],
  ownerBookingSearch: (code: string) => ['ownerActivity', 'search', code],
} as const;

/** The date in a key from `queryKeys.calendar`, and undefined for any other key. */
export function getCalendarDate([, , kind, date]: readonly unknown[]): unknown {
  return kind === 'calendar' ? date : undefined;
}
