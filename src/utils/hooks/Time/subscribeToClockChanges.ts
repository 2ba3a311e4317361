import {focusManager} from '@tanstack/react-query';
import {serverClockStore} from '../../../store/serverClock';

/**
 * Calls `listener` when a running timer no longer matches the server's clock: the offset changed,
 * or the app returned from the background, where timers are suspended.
 */
export function subscribeToClockChanges(listener: () => void): () => void {
  const unsubscribeOffset = serverClockStore.subscribe(listener);
  const unsubscribeFocus = focusManager.subscribe(listener);
  return () => {
    unsubscribeOffset();
    unsubscribeFocus();
  };
}
