import {getSpan, listGaps} from '../../../../../domain/rules/calendar';
import type {PitchRun} from '../../../../../domain/rules/selection';
import {
  isOverlapping,
  parseInterval,
  type Interval,
} from '../../../../../domain/rules/time';
import {getServerNow} from '../../../../store/serverClock';
import type {CounterBooking} from '../../../../utils/helpers/blocks';
import {useCalendar} from '../../../../utils/hooks/Owner/useCalendar';

export interface PitchAvailability {
  isTaken: boolean;
  isWithinHours: boolean;
  /** The pitch's remaining free periods of that day that are long enough for the run. */
  freePeriods: Interval[];
}

/** Whether `booking` can move to `run`, from the calendar of `date`. Undefined until that has loaded. */
export function usePitchAvailability(
  booking: CounterBooking,
  date: string,
  run: PitchRun,
): PitchAvailability | undefined {
  const calendar = useCalendar(booking.turfId, date).data;
  if (!calendar) {
    return undefined;
  }
  const otherBlocks = calendar.blocks.filter(({id}) => id !== booking.id);
  const takenPeriods = [...calendar.bookings, ...calendar.holds, ...otherBlocks]
    .filter(({pitchId}) => pitchId === null || pitchId === run.pitchId)
    .map(parseInterval)
    .sort((first, second) => first.start - second.start);
  const remainingHours = getSpan(
    calendar.rows.map(parseInterval).filter(row => row.start > getServerNow()),
  );
  const gaps = remainingHours ? listGaps(remainingHours, takenPeriods) : [];
  const openRows = calendar.rows.filter(row => row.isOpen).map(parseInterval);
  return {
    isWithinHours: listGaps(run, openRows).length === 0,
    isTaken: takenPeriods.some(period => isOverlapping(period, run)),
    freePeriods: gaps.filter(gap => gap.end - gap.start >= run.end - run.start),
  };
}
