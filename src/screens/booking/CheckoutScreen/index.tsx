import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../domain/api/bookings';
import {PendingScreen} from '../../../components/Screen/PendingScreen';
import type {StackScreenProps} from '../../../models/navigation';
import {usePaymentFlow} from '../../../utils/hooks/Payment/usePaymentFlow';
import {usePolledBooking} from '../../../utils/hooks/Payment/usePolledBooking';
import {useHasPassed} from '../../../utils/hooks/Time/useHasPassed';
import {GatewaySheet} from '../components/GatewaySheet';
import {useBookingRedirect} from '../hooks/useBookingRedirect';
import {EndedHold} from './components/EndedHold';
import {ActiveHold} from './components/ActiveHold';

function UnconfirmedBooking({booking}: {booking: Booking}): ReactElement {
  const flow = usePaymentFlow(booking.id, booking.payment);
  // A slot that has started can no longer be paid for.
  const hasExpired = useHasPassed(
    Math.min(Date.parse(booking.holdExpiresAt), Date.parse(booking.start)),
  );
  return (
    <>
      {booking.status === 'held' && !hasExpired ? (
        <ActiveHold booking={booking} flow={flow} />
      ) : (
        <EndedHold booking={booking} phase={flow.phase} />
      )}
      <GatewaySheet flow={flow} />
    </>
  );
}

export function CheckoutScreen({
  route,
}: StackScreenProps<'Checkout'>): ReactElement {
  const {t} = useTranslation();
  const {bookingId} = route.params;
  const query = usePolledBooking(bookingId);
  const isConfirmed = !!query.data?.confirmedAt;
  useBookingRedirect(isConfirmed ? 'Confirmation' : null, bookingId);

  return query.data && !isConfirmed ? (
    <UnconfirmedBooking booking={query.data} />
  ) : (
    <PendingScreen title={t('booking.checkout.title')} query={query} />
  );
}
