import Star1 from 'iconsax-react-nativejs/dist/esm/Star1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../domain/api/bookings';
import {PendingScreen} from '../../../components/Screen/PendingScreen';
import type {StackScreenProps} from '../../../models/navigation';
import {useBooking} from '../../../utils/hooks/Booking/useBooking';
import {UnavailableScreen} from '../components/UnavailableScreen';
import {useBookingState} from '../hooks/useBookingState';
import {ReviewForm} from './components/ReviewForm';

function ReviewPage({booking}: {booking: Booking}): ReactElement {
  const {t} = useTranslation();
  return useBookingState(booking) === 'completed' ? (
    <ReviewForm booking={booking} />
  ) : (
    <UnavailableScreen
      bookingId={booking.id}
      screenTitle={t('organiser.review.title')}
      icon={Star1}
      title={t('organiser.review.unavailable.title')}
      message={t('organiser.review.unavailable.message')}
    />
  );
}

export function WriteReviewScreen({
  route,
}: StackScreenProps<'WriteReview'>): ReactElement {
  const {t} = useTranslation();
  const {bookingId} = route.params;
  const query = useBooking(bookingId);
  return query.data ? (
    <ReviewPage key={bookingId} booking={query.data} />
  ) : (
    <PendingScreen title={t('organiser.review.title')} query={query} />
  );
}
