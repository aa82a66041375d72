import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { AxiosAdapter } from 'axios';
import { FLUSH, PERSIST, persistStore, REHYDRATE } from 'redux-persist';

import type { Adapters } from '../platform/adapters';
import { ApiClient } from '../services/apiClient';
import { baseApi } from '../services/baseApi';
import type { CreateWebSocket } from '../services/chatSocket';
import { createCredentialStore } from '../services/credentialStore';
import { createHttpClient } from '../services/httpClient';
import type { ThunkServices } from '../services/thunkServices';
import { addChatListeners } from './chat/chatListeners';
import { connectivityChanged, selectIsOnline } from './connectivitySlice';
import { addNotificationListeners } from './notifications/notificationListeners';
import { keepUnsubscribedQueries } from './queryRefetching';
import { addRefetchListeners } from './refetchListeners';
import { createRootReducer } from './rootReducer';
import { sessionRefreshed, sessionRejected } from './sessionSlice';
import { endSession, restoreSession, revokePendingSessions } from './sessionThunks';
import { addStorageListeners } from './storageListeners';
import { addTemporaryFileListeners } from './temporaryFileListeners';
import type { AppDispatch, RootState } from './types';

/** Replacements for the platform's XMLHttpRequest and WebSocket. */
interface Transports {
  httpAdapter?: AxiosAdapter;
  createWebSocket?: CreateWebSocket;
}

/** Creates the store. `whenRestored` resolves once the cache and the session are loaded. */
export function createAppStore(
  adapters: Adapters,
  { httpAdapter, createWebSocket }: Transports = {},
) {
  const credentialStore = createCredentialStore(adapters);
  const apiClient: ApiClient = new ApiClient({
    credentialStore,
    sendRequest: createHttpClient({
      apiUrl: adapters.apiUrl,
      httpAdapter,
      onReachabilityResult: (isReachable) => {
        const hasChanged = isReachable !== selectIsOnline(store.getState());
        if (hasChanged) store.dispatch(connectivityChanged(isReachable));
      },
    }),
    onSessionRefreshed: () => store.dispatch(sessionRefreshed()),
    onSessionRejected: () => {
      void store.dispatch(endSession());
      store.dispatch(sessionRejected());
    },
  });
  const services: ThunkServices = { adapters, apiClient, credentialStore };

  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkServices>({
    extra: services,
    onError: (error) => adapters.crashReporter.reportError(error),
  });
  const store = configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These actions of redux-persist carry functions or errors.
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE], ignoreState: true },
        // Immer already freezes the state, and this check walks the whole cache on each action.
        immutableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(keepUnsubscribedQueries, baseApi.middleware),
    // By default, a query's update renders inside the next animation frame and delays its paint.
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: 'timer', timeout: 0 } }),
  });

  const whenRestored = new Promise<void>((resolve) => {
    const persistor = persistStore(store, null, resolve);
    addStorageListeners(listeners.startListening, persistor);
  }).then(async () => {
    await store.dispatch(restoreSession());
    void store.dispatch(revokePendingSessions());
  });
  addNotificationListeners(listeners.startListening);
  addRefetchListeners(listeners.startListening);
  addTemporaryFileListeners(listeners.startListening);
  const chatSocket = addChatListeners(listeners.startListening, {
    dispatch: store.dispatch,
    services,
    createWebSocket,
  });

  function stopListeners() {
    listeners.clearListeners();
    chatSocket.stop();
  }

  return { store, whenRestored, stopListeners };
}

export type AppStore = ReturnType<typeof createAppStore>['store'];
