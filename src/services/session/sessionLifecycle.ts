import type {User} from '../../../domain/api/account';
import type {Tokens} from '../../../domain/api/auth';
import {usePaymentStore} from '../../store/paymentStore';
import {usePlaceStore} from '../../store/placeStore';
import {getServerNow, serverClockStore} from '../../store/serverClock';
import {
  readStoredRole,
  useSessionStore,
  type SessionState,
} from '../../store/sessionStore';
import {userStorage} from '../../store/storage';
import {closeOfflineCache, openOfflineCache} from '../cache/offlineCache';
import {queryClient} from '../cache/queryClient';
import {queryKeys} from '../cache/queryKeys';
import {
  deleteStoredCredentials,
  readStoredCredentials,
  setCredentials,
  storeCredentials,
} from './credentials';

function getUserStatus(user: User | undefined): SessionState['status'] {
  return user?.name === '' ? 'needsName' : 'signedIn';
}

/** Drops the session from memory and leaves what is stored. */
export function unloadSession(status: 'restoring' | 'signedOut'): void {
  setCredentials(null);
  closeOfflineCache();
  useSessionStore.setState({...useSessionStore.getInitialState(), status});
  queryClient.clear();
}

/** Applies the account's name and roles, which another device can also change. */
export function syncSession(user: User): void {
  const {userId, role} = useSessionStore.getState();
  if (user.id === userId) {
    useSessionStore.setState({
      status: getUserStatus(user),
      role: user.roles.includes(role) ? role : 'player',
    });
  }
}

export async function beginSession(user: User, tokens: Tokens): Promise<void> {
  const credentials = {...tokens, userId: user.id, issuedAt: getServerNow()};
  await storeCredentials(credentials);
  setCredentials(credentials);
  await openOfflineCache(user.id);
  queryClient.setQueryData(queryKeys.me, user);
  useSessionStore.setState({userId: user.id, status: getUserStatus(user)});
}

/** Loads the stored session without using the network. */
export async function restoreSession(): Promise<void> {
  unloadSession('restoring');
  await serverClockStore.persist.rehydrate();
  const credentials = await readStoredCredentials();
  if (!credentials) {
    // Completes a sign-out during which the app was killed.
    await userStorage.clear();
    unloadSession('signedOut');
    return;
  }
  setCredentials(credentials);
  // Metro loads a module on first use, so hydration on import would follow the first render.
  await Promise.all([
    openOfflineCache(credentials.userId),
    usePlaceStore.persist.rehydrate(),
    usePaymentStore.persist.rehydrate(),
  ]);
  useSessionStore.setState({
    userId: credentials.userId,
    role: await readStoredRole(),
    status: getUserStatus(queryClient.getQueryData(queryKeys.me)),
  });
}

/** Removes the user's tokens and data from the device. */
export async function endSession(): Promise<void> {
  unloadSession('signedOut');
  await Promise.all([deleteStoredCredentials(), userStorage.clear()]);
}
