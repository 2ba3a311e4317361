import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PendingScreen} from '../../../components/Screen/PendingScreen';
import type {StackScreenProps} from '../../../models/navigation';
import {useBooking} from '../../../utils/hooks/Booking/useBooking';
import {getPollInterval} from '../getPollInterval';
import {BookingPage} from './components/BookingPage';

export function BookingDetailScreen({
  route,
}: StackScreenProps<'BookingDetail'>): ReactElement {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const {bookingId} = route.params;
  const query = useBooking(bookingId, {
    refetchInterval: ({state: {data}}) =>
      isFocused && data && getPollInterval([data]),
  });

  return query.data ? (
    // A notification can replace the params of the open screen.
    <BookingPage key={bookingId} booking={query.data} />
  ) : (
    <PendingScreen title={t('organiser.detail.title')} query={query} />
  );
}
