import type {ownerCalendarRoutes} from '../../domain/api/ownerCalendar';
import {toAsciiDigits} from '../../domain/rules/digits';
import {toIsoRange} from '../../domain/rules/time';
import {createBlock, deleteBlock} from '../blocks/blocks';
import {
  createCounterBooking,
  previewCounterBooking,
  updateCounterBooking,
} from '../blocks/counterBookings';
import {toBlockResponse} from '../blocks/response';
import {getOwnerBooking} from '../bookings/access';
import {createClosure, previewClosure} from '../closures/closures';
import type {Handlers} from '../http/handler';
import {listOwnerBookingsByCode} from '../ownerBookings/queries';
import {toOwnerBookingResponse} from '../ownerBookings/response';
import {getOwnedTurf} from '../turfs/access';
import {buildCalendar} from './calendar';

export const ownerCalendarHandlers: Handlers<typeof ownerCalendarRoutes> = {
  getCalendar(context, {caller, params, query}) {
    const turf = getOwnedTurf(context.db, caller.id, params.id);
    return buildCalendar(context, turf, query.date);
  },

  findOwnerBookings({db, clock}, {caller, query}) {
    const bookings = listOwnerBookingsByCode(db, {
      ownerId: caller.id,
      code: toAsciiDigits(query.code).toUpperCase().replace(/\W/g, ''),
      now: clock.now(),
    });
    return {
      items: bookings.map(booking => toOwnerBookingResponse(db, booking)),
      nextCursor: null,
    };
  },

  getOwnerBooking: (context, {caller, params}) =>
    toOwnerBookingResponse(
      context.db,
      getOwnerBooking(context, caller.id, params.id),
    ),

  createBlock: (context, {caller, params, body}) =>
    context.db.write(() =>
      toBlockResponse(createBlock(context, caller.id, params.id, body)),
    ),

  deleteBlock: ({db}, {caller, params, query}) =>
    db.write(() => deleteBlock(db, caller.id, params.id, query.scope)),

  previewCounterBooking(context, {caller, params, body}) {
    const weeks = previewCounterBooking(context, caller.id, params.id, body);
    return {
      items: weeks.map(week => ({...week, ...toIsoRange(week)})),
      nextCursor: null,
    };
  },

  async createCounterBooking(context, {caller, params, body}) {
    const {blocks, skipped} = await context.db.write(() =>
      createCounterBooking(context, caller.id, params.id, body),
    );
    return {
      blocks: blocks.map(toBlockResponse),
      skipped: skipped.map(toIsoRange),
    };
  },

  updateCounterBooking: (context, {caller, params, body}) =>
    context.db.write(() =>
      toBlockResponse(
        updateCounterBooking(context, caller.id, params.id, body),
      ),
    ),

  previewClosure: (context, {caller, params, body}) =>
    previewClosure(context, caller.id, params.id, body),

  createClosure: (context, {caller, params, body}) =>
    context.db.write(() => createClosure(context, caller.id, params.id, body)),
};
