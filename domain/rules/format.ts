import moment from 'moment';
import {PAISE_PER_RUPEE} from './price';
import {HOUR_MS, IST_OFFSET_MS, type Interval} from './time';

/** Formats `instant` in IST whatever the device's time zone. `pattern` is moment's, without zone tokens. */
export function formatIst(instant: number, pattern: string): string {
  return moment.utc(instant + IST_OFFSET_MS).format(pattern);
}

/** `Fri 15 Jan` */
export function formatDay(instant: number): string {
  return formatIst(instant, 'ddd D MMM');
}

/** `7:00 pm` */
export function formatTime(instant: number): string {
  return formatIst(instant, 'h:mm a');
}

/** `Fri 15 Jan, 7:00 pm` */
export function formatDayTime(instant: number): string {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}

/** `7:00 – 8:30 pm` or `11:30 pm – 1:00 am` */
export function formatTimeRange({start, end}: Interval): string {
  const isSameHalfDay =
    end - start < 12 * HOUR_MS && formatIst(start, 'a') === formatIst(end, 'a');
  return `${isSameHalfDay ? formatIst(start, 'h:mm') : formatTime(start)} – ${formatTime(end)}`;
}

/** `Fri 15 Jan, 7:00 – 8:30 pm` */
export function formatDayTimeRange(interval: Interval): string {
  return `${formatDay(interval.start)}, ${formatTimeRange(interval)}`;
}

/** `₹1,20,000`, with decimals only when `paise` is not a whole number of rupees. */
export function formatRupees(paise: number): string {
  const rupees = (Math.abs(paise) / PAISE_PER_RUPEE).toFixed(
    paise % PAISE_PER_RUPEE === 0 ? 0 : 2,
  );
  // Indian grouping: the last three digits, then pairs.
  const grouped = rupees.replace(/\B(?=(\d{2})*\d{3}(?!\d))/g, ',');
  return `${paise < 0 ? '−' : ''}₹${grouped}`;
}

/** `2.4 km` or `18 km` */
export function formatDistance(distanceKm: number): string {
  return `${distanceKm.toFixed(distanceKm < 9.95 ? 1 : 0)} km`;
}
