import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions';
import { buildMemberProfile, createPeopleServer } from '../../../test/peopleBuilders';
import { renderApp } from '../../../test/render';
import type { ConnectionState } from '../../services/generated/schema';

const ACTION_NAMES = [
  'Connect',
  'Accept',
  'Decline',
  'Withdraw',
  'Message',
  'Remove connection',
  'Block',
  'Unblock',
];
const route = { name: 'UserProfile', params: { userId: 'user-marcus' } } as const;

async function renderProfile(connectionState: ConnectionState) {
  const server = createPeopleServer();
  const hasConnection = ['incoming', 'outgoing', 'connected'].includes(connectionState);
  const connectionId = hasConnection ? 'connection-1' : undefined;
  server.on('GET /users/user-marcus', () => buildMemberProfile({ connectionState, connectionId }));
  await renderApp({ server, route });
  await screen.findByText('@mbell');
  return server;
}

describe('UserProfileScreen', () => {
  it.each<[ConnectionState, string[]]>([
    ['none', ['Connect', 'Block']],
    ['outgoing', ['Withdraw', 'Block']],
    ['incoming', ['Accept', 'Decline', 'Block']],
    ['connected', ['Message', 'Remove connection', 'Block']],
    ['declined', ['Block']],
    ['blocked', ['Unblock']],
    ['self', []],
  ])('enables the actions of the state %s', async (connectionState, expectedNames) => {
    await renderProfile(connectionState);

    const enabledNames = ACTION_NAMES.filter((name) =>
      screen.queryByRole('button', { name, disabled: false }),
    );

    expect(enabledNames).toEqual(expectedNames);
  });

  it('removes a connection once that is confirmed', async () => {
    const server = await renderProfile('connected');
    server.on('DELETE /connections/connection-1', () => '');

    await pressButton('Remove connection');
    await pressButton('Remove');

    expect(await screen.findByText('Connection removed.')).toBeOnTheScreen();
  });

  it('does not block when the confirmation is canceled', async () => {
    const server = await renderProfile('none');

    await pressButton('Block');
    await pressButton('Cancel');

    expect(server.getRequests('PUT /blocks/user-marcus')).toEqual([]);
  });

  it('explains a profile that no longer exists', async () => {
    await renderApp({ server: createPeopleServer(), route });

    expect(await screen.findByRole('heading', { name: /profile isn’t available/ })).toBeVisible();
  });
});
