import type {Page, PageQuery} from '../../../domain/api/fields';
import {LIMITS} from '../../../domain/rules/limits';

/** Follows `nextCursor` to the end of a list. */
export async function fetchAllPages<Item>(
  fetchPage: (input: {query: PageQuery}) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({query: {cursor, limit: LIMITS.maxPageSize}});
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
