import type {Database} from '../db/database';

interface SessionRow {
  userId: string;
  usedGeneration: number;
}

export function insertSession(
  db: Database,
  session: {id: string; userId: string; expiresAt: number},
): void {
  db.run(
    'INSERT INTO sessions (id, user_id, expires_at) VALUES (:id, :userId, :expiresAt)',
    session,
  );
}

export function findLiveSession(
  db: Database,
  sessionId: string,
  now: number,
): SessionRow | undefined {
  return db.get(
    'SELECT user_id AS userId, used_generation AS usedGeneration FROM sessions WHERE id = ? AND expires_at > ?',
    sessionId,
    now,
  );
}

export function saveUsedGeneration(
  db: Database,
  sessionId: string,
  generation: number,
): void {
  db.run(
    'UPDATE sessions SET used_generation = ? WHERE id = ?',
    generation,
    sessionId,
  );
}

export function clearPushToken(db: Database, pushToken: string | null): void {
  db.run(
    'UPDATE sessions SET push_token = NULL WHERE push_token = ?',
    pushToken,
  );
}

export function savePushToken(
  db: Database,
  sessionId: string,
  pushToken: string | null,
): void {
  db.run(
    'UPDATE sessions SET push_token = ? WHERE id = ?',
    pushToken,
    sessionId,
  );
}

export function deleteSession(db: Database, sessionId: string): void {
  db.run('DELETE FROM sessions WHERE id = ?', sessionId);
}

export function deleteExpiredSessions(
  db: Database,
  now: number,
  limit: number,
): number {
  return db.run(
    'DELETE FROM sessions WHERE expires_at <= ? LIMIT ?',
    now,
    limit,
  );
}
