import type {Booking, bookingRoutes} from '../../domain/api/bookings';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';
import {mapPage} from '../http/paging';
import {moveBooking} from '../moves/move';
import {voidPendingMove} from '../moves/queries';
import {getPlayerBooking} from './access';
import {cancelBookingAsCaller} from './cancel';
import {createHold, findRetriedHold} from './hold';
import {getBookingPage} from './list';
import type {BookingRecord} from './queries';
import {setReminder} from './reminders';
import {
  getBookingResponse,
  toBookingResponse,
  toHoldResponse,
} from './response';

async function changePlayerBooking(
  context: ServerContext,
  playerId: string,
  bookingId: string,
  applyChange: (booking: BookingRecord) => void,
): Promise<Booking> {
  await context.db.write(() =>
    applyChange(getPlayerBooking(context, playerId, bookingId)),
  );
  return getBookingResponse(context, bookingId);
}

export const bookingHandlers: Handlers<typeof bookingRoutes> = {
  createHold: (context, {caller, body}) =>
    context.db.write(() => {
      const booking = findRetriedHold(context, caller.id, body);
      return booking
        ? toBookingResponse(context, booking)
        : toHoldResponse(context, createHold(context, caller.id, body));
    }),

  listBookings(context, {caller, query}) {
    const page = getBookingPage(context, caller.id, query);
    return mapPage(page, booking => toBookingResponse(context, booking));
  },

  getBooking: (context, {caller, params}) =>
    toBookingResponse(context, getPlayerBooking(context, caller.id, params.id)),

  updateBooking: (context, {caller, params, body}) =>
    changePlayerBooking(context, caller.id, params.id, booking =>
      setReminder(context, booking, body.reminderMinutes),
    ),

  async cancelBooking(context, {caller, params, body}) {
    await context.db.write(() =>
      cancelBookingAsCaller(context, caller.id, params.id, body),
    );
    return getBookingResponse(context, params.id);
  },

  async moveBooking(context, {caller, params, body}) {
    const order = await moveBooking(context, caller.id, params.id, body);
    return {...getBookingResponse(context, params.id), ...order};
  },

  discardMove: (context, {caller, params}) =>
    changePlayerBooking(context, caller.id, params.id, booking =>
      voidPendingMove(context.db, booking.id),
    ),
};
