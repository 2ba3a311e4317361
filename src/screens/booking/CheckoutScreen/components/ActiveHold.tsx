import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../../domain/api/bookings';
import {BookingDetails} from '../../../../components/Booking/BookingDetails';
import {CancellationNotice} from '../../../../components/Booking/CancellationNotice';
import {HoldCountdown} from '../../../../components/Booking/HoldCountdown';
import {TurfSummary} from '../../../../components/Booking/TurfSummary';
import {Card} from '../../../../components/Card/Card';
import {Screen} from '../../../../components/Screen/Screen';
import {useIsShortWindow} from '../../../../components/Screen/useIsShortWindow';
import type {PaymentFlow} from '../../../../utils/hooks/Payment/usePaymentFlow';
import {PaymentBar} from '../../components/PaymentBar';
import {HoldReleaseGuard} from './HoldReleaseGuard';

interface ActiveHoldProps {
  booking: Booking;
  flow: PaymentFlow;
}

export function ActiveHold({booking, flow}: ActiveHoldProps): ReactElement {
  const {t} = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <Screen
      title={t('booking.checkout.title')}
      footer={<PaymentBar flow={flow} amount={booking.amount} />}>
      <HoldCountdown holdExpiresAt={booking.holdExpiresAt} />
      {/* Above the details, so that it is visible with Pay on a small phone. */}
      <CancellationNotice deadline={Date.parse(booking.cancellableUntil)} />
      <Card className="gap-3">
        <TurfSummary turf={booking.turf} hasLargePhoto={!isShortWindow} />
        <BookingDetails booking={booking} />
      </Card>
      <HoldReleaseGuard booking={booking} />
    </Screen>
  );
}
