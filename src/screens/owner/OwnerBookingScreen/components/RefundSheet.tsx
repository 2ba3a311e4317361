import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OwnerBooking} from '../../../../../domain/api/ownerCalendar';
import {formatRupees} from '../../../../../domain/rules/format';
import {ReasonField} from '../../../../components/Owner/ReasonField';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import {getPlayerName} from '../../../../utils/helpers/ownerLabels';
import {showToast} from '../../../../utils/helpers/toast';
import {useCancelBooking} from '../../../../utils/hooks/Booking/useCancelBooking';
import {useReasonForm} from '../../../../utils/hooks/Owner/useReasonForm';

interface RefundSheetProps {
  booking: OwnerBooking;
  isOpen: boolean;
  onClose(): void;
}

export function RefundSheet({
  booking,
  isOpen,
  onClose,
}: RefundSheetProps): ReactElement {
  const {t} = useTranslation();
  const form = useReasonForm();
  const cancelMutation = useCancelBooking();
  const amount = formatRupees(booking.amount);

  const cancelBooking = form.handleSubmit(({reason}) =>
    cancelMutation.mutate(
      {bookingId: booking.id, reason},
      {
        onSuccess: () => {
          onClose();
          showToast('success', t('calendar.refund.done', {amount}));
        },
      },
    ),
  );

  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive
      title={t('calendar.refund.title')}
      message={t('calendar.refund.message', {
        name: getPlayerName(booking),
        amount,
      })}
      confirmLabel={t('calendar.refund.confirm', {amount})}
      cancelLabel={t('calendar.refund.keep')}
      isLoading={cancelMutation.isPending}
      error={cancelMutation.error}
      onConfirm={cancelBooking}
      onClose={onClose}>
      <ReasonField
        control={form.control}
        hint={t('calendar.refund.reasonHint')}
      />
    </ConfirmSheet>
  );
}
