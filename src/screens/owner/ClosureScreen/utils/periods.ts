import {t} from 'i18next';
import {dateSchema, intervalSchema} from '../../../../../domain/api/fields';
import {formatDay} from '../../../../../domain/rules/format';
import type {TurfSchedule} from '../../../../../domain/rules/schedule';
import {
  getGridDayStart,
  getGridInterval,
  listSlotIntervals,
} from '../../../../../domain/rules/slots';
import {
  DAY_MS,
  getDayStart,
  HOUR_MS,
  parseDayStart,
  type Interval,
} from '../../../../../domain/rules/time';
import type {StackParams} from '../../../../models/navigation';

const SHORT_CLOSURE_HOURS = 2;

export interface PeriodPreset extends Interval {
  label: string;
}

/** The day's slots that have not ended, or null when there are none. */
function getDayPreset(
  turf: TurfSchedule,
  dayStart: number,
  now: number,
): PeriodPreset | null {
  const grid = getGridInterval(turf, dayStart);
  const firstSlot = listSlotIntervals(turf, dayStart).find(
    ({end}) => end > now,
  );
  if (!grid || !firstSlot) {
    return null;
  }
  const restKey =
    dayStart === getDayStart(now) ? 'restOfToday' : 'restOfTonight';
  return {
    start: firstSlot.start,
    end: grid.end,
    label:
      grid.start <= now
        ? t(`calendar.closure.presets.${restKey}`)
        : t('calendar.closure.presets.wholeDay', {day: formatDay(dayStart)}),
  };
}

/** Presets for the requested day, the turf's current day and the day after, in that order. */
export function listPeriodPresets(
  turf: TurfSchedule,
  requestedDate: string | undefined,
  now: number,
): PeriodPreset[] {
  const currentDayStart = getGridDayStart(turf, now);
  const date = dateSchema.safeParse(requestedDate).data;
  const dayStarts = new Set([
    date ? parseDayStart(date) : currentDayStart,
    currentDayStart,
    currentDayStart + DAY_MS,
  ]);
  return [...dayStarts]
    .flatMap(dayStart => getDayPreset(turf, dayStart, now) ?? [])
    .flatMap(preset => {
      const end = preset.start + SHORT_CLOSURE_HOURS * HOUR_MS;
      const label = t('calendar.closure.presets.nextHours', {
        count: SHORT_CLOSURE_HOURS,
      });
      return preset.start <= now && end < preset.end
        ? [preset, {...preset, end, label}]
        : preset;
    });
}

export function getInitialPeriod(
  params: StackParams['Closure'],
  presets: PeriodPreset[],
  now: number,
): Interval {
  const today = {start: getDayStart(now), end: getDayStart(now) + DAY_MS};
  return intervalSchema.safeParse(params).data ?? presets[0] ?? today;
}
