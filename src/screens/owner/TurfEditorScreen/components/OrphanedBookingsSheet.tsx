import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button/Button';
import {CounterBookingRow} from '../../../../components/Owner/CounterBookingRow';
import {OwnerBookingRow} from '../../../../components/Owner/OwnerBookingRow';
import {Sheet} from '../../../../components/Sheet/Sheet';
import {AppText} from '../../../../components/Text/AppText';
import {isCounterBooking} from '../../../../utils/helpers/blocks';
import type {TurfSaver} from '../hooks/useSaveTurf';

/** Lists the upcoming bookings that the saved turf no longer provides for. */
export function OrphanedBookingsSheet({
  saver: {report, dismissReport},
}: {
  saver: TurfSaver;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const turf = report?.type === 'orphaned' ? report.turf : null;
  const bookings = turf?.orphanedBookings ?? [];
  const counterBookings =
    turf?.orphanedCounterBookings.filter(isCounterBooking) ?? [];
  const count = bookings.length + counterBookings.length;

  function openBooking(bookingId: string): void {
    // With other bookings listed, the sheet shows again when the owner comes back.
    if (count === 1) {
      dismissReport();
    }
    navigation.navigate('OwnerBooking', {bookingId});
  }

  return (
    <Sheet
      isOpen={turf !== null}
      title={t('editor.orphaned.title', {count})}
      onClose={dismissReport}
      footer={
        <Button label={t('editor.orphaned.dismiss')} onPress={dismissReport} />
      }>
      <AppText tone="soft">
        {t(
          turf?.status === 'published'
            ? 'editor.orphaned.edited'
            : 'editor.orphaned.unpublished',
          {count},
        )}
      </AppText>
      <View>
        {bookings.map(booking => (
          <OwnerBookingRow
            key={booking.id}
            booking={booking}
            onPress={() => openBooking(booking.id)}
          />
        ))}
        {counterBookings.map(booking => (
          <CounterBookingRow key={booking.id} booking={booking} />
        ))}
      </View>
    </Sheet>
  );
}
