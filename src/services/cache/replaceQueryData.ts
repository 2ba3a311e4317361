import type {QueryKey} from '@tanstack/react-query';
import {queryClient} from './queryClient';

/** Caches a mutation's response. A fetch in flight is cancelled, because its data is older. */
export function replaceQueryData(queryKey: QueryKey, data: unknown): void {
  void queryClient.cancelQueries({queryKey, exact: true});
  queryClient.setQueryData(queryKey, data);
}
