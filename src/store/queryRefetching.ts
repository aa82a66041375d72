import { isAnyOf, type Middleware } from '@reduxjs/toolkit';

import { baseApi } from '../services/baseApi';
import type { AppThunk } from './types';

const { onFocus, onOnline, removeQueryResult } = baseApi.internalActions;
const isRefetchTrigger = isAnyOf(onFocus, onOnline);

/**
 * On focus and on reconnect, RTK Query refetches the subscribed queries and removes the others.
 * This drops those removals, so that a record that was opened earlier stays readable offline.
 */
export const keepUnsubscribedQueries: Middleware = () => (next) => {
  let isRefetching = false;

  return (action) => {
    if (isRefetching && removeQueryResult.match(action)) return action;
    if (!isRefetchTrigger(action)) return next(action);

    isRefetching = true;
    try {
      return next(action);
    } finally {
      isRefetching = false;
    }
  };
};

/** Refetches what the mounted screens show. Unlike invalidating tags, it evicts nothing. */
export function refetchSubscribedQueries(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // A running query is not started again, and its response may predate the caller's reason.
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
    dispatch(onFocus());
  };
}
