import {randomUUID} from 'node:crypto';
import type {Pitch} from '../../domain/rules/schedule';
import type {StoredPitch} from './pitchQueries';

type PitchInput = Omit<Pitch, 'id'> & {id?: string};
type PitchMatcher = (input: PitchInput, stored: StoredPitch) => boolean;

const DEFAULT_PITCH: PitchInput = {name: 'Main pitch'};

/** In order of precedence. */
const PITCH_MATCHERS: PitchMatcher[] = [
  (input, stored) => input.id === stored.id,
  (input, stored) =>
    (!input.id || stored.isReserved === 1) &&
    input.name.toLowerCase() === stored.name.toLowerCase(),
  // A new pitch may be a removed one under another name. Taking over its id keeps its
  // reservations, so the same physical pitch cannot be booked twice.
  (_input, stored) => stored.isReserved === 1,
];

/** Gives each of `inputs`, in order, the id of the stored pitch that it continues, or a new id. */
export function assignPitchIds(
  inputs: PitchInput[],
  storedPitches: StoredPitch[],
): Pitch[] {
  const pitches = inputs.length > 0 ? inputs : [DEFAULT_PITCH];
  const matchedIds: (string | undefined)[] = [];
  for (const isMatch of PITCH_MATCHERS) {
    pitches.forEach((pitch, index) => {
      matchedIds[index] ??= storedPitches.find(
        stored => !matchedIds.includes(stored.id) && isMatch(pitch, stored),
      )?.id;
    });
  }
  return pitches.map((pitch, index) => ({
    ...pitch,
    id: matchedIds[index] ?? pitch.id ?? randomUUID(),
  }));
}
