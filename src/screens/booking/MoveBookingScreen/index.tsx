import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../domain/api/bookings';
import {PendingScreen} from '../../../components/Screen/PendingScreen';
import type {
  StackNavigation,
  StackScreenProps,
} from '../../../models/navigation';
import {showToast} from '../../../utils/helpers/toast';
import {usePaymentFlow} from '../../../utils/hooks/Payment/usePaymentFlow';
import {usePolledBooking} from '../../../utils/hooks/Payment/usePolledBooking';
import {useHasPassed} from '../../../utils/hooks/Time/useHasPassed';
import {GatewaySheet} from '../components/GatewaySheet';
import {MovePicker} from './components/MovePicker';
import {PendingMove} from './components/PendingMove';
import {UnmovedBooking} from './components/UnmovedBooking';
import {clearMoveOutcome, useMoveOutcome} from './hooks/useMoveOutcome';

function MoveFlow({booking}: {booking: Booking}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const {id: bookingId, pendingMove} = booking;
  const flow = usePaymentFlow(bookingId, pendingMove?.payment ?? null);
  const outcome = useMoveOutcome(booking);
  const isPastDeadline = useHasPassed(Date.parse(booking.cancellableUntil));

  const showMovedBooking = useCallback(() => {
    showToast('success', t('booking.move.done'));
    navigation.popTo('BookingDetail', {bookingId});
  }, [navigation, bookingId, t]);
  useEffect(() => {
    if (outcome === 'applied') {
      showMovedBooking();
    }
  }, [outcome, showMovedBooking]);

  function renderStep(): ReactElement {
    if (pendingMove) {
      return <PendingMove booking={booking} move={pendingMove} flow={flow} />;
    }
    if (outcome === 'applied') {
      return <PendingScreen title={t('booking.move.title')} />;
    }
    if (booking.status !== 'confirmed') {
      return <UnmovedBooking booking={booking} reason="inactive" />;
    }
    if (outcome === 'void') {
      return (
        <UnmovedBooking
          booking={booking}
          reason="void"
          onChooseAgain={isPastDeadline ? undefined : clearMoveOutcome}
        />
      );
    }
    if (isPastDeadline) {
      return <UnmovedBooking booking={booking} reason="pastDeadline" />;
    }
    return (
      <MovePicker
        booking={booking}
        onMoved={showMovedBooking}
        onPaymentDue={flow.openGateway}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <GatewaySheet flow={flow} />
    </>
  );
}

export function MoveBookingScreen({
  route,
}: StackScreenProps<'MoveBooking'>): ReactElement {
  const {t} = useTranslation();
  const query = usePolledBooking(route.params.bookingId);
  return query.data ? (
    <MoveFlow booking={query.data} />
  ) : (
    <PendingScreen title={t('booking.move.title')} query={query} />
  );
}
