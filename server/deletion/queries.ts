import type {Database} from '../db/database';

export interface DeletionRequest {
  id: number;
  userId: string;
  requestedAt: number;
}

interface PendingPurge {
  requestId: number;
  photoIds: string[];
}

export function insertDeletionRequest(
  db: Database,
  request: {userId: string; requestedAt: number; dueAt: number},
): void {
  db.run(
    'INSERT INTO deletion_requests (user_id, requested_at, due_at) VALUES (:userId, :requestedAt, :dueAt)',
    request,
  );
}

export function saveDeletionRequestedAt(
  db: Database,
  userId: string,
  requestedAt: number | null,
): void {
  db.run(
    'UPDATE users SET deletion_requested_at = ? WHERE id = ?',
    requestedAt,
    userId,
  );
}

export function markRequestWithdrawn(
  db: Database,
  userId: string,
  now: number,
): void {
  db.run(
    'UPDATE deletion_requests SET withdrawn_at = ?, due_at = NULL WHERE user_id = ? AND due_at IS NOT NULL',
    now,
    userId,
  );
}

/** At most one, because a single erasure can be a large transaction. */
export function listDueRequests(db: Database, now: number): DeletionRequest[] {
  return db.all(
    `SELECT id, user_id AS userId, requested_at AS requestedAt FROM deletion_requests
     WHERE due_at <= ? ORDER BY due_at LIMIT 1`,
    now,
  );
}

export function postponeRequest(
  db: Database,
  requestId: number,
  dueAt: number,
): void {
  db.run(
    'UPDATE deletion_requests SET due_at = ? WHERE id = ?',
    dueAt,
    requestId,
  );
}

export function markRequestErased(
  db: Database,
  requestId: number,
  now: number,
): void {
  db.run(
    'UPDATE deletion_requests SET erased_at = ?, due_at = NULL WHERE id = ?',
    now,
    requestId,
  );
}

export function insertPendingPurge(db: Database, purge: PendingPurge): void {
  db.run(
    'INSERT INTO pending_purges (request_id, photo_ids) VALUES (?, ?)',
    purge.requestId,
    JSON.stringify(purge.photoIds),
  );
}

export function findPendingPurge(db: Database): PendingPurge | undefined {
  const row = db.get<{requestId: number; photoIds: string}>(
    'SELECT request_id AS requestId, photo_ids AS photoIds FROM pending_purges LIMIT 1',
  );
  return row && {...row, photoIds: JSON.parse(row.photoIds)};
}

export function deletePendingPurge(db: Database, requestId: number): void {
  db.run('DELETE FROM pending_purges WHERE request_id = ?', requestId);
}
