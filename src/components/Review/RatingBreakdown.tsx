import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../Card/Card';
import {Stars} from '../Rating/Stars';
import {AppText, COMPACT_FONT_SCALE} from '../Text/AppText';

/** `starCounts[0]` is the number of one-star reviews. Renders nothing without reviews. */
export function RatingBreakdown({
  starCounts,
}: {
  starCounts: number[];
}): ReactNode {
  const {t} = useTranslation();
  const rows = starCounts
    .map((count, index) => ({stars: index + 1, count}))
    .reverse();
  const reviewCount = rows.reduce((sum, {count}) => sum + count, 0);
  if (reviewCount === 0) {
    return null;
  }
  const average =
    rows.reduce((sum, {stars, count}) => sum + stars * count, 0) / reviewCount;
  return (
    <Card className="flex-row items-center gap-5">
      <View className="items-center gap-1">
        <AppText
          aria-hidden
          variant="display"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {average.toFixed(1)}
        </AppText>
        <Stars value={average} size={14} />
        <AppText variant="small" tone="soft">
          {t('booking.reviews.count', {count: reviewCount})}
        </AppText>
      </View>
      <View className="flex-1">
        {rows.map(({stars, count}) => (
          <View
            key={stars}
            accessible
            role="img"
            aria-label={t('booking.reviews.starCount', {stars, count})}
            className="flex-row items-center gap-2">
            <AppText
              variant="small"
              tone="soft"
              className="min-w-2.5 text-center">
              {stars}
            </AppText>
            <View className="h-1.5 flex-1 rounded-full bg-muted">
              <View
                className="h-full rounded-full bg-star"
                style={{width: `${(100 * count) / reviewCount}%`}}
              />
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}
