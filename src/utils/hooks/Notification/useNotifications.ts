import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {Notification} from '../../../../domain/api/notifications';
import {MINUTE_MS} from '../../../../domain/rules/time';
import {queryKeys} from '../../../services/cache/queryKeys';
import {notificationService} from '../../../services/notificationService';
import {cursorPaging, flattenPages} from '../../helpers/paging';

export const inboxQueryOptions = infiniteQueryOptions({
  queryKey: queryKeys.notifications,
  queryFn: ({pageParam}) =>
    notificationService.listNotifications({query: {cursor: pageParam}}),
  ...cursorPaging,
  // Polling delivers notifications while the socket is down.
  refetchInterval: MINUTE_MS,
});

export function useNotifications(): UseInfiniteQueryResult<Notification[]> {
  return useInfiniteQuery({...inboxQueryOptions, select: flattenPages});
}

export function useUnreadCount(): number {
  const {data: unreadCount} = useInfiniteQuery({
    ...inboxQueryOptions,
    select: data => data.pages[0]?.unreadCount,
  });
  return unreadCount ?? 0;
}
