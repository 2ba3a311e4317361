import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../../domain/api/bookings';
import {formatRupees} from '../../../../../domain/rules/format';
import {parseInterval} from '../../../../../domain/rules/time';
import {HoldCountdown} from '../../../../components/Booking/HoldCountdown';
import {Button} from '../../../../components/Button/Button';
import {Screen} from '../../../../components/Screen/Screen';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import {AppText} from '../../../../components/Text/AppText';
import {useDiscardMove} from '../../../../utils/hooks/Booking/useMoveBooking';
import type {PaymentFlow} from '../../../../utils/hooks/Payment/usePaymentFlow';
import {PaymentBar} from '../../components/PaymentBar';
import {MoveSummary} from './MoveSummary';

interface PendingMoveProps {
  booking: Booking;
  move: NonNullable<Booking['pendingMove']>;
  flow: PaymentFlow;
}

export function PendingMove({
  booking,
  move,
  flow,
}: PendingMoveProps): ReactElement {
  const {t} = useTranslation();
  const discardMutation = useDiscardMove(booking.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const extraAmount = move.amount - booking.amount;
  return (
    <Screen
      title={t('booking.move.title')}
      footer={<PaymentBar flow={flow} amount={extraAmount} />}>
      <HoldCountdown holdExpiresAt={move.holdExpiresAt} />
      <AppText tone="soft">
        {t('booking.move.price.higher', {amount: formatRupees(extraAmount)})}
      </AppText>
      <MoveSummary
        booking={booking}
        target={{...move, ...parseInterval(move)}}
      />
      <Button
        variant="tonal"
        label={t('booking.move.discard.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={discardMutation.mutate}
        title={t('booking.move.discard.title')}
        message={t('booking.move.discard.message', {
          amount: formatRupees(extraAmount),
        })}
        confirmLabel={t('booking.move.discard.action')}
        isDestructive
        isLoading={discardMutation.isPending}
        error={discardMutation.error}
      />
    </Screen>
  );
}
