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

/** The tabs' lists and the help articles have no argument. Opened records must not displace them. */
function isUnfiltered({ originalArgs }: QueryEntry): boolean {
  const values = isRecord(originalArgs) ? Object.values(originalArgs) : [originalArgs];
  return values.every((value) => value === undefined);
}

function compareByPriority(left: QueryEntry, right: QueryEntry): number {
  return (
    Number(isUnfiltered(right)) - Number(isUnfiltered(left)) ||
    (right.fulfilledTimeStamp ?? 0) - (left.fulfilledTimeStamp ?? 0)
  );
}

function keepFirstPage(data: unknown): unknown {
  if (!isRecord(data) || !Array.isArray(data.pages) || !Array.isArray(data.pageParams)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** Returns the entries that fit the limits: unfiltered ones, then the newest, and no search. */
export function selectQueriesToStore(queries: QueryEntries): QueryEntries {
  const candidateEntries = Object.entries(queries)
    .filter(([, entry]) => entry.data !== undefined && !isSearch(entry))
    .sort(([, left], [, right]) => compareByPriority(left, right))
    .slice(0, MAX_STORED_QUERY_COUNT);

  const storedQueries: QueryEntries = {};
  let characterCount = 0;
  for (const [cacheKey, entry] of candidateEntries) {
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
