import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {authService} from '../../../services/authService';
import {readStoredCredentials} from '../../../services/session/credentials';
import {endSession} from '../../../services/session/sessionLifecycle';

/** The device is cleared before the server is told, so sign-out also works offline. */
async function signOut(): Promise<void> {
  const credentials = await readStoredCredentials();
  await endSession();
  if (credentials) {
    await authService.signOut({body: {refreshToken: credentials.refreshToken}});
  }
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({mutationFn: signOut});
}
