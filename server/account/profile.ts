import type {User, accountRoutes} from '../../domain/api/account';
import type {RouteRequest} from '../../domain/api/route';
import {clearPushToken, savePushToken} from '../auth/sessionQueries';
import type {Database} from '../db/database';
import {ApiError} from '../http/apiError';
import {countOwnedTurfs, getSessionUser, saveUser} from './queries';

type ProfileChanges = RouteRequest<typeof accountRoutes.updateMe>['body'];

export function updateProfile(
  db: Database,
  sessionId: string,
  changes: ProfileChanges,
): User {
  const user = getSessionUser(db, sessionId);
  if (
    changes.roles &&
    !changes.roles.includes('owner') &&
    countOwnedTurfs(db, user.id) > 0
  ) {
    throw new ApiError(
      'invalid_fields',
      'roles must include "owner" while the user has turfs',
      {
        fields: {roles: 'You stay an owner while you have turfs'},
      },
    );
  }
  saveUser(db, {
    ...user,
    ...changes,
    notifyPrefs: {...user.notifyPrefs, ...changes.notifyPrefs},
  });
  if (changes.pushToken !== undefined) {
    // A push token identifies one device, so it moves to the session that registered it last.
    clearPushToken(db, changes.pushToken);
    savePushToken(db, sessionId, changes.pushToken);
  }
  return getSessionUser(db, sessionId);
}
