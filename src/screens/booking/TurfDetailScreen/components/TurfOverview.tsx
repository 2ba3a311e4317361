import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {Turf, TurfCard} from '../../../../../domain/api/turfs';
import {formatDistance} from '../../../../../domain/rules/format';
import {RatingSummary} from '../../../../components/Rating/RatingSummary';
import {AppText} from '../../../../components/Text/AppText';
import {ContactButtons} from '../../../../components/Turf/ContactButtons';
import {TurfPrice} from '../../../../components/Turf/TurfPrice';
import {formatFullAddress} from '../../../../utils/helpers/turfLabels';
import {PhotoGallery} from './PhotoGallery';

interface TurfOverviewProps {
  card: TurfCard;
  /** Adds the photos and the phone number once it has loaded. */
  turf: Turf | undefined;
  sport: string;
  distanceKm: number | undefined;
}

export const TurfOverview = memo(function TurfOverviewContent({
  card,
  turf,
  sport,
  distanceKm,
}: TurfOverviewProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const address = formatFullAddress(card);
  return (
    <View className="gap-3">
      <PhotoGallery
        turfName={card.name}
        coverPhotoUrl={card.coverPhotoUrl}
        photoUrls={turf?.photoUrls ?? []}
      />
      <View>
        <AppText variant="heading">{card.name}</AppText>
        <AppText selectable tone="soft">
          {distanceKm === undefined
            ? address
            : `${formatDistance(distanceKm)} · ${address}`}
        </AppText>
        <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-3">
          <TurfPrice turf={{...card, match: undefined}} sport={sport} />
          <Pressable
            role="button"
            accessibilityHint={t('booking.reviews.seeAll')}
            onPress={() =>
              navigation.navigate('TurfReviews', {turfId: card.id})
            }
            className="min-h-11 min-w-11 justify-center active:opacity-70">
            <RatingSummary average={card.ratingAvg} count={card.ratingCount} />
          </Pressable>
        </View>
      </View>
      <ContactButtons turf={turf ?? card} />
    </View>
  );
});
