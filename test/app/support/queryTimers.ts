// TanStack Query's timers, such as a throttled cache write, outlive the unmounted app. They are
// cancelled after each test, so that none runs under the next test's device clock.
import {timeoutManager} from '@tanstack/react-query';

const timers: ReturnType<typeof setTimeout>[] = [];

timeoutManager.setTimeoutProvider<ReturnType<typeof setTimeout>>({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    timers.push(timer);
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});

afterEach(() => {
  timers.splice(0).forEach(timer => clearTimeout(timer));
});
