import type {TurfSchedule} from './schedule';
import {getOpenMinutes} from './slots';
import {WEEKDAYS, getWeekday, type Interval} from './time';

/** Bookings that share a weekday and a time. Minutes count from the midnight of `gridDay`. */
export interface BookedTime {
  gridDay: number;
  startMinute: number;
  endMinute: number;
  bookingCount: number;
}

interface HourOccupancy {
  weekday: number;
  hour: number;
  ratio: number;
}

/** A range of minutes after midnight that occurs `occurrenceCount` times. */
interface RepeatedRange extends Interval {
  occurrenceCount: number;
}

function sumMinutesByHour(ranges: RepeatedRange[]): Map<number, number> {
  const totals = new Map<number, number>();
  for (const {start, end, occurrenceCount} of ranges) {
    for (let hour = Math.floor(start / 60); hour * 60 < end; hour++) {
      const minutes =
        Math.min(end, (hour + 1) * 60) - Math.max(start, hour * 60);
      totals.set(hour, (totals.get(hour) ?? 0) + minutes * occurrenceCount);
    }
  }
  return totals;
}

/** The booked fraction of pitch time over `weekCount` weeks, for each hour in which a turf is open. */
export function calculateOccupancy(
  turfs: TurfSchedule[],
  bookedTimes: BookedTime[],
  weekCount: number,
): HourOccupancy[] {
  return WEEKDAYS.flatMap(weekday => {
    const openMinutes = sumMinutesByHour(
      turfs.flatMap(({openingHours, pitches}) => {
        const open = getOpenMinutes(openingHours, weekday);
        return open
          ? [{occurrenceCount: pitches.length * weekCount, ...open}]
          : [];
      }),
    );
    const bookedMinutes = sumMinutesByHour(
      bookedTimes
        .filter(({gridDay}) => getWeekday(gridDay) === weekday)
        .map(({startMinute, endMinute, bookingCount}) => ({
          start: startMinute,
          end: endMinute,
          occurrenceCount: bookingCount,
        })),
    );
    return Array.from(openMinutes, ([hour, capacity]) => ({
      weekday,
      hour,
      // Bookings outside the current hours or on a removed pitch can exceed the capacity.
      ratio: Math.min(1, (bookedMinutes.get(hour) ?? 0) / capacity),
    })).sort((first, second) => first.hour - second.hour);
  });
}
