import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {readStoredCredentials} from '../../../services/session/credentials';
import {
  queueSignOut,
  sendPendingSignOuts,
} from '../../../services/session/pendingSignOuts';
import {endSession} from '../../../services/session/sessionLifecycle';

/** The device is cleared before the request is sent, so sign-out also works offline. */
async function signOut(): Promise<void> {
  const credentials = await readStoredCredentials();
  if (credentials) {
    await queueSignOut(credentials.signOutToken);
  }
  await endSession();
  await sendPendingSignOuts();
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({mutationFn: signOut});
}
