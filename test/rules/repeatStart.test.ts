import {getRepeatStart} from '../../domain/rules/booking';
import {HOUR_MS, parseIstDateTime, WEEK_MS} from '../../domain/rules/time';
import {FRIDAY} from '../support/clock';

const START = parseIstDateTime(FRIDAY, '19:00');

test('a game from weeks ago repeats on its next weekday', () => {
  const now = START + 3 * WEEK_MS + HOUR_MS;
  expect(getRepeatStart(START, [], now)).toBe(START + 4 * WEEK_MS);
});

test('a time that is still ahead and not booked is offered as it is', () => {
  expect(getRepeatStart(START, [], START - HOUR_MS)).toBe(START);
});
