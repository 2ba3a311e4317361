import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import type {TurfCard as TurfCardData} from '../../../../../domain/api/turfs';
import {useIsShortWindow} from '../../../../components/Screen/useIsShortWindow';
import {useScreenWidth} from '../../../../components/Screen/useScreenWidth';
import {QueryView} from '../../../../components/State/QueryView';
import {useDeferredItems} from '../../../../components/State/useDeferredMount';
import {TurfCard} from '../../../../components/Turf/TurfCard';
import {TurfCardSkeletons} from '../../../../components/Turf/TurfCardSkeletons';
import {LAYOUT} from '../../../../constants/theme';
import {useFavouriteToggle} from '../../../../utils/hooks/Favourite/useFavouriteToggle';
import {useOpenTurf} from '../../../../utils/hooks/Turf/useOpenTurf';
import {TurfSection, type TurfListProps} from './TurfSection';

const CARD_GAP = 12;
/** How much narrower than the column a card is, so that the next one shows. */
const CARD_INSET = 24;
const VISIBLE_CARD_COUNT = 2;

interface TurfCarouselProps {
  turfs: TurfCardData[];
  sport: string | undefined;
}

function TurfCarousel({turfs, sport}: TurfCarouselProps): ReactElement {
  const openTurf = useOpenTurf(sport);
  const {favouriteIds, toggleFavourite} = useFavouriteToggle();
  const isShortWindow = useIsShortWindow();
  const mountedTurfs = useDeferredItems(turfs, VISIBLE_CARD_COUNT);
  const contentWidth = useScreenWidth() - 2 * LAYOUT.gutter;
  const cardWidth =
    turfs.length === 1 ? contentWidth : contentWidth - CARD_INSET;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      className="-mx-gutter"
      contentContainerClassName="gap-3 px-gutter">
      {mountedTurfs.map(turf => (
        <View key={turf.id} style={{width: cardWidth}}>
          <TurfCard
            turf={turf}
            sport={sport}
            isCompact={isShortWindow}
            isFavourite={favouriteIds.has(turf.id)}
            onOpen={openTurf}
            onToggleFavourite={toggleFavourite}
          />
        </View>
      ))}
    </ScrollView>
  );
}

export function NearbyTurfs({
  query,
  sport,
  onSeeAll,
}: TurfListProps): ReactElement {
  const {t} = useTranslation();
  return (
    <TurfSection title={t('discovery.home.nearYou')} onSeeAll={onSeeAll}>
      <QueryView query={query} skeleton={<TurfCardSkeletons count={1} />}>
        {turfs => (
          // The key returns the row to its start when the nearest turf changes.
          <TurfCarousel key={turfs[0]?.id} turfs={turfs} sport={sport} />
        )}
      </QueryView>
    </TurfSection>
  );
}
