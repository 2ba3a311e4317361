import {skipToken, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {getDistanceKm} from '../../../../domain/rules/geo';
import {queryKeys} from '../../../services/cache/queryKeys';
import {catalogService} from '../../../services/catalogService';
import {usePlaceStore} from '../../../store/placeStore';
import {usePosition} from './usePosition';

/** A listed place that is further away does not name the device's position. */
const MAX_NAMING_DISTANCE_KM = 25;

export function useOriginLabel(): string {
  const {t} = useTranslation();
  const selectedPlace = usePlaceStore(state => state.selectedPlace);
  const {data: position, isFetching} = usePosition();
  const {data: nearestPlace} = useQuery({
    queryKey: queryKeys.nearestPlace({...position}),
    queryFn: position
      ? () => catalogService.getNearestPlace({query: position})
      : skipToken,
    staleTime: Infinity,
  });

  if (selectedPlace) {
    return selectedPlace.name;
  }
  if (!position) {
    return t(
      isFetching ? 'discovery.place.locating' : 'discovery.place.choose',
    );
  }
  return nearestPlace &&
    getDistanceKm(position, nearestPlace) <= MAX_NAMING_DISTANCE_KM
    ? nearestPlace.name
    : t('discovery.place.current');
}
