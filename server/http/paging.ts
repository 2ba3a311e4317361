import type {Page, PageQuery} from '../../domain/api/fields';
import {ApiError} from './apiError';

/** A cursor is the integer sort key of the previous page's last row, with its parts joined by `_`. */
export function parseCursor<Key extends number[]>(
  cursor: string | undefined,
  firstPageKey: [...Key],
): Key {
  if (cursor === undefined) {
    return firstPageKey;
  }
  const key = cursor.split('_').map(Number);
  if (
    key.length !== firstPageKey.length ||
    !key.every(part => Number.isSafeInteger(part) && part >= 0)
  ) {
    throw new ApiError(
      'invalid_request',
      'cursor is not a nextCursor of this route',
      {fields: {cursor: 'Reload the list'}},
    );
  }
  return key as Key;
}

/** `rows` must be queried with `limit + 1`; the extra row shows that another page exists. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getKey: (row: Row) => number[],
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow ? getKey(lastRow).join('_') : null,
  };
}

/** Pages a short list that is already in memory. */
export function slicePage<Row>(
  rows: Row[],
  {cursor, limit}: PageQuery,
): Page<Row> {
  const [offset] = parseCursor<[number]>(cursor, [0]);
  return buildPage(rows.slice(offset, offset + limit + 1), limit, () => [
    offset + limit,
  ]);
}

export function mapPage<Row, Item>(
  page: Page<Row>,
  toItem: (row: Row) => Item,
): Page<Item> {
  return {items: page.items.map(toItem), nextCursor: page.nextCursor};
}
