import {listWeeklyIntervals} from '../../domain/rules/counter';
import {listPitchesForSport, type Pitch} from '../../domain/rules/schedule';
import {DAY_MS, type Interval} from '../../domain/rules/time';
import {createRejectionError} from '../bookings/quote';
import type {DataContext} from '../context';
import {createFieldsError} from '../http/apiError';
import {listReservations} from '../reservations/queries';
import type {TurfRecord} from '../turfs/queries';

interface WeeklyRequest extends Interval {
  weekCount: number;
  sport?: string;
  pitchId?: string;
}

interface PlannedWeek extends Interval {
  /** Undefined when the week conflicts on every suitable pitch. */
  pitch: Pitch | undefined;
}

export function assertValidDuration({start, end}: Interval): void {
  if (end <= start) {
    throw createFieldsError({end: 'The end must be after the start'});
  }
  if (end - start > DAY_MS) {
    throw createFieldsError({end: 'Book at most 24 hours at a time'});
  }
}

/** Throws when there is none. */
export function listSuitablePitches(
  turf: TurfRecord,
  {sport, pitchId}: Pick<WeeklyRequest, 'sport' | 'pitchId'>,
): Pitch[] {
  const sportPitches = listPitchesForSport(turf, sport);
  if (sportPitches.length === 0) {
    throw createRejectionError('sport_not_offered');
  }
  const pitches = sportPitches.filter(({id}) => !pitchId || id === pitchId);
  if (pitches.length === 0) {
    throw createRejectionError('pitch_not_offered');
  }
  return pitches;
}

/** Chooses a free pitch for each week, preferring the pitch that is free in the most weeks. */
export function planCounterWeeks(
  {db, clock}: DataContext,
  turf: TurfRecord,
  request: WeeklyRequest,
): PlannedWeek[] {
  assertValidDuration(request);
  const suitablePitches = listSuitablePitches(turf, request);
  const weeks = listWeeklyIntervals(request, request.weekCount).map(week => ({
    ...week,
    takenPitchIds: listReservations(db, turf.id, week, clock.now()).map(
      ({pitchId}) => pitchId,
    ),
  }));
  const countConflicts = ({id}: Pitch): number =>
    weeks.filter(week => week.takenPitchIds.includes(id)).length;
  const rankedPitches = suitablePitches.toSorted(
    (first, second) => countConflicts(first) - countConflicts(second),
  );
  return weeks.map(({takenPitchIds, ...week}) => ({
    ...week,
    pitch: rankedPitches.find(({id}) => !takenPitchIds.includes(id)),
  }));
}
