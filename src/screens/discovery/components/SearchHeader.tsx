import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Setting4 from 'iconsax-react-nativejs/dist/esm/Setting4';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../components/Button/IconButton';
import {Chip} from '../../../components/Chip/Chip';
import {ChipRow} from '../../../components/Chip/ChipRow';
import {getSportGlyph} from '../../../components/Icon/sportGlyphs';
import {SearchField} from '../../../components/Input/SearchField';
import {BackButton} from '../../../components/Screen/BackButton';
import {updateFilters, useSearchStore} from '../../../store/searchStore';
import {
  formatClock,
  formatRelativeDate,
} from '../../../utils/helpers/dateLabels';
import {countActiveFilters} from '../../../utils/helpers/searchQuery';
import {useOriginLabel} from '../../../utils/hooks/Place/useOriginLabel';
import {useToday} from '../../../utils/hooks/Time/useToday';
import {useSportLabel} from '../../../utils/hooks/Turf/useSports';
import {FilterSheet} from './FilterSheet';

interface SearchHeaderProps {
  autoFocus?: boolean;
  onChangePlace(): void;
}

/** The search text and the filters, shared by the list and the map. */
export const SearchHeader = memo(function SearchHeaderContent({
  autoFocus,
  onChangePlace,
}: SearchHeaderProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const place = useOriginLabel();
  const getSportLabel = useSportLabel();
  const filters = useSearchStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const {sport, date, start} = filters;
  const filterCount = countActiveFilters(filters);
  const timeLabel = [
    date && formatRelativeDate(date, today),
    start && formatClock(start),
  ]
    .filter(Boolean)
    .join(', ');
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <View className="gap-3 px-gutter py-3" style={{marginTop: insets.top}}>
      <View className="flex-row items-center gap-2">
        <BackButton />
        <View className="flex-1">
          <SearchField
            label={t('discovery.search.field')}
            autoFocus={autoFocus}
            value={filters.text}
            onChangeText={text => updateFilters({text})}
          />
        </View>
        <IconButton
          icon={Setting4}
          variant="filled"
          label={t('discovery.filters.open', {count: filterCount})}
          badgeCount={filterCount}
          onPress={openSheet}
        />
      </View>
      <ChipRow>
        <Chip
          icon={Location}
          label={place}
          accessibilityLabel={t('discovery.place.change', {place})}
          onPress={onChangePlace}
        />
        <Chip
          icon={Calendar}
          label={timeLabel || t('discovery.filters.anyTime')}
          onPress={openSheet}
        />
        <Chip
          icon={getSportGlyph(sport ?? '')}
          label={
            sport ? getSportLabel(sport) : t('discovery.filters.allSports')
          }
          onPress={openSheet}
        />
      </ChipRow>
      <FilterSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
});
