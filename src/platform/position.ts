import type {LocationResult} from './types';

/** The part of the W3C Geolocation API that browsers and the native module share. */
interface GeolocationApi {
  getCurrentPosition(
    onSuccess: (position: {
      coords: {latitude: number; longitude: number};
    }) => void,
    onError: (error: {code: number}) => void,
    options: {enableHighAccuracy: boolean; maximumAge: number; timeout: number},
  ): void;
}

const MAX_POSITION_AGE_MS = 5 * 60_000;
const STATUS_BY_ERROR_CODE: Record<number, 'denied' | 'timeout'> = {
  1: 'denied',
  3: 'timeout',
};

export function requestPosition(
  geolocation: GeolocationApi,
  timeoutMs: number,
): Promise<LocationResult> {
  return new Promise<LocationResult>(resolve => {
    geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({
          status: 'found',
          coordinates: {lat: coords.latitude, lng: coords.longitude},
        }),
      ({code}) =>
        resolve({status: STATUS_BY_ERROR_CODE[code] ?? 'unavailable'}),
      {
        // High accuracy fails on Android when only approximate location is granted.
        enableHighAccuracy: false,
        maximumAge: MAX_POSITION_AGE_MS,
        timeout: timeoutMs,
      },
    );
  }).catch(() => ({status: 'unavailable'}));
}
