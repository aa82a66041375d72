import { Image } from 'expo-image';
import type { Persistor } from 'redux-persist';

import { appBackgrounded } from './appEvents';
import { removeStoredMemberState } from './persistence';
import { sessionEnded } from './sessionSlice';
import type { StartAppListening } from './types';

export function addStorageListeners(startListening: StartAppListening, persistor: Persistor) {
  // The system may kill a backgrounded app before a throttled write runs.
  startListening({
    actionCreator: appBackgrounded,
    effect: async () => {
      await persistor.flush();
    },
  });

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
