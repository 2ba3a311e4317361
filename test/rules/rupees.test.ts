import {parseRupees} from '../../domain/rules/rupees';

test.each([
  ['1200', 120_000],
  ['1,200', 120_000],
  ['₹ 1200', 120_000],
  ['Rs. 1,20,000/-', 12_000_000],
  ['१२००', 120_000],
  ['19.99', 1999],
])('"%s" is %i paise', (text, expectedPaise) => {
  expect(parseRupees(text)).toBe(expectedPaise);
});

test.each(['', ' ₹ '])('"%s" is blank', text => {
  expect(parseRupees(text)).toBeNull();
});

test.each(['-5', '1e3', '12.345', '1.2.3', '12k'])(
  '"%s" is not an amount',
  text => {
    expect(parseRupees(text)).toBeNaN();
  },
);
