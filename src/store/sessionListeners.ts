import { Image } from 'expo-image';
import type { Persistor } from 'redux-persist';

import { removeStoredMemberState } from './persistence';
import { sessionEnded } from './sessionSlice';
import type { StartAppListening } from './types';

export function addSessionListeners(startListening: StartAppListening, persistor: Persistor) {
  startListening({
    actionCreator: sessionEnded,
    effect: async () => {
      // Flushing first leaves no throttled write that could restore a removed key.
      await persistor.flush();
      await removeStoredMemberState();
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async () => {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  });
}
