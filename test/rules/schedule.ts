import fc from 'fast-check';
import type {TurfSchedule} from '../../domain/rules/schedule';
import {
  MINUTE_MS,
  parseDayStart,
  parseInterval,
  toIstClock,
} from '../../domain/rules/time';
import {FRIDAY} from '../support/clock';
import {DEFAULT_TURF, buildRange} from '../support/serverActions';

export const PROPERTY_OPTIONS = {seed: 20270115, numRuns: 500};
export const FRIDAY_START = parseDayStart(FRIDAY);

export const clockArbitrary = fc
  .integer({min: 0, max: 95})
  .map(quarterHours =>
    toIstClock(FRIDAY_START + quarterHours * 15 * MINUTE_MS),
  );

export function buildSchedule(
  overrides: Partial<TurfSchedule> = {},
): TurfSchedule {
  return {
    ...DEFAULT_TURF,
    pitches: [{id: 'a', name: 'A'}],
    priceBands: [],
    ...overrides,
  };
}

export function buildInterval(from: string, to: string, date = FRIDAY) {
  return parseInterval(buildRange(from, to, date));
}
