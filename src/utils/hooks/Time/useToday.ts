import {useSyncExternalStore} from 'react';
import {DAY_MS, parseDayStart, toIstDate} from '../../../../domain/rules/time';
import {getServerNow} from '../../../store/serverClock';
import {subscribeToClockChanges} from './subscribeToClockChanges';
import {useHasPassed} from './useHasPassed';

const getToday = (): string => toIstDate(getServerNow());

/** Today's IST date by the server's clock, as `YYYY-MM-DD`. */
export function useToday(): string {
  const today = useSyncExternalStore(subscribeToClockChanges, getToday);
  // Re-renders at midnight, which reads the date again.
  useHasPassed(parseDayStart(today) + DAY_MS);
  return today;
}
