import type {Coordinates} from '../../domain/rules/geo';
import {buildShares, type Share} from '../../domain/rules/split';
import type {Interval} from '../../domain/rules/time';
import {getBooking} from '../bookings/access';
import type {BookingRecord} from '../bookings/queries';
import type {ServerContext} from '../context';
import {getCoverPhotoUrl} from '../photos/urls';
import {findSplitByToken} from '../splits/queries';
import {getSplitUrl} from '../splits/urls';
import {findTurf} from '../turfs/queries';

/** Everything that a split's link discloses. It has no booking code, booking id or phone number. */
export interface SharedGame
  extends
    Interval,
    Pick<BookingRecord, 'status' | 'amount' | 'sportLabel' | 'turfName'> {
  url: string;
  /** Null when the turf has only one pitch. */
  pitchName: string | null;
  address: string;
  coordinates: Coordinates | null;
  photoUrl: string | null;
  upiId: string;
  shares: Share[];
}

export function findSharedGame(
  context: ServerContext,
  token: string,
): SharedGame | undefined {
  const {db, clock, publicUrl} = context;
  const split = findSplitByToken(db, token, clock.now());
  const booking = split && getBooking(context, split.bookingId);
  const turf = booking && findTurf(db, booking.turfId);
  if (!split || !booking || !turf) {
    return undefined;
  }
  const {start, end, status, amount, sportLabel, turfName} = booking;
  const {lat, lng, address, city} = turf;
  return {
    url: getSplitUrl(publicUrl, token),
    start,
    end,
    status,
    amount,
    sportLabel,
    turfName,
    pitchName: turf.pitches.length > 1 ? booking.pitchName : null,
    address: address || city,
    coordinates: lat === null || lng === null ? null : {lat, lng},
    photoUrl: getCoverPhotoUrl(publicUrl, turf.photoIds[0]),
    upiId: split.upiId,
    shares: buildShares(booking, split.players),
  };
}
