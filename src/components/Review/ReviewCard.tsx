import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Review} from '../../../domain/api/reviews';
import {formatIst} from '../../../domain/rules/format';
import {Avatar} from '../Avatar/Avatar';
import {Card} from '../Card/Card';
import {Stars} from '../Rating/Stars';
import {AppText} from '../Text/AppText';

interface ReviewCardProps {
  review: Review;
  /** Shown beside the author. */
  action?: ReactNode;
}

export function ReviewCard({review, action}: ReviewCardProps): ReactElement {
  const {t} = useTranslation();
  const authorName = review.authorName || t('booking.reviews.anonymous');
  const date = formatIst(Date.parse(review.createdAt), 'D MMM YYYY');
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={authorName} variant="author" />
        <View className="flex-1">
          <AppText variant="label" numberOfLines={1}>
            {authorName}
          </AppText>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Stars value={review.stars} size={12} />
            <AppText variant="small" tone="soft">
              {review.editedAt ? t('booking.reviews.edited', {date}) : date}
            </AppText>
          </View>
        </View>
        {action}
      </View>
      {!!review.text && <AppText>{review.text}</AppText>}
    </Card>
  );
}
