import {useNavigation} from '@react-navigation/native';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../../domain/api/bookings';
import {
  formatDayTimeRange,
  formatRupees,
} from '../../../../../domain/rules/format';
import {parseInterval} from '../../../../../domain/rules/time';
import {SupportButton} from '../../../../components/Button/SupportButton';
import {Notice} from '../../../../components/Notice/Notice';
import {useHasPassed} from '../../../../utils/hooks/Time/useHasPassed';
import {isHoldState, STATE_APPEARANCES} from '../../bookingStates';
import type {BookingSectionProps} from '../types';

function CancellationReason({
  booking: {cancelledBy, cancelReason},
}: {
  booking: Booking;
}): ReactNode {
  const {t} = useTranslation();
  return (
    cancelledBy && (
      <Notice
        tone={cancelledBy === 'player' ? 'neutral' : 'warning'}
        title={t(`organiser.detail.cancelledBy.${cancelledBy}`)}
        message={
          cancelReason
            ? t('organiser.detail.cancelReason', {reason: cancelReason})
            : t('organiser.detail.fullRefund')
        }
      />
    )
  );
}

function PendingMoveNotice({booking}: {booking: Booking}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {pendingMove} = booking;
  const hasExpired = useHasPassed(
    pendingMove ? Date.parse(pendingMove.holdExpiresAt) : 0,
  );
  return (
    pendingMove &&
    !hasExpired && (
      <Notice
        tone="warning"
        icon={Timer1}
        title={t('organiser.detail.pendingMove.title')}
        message={t('organiser.detail.pendingMove.message', {
          time: formatDayTimeRange(parseInterval(pendingMove)),
          amount: formatRupees(pendingMove.amount - booking.amount),
        })}
        action={{
          label: t('organiser.detail.pendingMove.action'),
          onPress: () =>
            navigation.navigate('MoveBooking', {bookingId: booking.id}),
        }}
      />
    )
  );
}

/** Explains the state, where the ticket's label is not enough. */
export function StatusNotice({booking, state}: BookingSectionProps): ReactNode {
  const {t} = useTranslation();
  if (state === 'confirmed' || state === 'completed') {
    return <PendingMoveNotice booking={booking} />;
  }
  if (state === 'cancelled' || booking.cancelReason) {
    return <CancellationReason booking={booking} />;
  }
  if (!isHoldState(state) && booking.refunds.length > 0) {
    return <Notice message={t('organiser.detail.notices.refunded')} />;
  }
  if (state === 'expired' && booking.payment?.gatewayOrderId) {
    return (
      <>
        <Notice message={t('organiser.detail.notices.expiredWithOrder')} />
        <SupportButton />
      </>
    );
  }
  return (
    <Notice
      tone={STATE_APPEARANCES[state].tone}
      message={t(`organiser.detail.notices.${state}`)}
    />
  );
}
