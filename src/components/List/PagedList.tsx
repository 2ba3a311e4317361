import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {ErrorNotice} from '../Notice/ErrorNotice';
import {QueryView} from '../State/QueryView';
import {SkeletonList} from '../State/Skeleton';
import {ItemList, type ItemListProps} from './ItemList';

interface PagedListProps<Item> extends Pick<
  ItemListProps<Item>,
  'renderItem' | 'header' | 'empty' | 'scrollResetKey'
> {
  query: UseInfiniteQueryResult<Item[]>;
  skeleton?: ReactElement;
}

/** An `ItemList` over an infinite query, with its loading, error and empty states. */
export function PagedList<Item extends {id: string}>({
  query,
  skeleton,
  empty,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const items = useMemo(() => {
    // A row that moves between two requests can appear on both pages.
    return [...new Map(query.data?.map(row => [row.id, row])).values()];
  }, [query.data]);

  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  };

  return (
    <ItemList
      {...listProps}
      items={items}
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
      empty={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      footer={
        <View className="pt-3">
          {query.isFetchingNextPage && <SkeletonList count={1} />}
          {query.isFetchNextPageError && !query.isFetching && (
            <ErrorNotice error={query.error} onRetry={loadNextPage} />
          )}
        </View>
      }
    />
  );
}
