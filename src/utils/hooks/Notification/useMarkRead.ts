import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Notification} from '../../../../domain/api/notifications';
import {queryClient} from '../../../services/cache/queryClient';
import {queryKeys} from '../../../services/cache/queryKeys';
import {notificationService} from '../../../services/notificationService';

function refetchInbox(): Promise<void> {
  return queryClient.invalidateQueries({queryKey: queryKeys.notifications});
}

export function useMarkRead(): UseMutationResult<Notification, Error, string> {
  return useMutation({
    mutationFn: id =>
      notificationService.updateNotification({
        params: {id},
        body: {read: true},
      }),
    onSuccess: refetchInbox,
  });
}

export function useMarkAllRead(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => notificationService.markAllNotificationsRead(),
    onSuccess: refetchInbox,
  });
}
