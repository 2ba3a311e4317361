import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button/Button';
import {AppText} from '../../../../components/Text/AppText';
import {showErrorToast} from '../../../../utils/helpers/errors';
import {useMarkAllRead} from '../../../../utils/hooks/Notification/useMarkRead';
import {useUnreadCount} from '../../../../utils/hooks/Notification/useNotifications';

export function UnreadBar(): ReactNode {
  const {t} = useTranslation();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  if (unreadCount === 0) {
    return null;
  }
  return (
    <View className="flex-row items-center justify-between gap-3 pb-3">
      <AppText variant="label" tone="soft">
        {t('account.inbox.unreadCount', {count: unreadCount})}
      </AppText>
      <Button
        isCompact
        variant="tonal"
        label={t('account.inbox.markAllRead')}
        isLoading={markAllRead.isPending}
        onPress={() => markAllRead.mutate(undefined, {onError: showErrorToast})}
        className="shrink"
      />
    </View>
  );
}
