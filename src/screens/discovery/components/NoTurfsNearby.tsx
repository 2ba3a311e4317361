import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button/Button';
import {EmptyState} from '../../../components/State/EmptyState';
import {setSelectedPlace} from '../../../store/placeStore';
import {clearFilters} from '../../../store/searchStore';
import {useDistantPlace} from '../../../utils/hooks/Place/useDistantPlace';
import {WidenRadiusButton} from './WidenRadiusButton';

interface NoTurfsNearbyProps {
  radiusKm: number;
  isFiltered: boolean;
  onChangePlace(): void;
}

export function NoTurfsNearby({
  radiusKm,
  isFiltered,
  onChangePlace,
}: NoTurfsNearbyProps): ReactElement {
  const {t} = useTranslation();
  const distantPlace = useDistantPlace();
  return (
    <EmptyState
      icon={SearchNormal1}
      title={t('discovery.empty.title')}
      message={t(
        isFiltered ? 'discovery.empty.filtered' : 'discovery.empty.unfiltered',
        {radiusKm},
      )}>
      <View className="gap-2">
        {distantPlace && (
          <Button
            label={t('discovery.empty.distantPlace', {city: distantPlace.city})}
            onPress={() => setSelectedPlace(distantPlace)}
          />
        )}
        <WidenRadiusButton
          radiusKm={radiusKm}
          variant={distantPlace && 'tonal'}
        />
        {isFiltered ? (
          <Button
            variant="tonal"
            label={t('discovery.empty.clearFilters')}
            onPress={clearFilters}
          />
        ) : (
          <Button
            variant="tonal"
            label={t('discovery.empty.changePlace')}
            onPress={onChangePlace}
          />
        )}
      </View>
    </EmptyState>
  );
}
