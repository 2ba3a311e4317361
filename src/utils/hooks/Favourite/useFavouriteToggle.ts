import {useMutation} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import type {TurfCard} from '../../../../domain/api/turfs';
import {invalidateAfterLastMutation} from '../../../services/cache/invalidateQueries';
import {queryClient} from '../../../services/cache/queryClient';
import {queryKeys} from '../../../services/cache/queryKeys';
import {replaceQueryData} from '../../../services/cache/replaceQueryData';
import {favouriteService} from '../../../services/favouriteService';
import {showErrorToast} from '../../helpers/errors';
import {useFavourites} from './useFavourites';

interface FavouriteChange {
  turf: TurfCard;
  isFavourite: boolean;
}

function getCachedFavourites(): TurfCard[] | undefined {
  return queryClient.getQueryData(queryKeys.favourites);
}

function cacheChange({turf, isFavourite}: FavouriteChange): void {
  const otherTurfs = getCachedFavourites()?.filter(({id}) => id !== turf.id);
  if (otherTurfs) {
    // These fields describe one search, not the turf.
    const savedTurf = {
      ...turf,
      distanceKm: undefined,
      match: undefined,
      freeTimes: undefined,
    };
    replaceQueryData(
      queryKeys.favourites,
      isFavourite ? [savedTurf, ...otherTurfs] : otherTurfs,
    );
  }
}

function sendChange({turf, isFavourite}: FavouriteChange): Promise<void> {
  const input = {params: {turfId: turf.id}};
  return isFavourite
    ? favouriteService.addFavourite(input)
    : favouriteService.removeFavourite(input);
}

interface FavouriteToggle {
  favouriteIds: ReadonlySet<string>;
  /** Updates the cache at once, and reverts it if the server refuses. */
  toggleFavourite(turf: TurfCard): void;
}

export function useFavouriteToggle(): FavouriteToggle {
  const {data: favourites} = useFavourites();
  const favouriteIds = useMemo(
    () => new Set(favourites?.map(turf => turf.id)),
    [favourites],
  );

  const {mutate} = useMutation({
    mutationKey: queryKeys.favourites,
    // Quick repeated taps reach the server in order.
    scope: {id: 'favourites'},
    mutationFn: sendChange,
    onMutate: cacheChange,
    onError: (error, change) => {
      cacheChange({...change, isFavourite: !change.isFavourite});
      showErrorToast(error);
    },
    onSettled: () => invalidateAfterLastMutation(queryKeys.favourites),
  });

  const toggleFavourite = useCallback(
    (turf: TurfCard) =>
      mutate({
        turf,
        isFavourite: !getCachedFavourites()?.some(({id}) => id === turf.id),
      }),
    [mutate],
  );
  return {favouriteIds, toggleFavourite};
}
