import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Coordinates} from '../../../../domain/rules/geo';
import {MINUTE_MS} from '../../../../domain/rules/time';
import type {LocationResult, Locator} from '../../../platform/types';
import {queryKeys} from '../../../services/cache/queryKeys';
import {usePlaceStore} from '../../../store/placeStore';
import {useAdapters} from '../useAdapters';
import {useDeferredFocus} from '../useDeferredFocus';

/** About 100 m: the server receives no exact position, and GPS drift starts no new search. */
const COORDINATE_DECIMALS = 3;

class LocationError extends Error {
  readonly status: Exclude<LocationResult['status'], 'found'>;

  constructor(status: LocationError['status']) {
    super(`getPosition returned status ${status}`);
    this.status = status;
  }
}

async function fetchPosition(locator: Locator): Promise<Coordinates> {
  const result = await locator.getPosition();
  if (result.status !== 'found') {
    throw new LocationError(result.status);
  }
  const {lat, lng} = result.coordinates;
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(lng.toFixed(COORDINATE_DECIMALS)),
  };
}

/** The device's position. It is requested when the screen is focused and no place is chosen. */
export function usePosition(): UseQueryResult<Coordinates, LocationError> {
  const {locator} = useAdapters();
  const isFocused = useDeferredFocus();
  const hasSelectedPlace = usePlaceStore(state => state.selectedPlace !== null);
  return useQuery<Coordinates, LocationError>({
    queryKey: queryKeys.position,
    queryFn: () => fetchPosition(locator),
    // After a failure, only `refetch` asks again, so the permission prompt does not repeat.
    enabled: query => isFocused && !hasSelectedPlace && !query.state.error,
    retry: false,
    staleTime: 5 * MINUTE_MS,
  });
}
