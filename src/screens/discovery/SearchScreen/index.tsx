import type {ReactElement} from 'react';
import {PagedList} from '../../../components/List/PagedList';
import {Screen} from '../../../components/Screen/Screen';
import {TurfCardSkeletons} from '../../../components/Turf/TurfCardSkeletons';
import type {StackScreenProps} from '../../../models/navigation';
import {
  getSearchRadiusKm,
  toFilterQuery,
} from '../../../utils/helpers/searchQuery';
import {useOrigin} from '../../../utils/hooks/Place/useOrigin';
import {useDebouncedFilters} from '../../../utils/hooks/Search/useDebouncedFilters';
import {
  FREE_TIMES_PER_CARD,
  useTurfSearch,
} from '../../../utils/hooks/Search/useTurfSearch';
import {PlaceRequired} from '../components/PlaceRequired';
import {PlaceSheet} from '../components/PlaceSheet';
import {SearchHeader} from '../components/SearchHeader';
import {useComparableCards} from '../hooks/useComparableCards';
import {usePlacePicker} from '../hooks/usePlacePicker';
import {NoResults} from './components/NoResults';
import {ResultsToolbar} from './components/ResultsToolbar';

export function SearchScreen({
  navigation,
  route,
}: StackScreenProps<'Search'>): ReactElement {
  const origin = useOrigin();
  const placePicker = usePlacePicker();
  const filters = useDebouncedFilters();
  const {renderCard, compareBar} = useComparableCards({sport: filters.sport});
  const turfsQuery = useTurfSearch({
    ...toFilterQuery(filters),
    radiusKm: getSearchRadiusKm(filters),
    sort: filters.sort,
    freeTimeCount: filters.start ? 0 : FREE_TIMES_PER_CARD,
  });

  return (
    <Screen
      isScrollable={placePicker.isPlaceRequired}
      header={
        <SearchHeader
          autoFocus={route.params?.autoFocus}
          onChangePlace={placePicker.openPicker}
        />
      }
      footer={compareBar}>
      {placePicker.isPlaceRequired ? (
        <PlaceRequired onChoosePlace={placePicker.openPicker} />
      ) : (
        <PagedList
          query={turfsQuery}
          renderItem={renderCard}
          scrollResetKey={JSON.stringify([filters, origin])}
          header={
            <ResultsToolbar
              filters={filters}
              onOpenMap={() => navigation.replace('TurfMap')}
            />
          }
          skeleton={<TurfCardSkeletons count={2} />}
          empty={
            origin && (
              <NoResults
                origin={origin}
                filters={filters}
                onChangePlace={placePicker.openPicker}
              />
            )
          }
        />
      )}
      <PlaceSheet picker={placePicker} />
    </Screen>
  );
}
