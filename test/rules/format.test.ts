import {
  formatDayTimeRange,
  formatDistance,
  formatRupees,
} from '../../domain/rules/format';
import {buildInterval} from './schedule';

test.each([
  [0, '₹0'],
  [60_000, '₹600'],
  [180_000, '₹1,800'],
  [12_000_000, '₹1,20,000'],
  [1_234_567_850, '₹1,23,45,678.50'],
])('%i paise is formatted as %s', (paise, expected) => {
  expect(formatRupees(paise)).toBe(expected);
});

test.each([
  ['19:00', '20:30', 'Fri 15 Jan, 7:00 – 8:30 pm'],
  ['23:30', '01:00', 'Fri 15 Jan, 11:30 pm – 1:00 am'],
  ['05:00', '02:00', 'Fri 15 Jan, 5:00 am – 2:00 am'],
])('%s to %s is formatted as %s', (from, to, expected) => {
  expect(formatDayTimeRange(buildInterval(from, to))).toBe(expected);
});

test.each([
  [2.44, '2.4 km'],
  [9.96, '10 km'],
])('%d km is formatted as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
