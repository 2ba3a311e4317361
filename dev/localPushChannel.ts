import {onlineManager} from '@tanstack/react-query';
import type {Notification} from '../domain/api/notifications';
import {SECOND_MS} from '../domain/rules/time';
import type {PushChannel} from '../src/platform/types';
import {notificationService} from '../src/services/notificationService';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

function pollNotifications(
  callback: (message: Notification) => void,
): () => void {
  let isSubscribed = true;
  let previousIds: string[] | null = null;

  function deliverNewRows(rows: Notification[]): void {
    const newRows = rows.filter(({id}) => previousIds?.includes(id) === false);
    previousIds = rows.map(({id}) => id);
    if (isSubscribed) {
      newRows.reverse().forEach(row => callback(row));
    }
  }

  function fetchRows(): void {
    if (onlineManager.isOnline()) {
      notificationService.listNotifications({query: {}}).then(
        ({items}) => deliverNewRows(items),
        () => {
          // The next poll delivers the same rows.
        },
      );
    }
  }

  fetchRows();
  const timer = setInterval(fetchRows, POLL_INTERVAL_MS);
  return () => {
    isSubscribed = false;
    clearInterval(timer);
  };
}

/** Stands in for a push vendor: delivers the notification rows that appear after subscribing. */
export const localPushChannel: PushChannel = {
  register: () => Promise.resolve('local-push-token'),
  onMessage: pollNotifications,
};
