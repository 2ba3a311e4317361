import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Coordinates} from '../../../../../domain/rules/geo';
import {Chip} from '../../../../components/Chip/Chip';
import {EmptyState} from '../../../../components/State/EmptyState';
import {QueryView} from '../../../../components/State/QueryView';
import {TurfCardSkeletons} from '../../../../components/Turf/TurfCardSkeletons';
import {updateFilters, type SearchFilters} from '../../../../store/searchStore';
import {
  formatClock,
  formatRelativeDate,
} from '../../../../utils/helpers/dateLabels';
import {
  countActiveFilters,
  getSearchRadiusKm,
} from '../../../../utils/helpers/searchQuery';
import {useAlternativeTimes} from '../../../../utils/hooks/Search/useAlternativeTimes';
import {useToday} from '../../../../utils/hooks/Time/useToday';
import {NoTurfsNearby} from '../../components/NoTurfsNearby';
import {WidenRadiusButton} from '../../components/WidenRadiusButton';

interface NoResultsProps {
  origin: Coordinates;
  filters: SearchFilters;
  onChangePlace(): void;
}

/** Offers the nearest free times if only the time has no match, and a wider search otherwise. */
export function NoResults({
  origin,
  filters,
  onChangePlace,
}: NoResultsProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const timesQuery = useAlternativeTimes(origin, filters);
  const radiusKm = getSearchRadiusKm(filters);
  const isFiltered = filters.text !== '' || countActiveFilters(filters) > 0;
  return (
    <QueryView query={timesQuery} skeleton={<TurfCardSkeletons count={2} />}>
      {times =>
        times.length === 0 ? (
          <NoTurfsNearby
            radiusKm={radiusKm}
            isFiltered={isFiltered}
            onChangePlace={onChangePlace}
          />
        ) : (
          <EmptyState
            icon={Clock}
            title={t('discovery.empty.timeTaken')}
            message={t('discovery.empty.nearestTimes')}>
            <View className="flex-row flex-wrap justify-center gap-2 self-stretch">
              {times.map(time => (
                <Chip
                  key={time.date + time.start}
                  label={`${formatRelativeDate(time.date, today)}, ${formatClock(time.start)}`}
                  onPress={() => updateFilters(time)}
                />
              ))}
            </View>
            <WidenRadiusButton variant="text" radiusKm={radiusKm} />
          </EmptyState>
        )
      }
    </QueryView>
  );
}
