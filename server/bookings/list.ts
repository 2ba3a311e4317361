import type {Page, PageQuery} from '../../domain/api/fields';
import type {DataContext} from '../context';
import {buildPage, parseCursor} from '../http/paging';
import {
  listLatestBookings,
  listUpcomingBookings,
  type BookingRecord,
} from './queries';

export function getBookingPage(
  {db, clock}: DataContext,
  playerId: string,
  {scope, cursor, limit}: PageQuery & {scope?: 'upcoming' | 'past'},
): Page<BookingRecord> {
  const [cursorStart, cursorRowNumber] = parseCursor<[number, number]>(cursor, [
    scope === 'upcoming' ? 0 : Number.MAX_SAFE_INTEGER,
    0,
  ]);
  const filter = {
    playerId,
    now: clock.now(),
    cursorStart,
    cursorRowNumber,
    limit,
  };
  const bookings =
    scope === 'upcoming'
      ? listUpcomingBookings(db, filter)
      : listLatestBookings(db, filter, scope === 'past');
  return buildPage(bookings, limit, ({start, rowNumber}) => [start, rowNumber]);
}
