import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StarGlyph} from '../../../components/Icon/glyphs';
import {EmptyState} from '../../../components/State/EmptyState';
import {useBookings} from '../../../utils/hooks/Booking/useBookings';

interface NoReviewsProps {
  turfId: string;
  onBook(): void;
}

/** Invites a player who has played at the turf to rate it, and anyone else to book. */
export function NoReviews({turfId, onBook}: NoReviewsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unratedBooking = useBookings('past').data?.find(
    booking =>
      booking.turfId === turfId &&
      booking.status === 'completed' &&
      !booking.review,
  );
  return (
    <EmptyState
      icon={StarGlyph}
      title={t('booking.reviews.empty.title')}
      message={t('booking.reviews.empty.message')}
      action={
        unratedBooking
          ? {
              label: t('booking.reviews.empty.rate'),
              onPress: () =>
                navigation.navigate('WriteReview', {
                  bookingId: unratedBooking.id,
                }),
            }
          : {
              label: t('booking.reviews.empty.play'),
              variant: 'tonal',
              onPress: onBook,
            }
      }
    />
  );
}
