import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {PushChannel} from '../../../platform/types';
import {accountService} from '../../../services/accountService';
import {useAdapters} from '../useAdapters';
import {useIsOnline} from '../useIsOnline';

async function registerPushToken(pushChannel: PushChannel): Promise<void> {
  const pushToken = await pushChannel.register();
  if (pushToken !== null) {
    await accountService.updateMe({body: {pushToken}});
  }
}

/** Sends the push token once per launch. After a failure it tries again on the next reconnect. */
export function usePushRegistration(): void {
  const {pushChannel} = useAdapters();
  const isOnline = useIsOnline();
  const {mutate: sendPushToken, isSuccess} = useMutation({
    mutationFn: registerPushToken,
  });
  useEffect(() => {
    if (pushChannel && isOnline && !isSuccess) {
      sendPushToken(pushChannel);
    }
  }, [isOnline, isSuccess, pushChannel, sendPushToken]);
}
