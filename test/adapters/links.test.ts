import {Linking} from 'react-native';
import {openDirections, openPhoneCall} from '../../src/platform/links';
import {setPlatform} from './setPlatform';

const openUrl = jest.mocked(Linking.openURL);
const turf = {lat: 12.93, lng: 77.62, name: 'Bat & Ball (HSR)'};

test.each([
  ['android', 'geo:0,0?q=12.93,77.62(Bat%20%26%20Ball%20HSR)'],
  ['ios', 'https://maps.apple.com/?daddr=12.93,77.62'],
  ['web', 'https://www.google.com/maps/dir/?api=1&destination=12.93,77.62'],
] as const)('opens directions on %s', async (platform, expectedUrl) => {
  setPlatform(platform);

  expect(await openDirections(turf)).toBe(true);
  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('resolves to false when the device has no map app', async () => {
  openUrl.mockRejectedValueOnce(new Error('No Activity found'));

  expect(await openDirections(turf)).toBe(false);
});

test('dials a formatted phone number', async () => {
  await openPhoneCall('+91 98765-43210');

  expect(openUrl).toHaveBeenLastCalledWith('tel:+919876543210');
});
