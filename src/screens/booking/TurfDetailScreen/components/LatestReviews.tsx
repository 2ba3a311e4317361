import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button/Button';
import {ErrorNotice} from '../../../../components/Notice/ErrorNotice';
import {RatingBreakdown} from '../../../../components/Review/RatingBreakdown';
import {ReviewCard} from '../../../../components/Review/ReviewCard';
import {SkeletonList} from '../../../../components/State/Skeleton';
import {SectionTitle} from '../../../../components/Text/SectionTitle';
import {
  useReviews,
  useStarCounts,
} from '../../../../utils/hooks/Review/useReviews';
import {NoReviews} from '../../components/NoReviews';

const PREVIEW_COUNT = 3;

interface LatestReviewsProps {
  turfId: string;
  onBook(): void;
}

export const LatestReviews = memo(function LatestReviewsContent({
  turfId,
  onBook,
}: LatestReviewsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: reviews, error, isPending, refetch} = useReviews(turfId);
  const starCounts = useStarCounts(turfId);
  return (
    <View className="gap-3 pt-2">
      <SectionTitle title={t('booking.reviews.title')} />
      {isPending && <SkeletonList count={2} />}
      {!reviews && <ErrorNotice error={error} onRetry={refetch} />}
      {reviews?.length === 0 && <NoReviews turfId={turfId} onBook={onBook} />}
      {!!reviews?.length && (
        <>
          <RatingBreakdown starCounts={starCounts} />
          {reviews.slice(0, PREVIEW_COUNT).map(review => (
            <ReviewCard key={review.id} review={review} />
          ))}
          <Button
            variant="outlined"
            label={t('booking.reviews.seeAll')}
            onPress={() => navigation.navigate('TurfReviews', {turfId})}
          />
        </>
      )}
    </View>
  );
});
