import type {Block, OwnerBooking} from '../../domain/api/ownerCalendar';
import {listPitchesForSport} from '../../domain/rules/schedule';
import {findSlotRun} from '../../domain/rules/slots';
import type {Interval} from '../../domain/rules/time';
import {listUnfinishedCounterBookings} from '../blocks/queries';
import {toBlockResponse} from '../blocks/response';
import type {DataContext} from '../context';
import {listUnfinishedBookings} from '../ownerBookings/queries';
import {toOwnerBookingResponse} from '../ownerBookings/response';
import type {TurfRecord} from './queries';

interface Game extends Interval {
  pitchId: string | null;
  sport: string | null;
}

export interface OrphanedBookings {
  orphanedBookings: OwnerBooking[];
  orphanedCounterBookings: Block[];
}

/** Tests with one-minute slots, because a new slot length alone orphans nothing. */
function isOpenForGame({openingHours}: TurfRecord, game: Game): boolean {
  return findSlotRun({openingHours, slotMinutes: 1}, game) !== null;
}

function hasPitchForGame(turf: TurfRecord, game: Game): boolean {
  return listPitchesForSport(turf, game.sport ?? undefined).some(
    pitch => pitch.id === game.pitchId,
  );
}

/** The unfinished bookings whose hours, pitch or sport exist in `previous` but not in `turf`. */
export function listOrphanedBookings(
  {db, clock}: DataContext,
  previous: TurfRecord,
  turf: TurfRecord,
): OrphanedBookings {
  const now = clock.now();
  const isUnpublished =
    previous.status === 'published' && turf.status !== 'published';
  const isOrphaned = (game: Game): boolean =>
    (isOpenForGame(previous, game) && !isOpenForGame(turf, game)) ||
    (hasPitchForGame(previous, game) && !hasPitchForGame(turf, game));
  return {
    orphanedBookings: listUnfinishedBookings(db, turf.id, now)
      .filter(
        booking =>
          booking.status === 'confirmed' &&
          (isUnpublished || isOrphaned(booking)),
      )
      .map(booking => toOwnerBookingResponse(db, booking)),
    orphanedCounterBookings: listUnfinishedCounterBookings(db, turf.id, now)
      .filter(isOrphaned)
      .map(toBlockResponse),
  };
}
