import {useMemo} from 'react';
import type {Turf} from '../../../../domain/api/turfs';
import {LIMITS} from '../../../../domain/rules/limits';
import {listBookableDates} from '../../../../domain/rules/selection';
import {addDays, MINUTE_MS, toIstDate} from '../../../../domain/rules/time';
import {useServerNow} from '../../../utils/hooks/Time/useServerNow';

export interface GridDates {
  /** Yesterday while its slots after midnight remain, and otherwise today. */
  firstDate: string;
  dayCount: number;
  date: string;
  /** The first date after `date` that has slots. */
  nextDate: string | undefined;
}

/** Falls back to the first date with slots when `requestedDate` is absent or out of range. */
export function useGridDates(
  turf: Turf | undefined,
  requestedDate: string | undefined,
): GridDates {
  const now = useServerNow(MINUTE_MS);
  return useMemo(() => {
    const today = toIstDate(now);
    const yesterday = addDays(today, -1);
    const bookableDates = turf ? listBookableDates(turf, now) : [];
    const hasYesterday = bookableDates.includes(yesterday);
    const firstDate = hasYesterday ? yesterday : today;
    const isInRange =
      requestedDate !== undefined &&
      requestedDate >= firstDate &&
      requestedDate <= addDays(today, LIMITS.maxDaysAhead);
    const date = isInRange
      ? requestedDate
      : (bookableDates.find(candidate => candidate >= today) ?? today);
    return {
      firstDate,
      dayCount: LIMITS.maxDaysAhead + (hasYesterday ? 2 : 1),
      date,
      nextDate: bookableDates.find(candidate => candidate > date),
    };
  }, [turf, requestedDate, now]);
}
