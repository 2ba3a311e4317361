import {createEvent} from 'ics';
import {MINUTE_MS} from '../../domain/rules/time';
import type {SharedGame} from './sharedGame';

/** The UID is stable and SEQUENCE grows with `now`, so a later download replaces the earlier event. */
export function buildCalendarFile(game: SharedGame, now: number): string {
  const {error, value} = createEvent({
    productId: 'Pitchlight',
    uid: game.url,
    sequence: Math.floor(now / MINUTE_MS),
    start: game.start,
    end: game.end,
    title: `${game.sportLabel} at ${game.turfName}`,
    description: `Latest time and your share: ${game.url}`,
    location: [game.turfName, game.address].filter(Boolean).join(', '),
    status: game.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
  });
  if (value === null) {
    throw error;
  }
  return value;
}
