import {useQueryClient} from '@tanstack/react-query';

/** Returns the pull-to-refresh handler for a screen that shows several queries. */
export function useRefreshActiveQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({type: 'active'});
}
