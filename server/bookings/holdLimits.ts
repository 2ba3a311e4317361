import {LIMITS} from '../../domain/rules/limits';
import {DAY_MS} from '../../domain/rules/time';
import type {Database} from '../db/database';
import {ApiError, createRetryLaterError} from '../http/apiError';
import {listUnpaidHolds} from './queries';

export function assertWithinHoldLimits(
  db: Database,
  playerId: string,
  now: number,
): void {
  const unpaidHolds = listUnpaidHolds(db, {playerId, since: now - DAY_MS, now});
  if (unpaidHolds.filter(hold => hold.isLive).length >= LIMITS.maxLiveHolds) {
    throw new ApiError(
      'too_many_holds',
      `A player can have at most ${LIMITS.maxLiveHolds} live holds`,
    );
  }
  const oldestCountedHold = unpaidHolds.at(-LIMITS.maxUnpaidHoldsPerDay);
  if (oldestCountedHold) {
    throw createRetryLaterError(
      'too_many_unpaid_holds',
      `A player can leave at most ${LIMITS.maxUnpaidHoldsPerDay} holds unpaid in 24 hours`,
      oldestCountedHold.createdAt + DAY_MS - now,
    );
  }
}
