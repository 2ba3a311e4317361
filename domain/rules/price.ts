import type {PriceBand, TurfSchedule} from './schedule';
import {getOpenMinutes, type GridSegment} from './slots';
import {
  DAY_MINUTES,
  MINUTE_MS,
  getWeekday,
  parseClockMinutes,
  parseClockRange,
  shiftWeekday,
  type Interval,
  type Weekday,
} from './time';

type PriceSettings = Pick<TurfSchedule, 'pricePerHourBySport' | 'priceBands'>;

export const PAISE_PER_RUPEE = 100;

export interface PitchQuote {
  pitchId: string;
  amount: number;
}

/** `start` and `end` are minutes after the midnight of the grid's day. */
export interface PricePeriod extends Interval {
  pricePerHour: number;
}

/** `minute` counts from the midnight of the grid's `weekday`, so night slots are 1440 or more. */
export function isBandActive(
  band: PriceBand,
  weekday: number,
  minute: number,
): boolean {
  const range = parseClockRange(band.from, band.to);
  const isInRange = (value: number): boolean =>
    value >= range.start && value < range.end;
  if (
    band.weekdays.includes(weekday) &&
    (isInRange(minute) || isInRange(minute - DAY_MINUTES))
  ) {
    return true;
  }
  // A band that wraps past midnight continues into the next day's grid.
  return (
    band.weekdays.includes(shiftWeekday(weekday, -1)) &&
    isInRange(minute + DAY_MINUTES)
  );
}

/** The first minute after `minute` at which one of `bands` starts or ends. */
function findNextBandBoundary(bands: PriceBand[], minute: number): number {
  const getDistance = (clock: string): number =>
    (parseClockMinutes(clock) - minute + 2 * DAY_MINUTES) % DAY_MINUTES ||
    DAY_MINUTES;
  let distance = Infinity;
  for (const band of bands) {
    distance = Math.min(distance, getDistance(band.from), getDistance(band.to));
  }
  return minute + distance;
}

function listPitchBands(
  bands: PriceBand[],
  sport: string,
  pitchId: string | null,
): PriceBand[] {
  return bands.filter(
    band => band.sport === sport && (!band.pitchId || band.pitchId === pitchId),
  );
}

/** The one of a pitch's `bands` that sets the price at `minute`. The pitch's own takes precedence. */
function findAppliedBand(
  bands: PriceBand[],
  weekday: number,
  minute: number,
): PriceBand | undefined {
  const activeBands = bands.filter(band => isBandActive(band, weekday, minute));
  return activeBands.find(band => band.pitchId) ?? activeBands[0];
}

/** Sums the hourly price over every minute of `segment`. */
function sumPriceMinutes(
  basePrice: number,
  bands: PriceBand[],
  segment: GridSegment,
): number {
  const weekday = getWeekday(segment.dayStart);
  const endMinute = (segment.end - segment.dayStart) / MINUTE_MS;
  let minute = (segment.start - segment.dayStart) / MINUTE_MS;
  let total = 0;
  while (minute < endMinute) {
    const appliedBand = findAppliedBand(bands, weekday, minute);
    const nextMinute = Math.min(endMinute, findNextBandBoundary(bands, minute));
    total += (appliedBand?.pricePerHour ?? basePrice) * (nextMinute - minute);
    minute = nextMinute;
  }
  return total;
}

/** Converts a sum of hourly prices over minutes to paise, rounded to whole rupees. */
export function convertPriceMinutes(priceMinutes: number): number {
  return Math.round(priceMinutes / (60 * PAISE_PER_RUPEE)) * PAISE_PER_RUPEE;
}

/** The price in paise, summed over the minutes and rounded once to whole rupees. */
export function calculatePrice(
  turf: PriceSettings,
  sport: string,
  pitchId: string,
  segments: GridSegment[],
): number {
  const basePrice = turf.pricePerHourBySport[sport] ?? 0;
  const bands = listPitchBands(turf.priceBands, sport, pitchId);
  let priceMinutes = 0;
  for (const segment of segments) {
    priceMinutes += sumPriceMinutes(basePrice, bands, segment);
  }
  return convertPriceMinutes(priceMinutes);
}

/** The lowest-priced of `pitchIds`, the first on a tie, or null when the list is empty. */
export function quoteCheapestPitch(
  turf: PriceSettings,
  sport: string,
  pitchIds: string[],
  segments: GridSegment[],
): PitchQuote | null {
  const hasPitchPrices = turf.priceBands.some(band => band.pitchId);
  let cheapest: PitchQuote | null = null;
  for (const pitchId of hasPitchPrices ? pitchIds : pitchIds.slice(0, 1)) {
    const amount = calculatePrice(turf, sport, pitchId, segments);
    if (!cheapest || amount < cheapest.amount) {
      cheapest = {pitchId, amount};
    }
  }
  return cheapest;
}

/** The hourly price of `sport` outside any band. Without `sport`, the lowest among the turf's sports. */
export function getBasePrice(
  turf: {
    sports: readonly string[];
    pricePerHourBySport: Record<string, number>;
  },
  sport?: string,
): number {
  const sports = sport ? [sport] : turf.sports;
  return Math.min(...sports.map(code => turf.pricePerHourBySport[code] ?? 0));
}

/** The opening hours of `weekday`, split wherever the hourly price changes. */
export function listPricePeriods(
  turf: PriceSettings & Pick<TurfSchedule, 'openingHours'>,
  sport: string,
  pitchId: string | null,
  weekday: Weekday,
): PricePeriod[] {
  const open = getOpenMinutes(turf.openingHours, weekday);
  if (!open) {
    return [];
  }
  const basePrice = turf.pricePerHourBySport[sport] ?? 0;
  const bands = listPitchBands(turf.priceBands, sport, pitchId);
  const periods: PricePeriod[] = [];
  let start = open.start;
  while (start < open.end) {
    const end = Math.min(open.end, findNextBandBoundary(bands, start));
    const pricePerHour =
      findAppliedBand(bands, weekday, start)?.pricePerHour ?? basePrice;
    const lastPeriod = periods[periods.length - 1];
    if (lastPeriod?.pricePerHour === pricePerHour) {
      lastPeriod.end = end;
    } else {
      periods.push({start, end, pricePerHour});
    }
    start = end;
  }
  return periods;
}

export function sumAmounts(items: {amount: number}[]): number {
  return items.reduce((total, {amount}) => total + amount, 0);
}
