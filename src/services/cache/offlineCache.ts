import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {matchQuery, type InfiniteData, type Query} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import {DAY_MS, toIstDate} from '../../../domain/rules/time';
import {getServerNow} from '../../store/serverClock';
import {userStorage} from '../../store/storage';
import {invalidateQueries} from './invalidateQueries';
import {queryClient} from './queryClient';
import {getCalendarDate, queryKeys} from './queryKeys';

const OFFLINE_KEYS = [
  queryKeys.me,
  queryKeys.sports,
  queryKeys.bookingLists,
  queryKeys.favourites,
  queryKeys.ownerTurfs,
  queryKeys.dashboard,
];
/** Increase it when the shape of a persisted response changes. */
const CACHE_VERSION = 1;
const MAX_AGE_MS = 90 * DAY_MS;
/** Keeps the stored entry well under Android's limit of 2 MB. */
const MAX_PAGE_COUNT = 3;
const WRITE_INTERVAL_MS = 250;

let openCache: {userId: string; unsubscribe(): void} | null = null;

/** An owner's calendar of last night, today or tomorrow. */
function isCurrentCalendar({queryKey}: Query): boolean {
  const date = getCalendarDate(queryKey);
  return (
    date !== undefined &&
    [-DAY_MS, 0, DAY_MS].some(
      offset => date === toIstDate(getServerNow() + offset),
    )
  );
}

function isNeededOffline(query: Query): boolean {
  return (
    query.state.data !== undefined &&
    (OFFLINE_KEYS.some(queryKey => matchQuery({queryKey}, query)) ||
      isCurrentCalendar(query))
  );
}

function limitPages(data: object | InfiniteData<unknown>): object {
  if (!('pages' in data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** A query whose refetch failed is stored with its data and without its error. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map(query => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }));
  return JSON.stringify({...client, clientState: {queries, mutations: []}});
}

function createPersister(userId: string): Persister {
  return createAsyncStoragePersister({
    key: 'queries',
    throttleTime: WRITE_INTERVAL_MS,
    serialize: serializeClient,
    storage: {
      getItem: key => userStorage.getItem(key),
      removeItem: key => userStorage.removeItem(key),
      setItem: async (key, value) => {
        // A throttled write can run after sign-out has cleared the storage.
        if (openCache?.userId === userId) {
          await userStorage.setItem(key, value);
        }
      },
    },
  });
}

/** Restores the queries stored for `userId` and stores their changes until `closeOfflineCache`. */
export async function openOfflineCache(userId: string): Promise<void> {
  for (const queryKey of OFFLINE_KEYS) {
    queryClient.setQueryDefaults(queryKey, {gcTime: Infinity});
  }
  const options = {
    queryClient,
    persister: createPersister(userId),
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: MAX_AGE_MS,
    hydrateOptions: {defaultOptions: {queries: {gcTime: Infinity}}},
    dehydrateOptions: {
      shouldDehydrateQuery: isNeededOffline,
      serializeData: limitPages,
    },
  };
  // `persistQueryClient` would rewrite the entry after a change to any query, such as a search page.
  const unsubscribe = queryClient.getQueryCache().subscribe(({type, query}) => {
    if ((type === 'updated' || type === 'removed') && isNeededOffline(query)) {
      void persistQueryClientSave(options);
    }
  });
  openCache = {userId, unsubscribe};
  await persistQueryClientRestore(options);
  invalidateQueries(...OFFLINE_KEYS);
}

export function closeOfflineCache(): void {
  openCache?.unsubscribe();
  openCache = null;
}
