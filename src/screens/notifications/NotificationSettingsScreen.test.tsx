import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeAdapters } from '../../../test/fakeAdapters';
import { FakeServer } from '../../../test/fakeServer';
import { pressButton, reportOffline } from '../../../test/interactions';
import { advanceTime, renderWithProviders } from '../../../test/render';
import { createDeferredResponse, createProblem } from '../../../test/responses';
import type { NotificationPermission } from '../../platform/pushNotifications';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const GET_ROUTE = 'GET /notification-preferences';
const UPDATE_ROUTE = 'PATCH /notification-preferences';
const PREFERENCES = { messages: true, invites: false, requests: true, aiReady: true };

function renderSettings(permission: NotificationPermission = 'granted') {
  const adapters = createFakeAdapters();
  jest.mocked(adapters.pushNotifications.getPermission).mockResolvedValue(permission);
  const server = new FakeServer();
  server.on(GET_ROUTE, () => PREFERENCES);
  return renderWithProviders(<NotificationSettingsScreen />, { adapters, server });
}

function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

it('shows the stored preferences, and no hint while notifications are allowed', async () => {
  await renderSettings();

  expect(await screen.findAllByRole('switch')).toHaveLength(4);
  expect(getSwitch('Messages')).toBeChecked();
  expect(getSwitch('Group invites')).not.toBeChecked();
  expect(screen.queryByRole('button', { name: /Open Settings|Turn on/ })).toBeNull();
});

it('moves a switch at once and sends only that preference', async () => {
  const { server } = await renderSettings();
  const response = createDeferredResponse();
  server.on(UPDATE_ROUTE, () => response.promise);

  await userEvent.press(await screen.findByRole('switch', { name: 'AI results' }));

  expect(getSwitch('AI results')).not.toBeChecked();
  expect(server.getRequests(UPDATE_ROUTE).map(({ body }) => body)).toEqual([{ aiReady: false }]);
});

it('restores the switch and explains when saving fails', async () => {
  const { server } = await renderSettings();
  server.on(UPDATE_ROUTE, () => createProblem(403, 'forbidden'));

  await userEvent.press(await screen.findByRole('switch', { name: 'Messages' }));

  expect(await screen.findByText(/not allowed/i)).toBeOnTheScreen();
  expect(getSwitch('Messages')).toBeChecked();
});

it('disables the switches while offline and says why', async () => {
  const { store } = await renderSettings();
  await screen.findAllByRole('switch');

  await reportOffline(store);

  expect(getSwitch('Messages')).toBeDisabled();
  expect(screen.getByText('Go online to change these settings.')).toBeOnTheScreen();
});

it('offers a retry when loading fails', async () => {
  const server = new FakeServer();
  server.on(GET_ROUTE, () => createProblem(500, 'internal_error'));
  await renderWithProviders(<NotificationSettingsScreen />, { server });
  server.on(GET_ROUTE, () => PREFERENCES);

  await pressButton('Retry');

  expect(await screen.findAllByRole('switch')).toHaveLength(4);
});

it('links to the system settings when the permission is denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderSettings('denied');

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('asks for the permission on request, and hides the hint after a grant', async () => {
  await renderSettings('requestable');

  await pressButton('Turn on notifications');
  await advanceTime(0);

  expect(screen.queryByText('Get alerts on this phone')).toBeNull();
});
