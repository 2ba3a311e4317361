import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid} from 'react-native';
import {locator} from '../../src/platform/native/locator';
import {setPlatform} from './setPlatform';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} =
  PermissionsAndroid.PERMISSIONS;
const getCurrentPosition = Geolocation.getCurrentPosition as jest.Mock;
const checkPermission = jest.spyOn(PermissionsAndroid, 'check');
const requestPermissions = jest.spyOn(
  PermissionsAndroid,
  'requestMultiple',
) as jest.Mock;

beforeEach(() => {
  jest.clearAllMocks();
  checkPermission.mockResolvedValue(false);
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: 12.93, longitude: 77.62}}),
  );
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
])('reports error code %i as %s', async (code, status) => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({code}),
  );

  expect(await locator.getPosition()).toEqual({status});
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  test.each(['denied', 'never_ask_again'])(
    'does not read the position when the permission result is %s',
    async result => {
      requestPermissions.mockResolvedValue({
        [ACCESS_COARSE_LOCATION]: result,
        [ACCESS_FINE_LOCATION]: result,
      });

      expect(await locator.getPosition()).toEqual({status: 'denied'});
      expect(getCurrentPosition).not.toHaveBeenCalled();
    },
  );

  test('finds the position with approximate permission only', async () => {
    requestPermissions.mockResolvedValue({
      [ACCESS_COARSE_LOCATION]: 'granted',
      [ACCESS_FINE_LOCATION]: 'denied',
    });

    expect(await locator.getPosition()).toEqual({
      status: 'found',
      coordinates: {lat: 12.93, lng: 77.62},
    });
    expect(getCurrentPosition.mock.lastCall[2].enableHighAccuracy).toBe(false);
  });

  test('does not prompt again after permission is granted', async () => {
    checkPermission.mockResolvedValue(true);

    await locator.getPosition();

    expect(requestPermissions).not.toHaveBeenCalled();
  });

  test('resolves when the permission request rejects', async () => {
    requestPermissions.mockRejectedValue(new Error('E_INVALID_ACTIVITY'));

    expect(await locator.getPosition()).toEqual({status: 'unavailable'});
  });
});
