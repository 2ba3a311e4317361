import NotificationBing from 'iconsax-react-nativejs/dist/esm/NotificationBing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SlotAlert} from '../../../../domain/api/slotAlerts';
import {LIMITS} from '../../../../domain/rules/limits';
import {ItemList} from '../../../components/List/ItemList';
import {Screen} from '../../../components/Screen/Screen';
import {EmptyState} from '../../../components/State/EmptyState';
import {QueryView} from '../../../components/State/QueryView';
import {AppText} from '../../../components/Text/AppText';
import type {StackScreenProps} from '../../../models/navigation';
import {showErrorToast} from '../../../utils/helpers/errors';
import {showToast} from '../../../utils/helpers/toast';
import {
  useDeleteSlotAlert,
  useSlotAlerts,
} from '../../../utils/hooks/SlotAlert/useSlotAlerts';
import {useIsOnline} from '../../../utils/hooks/useIsOnline';
import {SlotAlertCard} from './components/SlotAlertCard';

export function SlotAlertsScreen({
  navigation,
}: StackScreenProps<'SlotAlerts'>): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const query = useSlotAlerts();
  const deleteMutation = useDeleteSlotAlert();
  const alerts = query.data ?? [];

  function renderCard({item}: {item: SlotAlert}): ReactElement {
    return (
      <SlotAlertCard
        alert={item}
        isDeleteDisabled={
          !isOnline ||
          (deleteMutation.isPending && deleteMutation.variables === item.id)
        }
        onDelete={() =>
          deleteMutation.mutate(item.id, {
            onSuccess: () =>
              showToast('success', t('organiser.alerts.deleted')),
            onError: showErrorToast,
          })
        }
      />
    );
  }

  return (
    <Screen title={t('organiser.alerts.title')} isScrollable={false}>
      <ItemList
        items={alerts}
        renderItem={renderCard}
        onRefresh={query.refetch}
        header={
          alerts.length > 0 ? (
            <AppText tone="soft" className="pb-4">
              {t('organiser.alerts.summary', {
                count: alerts.length,
                max: LIMITS.maxSlotAlerts,
              })}
            </AppText>
          ) : undefined
        }
        empty={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={NotificationBing}
                title={t('organiser.alerts.empty.title')}
                message={t('organiser.alerts.empty.message')}
                action={{
                  label: t('discovery.findTurf'),
                  onPress: () => navigation.navigate('Search'),
                }}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
