import type {Split} from '../../domain/api/splits';
import {buildShares} from '../../domain/rules/split';
import type {BookingRecord} from '../bookings/queries';
import type {ServerContext} from '../context';
import type {SplitRecord} from './queries';
import {getSplitUrl} from './urls';

export function toSplitResponse(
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
