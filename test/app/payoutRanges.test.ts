import {getPresetRange} from '../../src/screens/owner/OwnerPayoutsScreen/utils/dateRanges';

test.each([
  ['thisWeek', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['financialYear', '2027-03-31', '2026-04-01', '2027-03-31'],
  ['financialYear', '2027-04-01', '2027-04-01', '2028-03-31'],
] as const)('%s on %s runs from %s to %s', (preset, today, from, to) => {
  expect(getPresetRange(preset, today)).toEqual({from, to});
});
