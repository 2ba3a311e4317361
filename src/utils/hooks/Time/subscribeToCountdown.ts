import {getServerNow} from '../../../store/serverClock';
import {subscribeToClockChanges} from './subscribeToClockChanges';

/** Calls `listener` whenever the time left until `instant` reaches a multiple of `stepMs`. */
export function subscribeToCountdown(
  instant: number,
  stepMs: number,
  listener: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function scheduleStep(): void {
    clearTimeout(timer);
    const remainingMs = instant - getServerNow();
    if (remainingMs > 0) {
      timer = setTimeout(scheduleStep, remainingMs % stepMs || stepMs);
    }
    listener();
  }
  scheduleStep();
  const unsubscribe = subscribeToClockChanges(scheduleStep);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
