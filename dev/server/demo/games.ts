import type {ReviewContent} from '../../../domain/api/reviews';
import {
  DAY_MS,
  getDayStart,
  getWeekday,
  HOUR_MS,
  MINUTE_MS,
  parseClockRange,
  type Interval,
} from '../../../domain/rules/time';
import {createRandom, type Random} from '../random';
import {COUNTER_CUSTOMERS, PLAYERS, type Person} from './people';
import {createReviewGenerator} from './reviews';
import type {Venue} from './turfFields';

export const HISTORY_DAYS = 28;
/** Bookings made within this time of now are unread in the demo owner's inbox. */
export const RECENT_MS = 3 * HOUR_MS;
const DEMO_OWNER_DAYS_AHEAD = 10;
const BOOKING_HOUR = 10;

/** The probability that a free pitch gets a game starting in each hour, from 5 am to 1 am. */
const WEEKDAY_DEMAND = [
  0.1, 0.4, 0.35, 0.1, 0, 0, 0, 0, 0, 0, 0, 0.1, 0.3, 0.6, 0.85, 0.9, 0.75,
  0.45, 0.2, 0.05, 0,
];
const WEEKEND_DEMAND = [
  0.2, 0.7, 0.9, 0.8, 0.5, 0.3, 0.1, 0, 0, 0, 0.1, 0.45, 0.7, 0.85, 0.9, 0.9,
  0.8, 0.6, 0.5, 0.3, 0.1,
];
const FIRST_DEMAND_HOUR = 5;

export interface Game extends Interval {
  venueName: string;
  pitchIndex: number;
  sport: string;
  person: Person;
  bookedAt: number;
  /** Set for a booking made at the counter. */
  counterPayment?: 'cash' | 'upi' | 'unpaid';
  cancelledBy?: 'player' | 'owner';
  review?: ReviewContent;
  split?: {players: string[]; upiId: string; paidIndexes: number[]};
}

/** Two days ahead, which is before every cancellation deadline, and no later than yesterday. */
export function getBookingTime(start: number, now: number): number {
  return (
    getDayStart(Math.min(start - 2 * DAY_MS, now - DAY_MS)) +
    BOOKING_HOUR * HOUR_MS
  );
}

/** Plans one pitch's games for a day. `popularity` scales the demand. */
function planIntervals(
  random: Random,
  {template}: Venue,
  dayStart: number,
  popularity: number,
): Interval[] {
  const hours = parseClockRange(template.hours.open, template.hours.close);
  const demand = [0, 6].includes(getWeekday(dayStart))
    ? WEEKEND_DEMAND
    : WEEKDAY_DEMAND;
  const intervals: Interval[] = [];
  for (let minute = hours.start; minute < hours.end;) {
    const endMinute =
      minute + random.pickItem([60, 60, 60 + template.slotMinutes, 120]);
    const probability =
      popularity * (demand[Math.floor(minute / 60) - FIRST_DEMAND_HOUR] ?? 0);
    if (endMinute <= hours.end && random.nextBoolean(probability)) {
      intervals.push({
        start: dayStart + minute * MINUTE_MS,
        end: dayStart + endMinute * MINUTE_MS,
      });
      minute = endMinute;
    } else {
      minute += 60;
    }
  }
  return intervals;
}

/** Other venues get only the past games that their reviews need, and some taken slots in the next days. */
function getPopularity(
  {belongsToDemoOwner, template}: Venue,
  dayOffset: number,
): number {
  if (belongsToDemoOwner) {
    return 0.85 * Math.min(1, 1 - dayOffset / (DEMO_OWNER_DAYS_AHEAD + 1)) ** 2;
  }
  return dayOffset < 0
    ? 0.04 / template.pitches.length
    : ([0.3, 0.2][dayOffset] ?? 0);
}

function pickCounterPayment(
  random: Random,
  {start}: Interval,
  now: number,
): Game['counterPayment'] {
  const isPaid = random.nextBoolean(start < now - DAY_MS ? 0.98 : 0.45);
  return isPaid ? random.pickItem(['cash', 'upi'] as const) : 'unpaid';
}

export function planGames(venue: Venue, now: number): Game[] {
  const {fields, template, belongsToDemoOwner} = venue;
  const random = createRandom(`${fields.name} games`);
  const createReview = createReviewGenerator(
    random,
    belongsToDemoOwner ? 4.9 : random.nextFloat(3.6, 5),
  );

  function planGame(interval: Interval, pitchIndex: number): Game {
    const game = {
      ...interval,
      venueName: fields.name,
      pitchIndex,
      sport: random.nextBoolean()
        ? template.prices[0][0]
        : random.pickItem(fields.sports),
      person: random.pickItem(PLAYERS),
      bookedAt: getBookingTime(interval.start, now),
    };
    if (belongsToDemoOwner && random.nextBoolean(0.3)) {
      return {
        ...game,
        person: random.pickItem(COUNTER_CUSTOMERS),
        counterPayment: pickCounterPayment(random, interval, now),
      };
    }
    if (interval.end > now - DAY_MS) {
      const isRecent =
        belongsToDemoOwner && interval.start > now && random.nextBoolean(0.1);
      return isRecent
        ? {...game, bookedAt: now - random.nextInt(MINUTE_MS, RECENT_MS)}
        : game;
    }
    if (random.nextBoolean(0.04)) {
      return {...game, cancelledBy: 'player'};
    }
    return !belongsToDemoOwner || random.nextBoolean(0.15)
      ? {...game, review: createReview()}
      : game;
  }

  // Latest first, so that the newest reviews are the ones with text.
  const games: Game[] = [];
  for (
    let dayOffset = DEMO_OWNER_DAYS_AHEAD;
    dayOffset >= -HISTORY_DAYS;
    dayOffset--
  ) {
    const dayStart = getDayStart(now) + dayOffset * DAY_MS;
    for (const pitchIndex of template.pitches.keys()) {
      const intervals = planIntervals(
        random,
        venue,
        dayStart,
        getPopularity(venue, dayOffset),
      );
      games.push(...intervals.map(interval => planGame(interval, pitchIndex)));
    }
  }
  return games;
}
