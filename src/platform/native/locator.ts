import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {requestPosition} from '../position';
import type {Locator} from '../types';

const ANDROID_TIMEOUT_MS = 15_000;
/** On iOS the timeout also runs while the permission prompt is open. */
const IOS_TIMEOUT_MS = 30_000;

/** Approximate location is sufficient, so a user who granted it is not prompted again. */
async function requestAndroidPermission(): Promise<boolean> {
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} =
    PermissionsAndroid.PERMISSIONS;
  if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) {
    return true;
  }
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return results[ACCESS_COARSE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED;
}

export const locator: Locator = {
  async getPosition() {
    const isAndroid = Platform.OS === 'android';
    try {
      if (isAndroid && !(await requestAndroidPermission())) {
        return {status: 'denied'};
      }
    } catch {
      // PermissionsAndroid rejects while no activity is attached.
      return {status: 'unavailable'};
    }
    Geolocation.setRNConfiguration({
      skipPermissionRequests: isAndroid,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    return requestPosition(
      Geolocation,
      isAndroid ? ANDROID_TIMEOUT_MS : IOS_TIMEOUT_MS,
    );
  },
};
