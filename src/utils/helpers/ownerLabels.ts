import {t} from 'i18next';
import type {Block, OwnerBooking} from '../../../domain/api/ownerCalendar';
import {
  formatDayTime,
  formatDayTimeRange,
  formatRupees,
} from '../../../domain/rules/format';
import {DAY_MS, type Interval} from '../../../domain/rules/time';
import {getAmountDue, type CounterBooking} from './blocks';

/** Like `formatDayTimeRange`, but also names the last day of an interval of 24 hours or more. */
export function formatPeriod(interval: Interval): string {
  return interval.end - interval.start < DAY_MS
    ? formatDayTimeRange(interval)
    : `${formatDayTime(interval.start)} – ${formatDayTime(interval.end)}`;
}

/** `₹700 due` or `Paid` */
export function formatPaymentStatus(booking: CounterBooking): string {
  const amountDue = getAmountDue(booking);
  return amountDue > 0
    ? t('calendar.counter.amountDue', {amount: formatRupees(amountDue)})
    : t('calendar.counter.paid');
}

/** `6 bookings · ₹9,600`, for the online and counter bookings together. */
export function formatDayTotals(
  bookings: OwnerBooking[],
  blocks: Block[],
): string {
  const sales = [...bookings, ...blocks.flatMap(block => block.counter ?? [])];
  return t('calendar.dayTotals', {
    count: sales.length,
    amount: formatRupees(sales.reduce((total, sale) => total + sale.amount, 0)),
  });
}

export function getPlayerName({player}: OwnerBooking): string {
  return player?.name || t('calendar.unnamedPlayer');
}
