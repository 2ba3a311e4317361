import {t} from 'i18next';
import moment from 'moment';
import type {Dashboard} from '../../../../../domain/api/ownerReports';
import {formatIst} from '../../../../../domain/rules/format';
import {getDayStart, HOUR_MS} from '../../../../../domain/rules/time';

export type OccupancyCell = Dashboard['occupancy'][number];

/** `19` to `7 pm`, and `25` to `1 am` */
export function formatHour(hour: number): string {
  return formatIst(getDayStart(0) + hour * HOUR_MS, 'h a');
}

/** Every hour from the earliest cell to the latest. */
export function listHours(cells: OccupancyCell[]): number[] {
  const hours = cells.map(({hour}) => hour);
  const firstHour = Math.min(...hours);
  return Array.from(
    {length: Math.max(...hours) - firstHour + 1},
    (_, index) => firstHour + index,
  );
}

/** Returns undefined when nothing was booked. */
export function findBusiestCell(
  cells: OccupancyCell[],
): OccupancyCell | undefined {
  const maxRatio = Math.max(...cells.map(({ratio}) => ratio));
  return cells.find(({ratio}) => ratio > 0 && ratio === maxRatio);
}

/** The screen reader's text for one row of the heatmap. */
export function describeWeekday(
  weekdayIndex: number,
  cells: OccupancyCell[],
): string {
  const weekday = moment.weekdays(weekdayIndex);
  const busiest = findBusiestCell(cells);
  if (!busiest) {
    return t(
      `calendar.occupancy.${cells.length === 0 ? 'closedDay' : 'emptyDay'}`,
      {weekday},
    );
  }
  const meanRatio =
    cells.reduce((total, {ratio}) => total + ratio, 0) / cells.length;
  return t('calendar.occupancy.day', {
    weekday,
    percent: Math.round(100 * meanRatio),
    hour: formatHour(busiest.hour),
  });
}
