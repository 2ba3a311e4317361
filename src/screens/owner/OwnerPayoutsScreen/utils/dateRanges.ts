import moment from 'moment';
import type {DateRange} from '../../../../utils/hooks/Owner/usePayouts';

/** India's financial year starts in April. */
const FINANCIAL_YEAR_OFFSET_MONTHS = 3;

export const RANGE_PRESETS = [
  'all',
  'thisWeek',
  'thisMonth',
  'lastMonth',
  'financialYear',
  'custom',
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

function createRange(
  start: moment.Moment,
  unit: 'week' | 'month' | 'year',
): DateRange {
  const end = start.clone().add(1, unit).subtract(1, 'day');
  return {
    from: start.format(moment.HTML5_FMT.DATE),
    to: end.format(moment.HTML5_FMT.DATE),
  };
}

/** Null covers every date. For `custom`, this is the range before the owner changes it. */
export function getPresetRange(
  preset: RangePreset,
  today: string,
): DateRange | null {
  const day = moment.utc(today);
  switch (preset) {
    case 'all':
      return null;
    case 'thisWeek':
      return createRange(day.startOf('isoWeek'), 'week');
    case 'thisMonth':
    case 'custom':
      return createRange(day.startOf('month'), 'month');
    case 'lastMonth':
      return createRange(day.subtract(1, 'month').startOf('month'), 'month');
    case 'financialYear':
      return createRange(
        day
          .subtract(FINANCIAL_YEAR_OFFSET_MONTHS, 'months')
          .startOf('year')
          .add(FINANCIAL_YEAR_OFFSET_MONTHS, 'months'),
        'year',
      );
  }
}

/** `1 Jan 2027 – 31 Jan 2027` */
export function formatDateRange({from, to}: DateRange): string {
  return [from, to]
    .map(date => moment.utc(date).format('D MMM YYYY'))
    .join(' – ');
}
