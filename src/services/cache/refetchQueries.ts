import {queryClient} from './queryClient';

/** The pull-to-refresh handler of a screen that shows several queries. */
export function refetchActiveQueries(): Promise<void> {
  return queryClient.refetchQueries({type: 'active'});
}

/** Includes unmounted queries. One that fails keeps its data for offline use. */
export function refetchAllQueries(): Promise<void> {
  return queryClient.refetchQueries();
}
