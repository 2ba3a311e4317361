import '../../src/constants/i18n';
import {
  formatOpeningHours,
  formatPriceRange,
} from '../../src/utils/helpers/scheduleLabels';
import {buildDailyHours} from '../support/serverActions';

test('hours that are the same all week take one line', () => {
  expect(formatOpeningHours(buildDailyHours('00:00', '00:00'))).toEqual([
    'Every day: open 24 hours',
  ]);
});

test('consecutive weekdays with the same hours share a line, Monday first', () => {
  const openingHours = {
    ...buildDailyHours('06:00', '23:00'),
    6: {open: '05:00', close: '02:00'},
    0: null,
  };

  expect(formatOpeningHours(openingHours)).toEqual([
    'Mon – Fri: 6:00 am – 11:00 pm',
    'Sat: 5:00 am – 2:00 am',
    'Sun: closed',
  ]);
});

test("a sport's price range covers its own bands only", () => {
  const turf = {
    pricePerHourBySport: {football: 80_000, cricket: 100_000},
    priceBands: [
      {
        sport: 'football',
        weekdays: [5],
        from: '18:00',
        to: '22:00',
        pricePerHour: 140_000,
      },
    ],
  };

  expect(formatPriceRange(turf, 'football')).toBe('₹800 – ₹1,400');
  expect(formatPriceRange(turf, 'cricket')).toBe('₹1,000');
});
