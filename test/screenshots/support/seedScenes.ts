import {seedDemoData} from '../../../dev/server/demo/seedDemoData';
import type {Booking} from '../../../domain/api/bookings';
import {getBody, type ApiClient} from '../../support/apiClient';
import {SATURDAY, toIstInstant} from '../../support/clock';
import {bookAtCounter} from '../../support/ownerActions';
import type {TestServer} from '../../support/server';
import {
  bookSlots,
  buildRange,
  createTurf,
  requestHold,
  signInOwner,
  signInUser,
} from '../../support/serverActions';

export const CLOSURE_DATE = '2027-01-20';

/** In another city, so that it stays out of the demo player's lists. It has no photo or review. */
const LONG_TURF = {
  name: 'Sree Padmanabhaswamy International Multisport Arena',
  address:
    'Third floor terrace, Mahatma Gandhi Memorial Shopping Complex, Vazhuthacaud',
  city: 'Thiruvananthapuram',
  lat: 8.5,
  lng: 76.96,
  pricePerHourBySport: {football: 1_250_000},
  pitches: [{name: 'Championship pitch north'}, {name: 'Practice pitch south'}],
  priceBands: [
    {
      sport: 'football',
      weekdays: [6],
      from: '21:00',
      to: '23:00',
      pricePerHour: 1_500_000,
    },
  ],
};

const DRAFT_TURF = {
  status: 'draft',
  address: 'Baner Road',
  city: 'Pune',
  lat: 18.56,
  lng: 73.78,
};

async function listBookings(
  player: ApiClient,
  scope: string,
): Promise<Booking[]> {
  return (await getBody(player.get(`/bookings?scope=${scope}`))).items;
}

/** A player and a turf with long names and large amounts, in the states that the demo data lacks. */
async function seedLongNames(server: TestServer) {
  const owner = await signInOwner(server);
  const player = await signInUser(server, {
    name: 'Venkatanarasimharaju Thiruvengadam Subramaniam',
  });
  const turf = await createTurf(owner, LONG_TURF);
  const lateRange = buildRange('23:30', '01:00');
  const booking = await bookSlots(server, player, turf, lateRange);
  const movedBooking = await bookSlots(
    server,
    player,
    turf,
    buildRange('19:00', '20:00', SATURDAY),
  );
  await getBody(
    player.post(
      `/bookings/${movedBooking.id}/move`,
      buildRange('21:00', '22:00', SATURDAY),
    ),
  );
  const releasedHold = await getBody(
    requestHold(player, turf, buildRange('08:00', '09:00')),
  );
  await getBody(player.post(`/bookings/${releasedHold.id}/cancel`, {}));
  await getBody(requestHold(player, turf, buildRange('11:30', '12:30')));

  const blockedRange = buildRange('21:00', '22:30');
  await getBody(
    owner.post(`/owner/turfs/${turf.id}/blocks`, {
      ...blockedRange,
      reason: 'Inter-college tournament semi-final',
    }),
  );
  await getBody(
    player.post('/slot-alerts', {
      ...blockedRange,
      turfId: turf.id,
      sport: 'football',
    }),
  );
  await bookAtCounter(owner, turf, {
    ...buildRange('19:00', '20:00', CLOSURE_DATE),
    customerPhone: '9876543210',
  });
  await getBody(player.put(`/favourites/${turf.id}`));
  return {owner, player, turf, lateRange, booking, movedBooking, releasedHold};
}

async function seedDraft(server: TestServer) {
  const owner = await signInOwner(server);
  const turf = await createTurf(owner, DRAFT_TURF);
  await bookAtCounter(owner, turf, buildRange('19:00', '20:00'));
  return turf;
}

/** The demo data, plus the users and records that only screenshots need. */
export async function seedScenes(server: TestServer) {
  const {player, owner, turfs} = await seedDemoData(server, {cityCount: 1});
  const arena = turfs[0]!;
  const upcoming = await listBookings(player, 'upcoming');
  const past = await listBookings(player, 'past');
  const splitBooking = upcoming.find(({turfId}) => turfId === arena.id)!;
  const {split} = await getBody(
    player.get(`/bookings/${splitBooking.id}/split`),
  );
  const freeTimeQuery = new URLSearchParams({
    sport: 'football',
    duration: '90',
    near: toIstInstant('2027-01-10', '07:00'),
  });
  const freeTimes = await getBody(
    player.get(`/turfs/${arena.id}/free-times?${freeTimeQuery}`),
  );
  const [{start, end}] = freeTimes.items;
  const payer = await signInUser(server, {name: 'Asha Rao'});
  await getBody(payer.put(`/favourites/${arena.id}`));

  return {
    player,
    owner,
    arena: {id: arena.id},
    turfIds: turfs.map(({id}) => id),
    freeRange: {start, end},
    splitUrl: split.url as string,
    bookingIds: {
      split: splitBooking.id,
      unsplit: upcoming.at(-1)!.id,
      reviewed: past.find(({review}) => review)!.id,
      cancelled: past.find(({cancelledBy}) => cancelledBy === 'owner')!.id,
    },
    payer,
    newUser: await signInOwner(server, {name: 'Kabir Shah'}),
    draft: await seedDraft(server),
    long: await seedLongNames(server),
  };
}

export type Scenes = Awaited<ReturnType<typeof seedScenes>>;
