import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Review} from '../../../../domain/api/reviews';
import {IconButton} from '../../../components/Button/IconButton';
import {PagedList} from '../../../components/List/PagedList';
import {RatingBreakdown} from '../../../components/Review/RatingBreakdown';
import {ReviewCard} from '../../../components/Review/ReviewCard';
import {Screen} from '../../../components/Screen/Screen';
import type {StackScreenProps} from '../../../models/navigation';
import {useSessionStore} from '../../../store/sessionStore';
import {
  useReviews,
  useStarCounts,
} from '../../../utils/hooks/Review/useReviews';
import {NoReviews} from '../components/NoReviews';
import {ReportReviewSheet} from './components/ReportReviewSheet';

export function TurfReviewsScreen({
  navigation,
  route,
}: StackScreenProps<'TurfReviews'>): ReactElement {
  const {t} = useTranslation();
  const {turfId} = route.params;
  const userId = useSessionStore(state => state.userId);
  const reviewsQuery = useReviews(turfId);
  const starCounts = useStarCounts(turfId);
  const [reportedId, setReportedId] = useState<string | null>(null);

  const renderReview = useCallback(
    ({item: review}: {item: Review}) => (
      <ReviewCard
        review={review}
        action={
          review.playerId === userId ? (
            <IconButton
              variant="tonal"
              icon={Edit2}
              label={t('booking.reviews.edit')}
              onPress={() =>
                navigation.navigate('WriteReview', {
                  bookingId: review.bookingId,
                })
              }
            />
          ) : (
            <IconButton
              variant="plain"
              icon={Flag}
              iconColor="soft"
              label={t('booking.report.title')}
              onPress={() => setReportedId(review.id)}
            />
          )
        }
      />
    ),
    [navigation, t, userId],
  );

  return (
    <Screen title={t('booking.reviews.title')} isScrollable={false}>
      <PagedList
        query={reviewsQuery}
        renderItem={renderReview}
        header={
          <View className="pb-3">
            <RatingBreakdown starCounts={starCounts} />
          </View>
        }
        empty={
          <NoReviews
            turfId={turfId}
            onBook={() => navigation.popTo('TurfDetail', {turfId})}
          />
        }
      />
      <ReportReviewSheet
        reviewId={reportedId}
        onClose={() => setReportedId(null)}
      />
    </Screen>
  );
}
