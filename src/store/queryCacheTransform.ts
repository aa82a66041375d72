import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform } from 'redux-persist';

const MAX_STORED_QUERY_COUNT = 100;
/** Android reads about 2 MB a key, and a character takes up to 3 bytes. */
const MAX_STORED_CHARACTER_COUNT = 500_000;

interface QueryEntry {
  status: QueryStatus;
  data?: unknown;
  error?: unknown;
  originalArgs?: unknown;
  fulfilledTimeStamp?: number;
}

type QueryEntries = Record<string, QueryEntry>;

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isSearch({ originalArgs }: QueryEntry): boolean {
  return isRecord(originalArgs) && Boolean(originalArgs.query);
}

function keepFirstPage(data: unknown): unknown {
  if (!isRecord(data) || !Array.isArray(data.pages) || !Array.isArray(data.pageParams)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** Returns the most recently fetched entries that fit the limits, searches excluded. */
export function selectQueriesToStore(queries: QueryEntries): QueryEntries {
  const recentEntries = Object.entries(queries)
    .filter(([, entry]) => entry.data !== undefined && !isSearch(entry))
    .sort(([, left], [, right]) => (right.fulfilledTimeStamp ?? 0) - (left.fulfilledTimeStamp ?? 0))
    .slice(0, MAX_STORED_QUERY_COUNT);

  const storedQueries: QueryEntries = {};
  let characterCount = 0;
  for (const [cacheKey, entry] of recentEntries) {
    // An entry stored as pending, during a refetch, would never be fetched again.
    const storedEntry = {
      ...entry,
      status: QueryStatus.fulfilled,
      data: keepFirstPage(entry.data),
      error: undefined,
    };
    const entryLength = JSON.stringify(storedEntry).length;
    if (characterCount + entryLength > MAX_STORED_CHARACTER_COUNT) continue;
    characterCount += entryLength;
    storedQueries[cacheKey] = storedEntry;
  }
  return storedQueries;
}

export const queryCacheTransform = createTransform(selectQueriesToStore, null, {
  whitelist: ['queries'],
});
