// Availability in memory, for search and the slot grid. Writes always read the database instead.
import {
  getBookableWindow,
  type Reservation,
} from '../../domain/rules/availability';
import type {Interval} from '../../domain/rules/time';
import type {DataContext} from '../context';
import type {Database} from '../db/database';
import {
  getLastSequence,
  hasLiveEvent,
  listChangedIntervals,
} from '../live/queries';
import {FullyBookedIndex} from './fullyBookedIndex';
import type {IndexedTurf} from './indexedTurf';
import {ReservationSnapshot} from './snapshot';
import {getTurfIndex, type TurfIndex} from './turfIndex';

function dropChangedAvailability(index: TurfIndex): void {
  for (const change of listChangedIntervals(
    index.db,
    index.liveEventSequence,
  )) {
    const entry = index.byId.get(change.turfId);
    if (entry) {
      entry.reservations = undefined;
      index.fullyBooked.removeInterval(entry, change);
    }
  }
}

function dropAllAvailability(index: TurfIndex): void {
  for (const entry of index.byId.values()) {
    entry.reservations = undefined;
  }
  index.fullyBooked = new FullyBookedIndex();
}

/** The turf index, without the availability that a commit by any process has outdated. Call it inside `db.read`. */
export function getAvailabilityIndex(db: Database): TurfIndex {
  const index = getTurfIndex(db);
  const lastSequence = getLastSequence(db);
  if (lastSequence !== index.liveEventSequence) {
    const isFeedComplete = hasLiveEvent(db, index.liveEventSequence + 1);
    if (isFeedComplete) {
      dropChangedAvailability(index);
    } else {
      dropAllAvailability(index);
    }
    index.liveEventSequence = lastSequence;
  }
  return index;
}

function loadSnapshot(
  index: TurfIndex,
  entry: IndexedTurf,
  now: number,
): ReservationSnapshot {
  const {id, pitches} = entry.turf;
  const snapshot = new ReservationSnapshot(index.db, id, pitches, now);
  entry.reservations = snapshot;
  // A paused scan can hold an entry that an edit has since replaced.
  if (index.byId.get(id) === entry) {
    const reservations = snapshot.listOverlappingReservations(
      getBookableWindow(now),
    );
    index.fullyBooked.addTurf(entry, reservations, now);
  }
  return snapshot;
}

/** `index` must come from a call of `getAvailabilityIndex` in the same request. */
export function listEntryReservations(
  index: TurfIndex,
  entry: IndexedTurf,
  interval: Interval,
  now: number,
): Reservation[] {
  const snapshot = entry.reservations?.isValidAt(now)
    ? entry.reservations
    : loadSnapshot(index, entry, now);
  return snapshot.listOverlappingReservations(interval);
}

/** Loads everything at start-up, so that no request waits for it. */
export function loadAvailabilityIndex({db, clock}: DataContext): void {
  const now = clock.now();
  db.read(() => {
    const index = getAvailabilityIndex(db);
    index.byId.forEach(entry => loadSnapshot(index, entry, now));
  });
}
