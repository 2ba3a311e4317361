import type {QueryKey} from '@tanstack/react-query';
import {queryClient} from './queryClient';

/** Marks the queries under each key stale and refetches the mounted ones in the background. */
export function invalidateQueries(...keys: QueryKey[]): void {
  for (const queryKey of keys) {
    void queryClient.invalidateQueries({queryKey});
  }
}
