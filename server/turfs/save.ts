import type {Database} from '../db/database';
import {markPitchesRemoved, upsertPitch} from './pitchQueries';
import {upsertTurf, type TurfRecord} from './queries';

/** Stores the turf and its pitches. Pitches that `turf` omits are marked removed. */
export function saveTurf(db: Database, turf: TurfRecord): void {
  upsertTurf(db, turf);
  markPitchesRemoved(db, turf.id);
  turf.pitches.forEach((pitch, sortIndex) =>
    upsertPitch(db, {...pitch, turfId: turf.id, sortIndex}),
  );
}
