import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Booking} from '../../../../../domain/api/bookings';
import {Button} from '../../../../components/Button/Button';
import {FormTextField} from '../../../../components/Input/FormTextField';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {OfflineHint} from '../../../../components/Notice/OfflineHint';
import {Screen} from '../../../../components/Screen/Screen';
import {UnsavedChangesGuard} from '../../../../components/Sheet/UnsavedChangesGuard';
import type {SplitDetails} from '../../../../utils/hooks/Split/useSplit';
import {useIsOnline} from '../../../../utils/hooks/useIsOnline';
import {
  buildSplitFormValues,
  splitFormSchema,
  type SplitFormValues,
} from '../../../../utils/validation/splitForm';
import {GameSummary} from '../../../../components/Booking/GameSummary';
import {NameFields} from './NameFields';
import {PlayerCountCard} from './PlayerCountCard';

interface SplitFormProps {
  booking: Booking;
  details: SplitDetails;
  isSaving: boolean;
  error: Error | null;
  onSave(values: SplitFormValues): void;
  /** Leaves the edit of a saved split. */
  onCancel(): void;
}

export function SplitForm({
  booking,
  details,
  isSaving,
  error,
  onSave,
  onCancel,
}: SplitFormProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const form = useForm<SplitFormValues>({
    resolver: zodResolver(splitFormSchema),
    values: buildSplitFormValues(details),
    resetOptions: {keepDirtyValues: true},
  });
  const {split} = details;

  return (
    <Screen
      title={t('organiser.split.title')}
      footer={
        <>
          <ErrorNotice error={error} />
          <View className="flex-row gap-2">
            {split && (
              <Button
                variant="tonal"
                label={t('organiser.split.form.cancel')}
                isDisabled={isSaving}
                onPress={onCancel}
                className="flex-1"
              />
            )}
            <Button
              label={t(
                split
                  ? 'organiser.split.form.save'
                  : 'organiser.split.form.preview',
              )}
              isLoading={isSaving}
              isDisabled={!isOnline}
              onPress={form.handleSubmit(onSave)}
              className="flex-1"
            />
          </View>
          <OfflineHint message={t('organiser.split.offline')} />
        </>
      }>
      <GameSummary booking={booking} />
      <PlayerCountCard total={booking.amount} control={form.control} />
      <FormTextField
        control={form.control}
        name="upiId"
        label={t('organiser.split.form.upiId')}
        hint={t('organiser.split.form.upiHint')}
        placeholder={t('organiser.split.form.upiPlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <NameFields form={form} savedShares={split?.shares ?? []} />
      <UnsavedChangesGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
