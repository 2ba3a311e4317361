import type {InfiniteData} from '@tanstack/react-query';
import type {Page} from '../../../domain/api/fields';

/** The `useInfiniteQuery` options that follow a list's `nextCursor`. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Result extends Page<unknown>>(
    page: Result,
  ): string | undefined => page.nextCursor ?? undefined,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}
