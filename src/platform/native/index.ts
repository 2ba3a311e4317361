import {BUGSNAG_API_KEY, MAPBOX_TOKEN} from '@env';
import type {PlatformAdapters} from '../types';
import {createCrashReporter} from './crashReporter';
import {locator} from './locator';
import {createMaps} from './maps';
import {createNotifier} from './notifier';
import {PaymentSheet} from './payment/PaymentSheet';
import {photoPicker} from './photoPicker';
import {RemoteImage} from './RemoteImage';
import {secrets} from './secrets';
import {sharer} from './sharer';

/** Call once, while the entry module loads: it starts Bugsnag and registers Notifee's handlers. */
export function createNativeAdapters({
  apiUrl,
}: Pick<PlatformAdapters, 'apiUrl'>): PlatformAdapters {
  return {
    apiUrl,
    crashReporter: createCrashReporter(BUGSNAG_API_KEY),
    secrets,
    locator,
    maps: createMaps(MAPBOX_TOKEN),
    notifier: createNotifier(),
    pushChannel: null,
    photoPicker,
    sharer,
    PaymentSheet,
    RemoteImage,
  };
}
