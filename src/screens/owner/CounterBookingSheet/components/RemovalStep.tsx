import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatRupees} from '../../../../../domain/rules/format';
import {parseInterval} from '../../../../../domain/rules/time';
import {Button} from '../../../../components/Button/Button';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {Notice} from '../../../../components/Notice/Notice';
import {AppText} from '../../../../components/Text/AppText';
import {formatPeriod} from '../../../../utils/helpers/ownerLabels';
import {showToast} from '../../../../utils/helpers/toast';
import {useDeleteBlock} from '../../../../utils/hooks/Owner/useBlocks';
import type {StepProps} from '../types';

const SINGLE_OPTIONS = [{scope: 'single', labelKey: 'confirm'}] as const;
const SERIES_OPTIONS = [
  {scope: 'single', labelKey: 'thisWeek'},
  {scope: 'following', labelKey: 'following'},
] as const;

export function RemovalStep({booking, onDone}: StepProps): ReactElement {
  const {t} = useTranslation();
  const {customerName, paidAmount, seriesId} = booking.counter;
  const deleteMutation = useDeleteBlock(booking.turfId);

  const removeBooking = (scope: 'single' | 'following'): void =>
    deleteMutation.mutate(
      {params: {id: booking.id}, query: {scope}},
      {
        onSuccess: () => {
          onDone();
          showToast('success', t(`calendar.removal.done.${scope}`));
        },
      },
    );

  return (
    <>
      <AppText tone="soft">
        {t('calendar.removal.message', {
          name: customerName,
          period: formatPeriod(parseInterval(booking)),
        })}
      </AppText>
      {paidAmount > 0 ? (
        <Notice
          tone="warning"
          message={t('calendar.removal.paid', {
            amount: formatRupees(paidAmount),
          })}
        />
      ) : (
        <Notice message={t('calendar.removal.unpaid')} />
      )}
      <ErrorNotice error={deleteMutation.error} />
      <View className="gap-2">
        {(seriesId ? SERIES_OPTIONS : SINGLE_OPTIONS).map(
          ({scope, labelKey}) => (
            <Button
              key={scope}
              label={t(`calendar.removal.${labelKey}`)}
              variant="danger"
              isLoading={
                deleteMutation.isPending &&
                deleteMutation.variables.query.scope === scope
              }
              isDisabled={deleteMutation.isPending}
              onPress={() => removeBooking(scope)}
            />
          ),
        )}
        <Button
          label={t('calendar.refund.keep')}
          variant="tonal"
          isDisabled={deleteMutation.isPending}
          onPress={onDone}
        />
      </View>
    </>
  );
}
