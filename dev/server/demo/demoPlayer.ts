import type {OwnerTurf} from '../../../domain/api/ownerTurfs';
import {
  addDays,
  DAY_MS,
  parseInterval,
  toIstDate,
} from '../../../domain/rules/time';
import {getBody} from '../../../test/support/apiClient';
import {buildRange, type TestUser} from '../../../test/support/serverActions';
import {TEST_LOGINS} from '../../testLogins';
import {getBookingTime, type Game} from './games';
import type {Step} from './timeline';

const FAVOURITE_VENUE_NAMES = [
  'Cubbon Kickabout',
  'Featherline Badminton',
  'Gully Kings Box Cricket',
  'Nutmeg Arena',
];

const FOOTBALL = {venueName: 'Nutmeg Arena', sport: 'football'};
const FUTSAL = {venueName: 'Rooftop Rondo', sport: 'futsal'};
const BADMINTON = {venueName: 'Featherline Badminton', sport: 'badminton'};
const BOX_CRICKET = {
  venueName: 'Gully Kings Box Cricket',
  sport: 'box_cricket',
};

const SPLIT = {
  players: [
    'Arjun',
    'Rohan',
    'Imran',
    'Meera',
    'Joel',
    'Karthik',
    'Zoya',
    'Nikhil',
    'Tenzin',
    'Divya',
  ],
  upiId: 'arjun.demo@examplebank',
  paidIndexes: [1, 2, 4, 7],
};

/** The demo player's games: reviewed, still to rate, cancelled by each side, and upcoming. */
export function planDemoPlayerGames(now: number): Game[] {
  function planTime(
    dayOffset: number,
    from: string,
    to: string,
  ): Omit<Game, 'venueName' | 'sport'> {
    const interval = parseInterval(
      buildRange(from, to, addDays(toIstDate(now), dayOffset)),
    );
    return {
      ...interval,
      pitchIndex: 0,
      person: TEST_LOGINS.player,
      bookedAt: getBookingTime(interval.start, now),
    };
  }

  return [
    {
      ...FOOTBALL,
      ...planTime(-18, '19:00', '20:30'),
      review: {
        stars: 5,
        text: 'True bounce, great lights, and they never rush you off. Our weekly game lives here now.',
      },
    },
    {...FUTSAL, ...planTime(-12, '20:00', '21:00'), cancelledBy: 'owner'},
    {
      ...BADMINTON,
      ...planTime(-9, '07:00', '08:00'),
      review: {stars: 4, text: 'Good mats and no glare. Parking is tight.'},
    },
    {...BOX_CRICKET, ...planTime(-6, '21:00', '23:00'), cancelledBy: 'player'},
    {...FUTSAL, ...planTime(-2, '19:00', '20:00')},
    {...BADMINTON, ...planTime(1, '07:00', '08:00')},
    {...FOOTBALL, ...planTime(3, '19:00', '20:30'), split: SPLIT},
    {...BOX_CRICKET, ...planTime(8, '23:00', '01:00')},
  ];
}

/** The demo player's home city, favourites and a mostly read inbox. */
export function planDemoPlayerSteps(
  player: TestUser,
  turfs: OwnerTurf[],
  now: number,
): Step[] {
  const favourites = turfs.filter(turf =>
    FAVOURITE_VENUE_NAMES.includes(turf.name),
  );
  const requests = [
    () => player.patch('/me', {homeCity: 'Bengaluru'}),
    () => player.post('/notifications/read-all'),
    ...favourites.map(turf => () => player.put(`/favourites/${turf.id}`)),
  ];
  return requests.map(sendRequest => ({
    runAt: now - 2 * DAY_MS,
    actor: player.phone,
    run: () => getBody(sendRequest()),
  }));
}
