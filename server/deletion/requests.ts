import type {User} from '../../domain/api/account';
import {LIMITS} from '../../domain/rules/limits';
import {DAY_MS, toIso} from '../../domain/rules/time';
import {getSessionUser} from '../account/queries';
import type {DataContext} from '../context';
import {ApiError} from '../http/apiError';
import {reinstateTurf, unpublishTurf} from '../takedowns/takedowns';
import {listOwnedTurfs} from '../turfs/queries';
import {
  insertDeletionRequest,
  markRequestWithdrawn,
  saveDeletionRequestedAt,
} from './queries';

const GRACE_PERIOD_MS = LIMITS.deletionGraceDays * DAY_MS;

/** A repeated request keeps the date of the first. */
export function requestDeletion(
  {db, clock}: DataContext,
  sessionId: string,
): User {
  const user = getSessionUser(db, sessionId);
  if (user.deletionRequestedAt !== null) {
    return user;
  }
  const now = clock.now();
  saveDeletionRequestedAt(db, user.id, now);
  insertDeletionRequest(db, {
    userId: user.id,
    requestedAt: now,
    dueAt: now + GRACE_PERIOD_MS,
  });
  for (const turf of listOwnedTurfs(db, user.id)) {
    unpublishTurf(db, turf);
  }
  return getSessionUser(db, sessionId);
}

export function withdrawDeletion(
  {db, clock}: DataContext,
  sessionId: string,
): User {
  const user = getSessionUser(db, sessionId);
  if (user.deletionRequestedAt === null) {
    return user;
  }
  const now = clock.now();
  const graceEnd = Date.parse(user.deletionRequestedAt) + GRACE_PERIOD_MS;
  if (now >= graceEnd) {
    throw new ApiError(
      'deadline_passed',
      `The deletion request could be withdrawn until ${toIso(graceEnd)}`,
    );
  }
  saveDeletionRequestedAt(db, user.id, null);
  markRequestWithdrawn(db, user.id, now);
  for (const turf of listOwnedTurfs(db, user.id)) {
    if (turf.status === 'draft') {
      reinstateTurf(db, turf);
    }
  }
  return getSessionUser(db, sessionId);
}
