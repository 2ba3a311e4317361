import Share from 'react-native-share';
import {sharer} from '../../src/platform/native/sharer';
import {setPlatform} from './setPlatform';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const openShareSheet = jest.mocked(Share.open);
const csvFile = {
  name: 'payouts.csv',
  mimeType: 'text/csv; charset=utf-8',
  text: 'मैदान,₹1800',
};

test.each([
  [true, 'shared'],
  [false, 'dismissed'],
])('reports success=%s as %s', async (success, expected) => {
  openShareSheet.mockResolvedValue({success, message: ''});

  expect(await sharer.shareText('Friday at 7')).toBe(expected);
});

test('shares a file as UTF-8 in a data URL without MIME parameters', async () => {
  await sharer.shareFile(csvFile);

  expect(openShareSheet.mock.lastCall?.[0].url).toBe(
    `data:text/csv;base64,${Buffer.from(csvFile.text).toString('base64')}`,
  );
});

test.each([
  ['ios', 'payouts.csv'],
  ['android', 'payouts'],
] as const)('on %s passes the file name %s', async (platform, expected) => {
  setPlatform(platform);

  await sharer.shareFile(csvFile);

  expect(openShareSheet.mock.lastCall?.[0].filename).toBe(expected);
});
