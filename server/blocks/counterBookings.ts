import {randomUUID} from 'node:crypto';
import type {ownerCalendarRoutes} from '../../domain/api/ownerCalendar';
import type {RouteRequest} from '../../domain/api/route';
import {
  calculateListedPrice,
  calculateOtherMethodAmount,
  findCounterPaymentErrors,
  listWeeklyIntervals,
  type CounterPayment,
} from '../../domain/rules/counter';
import type {Pitch} from '../../domain/rules/schedule';
import {getGridDayStart} from '../../domain/rules/slots';
import {isSameInterval, type Interval} from '../../domain/rules/time';
import {createRejectionError} from '../bookings/quote';
import type {DataContext} from '../context';
import {
  ApiError,
  assertNoFieldErrors,
  createNotFoundError,
} from '../http/apiError';
import {getOwnedTurf} from '../turfs/access';
import type {TurfRecord} from '../turfs/queries';
import {getOwnedBlock, insertBlock} from './blocks';
import {
  assertValidDuration,
  listSuitablePitches,
  planCounterWeeks,
} from './counterPlan';
import {
  listSeriesBlocks,
  saveCounterFields,
  saveCounterSchedule,
  type BlockRecord,
} from './queries';

type Routes = typeof ownerCalendarRoutes;
type CounterRequest = RouteRequest<Routes['createCounterBooking']>['body'];
type PreviewRequest = RouteRequest<Routes['previewCounterBooking']>['body'];
type CounterChanges = RouteRequest<Routes['updateCounterBooking']>['body'];
type SeriesRequest = CounterRequest & {id: string};

/** Returns `payment`, without a method when nothing is paid, or throws when it is inconsistent. */
function validatePayment(payment: CounterPayment): CounterPayment {
  const errors = findCounterPaymentErrors(payment);
  assertNoFieldErrors(errors);
  const {amount, paidAmount, paidMethod} = payment;
  return {amount, paidAmount, paidMethod: paidAmount > 0 ? paidMethod : null};
}

function insertWeek(
  context: DataContext,
  turf: TurfRecord,
  pitch: Pitch,
  week: SeriesRequest,
): void {
  const sport = week.sport ?? (pitch.sports ?? turf.sports)[0] ?? null;
  const listedPrice =
    sport === null ? 0 : calculateListedPrice(turf, sport, pitch.id, week);
  insertBlock(context, turf, {
    start: week.start,
    end: week.end,
    pitchId: pitch.id,
    customerName: week.customerName,
    customerPhone: week.customerPhone ?? null,
    sport,
    seriesId: week.id,
    ...validatePayment({
      amount: week.amount ?? listedPrice,
      paidAmount: week.paidAmount ?? 0,
      paidMethod: week.paidMethod ?? null,
    }),
  });
}

function insertSeries(
  context: DataContext,
  turf: TurfRecord,
  request: SeriesRequest,
): void {
  const freeWeeks = planCounterWeeks(context, turf, request).flatMap(
    ({pitch, ...interval}) => (pitch ? [{pitch, interval}] : []),
  );
  const requiredWeekCount = request.skipConflicts ? 1 : request.weekCount;
  if (freeWeeks.length < requiredWeekCount) {
    throw createRejectionError('slot_taken');
  }
  freeWeeks.forEach(({pitch, interval}, index) =>
    insertWeek(context, turf, pitch, {
      ...request,
      ...interval,
      paidAmount: index === 0 ? request.paidAmount : 0,
    }),
  );
}

/** A week that an earlier attempt stored under the same `id` does not conflict. */
export function previewCounterBooking(
  context: DataContext,
  ownerId: string,
  turfId: string,
  {id, ...request}: PreviewRequest,
): (Interval & {hasConflict: boolean})[] {
  const turf = getOwnedTurf(context.db, ownerId, turfId);
  const storedWeeks = id ? listSeriesBlocks(context.db, turfId, id) : [];
  return planCounterWeeks(context, turf, request).map(({pitch, ...week}) => ({
    ...week,
    hasConflict:
      !pitch && !storedWeeks.some(stored => isSameInterval(stored, week)),
  }));
}

/** A retry with the same `id` stores nothing and returns the same weeks. */
export function createCounterBooking(
  context: DataContext,
  ownerId: string,
  turfId: string,
  {id = randomUUID(), ...request}: CounterRequest,
): {blocks: BlockRecord[]; skipped: Interval[]} {
  const {db} = context;
  const turf = getOwnedTurf(db, ownerId, turfId);
  if (listSeriesBlocks(db, turfId, id).length === 0) {
    insertSeries(context, turf, {...request, id});
  }
  const blocks = listSeriesBlocks(db, turfId, id);
  const skipped = listWeeklyIntervals(request, request.weekCount).filter(
    week => !blocks.some(block => isSameInterval(block, week)),
  );
  const isSameRequest =
    blocks.length + skipped.length === request.weekCount &&
    blocks.every(({pitchId}) => pitchId === (request.pitchId ?? pitchId));
  if (!isSameRequest) {
    throw new ApiError(
      'id_conflict',
      `id ${id} belongs to a counter booking with a different time or pitch`,
    );
  }
  return {blocks, skipped};
}

/** A booking may keep a pitch and sport that the turf no longer offers. */
function assertPitchAndSportOffered(
  turf: TurfRecord,
  stored: BlockRecord,
  {pitchId, sport}: BlockRecord,
): void {
  if (pitchId !== stored.pitchId || sport !== stored.sport) {
    listSuitablePitches(turf, {
      pitchId: pitchId ?? undefined,
      sport: sport ?? undefined,
    });
  }
}

export function updateCounterBooking(
  {db, clock}: DataContext,
  ownerId: string,
  blockId: string,
  changes: CounterChanges,
): BlockRecord {
  const stored = getOwnedBlock(db, ownerId, blockId);
  if (stored.customerName === null) {
    throw createNotFoundError('Counter booking', blockId);
  }
  const turf = getOwnedTurf(db, ownerId, stored.turfId);
  const edited = {...stored, ...changes};
  assertPitchAndSportOffered(turf, stored, edited);
  assertValidDuration(edited);
  const payment = validatePayment(edited);
  const otherMethodAmount = calculateOtherMethodAmount(stored, payment);
  saveCounterFields(
    db,
    {...edited, ...payment, otherMethodAmount},
    clock.now(),
  );
  if (changes.start || changes.end || changes.pitchId) {
    const gridDay = getGridDayStart(turf, edited.start);
    saveCounterSchedule(db, {...edited, gridDay}, clock.now());
  }
  return getOwnedBlock(db, ownerId, blockId);
}
