import type {splitRoutes} from '../../domain/api/splits';
import {getPlayerBooking} from '../bookings/access';
import type {Handlers} from '../http/handler';
import {deleteSplit, findSplitByBooking, getSplitDefaults} from './queries';
import {toSplitResponse} from './response';
import {updateSharePayment, saveSplit} from './splits';

export const splitHandlers: Handlers<typeof splitRoutes> = {
  saveSplit: (context, {caller, params, body}) =>
    context.db.write(() => {
      const booking = getPlayerBooking(context, caller.id, params.id);
      const split = saveSplit(context, booking, {
        ...body,
        organiserId: caller.id,
      });
      return toSplitResponse(context, booking, split);
    }),

  getSplit(context, {caller, params}) {
    const {db, clock} = context;
    const booking = getPlayerBooking(context, caller.id, params.id);
    const split = findSplitByBooking(db, booking.id, clock.now());
    return {
      split: split ? toSplitResponse(context, booking, split) : null,
      defaults: getSplitDefaults(db, caller.id),
    };
  },

  updateShare: (context, {caller, params, body}) =>
    context.db.write(() => {
      const booking = getPlayerBooking(context, caller.id, params.id);
      const split = updateSharePayment(
        context,
        booking,
        params.index,
        body.paid,
      );
      return toSplitResponse(context, booking, split);
    }),

  deleteSplit: (context, {caller, params}) =>
    context.db.write(() => {
      const booking = getPlayerBooking(context, caller.id, params.id);
      deleteSplit(context.db, booking.id);
    }),
};
