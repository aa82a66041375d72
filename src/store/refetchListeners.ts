import { baseApi } from '../services/baseApi';
import { appForegrounded, signedImageFailed } from './appEvents';
import { refreshConversationList } from './chat/conversationThunks';
import { selectIsOnline } from './connectivitySlice';
import { refetchSubscribedQueries } from './queryRefetching';
import { revokePendingSessions } from './sessionThunks';
import type { StartAppListening } from './types';

const HEALTH_CHECK_INTERVAL_MS = 3000;
const MIN_URL_RENEWAL_INTERVAL_MS = 30_000;

export function addRefetchListeners(startListening: StartAppListening) {
  // NetInfo reports nothing when only the server was down, so poll until it answers.
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOnline(previousState) && !selectIsOnline(state),
    effect: async (_action, { cancelActiveListeners, delay, extra, getState }) => {
      cancelActiveListeners();
      await delay(HEALTH_CHECK_INTERVAL_MS);
      while (!selectIsOnline(getState())) {
        await extra.apiClient.sendPublic({ url: '/healthz' });
        await delay(HEALTH_CHECK_INTERVAL_MS);
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      !selectIsOnline(previousState) && selectIsOnline(state),
    effect: async (_action, { dispatch }) => {
      dispatch(baseApi.internalActions.onOnline());
      await dispatch(revokePendingSessions());
    },
  });

  startListening({
    actionCreator: appForegrounded,
    effect: async (_action, { dispatch, getState }) => {
      if (!selectIsOnline(getState())) return;
      dispatch(baseApi.internalActions.onFocus());
      await dispatch(revokePendingSessions());
    },
  });

  // Signed URLs arrive inside records, so refetching the records renews them.
  startListening({
    actionCreator: signedImageFailed,
    effect: async (_action, { delay, dispatch, getState, subscribe, unsubscribe }) => {
      if (!selectIsOnline(getState())) return;
      unsubscribe();
      await Promise.all([
        dispatch(refetchSubscribedQueries()),
        dispatch(refreshConversationList()),
      ]);
      await delay(MIN_URL_RENEWAL_INTERVAL_MS);
      subscribe();
    },
  });
}
