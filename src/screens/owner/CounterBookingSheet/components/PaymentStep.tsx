import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatRupees} from '../../../../../domain/rules/format';
import {Button} from '../../../../components/Button/Button';
import {SegmentedControl} from '../../../../components/Control/SegmentedControl';
import {RupeeField} from '../../../../components/Input/RupeeField';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {AppText} from '../../../../components/Text/AppText';
import {getAmountDue} from '../../../../utils/helpers/blocks';
import {showToast} from '../../../../utils/helpers/toast';
import {useUpdateCounterBooking} from '../../../../utils/hooks/Owner/useCounterBookings';
import type {StepProps} from '../types';

const METHODS = ['cash', 'upi'] as const;

export function PaymentStep({
  booking: latestBooking,
  onDone,
}: StepProps): ReactElement {
  const {t} = useTranslation();
  // A retry after a lost response must send the same total, so refetches are ignored.
  const [booking] = useState(latestBooking);
  const amountDue = getAmountDue(booking);
  const [amount, setAmount] = useState<number | null>(amountDue);
  const [paidMethod, setPaidMethod] =
    useState<(typeof METHODS)[number]>('cash');
  const updateMutation = useUpdateCounterBooking(booking.turfId);
  const isValid = amount !== null && amount > 0 && amount <= amountDue;

  const savePayment = (): void => {
    if (!isValid) {
      return;
    }
    updateMutation.mutate(
      {
        params: {id: booking.id},
        body: {paidAmount: booking.counter.paidAmount + amount, paidMethod},
      },
      {
        onSuccess: () => {
          onDone();
          showToast(
            'success',
            t('calendar.payment.saved', {amount: formatRupees(amount)}),
          );
        },
      },
    );
  };

  return (
    <>
      <AppText tone="soft">
        {t('calendar.payment.owes', {
          name: booking.counter.customerName,
          amount: formatRupees(amountDue),
        })}
      </AppText>
      <RupeeField
        label={t('calendar.payment.received')}
        value={amount}
        onChange={setAmount}
        error={
          isValid
            ? undefined
            : t('calendar.payment.invalid', {amount: formatRupees(amountDue)})
        }
      />
      <SegmentedControl
        label={t('calendar.counter.payment')}
        options={METHODS.map(value => ({
          value,
          label: t(`calendar.counter.methods.${value}`),
        }))}
        value={paidMethod}
        onChange={setPaidMethod}
      />
      <ErrorNotice error={updateMutation.error} />
      <Button
        label={t('calendar.payment.save')}
        isLoading={updateMutation.isPending}
        isDisabled={!isValid}
        onPress={savePayment}
      />
    </>
  );
}
