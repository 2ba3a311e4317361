import {onlineManager} from '@tanstack/react-query';
import type {PlatformAdapters} from '../platform/types';
import {httpClient} from './api/httpClient';
import {watchConnectivity} from './connectivity';
import {setSecretStore} from './session/credentials';
import {sendPendingSignOuts} from './session/pendingSignOuts';
import {restoreSession, unloadSession} from './session/sessionLifecycle';

/** Connects the services to the platform and restores the session. Returns the function that stops them. */
export function startServices({
  apiUrl,
  secrets,
  crashReporter,
}: PlatformAdapters): () => void {
  httpClient.defaults.baseURL = apiUrl;
  setSecretStore(secrets);
  const unwatchConnectivity = watchConnectivity(apiUrl);
  restoreSession().catch((error: Error) => {
    // Unreadable storage must not leave the app on its splash screen.
    crashReporter.reportError(error);
    unloadSession('signedOut');
  });
  void sendPendingSignOuts();
  const unsubscribeSignOuts = onlineManager.subscribe(sendPendingSignOuts);
  return () => {
    unsubscribeSignOuts();
    unwatchConnectivity();
    unloadSession('restoring');
  };
}
