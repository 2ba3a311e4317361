import {BUGSNAG_API_KEY, MAPBOX_TOKEN} from '@env';
import type {PlatformAdapters} from '../types';
import {createCrashReporter} from './crashReporter';
import {locator} from './locator';
import {createMaps} from './maps';
import {PaymentRedirect} from './PaymentRedirect';
import {photoPicker} from './photoPicker';
import {RemoteImage} from './RemoteImage';
import {secrets} from './secrets';
import {sharer} from './sharer';

export function createWebAdapters(): PlatformAdapters {
  return {
    apiUrl: window.location.origin,
    crashReporter: createCrashReporter(BUGSNAG_API_KEY),
    secrets,
    locator,
    maps: createMaps(MAPBOX_TOKEN),
    notifier: null,
    pushChannel: null,
    photoPicker,
    sharer,
    PaymentSheet: PaymentRedirect,
    RemoteImage,
  };
}
