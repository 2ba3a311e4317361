import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import {Mutex} from 'async-mutex';
import {t} from 'i18next';
import {Platform} from 'react-native';
import type {
  DeviceNotification,
  Notifier,
  ScheduledNotification,
} from '../../types';
import {listenForPresses} from './presses';

const CHANNEL_ID = 'bookings';
/** Android's limit. iOS allows 64. */
const MAX_PENDING_TRIGGERS = 50;
/** Notifee throws for a timestamp that has passed by the time it is validated. */
const MIN_TRIGGER_DELAY_MS = 5000;

function createChannel(): Promise<string> {
  return notifee.createChannel({
    id: CHANNEL_ID,
    name: t('platform.notificationChannel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

/** Notifee renders text as HTML on Android, and turf names are user input. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

function toNotifeeNotification(notification: DeviceNotification): Notification {
  const body = escapeMarkup(notification.body);
  return {
    id: notification.id,
    title: escapeMarkup(notification.title),
    body,
    data: {path: notification.path},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      style: {type: AndroidStyle.BIGTEXT, text: body},
      onlyAlertOnce: true,
      // Without a press action, a tap does not open the app.
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

async function replaceTriggers(
  notifications: ScheduledNotification[],
): Promise<void> {
  await createChannel();
  const pendingIds = await notifee.getTriggerNotificationIds();
  const earliestTriggerAt = Date.now() + MIN_TRIGGER_DELAY_MS;
  const upcoming = notifications
    .filter(({triggerAt}) => triggerAt >= earliestTriggerAt)
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_PENDING_TRIGGERS);
  const staleIds = pendingIds.filter(
    pendingId => !upcoming.some(({id}) => id === pendingId),
  );
  await notifee.cancelTriggerNotifications(staleIds);
  // A trigger with the id of a pending one replaces it.
  await Promise.all(
    upcoming.map(notification =>
      notifee.createTriggerNotification(toNotifeeNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.triggerAt,
        // Android 14 denies exact alarms by default and then schedules nothing.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      }),
    ),
  );
}

/** Call while the entry module loads: Notifee needs its background handler before React mounts. */
export function createNotifier(): Notifier {
  // Serializes operations, so that a sign-out also clears a schedule that is still being written.
  const mutex = new Mutex();

  return {
    async requestPermission() {
      const {authorizationStatus} = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    showNotification: notification =>
      mutex.runExclusive(async () => {
        await createChannel();
        await notifee.displayNotification(toNotifeeNotification(notification));
      }),
    replaceSchedule: notifications =>
      mutex.runExclusive(() => replaceTriggers(notifications)),
    clearNotifications: () =>
      mutex.runExclusive(() => notifee.cancelAllNotifications()),
    onPress: listenForPresses(),
  };
}
