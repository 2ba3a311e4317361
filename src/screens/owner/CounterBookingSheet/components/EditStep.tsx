import {useEffect, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/Button/Button';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {CustomerFields} from '../../../../components/Owner/CustomerFields';
import {PaymentFields} from '../../../../components/Owner/PaymentFields';
import {formatPhone} from '../../../../utils/helpers/formatPhone';
import {showToast} from '../../../../utils/helpers/toast';
import {useUpdateCounterBooking} from '../../../../utils/hooks/Owner/useCounterBookings';
import {counterFormResolver} from '../../../../utils/validation/counterForm';
import type {StepProps} from '../types';

export function EditStep({
  booking,
  onDone,
  onDirtyChange,
}: StepProps): ReactElement {
  const {t} = useTranslation();
  const {customerName, customerPhone, amount, paidAmount, paidMethod} =
    booking.counter;
  const form = useForm({
    resolver: counterFormResolver,
    defaultValues: {
      customerName,
      customerPhone: customerPhone ? formatPhone(customerPhone) : '',
      amount,
      paidAmount,
      paidMethod,
    },
  });
  const updateMutation = useUpdateCounterBooking(booking.turfId);
  const {isDirty} = form.formState;
  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);

  const saveChanges = form.handleSubmit(body =>
    updateMutation.mutate(
      {params: {id: booking.id}, body},
      {
        onSuccess: () => {
          onDone();
          showToast('success', t('calendar.edit.saved'));
        },
      },
    ),
  );

  return (
    <>
      <CustomerFields form={form} />
      <PaymentFields form={form} />
      <ErrorNotice error={updateMutation.error} />
      <Button
        label={t('calendar.edit.save')}
        isLoading={updateMutation.isPending}
        onPress={saveChanges}
      />
    </>
  );
}
