import {useEffect, useState} from 'react';
import {getServerNow} from '../../../store/serverClock';
import {subscribeToClockChanges} from './subscribeToClockChanges';

/** The server's time in epoch milliseconds, updated every `intervalMs`. */
export function useServerNow(intervalMs: number): number {
  const [now, setNow] = useState(getServerNow);
  useEffect(() => {
    const updateNow = (): void => setNow(getServerNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = subscribeToClockChanges(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);
  return now;
}
