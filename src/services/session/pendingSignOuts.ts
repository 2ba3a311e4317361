import {deviceStorage} from '../../store/storage';
import {authService} from '../authService';

/** Each token has its own key, so that two browser tabs cannot overwrite each other's. */
const KEY_PREFIX = 'signOut:';

export function queueSignOut(signOutToken: string): Promise<void> {
  return deviceStorage.setItem(KEY_PREFIX + signOutToken, '');
}

async function sendSignOut(key: string): Promise<void> {
  await authService.signOut({
    body: {signOutToken: key.slice(KEY_PREFIX.length)},
  });
  await deviceStorage.removeItem(key);
}

/** Ends the queued sessions on the server. One that fails stays queued for the next call. */
export async function sendPendingSignOuts(): Promise<void> {
  const keys = await deviceStorage.getAllKeys();
  await Promise.allSettled(
    keys.filter(key => key.startsWith(KEY_PREFIX)).map(sendSignOut),
  );
}
