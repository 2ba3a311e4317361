import {findUser} from '../../server/account/queries';
import type {GatewayEvent} from '../standIns/gateway';
import {TWO_PITCHES} from '../support/ownerActions';
import type {TestServer} from '../support/server';
import {
  createTurf,
  signInOwner,
  signInUser,
  type TestUser,
} from '../support/serverActions';

export const PLAYER_COUNT = 4;

export const NIGHT_BAND = {
  sport: 'football',
  weekdays: [0, 1, 2, 3, 4, 5, 6],
  from: '23:00',
  to: '02:00',
  pricePerHour: 170_100,
};

/** One entry per owner. */
export const VENUES = [
  {...TWO_PITCHES, priceBands: [NIGHT_BAND]},
  {cancelWindowHours: 2},
];

export interface ModelBooking {
  id: string;
  playerIndex: number;
  ownerIndex: number;
}

export interface ModelOrder {
  id: string;
  bookingId: string;
  createdAt: number;
}

/** What the actors know, recorded from their own requests rather than read from the server. */
export interface ModelState {
  server: TestServer;
  players: TestUser[];
  venues: {owner: TestUser; turf: {id: string}}[];
  bookings: ModelBooking[];
  blocks: {id: string; ownerIndex: number}[];
  orders: ModelOrder[];
  delayedEvents: GatewayEvent[];
  deliveredEvents: GatewayEvent[];
  payouts: {payeeId: string; amount: number}[];
}

export function createModelState(server: TestServer): ModelState {
  return {
    server,
    players: [],
    venues: [],
    bookings: [],
    blocks: [],
    orders: [],
    delayedEvents: [],
    deliveredEvents: [],
    payouts: [],
  };
}

function isSignedIn({db, clock}: TestServer, user: TestUser): boolean {
  return (
    db.getNumber(
      'SELECT count(*) FROM sessions WHERE user_id = ? AND expires_at > ?',
      user.id,
      clock.now(),
    ) > 0
  );
}

/** Signs in again after an erasure or the end of a session. */
export async function getPlayer({server, players}: ModelState, index: number) {
  let player = players[index];
  if (!player || !isSignedIn(server, player)) {
    player = await signInUser(server, {phone: player?.phone});
    players[index] = player;
  }
  return player;
}

/** An erased owner returns with a new account and a new turf. */
export async function getVenue({server, venues}: ModelState, index: number) {
  let venue = venues[index];
  if (!venue || !findUser(server.db, venue.owner.id)) {
    const owner = await signInOwner(server);
    venue = {owner, turf: await createTurf(owner, VENUES[index])};
    venues[index] = venue;
  } else if (!isSignedIn(server, venue.owner)) {
    venue.owner = await signInUser(server, {phone: venue.owner.phone});
  }
  return venue;
}
