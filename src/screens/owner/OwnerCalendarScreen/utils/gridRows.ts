import type {OwnerCalendar} from '../../../../../domain/api/ownerCalendar';
import type {CalendarRow} from '../../../../../domain/rules/calendar';
import {formatTime, formatTimeRange} from '../../../../../domain/rules/format';
import {parseInterval} from '../../../../../domain/rules/time';

/** The labels are formatted once for all columns. */
export interface GridRow extends CalendarRow {
  startLabel: string;
  rangeLabel: string;
}

export function toGridRow(row: OwnerCalendar['rows'][number]): GridRow {
  const interval = parseInterval(row);
  return {
    ...row,
    ...interval,
    startLabel: formatTime(interval.start),
    rangeLabel: formatTimeRange(interval),
  };
}
