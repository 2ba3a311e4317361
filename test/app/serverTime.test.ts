import {act, renderHook} from '@testing-library/react-native';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../domain/rules/time';
import {getServerNow, recordServerTime} from '../../src/store/serverClock';
import {useHasPassed} from '../../src/utils/hooks/Time/useHasPassed';
import {useSecondsUntil} from '../../src/utils/hooks/Time/useSecondsUntil';
import {DEFAULT_NOW} from '../support/clock';

const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => {
  jest.useFakeTimers({now: DEFAULT_NOW + 7 * MINUTE_MS});
  recordServerTime(DEFAULT_NOW, Date.now());
});

afterEach(() => jest.useRealTimers());

test('a 10-minute countdown starts at 600 seconds on a device that is 7 minutes fast', () => {
  const {result} = renderHook(() =>
    useSecondsUntil(DEFAULT_NOW + 10 * MINUTE_MS),
  );
  expect(result.current).toBe(600);

  advanceTime(SECOND_MS);

  expect(result.current).toBe(599);
});

test('a slow response does not move the clock back', () => {
  const sentAt = Date.now();
  advanceTime(10 * SECOND_MS);

  recordServerTime(DEFAULT_NOW + SECOND_MS, sentAt);

  expect(getServerNow()).toBe(DEFAULT_NOW + 10 * SECOND_MS);
});

test('an instant 30 days ahead passes at its exact millisecond', () => {
  const {result} = renderHook(() => useHasPassed(DEFAULT_NOW + 30 * DAY_MS));
  advanceTime(30 * DAY_MS - 1);
  expect(result.current).toBe(false);

  advanceTime(1);

  expect(result.current).toBe(true);
});

test('an instant passes as soon as a response shows that the server has reached it', () => {
  const {result} = renderHook(() => useHasPassed(DEFAULT_NOW + DAY_MS));

  act(() => recordServerTime(DEFAULT_NOW + DAY_MS, Date.now()));

  expect(result.current).toBe(true);
});
