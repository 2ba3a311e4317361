import {randomBytes} from 'node:crypto';
import {isBooked} from '../../domain/rules/booking';
import {
  buildShares,
  transferPaidAmounts,
  fillBlankNames,
  getSplitExpiry,
  ORGANISER_SHARE_INDEX,
} from '../../domain/rules/split';
import {toIso} from '../../domain/rules/time';
import {findUser} from '../account/queries';
import type {BookingRecord} from '../bookings/queries';
import type {DataContext} from '../context';
import {
  ApiError,
  createFieldsError,
  createNotFoundError,
} from '../http/apiError';
import {
  deleteExpiredSplits,
  findSplitByBooking,
  getSplitDefaults,
  saveSplitDefaults,
  upsertSplit,
  type SplitRecord,
} from './queries';

const TOKEN_BYTES = 16;

interface SplitRequest {
  organiserId: string;
  players: number | string[];
  upiId: string;
}

function assertBookingSplittable(booking: BookingRecord, now: number): void {
  if (!isBooked(booking.status)) {
    throw new ApiError(
      'not_confirmed',
      `A booking with status ${booking.status} cannot be split`,
    );
  }
  const expiry = getSplitExpiry(booking.end);
  if (expiry <= now) {
    throw new ApiError(
      'deadline_passed',
      `The booking could be split until ${toIso(expiry)}`,
    );
  }
}

/** A count in `players` keeps the names that the split already has. */
export function saveSplit(
  {db, clock}: DataContext,
  booking: BookingRecord,
  {organiserId, players, upiId}: SplitRequest,
): SplitRecord {
  const now = clock.now();
  assertBookingSplittable(booking, now);
  const previous = findSplitByBooking(db, booking.id, now);
  const hasNames = Array.isArray(players);
  const names = fillBlankNames(
    hasNames
      ? players
      : Array.from(
          {length: players},
          (_, index) => previous?.players[index]?.name ?? '',
        ),
    findUser(db, organiserId)?.name ?? '',
  );
  const split = {
    bookingId: booking.id,
    organiserId,
    token: previous?.token ?? randomBytes(TOKEN_BYTES).toString('hex'),
    upiId,
    players: transferPaidAmounts(previous?.players ?? [], names),
  };
  upsertSplit(db, split);
  saveSplitDefaults(db, organiserId, {
    upiId,
    names: hasNames ? players : getSplitDefaults(db, organiserId).names,
  });
  return split;
}

export function updateSharePayment(
  {db, clock}: DataContext,
  booking: BookingRecord,
  index: number,
  isPaid: boolean,
): SplitRecord {
  const split = findSplitByBooking(db, booking.id, clock.now());
  const share = split && buildShares(booking, split.players)[index];
  if (!split || !share) {
    throw createNotFoundError('Share', String(index));
  }
  if (index === ORGANISER_SHARE_INDEX && !isPaid) {
    throw createFieldsError({paid: 'Your own share is already paid'});
  }
  split.players[index] = {
    name: share.name,
    paidAmount: isPaid ? share.amount : null,
  };
  upsertSplit(db, split);
  return split;
}

export function pruneExpiredSplits({db, clock}: DataContext): Promise<number> {
  return db.write(() => deleteExpiredSplits(db, clock.now()));
}
