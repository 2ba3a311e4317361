import {LIMITS} from '../../../../domain/rules/limits';
import {useSecondsUntil} from './useSecondsUntil';

const HOLD_SECONDS = LIMITS.holdMinutes * 60;
const URGENT_SECONDS = 60;

interface HoldCountdownState {
  /** `9:05` */
  text: string;
  remainingFraction: number;
  isUrgent: boolean;
}

export function useHoldCountdown(holdExpiresAt: string): HoldCountdownState {
  // The estimate of the server's clock lags by the network's latency.
  const seconds = Math.min(
    useSecondsUntil(Date.parse(holdExpiresAt)),
    HOLD_SECONDS,
  );
  return {
    text: `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
    remainingFraction: seconds / HOLD_SECONDS,
    isUrgent: seconds <= URGENT_SECONDS,
  };
}
