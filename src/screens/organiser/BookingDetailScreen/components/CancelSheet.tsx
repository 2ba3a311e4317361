import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Booking} from '../../../../../domain/api/bookings';
import {formatRupees} from '../../../../../domain/rules/format';
import {DetailRow} from '../../../../components/Booking/DetailRow';
import {Divider} from '../../../../components/List/Divider';
import {Notice} from '../../../../components/Notice/Notice';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import {useCancelBooking} from '../../../../utils/hooks/Booking/useCancelBooking';
import {GameSummary} from '../../../../components/Booking/GameSummary';

interface CancelSheetProps {
  booking: Booking;
  isOpen: boolean;
  onClose(): void;
}

export function CancelSheet({
  booking,
  isOpen,
  onClose,
}: CancelSheetProps): ReactElement {
  const {t} = useTranslation();
  const cancelMutation = useCancelBooking();
  const amount = formatRupees(booking.amount);

  function closeSheet(): void {
    cancelMutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isDestructive
      isOpen={isOpen}
      onClose={closeSheet}
      onConfirm={() => cancelMutation.mutate({bookingId: booking.id})}
      title={t('organiser.cancel.title')}
      message={t('organiser.cancel.message', {amount})}
      confirmLabel={t('organiser.cancel.confirm')}
      cancelLabel={t('organiser.cancel.keep')}
      isLoading={cancelMutation.isPending}
      error={cancelMutation.error}>
      <View className="gap-3 rounded-2xl bg-ground p-3">
        <GameSummary booking={booking} />
        <Divider />
        <DetailRow
          isTotal
          label={t('organiser.cancel.refund')}
          value={amount}
        />
      </View>
      {booking.pendingMove && (
        <Notice message={t('organiser.cancel.pendingMove')} />
      )}
    </ConfirmSheet>
  );
}
