import {t} from 'i18next';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '../Badge/Badge';
import {StarGlyph} from '../Icon/glyphs';
import {Icon} from '../Icon/Icon';
import {AppText} from '../Text/AppText';

interface RatingSummaryProps {
  average: number;
  count: number;
}

/** A star, the average and the review count, or "New" without reviews. */
export function RatingSummary({
  average,
  count,
}: RatingSummaryProps): ReactElement {
  if (count === 0) {
    return <Badge label={t('common.rating.new')} tone="violet" />;
  }
  const value = average.toFixed(1);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rating.summary', {value, count})}
      className="flex-row items-center gap-1">
      <Icon glyph={StarGlyph} size={15} color="star" variant="Bold" />
      <AppText variant="label">{value}</AppText>
      <AppText variant="small" tone="soft">{`(${count})`}</AppText>
    </View>
  );
}
