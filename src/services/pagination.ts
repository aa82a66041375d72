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

/** Returns the items of all loaded pages, in order. */
export function getPageItems<Item>(data: InfiniteData<Page<Item>, Cursor> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
