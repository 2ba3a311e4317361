import {NavigationContainerRefContext} from '@react-navigation/native';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useCallback, useContext, useEffect} from 'react';
import type {User} from '../../../../domain/api/account';
import type {Notification} from '../../../../domain/api/notifications';
import type {Notifier} from '../../../platform/types';
import {invalidateQueries} from '../../../services/cache/invalidateQueries';
import {queryClient} from '../../../services/cache/queryClient';
import {queryKeys} from '../../../services/cache/queryKeys';
import {requestNotificationPermission} from '../../../services/notificationPermission';
import {
  claimNewNotifications,
  type NotificationSource,
} from '../../../store/seenNotifications';
import {useSessionStore} from '../../../store/sessionStore';
import {getNotificationPath} from '../../helpers/notificationPath';
import {showToast} from '../../helpers/toast';
import {useAdapters} from '../useAdapters';
import {inboxQueryOptions} from './useNotifications';
import {useOpenNotificationPath} from './useOpenNotificationPath';

/** The most notifications shown from one batch. Older ones appear only in the inbox. */
const MAX_SHOWN_COUNT = 3;

/** A cancellation, and a slot alert that the user asked for, are shown regardless of `notifyPrefs`. */
function shouldAlert({read, type, slot}: Notification): boolean {
  const notifyPrefs = queryClient.getQueryData<User>(queryKeys.me)?.notifyPrefs;
  const isMuted =
    notifyPrefs?.[type === 'reminder' ? 'reminders' : 'updates'] === false;
  return !read && (!isMuted || type === 'cancellation' || slot !== null);
}

async function showNotification(
  notification: Notification,
  notifier: Notifier | null,
  openBookingId: string | undefined,
  openPath: (path: string) => void,
): Promise<void> {
  const {id, userId, type, title, body, bookingId} = notification;
  const path = getNotificationPath(notification) ?? '/notifications';
  const isPermitted =
    notifier !== null && (await requestNotificationPermission(notifier));
  if (userId !== useSessionStore.getState().userId) {
    return;
  }
  if (!isPermitted) {
    // A toast would cover the screen that already shows the change.
    if (bookingId !== openBookingId) {
      showToast('info', title, body, () => openPath(path));
    }
    return;
  }
  // The device shows its own scheduled reminder, which works offline.
  if (type !== 'reminder') {
    await notifier.showNotification({id, title, body, path});
  }
}

/** Shows each new notification once, whether the push channel or the inbox has it first. */
export function useNotificationDelivery(): void {
  const {notifier, pushChannel} = useAdapters();
  const navigation = useContext(NavigationContainerRefContext);
  const openPath = useOpenNotificationPath();
  const {data: latestNotifications} = useInfiniteQuery({
    ...inboxQueryOptions,
    select: data => data.pages[0]?.items,
  });

  const deliverNotifications = useCallback(
    async (notifications: Notification[], source: NotificationSource) => {
      const newNotifications = await claimNewNotifications(
        notifications,
        source,
      );
      if (newNotifications.length > 0) {
        invalidateQueries(
          queryKeys.bookings,
          queryKeys.slotAlerts,
          queryKeys.ownerActivity,
        );
      }
      const routeParams: {bookingId?: string} =
        navigation?.getCurrentRoute()?.params ?? {};
      const alerts = newNotifications.filter(shouldAlert);
      for (const notification of alerts.slice(0, MAX_SHOWN_COUNT).reverse()) {
        await showNotification(
          notification,
          notifier,
          routeParams.bookingId,
          openPath,
        );
      }
    },
    [navigation, notifier, openPath],
  );

  useEffect(() => {
    if (latestNotifications) {
      void deliverNotifications(latestNotifications, 'inbox');
    }
  }, [deliverNotifications, latestNotifications]);

  useEffect(
    () =>
      pushChannel?.onMessage(message => {
        invalidateQueries(queryKeys.notifications);
        void deliverNotifications([message], 'push');
      }),
    [deliverNotifications, pushChannel],
  );
}
