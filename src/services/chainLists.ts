import type { InfiniteData } from '@reduxjs/toolkit/query';

import { getPageItems, type Cursor } from './pagination';

/** The part of an RTK infinite query result that chaining uses. */
interface PagedQuery<Item> {
  data?: InfiniteData<{ items: Item[] }, Cursor>;
  error?: unknown;
  refetch: () => unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/**
 * Presents two paged queries as the `query` and `items` of one list. The items of `second` appear
 * once every page of `first` has loaded, so that paging never inserts rows above visible ones.
 */
export function chainLists<First, Second>(first: PagedQuery<First>, second: PagedQuery<Second>) {
  const isFirstLoading = first.data === undefined && first.error === undefined;
  const isFirstComplete = !isFirstLoading && !first.hasNextPage;
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = isFirstComplete ? second : first;
  const items = [
    ...getPageItems(first.data),
    ...(isFirstComplete ? getPageItems(second.data) : []),
  ];

  return {
    items,
    query: {
      // The list is empty, rather than loading or failed, only when both queries have data.
      data: items.length > 0 ? items : first.data && second.data,
      error: first.error ?? second.error,
      refetch: () => Promise.all([first.refetch(), second.refetch()]),
      hasNextPage,
      isFetchingNextPage,
      fetchNextPage,
    },
  };
}
