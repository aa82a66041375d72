import { screen, userEvent } from '@testing-library/react-native';

import { pressButton, selectOption } from '../../../test/interactions';
import {
  buildConnection,
  buildGroupInvite,
  createPeopleServer,
} from '../../../test/peopleBuilders';
import { renderApp } from '../../../test/render';
import { createProblem } from '../../../test/responses';

const route = { name: 'Invitations' } as const;

describe('InvitationsScreen', () => {
  it('lists group invites and connection requests', async () => {
    const server = createPeopleServer();
    server.on('GET /group-invites', () => ({ items: [buildGroupInvite()] }));
    server.on('GET /connections/requests', () => ({ items: [buildConnection('incoming')] }));

    await renderApp({ server, route });

    expect(await screen.findByRole('button', { name: 'Accept: Multifamily Club' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Decline: Marcus Bell' })).toBeEnabled();
  });

  it('drops an invite that was revoked meanwhile, and says why', async () => {
    const server = createPeopleServer();
    server.on('GET /group-invites', () => ({ items: [buildGroupInvite()] }));
    await renderApp({ server, route });
    const acceptButton = await screen.findByRole('button', { name: 'Accept: Multifamily Club' });
    server.on('GET /group-invites', () => ({ items: [] }));
    server.on('POST /group-invites/invite-1/accept', () =>
      createProblem(409, 'invite_not_pending'),
    );

    await userEvent.press(acceptButton);

    expect(await screen.findByText('This invite is no longer open.')).toBeOnTheScreen();
    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });

  it('withdraws a sent request', async () => {
    const server = createPeopleServer();
    server.on('GET /connections/requests', ({ params }) => ({
      items: params.direction === 'outgoing' ? [buildConnection('outgoing')] : [],
    }));
    server.on('DELETE /connections/connection-1', () => '');
    await renderApp({ server, route });

    await selectOption('Sent');
    await pressButton('Withdraw: Marcus Bell');

    expect(await screen.findByText('Request withdrawn.')).toBeOnTheScreen();
  });
});
