import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {TurfCard} from '../../../../domain/api/turfs';
import {queryKeys} from '../../../services/cache/queryKeys';
import {favouriteService} from '../../../services/favouriteService';
import {fetchAllPages} from '../../helpers/fetchAllPages';

export function useFavourites(): UseQueryResult<TurfCard[]> {
  return useQuery({
    queryKey: queryKeys.favourites,
    queryFn: () => fetchAllPages(favouriteService.listFavourites),
  });
}
