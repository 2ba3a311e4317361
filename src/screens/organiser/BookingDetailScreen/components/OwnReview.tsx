import {useNavigation} from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Review} from '../../../../../domain/api/reviews';
import {IconButton} from '../../../../components/Button/IconButton';
import {ReviewCard} from '../../../../components/Review/ReviewCard';

export function OwnReview({review}: {review: Review}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ReviewCard
      review={review}
      action={
        <IconButton
          icon={Edit2}
          variant="tonal"
          label={t('booking.reviews.edit')}
          onPress={() =>
            navigation.navigate('WriteReview', {bookingId: review.bookingId})
          }
        />
      }
    />
  );
}
