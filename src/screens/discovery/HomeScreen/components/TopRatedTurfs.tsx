import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {TurfCard} from '../../../../../domain/api/turfs';
import {Card} from '../../../../components/Card/Card';
import {Photo} from '../../../../components/Photo/Photo';
import {RatingSummary} from '../../../../components/Rating/RatingSummary';
import {QueryView} from '../../../../components/State/QueryView';
import {AppText} from '../../../../components/Text/AppText';
import {TurfPrice} from '../../../../components/Turf/TurfPrice';
import {formatTurfLocation} from '../../../../utils/helpers/turfLabels';
import {useOpenTurf} from '../../../../utils/hooks/Turf/useOpenTurf';
import {TurfSection, type TurfListProps} from './TurfSection';

interface TopRatedCardProps {
  turf: TurfCard;
  sport: string | undefined;
  onOpen(turf: TurfCard): void;
}

const TopRatedCard = memo(function TopRatedCardContent({
  turf,
  sport,
  onOpen,
}: TopRatedCardProps): ReactElement {
  return (
    <Card
      isPadded={false}
      className="flex-row items-center gap-3 p-2 pr-4"
      onPress={() => onOpen(turf)}>
      <Photo uri={turf.coverPhotoUrl} className="h-20 w-20 rounded-2xl" />
      <View className="flex-1 gap-0.5">
        <AppText variant="cardTitle" numberOfLines={1}>
          {turf.name}
        </AppText>
        <View className="flex-row items-center gap-2">
          <RatingSummary average={turf.ratingAvg} count={turf.ratingCount} />
          <AppText
            variant="small"
            tone="soft"
            numberOfLines={1}
            className="flex-1">
            {formatTurfLocation(turf)}
          </AppText>
        </View>
        <TurfPrice turf={turf} sport={sport} />
      </View>
    </Card>
  );
});

export function TopRatedTurfs({
  query,
  sport,
  onSeeAll,
}: TurfListProps): ReactElement | null {
  const {t} = useTranslation();
  const openTurf = useOpenTurf(sport);
  if (query.data?.length === 0) {
    return null;
  }
  return (
    <TurfSection title={t('discovery.home.topRated')} onSeeAll={onSeeAll}>
      <QueryView query={query}>
        {turfs => (
          <View className="gap-3">
            {turfs.map(turf => (
              <TopRatedCard
                key={turf.id}
                turf={turf}
                sport={sport}
                onOpen={openTurf}
              />
            ))}
          </View>
        )}
      </QueryView>
    </TurfSection>
  );
}
