import {skipToken, useQuery} from '@tanstack/react-query';
import type {Place} from '../../../../domain/api/catalog';
import {getDistanceKm} from '../../../../domain/rules/geo';
import {queryKeys} from '../../../services/cache/queryKeys';
import {catalogService} from '../../../services/catalogService';
import {MAX_RADIUS_KM} from '../../../store/searchStore';
import {useOrigin} from './useOrigin';

/** The nearest place with turfs, when even the widest radius does not reach it. */
export function useDistantPlace(): Place | undefined {
  const origin = useOrigin();
  const query = origin && {lat: origin.lat, lng: origin.lng};
  const {data: place} = useQuery({
    queryKey: queryKeys.nearestPlaceWithTurfs({...query}),
    queryFn: query
      ? () => catalogService.getNearestPlaceWithTurfs({query})
      : skipToken,
  });
  return origin && place && getDistanceKm(origin, place) > MAX_RADIUS_KM
    ? place
    : undefined;
}
