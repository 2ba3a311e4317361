import {t} from 'i18next';
import moment from 'moment';
import type {
  OpeningHours,
  PriceBand,
} from '../../../../../../domain/rules/schedule';
import {
  parseClockMinutes,
  parseClockRange,
  type Weekday,
} from '../../../../../../domain/rules/time';
import {formatClock} from '../../../../../utils/helpers/dateLabels';
import {MONDAY_FIRST_WEEKDAYS} from '../../../../../utils/helpers/scheduleLabels';

const MIDNIGHT = '00:00';
const EVENING_START = '18:00';
const WORKING_DAYS: Weekday[] = [1, 2, 3, 4, 5];
const WEEKEND_DAYS: Weekday[] = [6, 0];
const MIN_RANGE_DAY_COUNT = 3;

type ClockRange = Pick<PriceBand, 'from' | 'to'>;
type BandTimes = ClockRange & Pick<PriceBand, 'weekdays'>;

/** Covers a day's whole grid, including the slots after midnight. */
export const ALL_DAY: ClockRange = {from: MIDNIGHT, to: MIDNIGHT};
export const MORNING: ClockRange = {from: '06:00', to: '09:00'};

export const BAND_PRESETS = ['evenings', 'weekends', 'other'] as const;

export function isAllDay({from, to}: ClockRange): boolean {
  return from === MIDNIGHT && to === MIDNIGHT;
}

/** The latest closing time on a working day, or midnight if none is in the evening. */
function getEveningEnd(openingHours: OpeningHours): string {
  const [latest] = WORKING_DAYS.flatMap(weekday => openingHours[weekday] ?? [])
    .map(({open, close}) => ({close, minute: parseClockRange(open, close).end}))
    .filter(({minute}) => minute > parseClockMinutes(EVENING_START))
    .sort((first, second) => second.minute - first.minute);
  return latest?.close ?? MIDNIGHT;
}

export function getPresetTimes(
  openingHours: OpeningHours,
): Record<(typeof BAND_PRESETS)[number], BandTimes> {
  return {
    evenings: {
      weekdays: WORKING_DAYS,
      from: EVENING_START,
      to: getEveningEnd(openingHours),
    },
    weekends: {weekdays: WEEKEND_DAYS, ...ALL_DAY},
    other: {weekdays: WORKING_DAYS, ...MORNING},
  };
}

/** `Every day`, `Mon – Fri` or `Sat, Sun` */
export function formatWeekdays(weekdays: number[]): string {
  const allNames = MONDAY_FIRST_WEEKDAYS.map(weekday =>
    moment.weekdaysShort(weekday),
  );
  const names = MONDAY_FIRST_WEEKDAYS.filter(weekday =>
    weekdays.includes(weekday),
  ).map(weekday => moment.weekdaysShort(weekday));
  if (names.length === allNames.length) {
    return t('booking.attributes.everyDay');
  }
  const isConsecutive = allNames.join().includes(names.join());
  return isConsecutive && names.length >= MIN_RANGE_DAY_COUNT
    ? `${names[0]} – ${names[names.length - 1]}`
    : names.join(', ');
}

/** `All day` or `6:00 pm – 2:00 am` */
export function formatBandClocks(range: ClockRange): string {
  return isAllDay(range)
    ? t('editor.band.allDay')
    : `${formatClock(range.from)} – ${formatClock(range.to)}`;
}
