import {useNavigation} from '@react-navigation/native';
import People from 'iconsax-react-nativejs/dist/esm/People';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../domain/api/bookings';
import {BookingTicket} from '../../../components/Booking/BookingTicket';
import {CancellationNotice} from '../../../components/Booking/CancellationNotice';
import {ReminderPicker} from '../../../components/Booking/ReminderPicker';
import {Button} from '../../../components/Button/Button';
import {Card} from '../../../components/Card/Card';
import {CheckGlyph} from '../../../components/Icon/glyphs';
import {ListRow} from '../../../components/List/ListRow';
import {Notice} from '../../../components/Notice/Notice';
import {PendingScreen} from '../../../components/Screen/PendingScreen';
import {Screen} from '../../../components/Screen/Screen';
import {ContactButtons} from '../../../components/Turf/ContactButtons';
import type {
  StackNavigation,
  StackScreenProps,
} from '../../../models/navigation';
import {useSessionStore} from '../../../store/sessionStore';
import {useBooking} from '../../../utils/hooks/Booking/useBooking';
import {useReminderSetting} from '../../../utils/hooks/Booking/useReminderSetting';
import {useBookingRedirect} from '../hooks/useBookingRedirect';

function ConfirmedBooking({booking}: {booking: Booking}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const hasBookingsTab = useSessionStore(state => state.role === 'player');
  const reminderSetting = useReminderSetting(booking);
  const wasPaidLate =
    booking.confirmedAt !== null &&
    booking.confirmedAt >= booking.holdExpiresAt;
  return (
    <Screen
      title={t('booking.confirmation.title')}
      footer={
        <Button
          label={t('booking.confirmation.done')}
          onPress={() =>
            navigation.popTo(
              'Tabs',
              hasBookingsTab ? {screen: 'Bookings'} : undefined,
            )
          }
        />
      }>
      {wasPaidLate && (
        <Notice tone="success" message={t('booking.confirmation.paidLate')} />
      )}
      <BookingTicket
        booking={booking}
        status={{
          label: t('booking.confirmation.status'),
          icon: CheckGlyph,
          tone: 'success',
        }}
      />
      <ReminderPicker setting={reminderSetting} />
      <Card isPadded={false} className="px-4 py-2">
        <ListRow
          icon={People}
          title={t('booking.confirmation.split')}
          description={t('booking.confirmation.splitHint')}
          onPress={() =>
            navigation.navigate('SplitCost', {bookingId: booking.id})
          }
        />
      </Card>
      <ContactButtons turf={booking.turf} />
      <CancellationNotice deadline={Date.parse(booking.cancellableUntil)} />
    </Screen>
  );
}

export function ConfirmationScreen({
  route,
}: StackScreenProps<'Confirmation'>): ReactElement {
  const {t} = useTranslation();
  const {bookingId} = route.params;
  const query = useBooking(bookingId);
  const booking = query.data;
  const hasOtherStatus =
    booking !== undefined &&
    booking.status !== 'confirmed' &&
    !query.isFetching;
  useBookingRedirect(hasOtherStatus ? 'BookingDetail' : null, bookingId);

  return booking?.status === 'confirmed' ? (
    <ConfirmedBooking booking={booking} />
  ) : (
    <PendingScreen title={t('booking.confirmation.title')} query={query} />
  );
}
