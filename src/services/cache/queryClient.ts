import {onlineManager, QueryClient} from '@tanstack/react-query';
import {SECOND_MS} from '../../../domain/rules/time';
import {hasErrorCode} from '../../models/ApiError';

/** A timeout is not retried, because the user has already waited for it. */
function shouldRetry(failureCount: number, error: Error): boolean {
  return (
    failureCount === 0 &&
    onlineManager.isOnline() &&
    hasErrorCode(error, 'offline', 'internal_error')
  );
}

// `networkMode: 'always'` makes a call fail while offline. By default a query would stay
// pending, and a mutation would be queued and sent later without the user's knowledge.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      staleTime: 10 * SECOND_MS,
      retry: shouldRetry,
    },
    mutations: {networkMode: 'always', gcTime: 0},
  },
});
