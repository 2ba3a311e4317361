import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip/Chip';
import {getSportGlyph} from '../../../components/Icon/sportGlyphs';
import {updateFilters, useSearchStore} from '../../../store/searchStore';
import {useSports} from '../../../utils/hooks/Turf/useSports';

/** The chips of the sport filter. The parent lays them out. */
export const SportFilterChips = memo(
  function SportFilterChipsContent(): ReactElement {
    const {t} = useTranslation();
    const {data: sports = []} = useSports();
    const selectedSport = useSearchStore(filters => filters.sport);
    return (
      <>
        <Chip
          label={t('discovery.filters.all')}
          accessibilityLabel={t('discovery.filters.allSports')}
          isSelected={!selectedSport}
          onPress={() => updateFilters({sport: undefined})}
        />
        {sports.map(({code, label}) => (
          <Chip
            key={code}
            label={label}
            icon={getSportGlyph(code)}
            isSelected={code === selectedSport}
            onPress={() => updateFilters({sport: code})}
          />
        ))}
      </>
    );
  },
);
