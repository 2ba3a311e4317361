import type {Split, splitRoutes} from '../../domain/api/splits';
import {buildShares} from '../../domain/rules/split';
import {getPlayerBooking} from '../bookings/access';
import type {BookingRecord} from '../bookings/queries';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';
import {
  deleteSplit,
  findSplitByBooking,
  getSplitDefaults,
  type SplitRecord,
} from './queries';
import {markShare, saveSplit} from './service';
import {getSplitUrl} from './urls';

function toSplit(
  {publicUrl}: ServerContext,
  booking: BookingRecord,
  {token, upiId, players}: SplitRecord,
): Split {
  return {
    url: getSplitUrl(publicUrl, token),
    upiId,
    shares: buildShares(booking, players),
  };
}

export const splitHandlers: Handlers<typeof splitRoutes> = {
  saveSplit: (context, {caller, params, body}) =>
    context.db.write(() => {
      const booking = getPlayerBooking(context, caller.id, params.id);
      const split = saveSplit(context, booking, {
        ...body,
        organiserId: caller.id,
      });
      return toSplit(context, booking, split);
    }),

  getSplit(context, {caller, params}) {
    const {db, clock} = context;
    const booking = getPlayerBooking(context, caller.id, params.id);
    const split = findSplitByBooking(db, booking.id, clock.now());
    return {
      split: split ? toSplit(context, booking, split) : null,
      defaults: getSplitDefaults(db, caller.id),
    };
  },

  updateShare: (context, {caller, params, body}) =>
    context.db.write(() => {
      const booking = getPlayerBooking(context, caller.id, params.id);
      const split = markShare(context, booking, params.index, body.paid);
      return toSplit(context, booking, split);
    }),

  deleteSplit: (context, {caller, params}) =>
    context.db.write(() => {
      const booking = getPlayerBooking(context, caller.id, params.id);
      deleteSplit(context.db, booking.id);
    }),
};
