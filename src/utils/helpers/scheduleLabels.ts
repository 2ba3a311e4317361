import {t} from 'i18next';
import moment from 'moment';
import type {Turf} from '../../../domain/api/turfs';
import {formatRupees} from '../../../domain/rules/format';
import type {DayHours, OpeningHours} from '../../../domain/rules/schedule';
import {
  DAY_MINUTES,
  parseClockRange,
  shiftWeekday,
  WEEKDAYS,
} from '../../../domain/rules/time';
import {formatClock} from './dateLabels';

export const MONDAY_FIRST_WEEKDAYS = WEEKDAYS.map(weekday =>
  shiftWeekday(weekday, 1),
);

function formatDayHours(hours: DayHours | null | undefined): string {
  if (!hours) {
    return t('booking.attributes.closed');
  }
  const {start, end} = parseClockRange(hours.open, hours.close);
  return start === 0 && end === DAY_MINUTES
    ? t('booking.attributes.allDay')
    : `${formatClock(hours.open)} – ${formatClock(hours.close)}`;
}

/** One line for each range of weekdays with the same hours, such as `Mon – Fri: 6:00 am – 11:00 pm`. */
export function formatOpeningHours(openingHours: OpeningHours): string[] {
  const ranges: {firstDay: string; lastDay: string; hours: string}[] = [];
  for (const weekday of MONDAY_FIRST_WEEKDAYS) {
    const day = moment.weekdaysShort(weekday);
    const hours = formatDayHours(openingHours[weekday]);
    const lastRange = ranges[ranges.length - 1];
    if (lastRange?.hours === hours) {
      lastRange.lastDay = day;
    } else {
      ranges.push({firstDay: day, lastDay: day, hours});
    }
  }
  return ranges.map(({firstDay, lastDay, hours}) => {
    const days = firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
    return `${ranges.length === 1 ? t('booking.attributes.everyDay') : days}: ${hours}`;
  });
}

/** `₹1,200`, or `₹800 – ₹1,400` when price bands apply to `sport`. */
export function formatPriceRange(
  turf: Pick<Turf, 'pricePerHourBySport' | 'priceBands'>,
  sport: string,
): string {
  const prices = turf.priceBands
    .filter(band => band.sport === sport)
    .map(band => band.pricePerHour)
    .concat(turf.pricePerHourBySport[sport] ?? []);
  const minPrice = Math.min(...prices);
  const maxPrice = Math.max(...prices);
  return minPrice === maxPrice
    ? formatRupees(minPrice)
    : `${formatRupees(minPrice)} – ${formatRupees(maxPrice)}`;
}
