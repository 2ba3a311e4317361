import {getReminderTime} from '../../domain/rules/booking';
import {findUser} from '../account/queries';
import type {DataContext} from '../context';
import {processDueRows} from '../jobs/job';
import {describeBooking, notifyPlayer} from './messages';
import {listBookingsToRemind, type BookingRecord} from './queries';
import {saveReminder} from './writeQueries';

export function setReminder(
  {db, clock}: DataContext,
  booking: BookingRecord,
  reminderMinutes: number | null,
): void {
  const remindAt = getReminderTime(
    {start: booking.start, reminderMinutes},
    clock.now(),
  );
  saveReminder(db, {id: booking.id, reminderMinutes, remindAt});
}

function sendReminder(context: DataContext, booking: BookingRecord): void {
  const {db, clock} = context;
  saveReminder(db, {...booking, remindAt: null});
  if (
    booking.status === 'confirmed' &&
    booking.start > clock.now() &&
    findUser(db, booking.playerId)?.notifyReminders
  ) {
    notifyPlayer(context, booking, {
      type: 'reminder',
      title: 'Your game is coming up',
      body: `${describeBooking(booking)}. Show code ${booking.code} at the venue.`,
    });
  }
}

export async function sendDueReminders(context: DataContext): Promise<number> {
  const {db, clock} = context;
  const bookings = await processDueRows(
    db,
    () => listBookingsToRemind(db, clock.now()),
    booking => sendReminder(context, booking),
  );
  return bookings.length;
}
