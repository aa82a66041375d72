import { isAnyOf } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './sessionSlice';
import type { StartAppListening } from './types';

/** Removes document copies at sign-out, and at launch those that a killed app left behind. */
export function addTemporaryFileListeners(startListening: StartAppListening) {
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    effect: (_, { extra }) => extra.adapters.deviceFiles.removeTemporaryFiles(),
  });

  // The persisted outbox points to resized photos, so they must outlive a restart.
  startListening({
    actionCreator: sessionEnded,
    effect: (_, { extra }) => extra.adapters.deviceFiles.removeResizedPhotos(),
  });
}
