import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import { appBackgrounded, appForegrounded } from './appEvents';
import { connectivityChanged } from './connectivitySlice';
import { subscribeToDeviceEvents } from './deviceEvents';

const dispatch = jest.fn();

function emitStatuses(...statuses: AppStateStatus[]) {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  for (const status of statuses) listener?.(status);
}

function emitReachability(isInternetReachable: boolean | null) {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  listener?.({ isInternetReachable } as NetInfoState);
}

beforeEach(() => subscribeToDeviceEvents(dispatch, 'https://api.covestly.test'));

it('checks reachability against our own server', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.covestly.test/healthz' }),
  );
});

it('reports reachability only once it is known', () => {
  emitReachability(null);
  emitReachability(false);

  expect(dispatch.mock.calls).toEqual([[connectivityChanged(false)]]);
});

it('reports leaving and returning', () => {
  emitStatuses('inactive', 'background', 'inactive', 'active');

  expect(dispatch.mock.calls).toEqual([[appBackgrounded()], [appForegrounded()]]);
});

it('ignores a system prompt', () => {
  emitStatuses('inactive', 'active');

  expect(dispatch).not.toHaveBeenCalled();
});
