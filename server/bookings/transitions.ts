import type {DataContext} from '../context';
import {processDueRows} from '../jobs/job';
import {listDueTransitions} from './queries';
import {saveBookingStatus} from './writeQueries';

/** Stores `expired` for holds past `holdExpiresAt` and `completed` for bookings that have ended. */
export async function storeDueTransitions({
  db,
  clock,
}: DataContext): Promise<number> {
  const now = clock.now();
  const transitions = await processDueRows(
    db,
    () => listDueTransitions(db, now),
    transition => saveBookingStatus(db, transition, now),
  );
  return transitions.length;
}
