import {useCallback, useSyncExternalStore} from 'react';
import {DAY_MS} from '../../../../domain/rules/time';
import {getServerNow} from '../../../store/serverClock';
import {subscribeToCountdown} from './subscribeToCountdown';

/** Whether the server's clock has reached `instant`. Re-renders at that moment only. */
export function useHasPassed(instant: number): boolean {
  // One timer would overflow after 24.8 days, and a booking can be 30 days ahead.
  const subscribe = useCallback(
    (listener: () => void) => subscribeToCountdown(instant, DAY_MS, listener),
    [instant],
  );
  return useSyncExternalStore(subscribe, () => getServerNow() >= instant);
}
