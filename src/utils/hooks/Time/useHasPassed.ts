import {useCallback, useSyncExternalStore} from 'react';
import {DAY_MS} from '../../../../domain/rules/time';
import {getServerNow} from '../../../store/serverClock';
import {subscribeToClockJumps} from './subscribeToClockJumps';

/** A timer overflows after 24.8 days, and a booking can be 30 days ahead. */
const MAX_DELAY_MS = DAY_MS;

function subscribeToInstant(instant: number, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function checkInstant(): void {
    clearTimeout(timer);
    const remainingMs = instant - getServerNow();
    if (remainingMs > 0) {
      timer = setTimeout(checkInstant, Math.min(remainingMs, MAX_DELAY_MS));
    }
    listener();
  }
  checkInstant();
  const unsubscribe = subscribeToClockJumps(checkInstant);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Whether the server's clock has reached `instant`. Re-renders at that moment only. */
export function useHasPassed(instant: number): boolean {
  const subscribe = useCallback(
    (listener: () => void) => subscribeToInstant(instant, listener),
    [instant],
  );
  return useSyncExternalStore(subscribe, () => getServerNow() >= instant);
}
