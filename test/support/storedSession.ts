import {MINUTE_MS} from '../../domain/rules/time';
import {startSession} from '../../server/auth/sessions';
import type {TestServer} from './server';

/** Longer than an access token's lifetime. */
export const ACCESS_TOKEN_EXPIRY_MS = 16 * MINUTE_MS;

/**
 * Starts a session for `user` and returns it as the app keeps it in its secret store. The session
 * is separate from that of the test's API client, so that each rotates its own refresh token.
 */
export async function createStoredSession(
  server: TestServer,
  user: {id: string},
) {
  const {accessToken, refreshToken, signOutToken} = await server.db.write(() =>
    startSession(server.context, user.id),
  );
  return JSON.stringify({
    accessToken,
    refreshToken,
    signOutToken,
    userId: user.id,
    issuedAt: server.clock.now(),
  });
}
