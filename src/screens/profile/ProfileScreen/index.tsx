import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice/Notice';
import {Screen} from '../../../components/Screen/Screen';
import {QueryView} from '../../../components/State/QueryView';
import {useMe} from '../../../utils/hooks/Account/useMe';
import {AccountCard} from './components/AccountCard';
import {IdentityCard} from './components/IdentityCard';
import {NotificationSettingsCard} from './components/NotificationSettingsCard';
import {ThemeCard} from './components/ThemeCard';

export function ProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const meQuery = useMe();
  return (
    <Screen title={t('account.profile.title')} onRefresh={meQuery.refetch}>
      <QueryView query={meQuery}>
        {user => (
          <>
            {user.deletionRequestedAt !== null && (
              <Notice
                tone="warning"
                title={t('account.deletion.pending.title')}
                message={t('account.deletion.pending.shortMessage')}
                action={{
                  label: t('account.deletion.pending.review'),
                  onPress: () => navigation.navigate('DeleteAccount'),
                }}
              />
            )}
            <IdentityCard user={user} />
            <NotificationSettingsCard notifyPrefs={user.notifyPrefs} />
          </>
        )}
      </QueryView>
      <ThemeCard />
      <AccountCard />
    </Screen>
  );
}
