import {isActiveUser} from '../account/queries';
import type {Database} from '../db/database';
import {ApiError} from '../http/apiError';

export function assertNoDeletionRequest(
  db: Database,
  userId: string | null,
): void {
  if (!isActiveUser(db, userId)) {
    throw new ApiError(
      'deletion_pending',
      'The account has a deletion request; withdraw it with DELETE /me/deletion-request',
    );
  }
}
