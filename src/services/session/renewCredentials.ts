import {authRoutes, type Tokens} from '../../../domain/api/auth';
import {MINUTE_MS} from '../../../domain/rules/time';
import {ApiError, hasErrorCode} from '../../models/ApiError';
import {getServerNow} from '../../store/serverClock';
import {httpClient} from '../api/httpClient';
import {
  assertCurrentUser,
  getCredentials,
  readStoredCredentials,
  setCredentials,
  storeCredentials,
  type Credentials,
} from './credentials';
import {endSession, restoreSession} from './sessionLifecycle';

/** Tokens that another browser tab stored this recently are used without a refresh. */
const MAX_REUSE_AGE_MS = MINUTE_MS;

let pendingRenewal: Promise<Credentials> | null = null;

async function rotateTokens({
  userId,
  refreshToken,
}: Credentials): Promise<Credentials> {
  try {
    const {data: tokens} = await httpClient.post<Tokens>(
      authRoutes.refreshSession.path,
      {refreshToken},
    );
    return {...tokens, userId, issuedAt: getServerNow()};
  } catch (error) {
    assertCurrentUser(userId);
    // Only a rejected token ends the session. After any other failure it is still valid.
    if (hasErrorCode(error, 'unauthenticated')) {
      await endSession();
    }
    throw error;
  }
}

async function replaceCredentials(rejected: Credentials): Promise<Credentials> {
  // Browser tabs share the store, so another tab may have rotated the tokens or changed the user.
  const stored = await readStoredCredentials();
  if (stored?.userId !== rejected.userId) {
    await restoreSession();
    throw new ApiError('unauthenticated', 'The stored session has changed');
  }
  const canReuseStored =
    stored.accessToken !== rejected.accessToken &&
    getServerNow() - stored.issuedAt < MAX_REUSE_AGE_MS;
  const renewed = canReuseStored ? stored : await rotateTokens(stored);
  assertCurrentUser(renewed.userId);
  setCredentials(renewed);
  await storeCredentials(renewed);
  return renewed;
}

/** Returns the credentials that replace `rejected`. Concurrent callers share one refresh. */
export async function renewCredentials(
  rejected: Credentials,
): Promise<Credentials> {
  assertCurrentUser(rejected.userId);
  if (getCredentials() !== rejected) {
    return getCredentials();
  }
  pendingRenewal ??= replaceCredentials(rejected).finally(() => {
    pendingRenewal = null;
  });
  return pendingRenewal;
}
