import type {QueryKey} from '@tanstack/react-query';
import {queryClient} from './queryClient';

/** Marks the queries under each key stale and refetches the mounted ones in the background. */
export function invalidateQueries(...keys: QueryKey[]): void {
  for (const queryKey of keys) {
    void queryClient.invalidateQueries({queryKey});
  }
}

/**
 * For `onSettled` of optimistic mutations whose `mutationKey` is `queryKey`. An earlier refetch
 * would overwrite the changes that are still queued.
 */
export function invalidateAfterLastMutation(queryKey: QueryKey): void {
  if (queryClient.isMutating({mutationKey: queryKey}) === 1) {
    invalidateQueries(queryKey);
  }
}
