import { isAnyOf } from '@reduxjs/toolkit';

import type { ChatSocket } from '../../services/chatSocket';
import { appBackgrounded, appForegrounded } from '../appEvents';
import { connectivityChanged, selectIsOnline } from '../connectivitySlice';
import { sessionEnded, sessionRefreshed, sessionStarted } from '../sessionSlice';
import type { StartAppListening } from '../types';

/** Keeps the socket open while a member is signed in, online and has the app in the foreground. */
export function addSocketListeners(startListening: StartAppListening, socket: ChatSocket) {
  // The store has a cached member before the tokens are restored, so this follows the actions.
  let hasSession = false;
  let isInForeground = true;
  let isStarted = false;

  startListening({
    matcher: isAnyOf(
      appBackgrounded,
      appForegrounded,
      connectivityChanged,
      sessionEnded,
      sessionStarted,
    ),
    effect: (action, { getState }) => {
      if (sessionStarted.match(action)) hasSession = true;
      if (sessionEnded.match(action)) hasSession = false;
      if (appForegrounded.match(action)) isInForeground = true;
      if (appBackgrounded.match(action)) isInForeground = false;

      const shouldRun = hasSession && isInForeground && selectIsOnline(getState());
      if (shouldRun === isStarted) return;
      isStarted = shouldRun;
      if (shouldRun) socket.start();
      else socket.stop();
    },
  });

  startListening({
    actionCreator: sessionRefreshed,
    effect: () => socket.renewAuthentication(),
  });
}
