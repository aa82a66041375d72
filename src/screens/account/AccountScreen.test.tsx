import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { FakeServer } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render';
import { createProblem } from '../../../test/responses';
import type { DeviceSession } from '../../services/generated/schema';

describe('changing the password', () => {
  async function submitPasswordChange(response: unknown) {
    const server = new FakeServer();
    server.on('PUT /users/me/password', () => response);
    await renderApp({ server, route: { name: 'PasswordChange' } });
    await userEvent.paste(screen.getByLabelText('Current password'), 'old password');
    await userEvent.paste(screen.getByLabelText('New password'), ' new password ');
    await pressButton('Save password');
    return server;
  }

  it('sends both passwords as typed and confirms', async () => {
    const server = await submitPasswordChange({});

    expect(await screen.findByText('Password changed.')).toBeOnTheScreen();
    expect(server.getRequests('PUT /users/me/password')[0]?.body).toEqual({
      currentPassword: 'old password',
      newPassword: ' new password ',
    });
  });

  it('confirms a retry when an attempt whose response was lost has changed it', async () => {
    const server = await submitPasswordChange(createProblem(504, 'unavailable'));
    server.on('PUT /users/me/password', ({ body }) =>
      body.currentPassword === ' new password ' ? {} : createProblem(400, 'incorrect_password'),
    );

    await pressButton('Save password');

    expect(await screen.findByText(/^Password changed/)).toBeOnTheScreen();
  });

  it('explains an incorrect current password', async () => {
    const fieldErrors = [{ field: 'currentPassword', code: 'invalid', message: '' }];

    await submitPasswordChange(createProblem(400, 'incorrect_password', { fieldErrors }));

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  });
});

describe('signed-in devices', () => {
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
});

it('downloads the export and opens the share sheet', async () => {
  const server = new FakeServer();
  const fileName = 'Covestly export 2026-03-02.zip';
  server.on('GET /users/me/export-url', () => ({
    url: '/account-exports/1',
    fileName,
    sizeBytes: 9,
  }));
  const { adapters } = await renderApp({ server, route: { name: 'Account' } });

  await pressButton(/Export my data/);
  await pressButton(/^Export$/);

  await waitFor(() =>
    expect(adapters.deviceFiles.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: fileName, mimeType: 'application/zip' }),
    ),
  );
});
