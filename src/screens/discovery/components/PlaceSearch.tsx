import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Place} from '../../../../domain/api/catalog';
import {SearchField} from '../../../components/Input/SearchField';
import {ListRow} from '../../../components/List/ListRow';
import {QueryView} from '../../../components/State/QueryView';
import {SkeletonList} from '../../../components/State/Skeleton';
import {AppText} from '../../../components/Text/AppText';
import {useMe} from '../../../utils/hooks/Account/useMe';
import {useUpdateMe} from '../../../utils/hooks/Account/useUpdateMe';
import {usePlaceSearch} from '../../../utils/hooks/Place/usePlaceSearch';

interface PlaceSearchProps {
  onSelect(place: Place): void;
  /** Shown under the field until the user types. */
  children: ReactNode;
}

export function PlaceSearch({
  onSelect,
  children,
}: PlaceSearchProps): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const placesQuery = usePlaceSearch(text);
  const homeCity = useMe().data?.homeCity;
  const {mutate: updateMe} = useUpdateMe();

  const selectPlace = (place: Place): void => {
    if (homeCity === null) {
      updateMe({homeCity: place.city});
    }
    onSelect(place);
  };

  return (
    <>
      <SearchField
        label={t('discovery.place.search')}
        value={text}
        onChangeText={setText}
      />
      {text === '' && children}
      <QueryView
        query={placesQuery}
        skeleton={<SkeletonList count={5} itemClassName="h-11 rounded-2xl" />}>
        {places => (
          <View>
            {places.length === 0 && (
              <AppText tone="soft">{t('discovery.place.noMatch')}</AppText>
            )}
            {places.map(place => {
              const isCity = place.name === place.city;
              return (
                <ListRow
                  key={`${place.name},${place.lat},${place.lng}`}
                  icon={isCity ? Buildings : Location}
                  title={place.name}
                  description={isCity ? undefined : place.city}
                  onPress={() => selectPlace(place)}
                />
              );
            })}
          </View>
        )}
      </QueryView>
    </>
  );
}
