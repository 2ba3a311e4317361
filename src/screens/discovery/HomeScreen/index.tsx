import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ChipRow} from '../../../components/Chip/ChipRow';
import {Screen} from '../../../components/Screen/Screen';
import {useIsShortWindow} from '../../../components/Screen/useIsShortWindow';
import type {TabScreenProps} from '../../../models/navigation';
import {refetchActiveQueries} from '../../../services/cache/refetchQueries';
import {
  clearFilters,
  useSearchStore,
  type SearchFilters,
} from '../../../store/searchStore';
import {useBookings} from '../../../utils/hooks/Booking/useBookings';
import {
  FREE_TIMES_PER_CARD,
  useTurfSearch,
} from '../../../utils/hooks/Search/useTurfSearch';
import {NoTurfsNearby} from '../components/NoTurfsNearby';
import {PlaceRequired} from '../components/PlaceRequired';
import {PlaceSheet} from '../components/PlaceSheet';
import {SportFilterChips} from '../components/SportFilterChips';
import {usePlacePicker} from '../hooks/usePlacePicker';
import {HomeHeader} from './components/HomeHeader';
import {LocatingNotice} from './components/LocatingNotice';
import {NearbyTurfs} from './components/NearbyTurfs';
import {NextGameCard} from './components/NextGameCard';
import {TopRatedTurfs} from './components/TopRatedTurfs';

const NEARBY_COUNT = 8;
const TOP_RATED_COUNT = 5;
/** Players travel further for a well-rated turf. */
const MIN_TOP_RATED_RADIUS_KM = 15;

export function HomeScreen({navigation}: TabScreenProps<'Home'>): ReactElement {
  const placePicker = usePlacePicker();
  const sport = useSearchStore(filters => filters.sport);
  const radiusKm = useSearchStore(filters => filters.radiusKm);
  const topRatedRadiusKm = Math.max(radiusKm, MIN_TOP_RATED_RADIUS_KM);
  const {data: upcomingBookings = []} = useBookings('upcoming');
  const nearbyQuery = useTurfSearch({
    sport,
    radiusKm,
    sort: 'distance',
    limit: NEARBY_COUNT,
    freeTimeCount: FREE_TIMES_PER_CARD,
  });
  const topRatedQuery = useTurfSearch({
    sport,
    radiusKm: topRatedRadiusKm,
    sort: 'rating',
    limit: TOP_RATED_COUNT,
  });

  // A short window fits either the nearest turf's free times or this card.
  const isNextGameFirst =
    !useIsShortWindow() ||
    placePicker.isPlaceRequired ||
    upcomingBookings.some(({status}) => status === 'held');
  const nextGameCard = <NextGameCard bookings={upcomingBookings} />;

  const openSearch = (
    changes: Partial<SearchFilters>,
    params?: {autoFocus: boolean},
  ): void => {
    clearFilters({sport, ...changes});
    navigation.navigate('Search', params);
  };
  const openMap = (): void => {
    clearFilters({sport});
    navigation.navigate('TurfMap');
  };

  return (
    <Screen
      onRefresh={refetchActiveQueries}
      header={
        <HomeHeader
          onChangePlace={placePicker.openPicker}
          onSearch={() => openSearch({sort: 'distance'}, {autoFocus: true})}
          onOpenMap={openMap}
        />
      }>
      <View className="pt-3">
        <ChipRow>
          <SportFilterChips />
        </ChipRow>
      </View>
      {isNextGameFirst && nextGameCard}
      {placePicker.isLocating && (
        <LocatingNotice onChoosePlace={placePicker.openPicker} />
      )}
      {placePicker.isPlaceRequired ? (
        <PlaceRequired onChoosePlace={placePicker.openPicker} />
      ) : (
        <>
          {nearbyQuery.data?.length === 0 ? (
            <NoTurfsNearby
              radiusKm={radiusKm}
              isFiltered={!!sport}
              onChangePlace={placePicker.openPicker}
            />
          ) : (
            <NearbyTurfs
              query={nearbyQuery}
              sport={sport}
              onSeeAll={() => openSearch({sort: 'distance'})}
            />
          )}
          {!isNextGameFirst && nextGameCard}
          {!nearbyQuery.isLoadingError && (
            <TopRatedTurfs
              query={topRatedQuery}
              sport={sport}
              onSeeAll={() =>
                openSearch({sort: 'rating', radiusKm: topRatedRadiusKm})
              }
            />
          )}
        </>
      )}
      <PlaceSheet picker={placePicker} />
    </Screen>
  );
}
