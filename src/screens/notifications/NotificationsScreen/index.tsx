import NotificationIcon from 'iconsax-react-nativejs/dist/esm/Notification';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Notification} from '../../../../domain/api/notifications';
import {PagedList} from '../../../components/List/PagedList';
import {Screen} from '../../../components/Screen/Screen';
import {EmptyState} from '../../../components/State/EmptyState';
import type {StackScreenProps} from '../../../models/navigation';
import {useSessionStore} from '../../../store/sessionStore';
import {getNotificationPath} from '../../../utils/helpers/notificationPath';
import {useMarkRead} from '../../../utils/hooks/Notification/useMarkRead';
import {useNotifications} from '../../../utils/hooks/Notification/useNotifications';
import {useOpenNotificationPath} from '../../../utils/hooks/Notification/useOpenNotificationPath';
import {NotificationCard} from './components/NotificationCard';
import {UnreadBar} from './components/UnreadBar';

const FIRST_TABS = {player: 'Home', owner: 'OwnerDashboard'} as const;

export function NotificationsScreen({
  navigation,
}: StackScreenProps<'Notifications'>): ReactElement {
  const {t} = useTranslation();
  const openPath = useOpenNotificationPath();
  const role = useSessionStore(state => state.role);
  const notificationsQuery = useNotifications();
  const {mutate: markRead} = useMarkRead();

  function openNotification(notification: Notification): void {
    if (!notification.read) {
      markRead(notification.id);
    }
    const path = getNotificationPath(notification);
    if (path !== null) {
      openPath(path);
    }
  }

  return (
    <Screen title={t('account.inbox.title')} isScrollable={false}>
      <PagedList
        query={notificationsQuery}
        header={<UnreadBar />}
        renderItem={({item}) => (
          <NotificationCard
            notification={item}
            onPress={() => openNotification(item)}
          />
        )}
        empty={
          <EmptyState
            icon={NotificationIcon}
            title={t('account.inbox.empty.title')}
            message={t('account.inbox.empty.message')}
            action={{
              label: t(`account.inbox.empty.${role}`),
              onPress: () =>
                navigation.popTo('Tabs', {screen: FIRST_TABS[role]}),
            }}
          />
        }
      />
    </Screen>
  );
}
