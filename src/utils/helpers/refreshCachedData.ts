import {queryClient} from '../../services/cache/queryClient';

/** Refetches every cached query, mounted or not. One that fails keeps its data for offline use. */
export function refreshCachedData(): Promise<void> {
  return queryClient.refetchQueries();
}
