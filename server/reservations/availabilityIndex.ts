// Availability in memory, for search and the slot grid. Writes always read the database instead.
import type {Reservation} from '../../domain/rules/availability';
import type {Interval} from '../../domain/rules/time';
import type {DataContext} from '../context';
import type {Database} from '../db/database';
import {createNotFoundError} from '../http/apiError';
import {
  getLastSequence,
  hasLiveEvent,
  listChangedTurfIds,
} from '../live/queries';
import {ReservationSnapshot} from './snapshot';
import {
  getTurfIndex,
  type IndexedTurf,
  type TurfIndex,
} from '../turfs/turfIndex';

/** The turfs with an event that `index` has not seen, or every turf if some of those events are pruned. */
function listStaleTurfIds(db: Database, index: TurfIndex): Iterable<string> {
  const changedTurfIds = listChangedTurfIds(db, index.liveEventSequence);
  // Checked last, because another process can prune between the two queries.
  const isFeedComplete = hasLiveEvent(db, index.liveEventSequence + 1);
  return isFeedComplete ? changedTurfIds : index.byId.keys();
}

/** The turf index, without the reservation snapshots that a commit by any process has outdated. */
export function getAvailabilityIndex(db: Database): TurfIndex {
  const index = getTurfIndex(db);
  const lastSequence = getLastSequence(db);
  if (lastSequence !== index.liveEventSequence) {
    for (const turfId of listStaleTurfIds(db, index)) {
      const entry = index.byId.get(turfId);
      if (entry) {
        entry.reservations = undefined;
      }
    }
    index.liveEventSequence = lastSequence;
  }
  return index;
}

export function getAvailabilityEntry(
  db: Database,
  turfId: string,
): IndexedTurf {
  const entry = getAvailabilityIndex(db).byId.get(turfId);
  if (!entry) {
    throw createNotFoundError('Turf', turfId);
  }
  return entry;
}

function getSnapshot(
  db: Database,
  entry: IndexedTurf,
  now: number,
): ReservationSnapshot {
  if (!entry.reservations?.isValidAt(now)) {
    const {id, pitches} = entry.turf;
    entry.reservations = new ReservationSnapshot(db, id, pitches, now);
  }
  return entry.reservations;
}

/** `entry` must come from a call of `getAvailabilityIndex` in the same request. */
export function listEntryReservations(
  db: Database,
  entry: IndexedTurf,
  interval: Interval,
  now: number,
): Reservation[] {
  return getSnapshot(db, entry, now).listOverlappingReservations(interval);
}

/** Loads everything at start-up, so that no request waits for it. */
export function loadAvailabilityIndex({db, clock}: DataContext): void {
  const {byId} = getAvailabilityIndex(db);
  const now = clock.now();
  db.read(() => byId.forEach(entry => getSnapshot(db, entry, now)));
}
