import {useCallback, useSyncExternalStore} from 'react';
import {SECOND_MS} from '../../../../domain/rules/time';
import {getSecondsUntil} from '../../../store/serverClock';
import {subscribeToCountdown} from './subscribeToCountdown';

/** Counts down the seconds until `instant` on the server's clock, and stops at 0. */
export function useSecondsUntil(instant: number): number {
  const subscribe = useCallback(
    (listener: () => void) =>
      subscribeToCountdown(instant, SECOND_MS, listener),
    [instant],
  );
  return useSyncExternalStore(subscribe, () => getSecondsUntil(instant));
}
