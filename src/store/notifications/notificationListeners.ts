import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { groupsApi } from '../../services/groupsApi';
import { peopleApi } from '../../services/peopleApi';
import { plansApi } from '../../services/plansApi';
import { valuationsApi } from '../../services/valuationsApi';
import { appForegrounded } from '../appEvents';
import { messageReceived } from '../chat/chatEvents';
import { selectIsOnline } from '../connectivitySlice';
import { selectCurrentUser, sessionEnded, sessionStarted } from '../sessionSlice';
import type { StartAppListening } from '../types';
import { permissionChecked, selectShouldRequestPermission } from './notificationsSlice';
import { registerDeviceToken, requestNotificationPermission } from './notificationThunks';

const isRequestWithLaterAnswer = isAnyOf(
  groupsApi.endpoints.acceptGroupInvite.matchFulfilled,
  groupsApi.endpoints.createGroup.matchFulfilled,
  groupsApi.endpoints.joinGroup.matchFulfilled,
  peopleApi.endpoints.acceptConnection.matchFulfilled,
  peopleApi.endpoints.requestConnection.matchFulfilled,
  plansApi.endpoints.createPlan.matchFulfilled,
  valuationsApi.endpoints.createValuation.matchFulfilled,
);

/**
 * Returns whether the member now waits for an answer, which makes the use of notifications evident.
 * A message counts once it is stored, because the prompt closes the socket on Android.
 */
function isAwaitingAnswer(action: UnknownAction): boolean {
  if (!messageReceived.match(action)) return isRequestWithLaterAnswer(action);
  return action.payload.message.senderId === action.payload.currentUserId;
}

export function addNotificationListeners(startListening: StartAppListening) {
  // The member can change the permission in the system settings at any time.
  startListening({
    predicate: (action, state, previousState) =>
      isAnyOf(sessionStarted, appForegrounded)(action) ||
      (selectIsOnline(state) && !selectIsOnline(previousState)),
    effect: async (_action, { dispatch, extra }) => {
      dispatch(permissionChecked(await extra.adapters.pushNotifications.getPermission()));
    },
  });

  startListening({
    actionCreator: permissionChecked,
    effect: async ({ payload: permission }, { dispatch, extra, getState }) => {
      const canRegister = selectCurrentUser(getState()) && selectIsOnline(getState());
      if (permission !== 'granted' || !canRegister) return;
      await dispatch(registerDeviceToken(await extra.adapters.pushNotifications.getDeviceToken()));
    },
  });

  startListening({
    actionCreator: sessionStarted,
    effect: async (_action, { cancelActiveListeners, condition, dispatch, extra }) => {
      cancelActiveListeners();
      const unsubscribe = extra.adapters.pushNotifications.addTokenListener(
        (deviceToken) => void dispatch(registerDeviceToken(deviceToken)),
      );
      await condition(sessionEnded.match).finally(unsubscribe);
    },
  });

  startListening({
    predicate: (action, state) => selectShouldRequestPermission(state) && isAwaitingAnswer(action),
    effect: (_action, { dispatch }) => dispatch(requestNotificationPermission()),
  });

  // Delivered notifications quote the member's messages.
  startListening({
    actionCreator: sessionEnded,
    effect: (_action, { extra }) => extra.adapters.pushNotifications.dismissAll(),
  });
}
