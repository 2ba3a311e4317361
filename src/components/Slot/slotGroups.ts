import type {GridSlot} from '../../../domain/rules/availability';
import {getDayStart, HOUR_MS} from '../../../domain/rules/time';

const PERIOD_ENDS = [
  {period: 'afterMidnight', endHour: 4},
  {period: 'morning', endHour: 12},
  {period: 'afternoon', endHour: 17},
  {period: 'evening', endHour: 21},
] as const;

export type DayPeriod = (typeof PERIOD_ENDS)[number]['period'] | 'night';

export interface SlotGroup {
  period: DayPeriod;
  /** The calendar day, which after midnight is not the grid's day. */
  dayStart: number;
  slots: GridSlot[];
}

function getDayPeriod(instant: number): DayPeriod {
  const hour = (instant - getDayStart(instant)) / HOUR_MS;
  return PERIOD_ENDS.find(({endHour}) => hour < endHour)?.period ?? 'night';
}

export function groupSlots(slots: GridSlot[]): SlotGroup[] {
  const groups: SlotGroup[] = [];
  for (const slot of slots) {
    const period = getDayPeriod(slot.start);
    const lastGroup = groups[groups.length - 1];
    if (lastGroup?.period === period) {
      lastGroup.slots.push(slot);
    } else {
      groups.push({period, dayStart: getDayStart(slot.start), slots: [slot]});
    }
  }
  return groups;
}
