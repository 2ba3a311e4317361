import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {Notifier} from '../../types';

function getPath(notification: Notification | undefined): string | null {
  const path = notification?.data?.path;
  return typeof path === 'string' ? path : null;
}

/**
 * Registers Notifee's event handlers and returns the subscribe function.
 * A press that arrives while there is no subscriber is kept for the next one.
 */
export function listenForPresses(): Notifier['onPress'] {
  const subscribers = new Set<(path: string) => void>();
  let pendingPath: string | null = null;
  // iOS reports the press that launched the app as an ordinary event.
  let isLaunchPressUnread = Platform.OS === 'android';

  function flushPendingPath(): void {
    const path = pendingPath;
    if (path !== null && subscribers.size > 0) {
      pendingPath = null;
      subscribers.forEach(subscriber => subscriber(path));
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      isLaunchPressUnread = false;
      pendingPath = getPath(detail.notification);
      flushPendingPath();
    }
  }

  async function readLaunchPress(): Promise<void> {
    isLaunchPressUnread = false;
    const launchPress = await notifee.getInitialNotification();
    pendingPath ??= getPath(launchPress?.notification);
    flushPendingPath();
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return callback => {
    subscribers.add(callback);
    flushPendingPath();
    if (isLaunchPressUnread) {
      void readLaunchPress();
    }
    return () => {
      subscribers.delete(callback);
    };
  };
}
