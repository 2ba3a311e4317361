import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Screen} from '../../../components/Screen/Screen';
import {QueryView} from '../../../components/State/QueryView';
import {AppText} from '../../../components/Text/AppText';
import {useMe} from '../../../utils/hooks/Account/useMe';
import {RequestDeletionButton} from './components/RequestDeletionButton';
import {DeletionEffectsCard} from './components/DeletionEffectsCard';
import {WithdrawDeletionButton} from './components/WithdrawDeletionButton';
import {useDeletionStage} from './hooks/useDeletionStage';

const FOOTERS = {
  notRequested: <RequestDeletionButton />,
  withdrawable: <WithdrawDeletionButton />,
  final: null,
};

export function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation();
  const meQuery = useMe();
  const {stage, heading, summary} = useDeletionStage(
    meQuery.data?.deletionRequestedAt ?? null,
  );
  return (
    <Screen
      title={t('account.deletion.title')}
      footer={meQuery.data && FOOTERS[stage]}>
      <QueryView query={meQuery}>
        {user => (
          <>
            <View aria-live="polite" className="gap-1">
              <AppText role="heading" variant="title">
                {heading}
              </AppText>
              <AppText tone="soft">{summary}</AppText>
            </View>
            <DeletionEffectsCard isOwner={user.roles.includes('owner')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
