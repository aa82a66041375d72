import { screen, waitFor } from '@testing-library/react-native';

import { FakeServer } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render';
import type { DeviceSession } from '../../services/generated/schema';

function buildSession(id: string, isCurrent: boolean): DeviceSession {
  const time = '2026-03-02T09:00:00Z';
  return { id, deviceName: id, isCurrent, createdAt: time, lastUsedAt: time };
}

function renderDevices() {
  const server = new FakeServer();
  const items = [buildSession('iPad', false), buildSession('Pixel', true)];
  server.on('GET /sessions', () => ({ items: [...items] }));
  server.on('DELETE /sessions/iPad', () => items.shift());
  return renderApp({ server, route: { name: 'Devices' } });
}

it('marks this device and offers no sign-out for it', async () => {
  await renderDevices();

  expect(screen.getByText('This device')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign out: Pixel' })).toBeNull();
});

it('signs another device out after a confirmation', async () => {
  await renderDevices();

  await pressButton('Sign out: iPad');
  await pressButton(/^Sign out$/);

  expect(await screen.findByText('iPad is signed out.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('iPad')).toBeNull());
});
