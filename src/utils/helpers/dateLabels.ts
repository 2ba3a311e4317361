import {t} from 'i18next';
import {formatDay, formatTime} from '../../../domain/rules/format';
import {
  addDays,
  parseDayStart,
  parseIstDateTime,
} from '../../../domain/rules/time';

const EPOCH_DATE = '1970-01-01';

/** `19:00` to `7:00 pm` */
export function formatClock(clock: string): string {
  return formatTime(parseIstDateTime(EPOCH_DATE, clock));
}

/** `Today`, `Tomorrow` or `Fri 15 Jan`. Both arguments are `YYYY-MM-DD`. */
export function formatRelativeDate(date: string, today: string): string {
  if (date === today) {
    return t('common.today');
  }
  return date === addDays(today, 1)
    ? t('common.tomorrow')
    : formatDay(parseDayStart(date));
}
