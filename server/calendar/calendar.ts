import type {OwnerCalendar} from '../../domain/api/ownerCalendar';
import {buildCalendarRows, getSpan} from '../../domain/rules/calendar';
import {getGridInterval} from '../../domain/rules/slots';
import {
  DAY_MS,
  getDayStart,
  isOverlapping,
  parseDayStart,
  toIsoRange,
  type Interval,
} from '../../domain/rules/time';
import {
  isActiveCounterBooking,
  listDayBlocks,
  listOverlappingBlocks,
  type BlockRecord,
} from '../blocks/queries';
import {toBlockResponse} from '../blocks/response';
import type {DataContext} from '../context';
import {
  listDayBookings,
  listOverlappingBookings,
} from '../ownerBookings/queries';
import {toOwnerBookingResponse} from '../ownerBookings/response';
import {listReservations} from '../reservations/queries';
import {listStoredPitches} from '../turfs/pitchQueries';
import type {TurfRecord} from '../turfs/queries';

const EMPTY_SPAN: Interval = {start: 0, end: 0};

/** Blocks that start on this day and touch none of its slots. Without rows they could not be removed. */
function listOffGridBlocks(
  turf: TurfRecord,
  dayStart: number,
  dayBlocks: BlockRecord[],
): Interval[] {
  const grid = getGridInterval(turf, dayStart);
  return dayBlocks
    .filter(block => block.customerName === null && block.gridDay === dayStart)
    .filter(block => !grid || !isOverlapping(block, grid))
    .map(({start, end}) => ({
      start,
      end: Math.min(end, getDayStart(start) + DAY_MS),
    }));
}

function listCalendarPitches(
  {db, clock}: DataContext,
  turf: TurfRecord,
  entries: {pitchId: string | null}[],
): OwnerCalendar['pitches'] {
  return listStoredPitches(db, turf.id, clock.now())
    .map(({id, name}) => ({
      id,
      name,
      isRemoved: !turf.pitches.some(pitch => pitch.id === id),
    }))
    .filter(
      ({id, isRemoved}) =>
        !isRemoved || entries.some(({pitchId}) => pitchId === id),
    );
}

export function buildCalendar(
  context: DataContext,
  turf: TurfRecord,
  date: string,
): OwnerCalendar {
  const {db, clock} = context;
  const now = clock.now();
  const dayStart = parseDayStart(date);
  const dayBlocks = listDayBlocks(db, turf.id, dayStart);
  const rows = buildCalendarRows(turf, dayStart, [
    ...listDayBookings(db, turf.id, dayStart, now),
    ...dayBlocks.filter(isActiveCounterBooking),
    ...listOffGridBlocks(turf, dayStart, dayBlocks),
  ]);

  // Selected by overlap, so that an entry from a neighbouring day never looks like free time.
  const span = getSpan(rows) ?? EMPTY_SPAN;
  const bookings = listOverlappingBookings(db, turf.id, span, now).filter(
    ({status}) => status !== 'held',
  );
  const holds = listReservations(db, turf.id, span, now).filter(
    ({status}) => status === 'held',
  );
  const blocks = listOverlappingBlocks(db, turf.id, span);

  return {
    date,
    pitches: listCalendarPitches(context, turf, [
      ...bookings,
      ...holds,
      ...blocks,
    ]),
    rows: rows.map(row => ({isOpen: row.isOpen, ...toIsoRange(row)})),
    bookings: bookings.map(booking => toOwnerBookingResponse(db, booking)),
    holds: holds.map(hold => ({pitchId: hold.pitchId, ...toIsoRange(hold)})),
    blocks: blocks.map(toBlockResponse),
    closedCounterBookings: dayBlocks
      .filter(block => block.cancelledAt !== null)
      .map(toBlockResponse),
  };
}
