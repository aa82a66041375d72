import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig, type PersistedState } from 'redux-persist';

import { sessionEnded } from './sessionSlice';

const MEMBER_KEY_PREFIX = 'member:';

/** The `throttle` of a slice that the server can supply again. */
export const CACHE_WRITE_INTERVAL_MS = 1000;

type PersistOptions<State> = Pick<
  PersistConfig<State>,
  'blacklist' | 'key' | 'throttle' | 'transforms' | 'whitelist'
> & {
  /** Increment it when the stored shape changes. State of another version is discarded. */
  version: number;
};

function persistWithPrefix<State>(
  keyPrefix: string,
  options: PersistOptions<State>,
  reducer: Reducer<State>,
): Reducer<State> {
  const persistedReducer = persistReducer(
    {
      ...options,
      keyPrefix,
      storage: AsyncStorage,
      // Corrupt state may lack `_persist`, and a throw here would keep the app from ever opening.
      migrate: (state: Partial<PersistedState>) =>
        Promise.resolve(
          state?._persist?.version === options.version ? (state as PersistedState) : undefined,
        ),
      // The default gives up on a slow read after 5 s, and then overwrites the stored state.
      timeout: 0,
      // With full storage the state stays in memory, and its next change is written again.
      writeFailHandler: () => undefined,
    },
    reducer,
  );
  // Omits redux-persist's own `_persist` key from the type, so that the slice's selectors apply.
  return persistedReducer as unknown as Reducer<State>;
}

/** Returns a reducer that starts again from its initial state when the session ends. */
export function resetOnSessionEnd<State>(reducer: Reducer<State>): Reducer<State> {
  return (state, action) => reducer(sessionEnded.match(action) ? undefined : state, action);
}

/** Persists a slice of member data under its own key, until the session ends. */
export function persistMemberState<State>(options: PersistOptions<State>, reducer: Reducer<State>) {
  return persistWithPrefix(MEMBER_KEY_PREFIX, options, resetOnSessionEnd(reducer));
}

/** Persists a slice that outlives a sign-out. */
export function persistDeviceState<State>(options: PersistOptions<State>, reducer: Reducer<State>) {
  return persistWithPrefix('device:', options, reducer);
}

export async function removeStoredMemberState() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(MEMBER_KEY_PREFIX)));
}
