import { weakMapMemoize } from '@reduxjs/toolkit';
import type { InfiniteData } from '@reduxjs/toolkit/query';

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** The page parameter of a list: null for the first page. axios omits a null parameter. */
export type Cursor = string | null;

/** The `infiniteQueryOptions` of every list endpoint. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor ?? null,
};

/** Returns the items of all loaded pages, in order: the same array for the same `data`. */
export const getPageItems = weakMapMemoize(
  <Item>(data: InfiniteData<Page<Item>, Cursor> | undefined): Item[] =>
    data?.pages.flatMap((page) => page.items) ?? [],
);

/** Returns the item with `id` from the first of the cached `lists` that holds it. */
export function findListedItem<Item extends { id: string }>(
  lists: { data?: InfiniteData<Page<Item>, Cursor> }[],
  id: string,
): Item | undefined {
  return lists.flatMap(({ data }) => getPageItems(data)).find((item) => item.id === id);
}
