import {Mutex} from 'async-mutex';
import type {Notification} from '../../domain/api/notifications';
import {useSessionStore} from './sessionStore';
import {userStorage} from './storage';

const STORAGE_KEY = 'seenNotifications';
/** Larger than an inbox page, so that an id is kept for as long as it can be listed again. */
const MAX_ID_COUNT = 100;

export type NotificationSource = 'inbox' | 'push';

interface SeenRecord {
  ids: string[];
  hasLoadedInbox: boolean;
}

const recordMutex = new Mutex();

async function updateRecord(
  userId: string | null,
  notifications: Notification[],
  source: NotificationSource,
): Promise<Notification[]> {
  const stored = await userStorage.getItem(STORAGE_KEY);
  // Nothing may be written after a sign-out has cleared the storage.
  if (userId === null || userId !== useSessionStore.getState().userId) {
    return [];
  }
  const {ids, hasLoadedInbox}: SeenRecord = stored
    ? JSON.parse(stored)
    : {ids: [], hasLoadedInbox: false};
  const unseen = notifications.filter(({id}) => !ids.includes(id));
  const record: SeenRecord = {
    ids: [...unseen.map(({id}) => id), ...ids].slice(0, MAX_ID_COUNT),
    hasLoadedInbox: hasLoadedInbox || source === 'inbox',
  };
  await userStorage.setItem(STORAGE_KEY, JSON.stringify(record));
  return hasLoadedInbox || source === 'push' ? unseen : [];
}

/**
 * Records `notifications` as seen on this device and returns those that are new. The first inbox
 * after sign-in is history, so none of it is new. Calls run one at a time, because a
 * notification can arrive from both sources at once.
 */
export function claimNewNotifications(
  notifications: Notification[],
  source: NotificationSource,
): Promise<Notification[]> {
  const {userId} = useSessionStore.getState();
  return recordMutex.runExclusive(() =>
    updateRecord(userId, notifications, source),
  );
}
