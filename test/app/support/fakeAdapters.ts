import type {Notification} from '../../../domain/api/notifications';
import {RemoteImage} from '../../../src/platform/native/RemoteImage';
import type {
  DeviceNotification,
  PlatformAdapters,
  ScheduledNotification,
} from '../../../src/platform/types';
import {DEFAULT_TURF} from '../../support/serverActions';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (value: Value) => listeners.forEach(listener => listener(value)),
  };
}

function createFakeSecretStore() {
  let secret: string | null = null;
  return {
    readSecret: async () => secret,
    async writeSecret(value: string) {
      secret = value;
    },
    async deleteSecret() {
      secret = null;
    },
  };
}

function createFakeNotifier() {
  const presses = createEmitter<string>();
  const notifier = {
    shown: [] as DeviceNotification[],
    scheduled: [] as ScheduledNotification[],
    pressNotification: presses.emit,
    onPress: presses.subscribe,
    requestPermission: jest.fn(async () => true),
    async showNotification(notification: DeviceNotification) {
      notifier.shown.push(notification);
    },
    async replaceSchedule(notifications: ScheduledNotification[]) {
      notifier.scheduled = notifications;
    },
    async clearNotifications() {
      notifier.shown = [];
      notifier.scheduled = [];
    },
  };
  return notifier;
}

export function createFakePushChannel(token: string) {
  const messages = createEmitter<Notification>();
  return {
    register: async () => token,
    onMessage: messages.subscribe,
    deliverMessage: messages.emit,
  };
}

/** The adapters of one phone. Like a release build, it has no push channel. */
export function createFakeAdapters(apiUrl: string) {
  const {lat, lng} = DEFAULT_TURF;
  return {
    apiUrl,
    secrets: createFakeSecretStore(),
    locator: {
      getPosition: jest
        .fn()
        .mockResolvedValue({status: 'found', coordinates: {lat, lng}}),
    },
    maps: null,
    notifier: createFakeNotifier(),
    pushChannel: null,
    crashReporter: {setUserId: jest.fn(), reportError: jest.fn()},
    photoPicker: {
      pickPhotos: jest.fn().mockResolvedValue({status: 'cancelled'}),
    },
    sharer: {
      shareText: jest.fn().mockResolvedValue('shared'),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    PaymentSheet: jest.fn().mockReturnValue(null),
    RemoteImage,
  } satisfies PlatformAdapters;
}
