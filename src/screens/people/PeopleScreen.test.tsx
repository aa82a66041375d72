import { screen, userEvent } from '@testing-library/react-native';

import type { FakeServer } from '../../../test/fakeServer';
import { pressButton, reportOffline, selectOption } from '../../../test/interactions';
import {
  buildConnection,
  buildGroup,
  buildMember,
  createPeopleServer,
} from '../../../test/peopleBuilders';
import { advanceTime, renderApp } from '../../../test/render';
import { createProblem } from '../../../test/responses';

function renderPeople(server: FakeServer) {
  return renderApp({ server, route: { name: 'Home', params: { screen: 'People' } } });
}

async function searchFor(text: string) {
  await userEvent.type(screen.getByRole('searchbox', { name: 'Search people and groups' }), text);
  await advanceTime(250);
}

describe('PeopleScreen', () => {
  it('guides a new member and suggests someone to connect with', async () => {
    const server = createPeopleServer();
    server.on('GET /users/suggestions', () => ({
      items: [buildMember({ mutualConnectionCount: 3 })],
    }));

    await renderPeople(server);

    expect(await screen.findByText('No connections yet')).toBeOnTheScreen();
    expect(screen.getByText('3 mutual connections')).toBeOnTheScreen();
  });

  it('says when the list was last updated while offline', async () => {
    const { store } = await renderPeople(createPeopleServer());

    await reportOffline(store);

    expect(screen.getByText(/You’re offline. Last updated/)).toBeOnTheScreen();
  });

  it('moves an accepted request into the connections', async () => {
    const server = createPeopleServer();
    const isAccepted = () => server.getRequests('POST /connections/connection-1/accept').length > 0;
    server.on('POST /connections/connection-1/accept', () => buildConnection('connected'));
    server.on('GET /connections/requests', ({ params }) => ({
      items: params.direction === 'incoming' && !isAccepted() ? [buildConnection('incoming')] : [],
    }));
    server.on('GET /connections', () => ({
      items: isAccepted() ? [buildConnection('connected')] : [],
    }));
    await renderPeople(server);

    await pressButton('Accept: Marcus Bell');

    expect(await screen.findByRole('button', { name: 'Message Marcus Bell' })).toBeOnTheScreen();
    expect(screen.queryByText('Requests')).not.toBeOnTheScreen();
  });

  it('counts requests and group invites in the badge', async () => {
    const server = createPeopleServer();
    server.on('GET /invitations/counts', () => ({
      connectionRequestCount: 2,
      groupInviteCount: 1,
    }));

    await renderPeople(server);

    expect(await screen.findByRole('button', { name: 'Invitations, 3 new' })).toBeOnTheScreen();
  });

  it('sends one search for a typed word', async () => {
    const server = createPeopleServer();
    await renderPeople(server);

    await searchFor('marcus');

    expect(server.getRequests('GET /users').map(({ params }) => params.query)).toEqual(['marcus']);
  });

  it('finds people and public groups with one search', async () => {
    const server = createPeopleServer();
    server.on('GET /users', () => ({ items: [buildMember()] }));
    server.on('GET /groups/public', () => ({ items: [buildGroup({ membership: 'none' })] }));
    await renderPeople(server);

    await searchFor('m');

    expect(await screen.findByRole('button', { name: 'Connect: Marcus Bell' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join: Multifamily Club' })).toBeOnTheScreen();
  });

  it('says that a search has no results', async () => {
    await renderPeople(createPeopleServer());

    await searchFor('zz');

    expect(await screen.findByText('No people or public groups match “zz”.')).toBeOnTheScreen();
  });

  it('explains a refused request without naming a block', async () => {
    const server = createPeopleServer();
    server.on('GET /users/suggestions', () => ({ items: [buildMember()] }));
    server.on('POST /connections', () => createProblem(403, 'member_unavailable'));
    await renderPeople(server);

    await pressButton('Connect: Marcus Bell');

    expect(await screen.findByText('This member can’t be reached right now.')).toBeOnTheScreen();
  });

  it('offers no Join for a group that removed the member', async () => {
    const server = createPeopleServer();
    server.on('GET /groups/public', () => ({ items: [buildGroup({ membership: 'removed' })] }));
    await renderPeople(server);

    await searchFor('m');

    expect(await screen.findByText('Invite only')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Join/ })).not.toBeOnTheScreen();
  });

  it('invites a member without groups to create one', async () => {
    await renderPeople(createPeopleServer());

    await selectOption('Groups');

    expect(await screen.findByText('No groups yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create a group' })).toBeOnTheScreen();
  });
});
