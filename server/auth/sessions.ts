import {randomUUID} from 'node:crypto';
import type {Tokens} from '../../domain/api/auth';
import {DAY_MS} from '../../domain/rules/time';
import type {ServerContext} from '../context';
import {ApiError} from '../http/apiError';
import type {Caller} from '../http/handler';
import {
  deleteSession,
  findLiveSession,
  insertSession,
  saveUsedGeneration,
} from './sessionQueries';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

type SessionContext = Pick<ServerContext, 'db' | 'clock' | 'tokenCodec'>;

export function startSession(
  {db, clock, tokenCodec}: SessionContext,
  userId: string,
): Tokens & {sessionId: string} {
  const now = clock.now();
  const sessionId = randomUUID();
  insertSession(db, {
    id: sessionId,
    userId,
    expiresAt: now + SESSION_LIFETIME_MS,
  });
  return {
    sessionId,
    ...tokenCodec.issueTokens({sessionId, generation: 0}, now),
  };
}

/** Returns null for an invalid token. Presenting a token whose successor was used ends the session. */
export function rotateTokens(
  {db, clock, tokenCodec}: SessionContext,
  refreshToken: string,
): Tokens | null {
  const now = clock.now();
  const claims = tokenCodec.verifyRefreshToken(refreshToken);
  const session = claims && findLiveSession(db, claims.sessionId, now);
  if (!claims || !session) {
    return null;
  }
  const {sessionId, generation} = claims;
  if (generation < session.usedGeneration) {
    deleteSession(db, sessionId);
    return null;
  }
  saveUsedGeneration(db, sessionId, generation);
  return tokenCodec.issueTokens({sessionId, generation: generation + 1}, now);
}

export function endSession(
  {db, tokenCodec}: SessionContext,
  {refreshToken = '', signOutToken = ''}: Partial<Tokens>,
): void {
  const sessionId =
    tokenCodec.verifyRefreshToken(refreshToken)?.sessionId ??
    tokenCodec.verifySignOutToken(signOutToken);
  if (sessionId) {
    deleteSession(db, sessionId);
  }
}

/** Reads the session on every call, so that sign-out and erasure take effect immediately. */
export function authenticateCaller(
  {db, clock, tokenCodec}: SessionContext,
  accessToken: unknown,
): Caller {
  const now = clock.now();
  const sessionId =
    typeof accessToken === 'string'
      ? tokenCodec.verifyAccessToken(accessToken, now)
      : null;
  const session = sessionId && findLiveSession(db, sessionId, now);
  if (!sessionId || !session) {
    throw new ApiError(
      'unauthenticated',
      'The access token is missing, invalid or expired',
    );
  }
  return {id: session.userId, sessionId};
}
