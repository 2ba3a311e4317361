import Location from 'iconsax-react-nativejs/dist/esm/Location';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card/Card';
import {ListRow} from '../../../components/List/ListRow';
import {setSelectedPlace} from '../../../store/placeStore';
import {updateFilters} from '../../../store/searchStore';
import {usePlaceSearch} from '../../../utils/hooks/Place/usePlaceSearch';

/** Offers to move the search when `text` names a place. */
export function PlaceSuggestion({text}: {text: string}): ReactElement | null {
  const {t} = useTranslation();
  const place = usePlaceSearch(text).data?.[0];
  if (!place) {
    return null;
  }
  const moveSearch = (): void => {
    setSelectedPlace(place);
    updateFilters({text: ''});
  };
  return (
    <Card isPadded={false} className="px-3 py-1">
      <ListRow
        icon={Location}
        title={t('discovery.search.nearPlace', {place: place.name})}
        description={place.name === place.city ? undefined : place.city}
        onPress={moveSearch}
      />
    </Card>
  );
}
