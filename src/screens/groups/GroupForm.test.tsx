import { screen, userEvent } from '@testing-library/react-native';

import { pressButton, selectOption } from '../../../test/interactions';
import { buildGroup, createPeopleServer } from '../../../test/peopleBuilders';
import { renderApp } from '../../../test/render';
import { createProblem } from '../../../test/responses';

async function submitNewGroup(name: string) {
  await userEvent.paste(screen.getByLabelText('Group name'), name);
  await pressButton('Create group');
}

describe('GroupForm', () => {
  it('creates a private group by default and opens it', async () => {
    const server = createPeopleServer();
    server.on('POST /groups', () => buildGroup({ membership: 'owner' }));
    server.on('GET /groups/group-1', () => buildGroup({ membership: 'owner' }));
    await renderApp({ server, route: { name: 'GroupCreate' } });

    await submitNewGroup('Multifamily Club');

    expect(await screen.findByRole('button', { name: 'Invite' })).toBeOnTheScreen();
    expect(server.getRequests('POST /groups')[0]?.body).toMatchObject({ visibility: 'private' });
  });

  it('refuses a name of two characters without a request', async () => {
    const { server } = await renderApp({ route: { name: 'GroupCreate' } });

    await submitNewGroup('ab');

    expect(await screen.findByText(/at least 3 characters/)).toBeOnTheScreen();
    expect(server.getRequests('POST /groups')).toEqual([]);
  });

  it('retries a failed creation with the same id', async () => {
    const server = createPeopleServer();
    server.on('POST /groups', () => createProblem(503, 'unavailable'));
    await renderApp({ server, route: { name: 'GroupCreate' } });
    await submitNewGroup('Multifamily Club');
    await screen.findByText(/unavailable right now/);

    await pressButton('Create group');

    const [firstId, secondId] = server.getRequests('POST /groups').map(({ body }) => body.id);
    expect(firstId).toEqual(expect.any(String));
    expect(secondId).toBe(firstId);
  });

  it('applies a visibility that was changed after a lost response', async () => {
    const server = createPeopleServer();
    server.on('POST /groups', () => createProblem(504, 'unavailable'));
    await renderApp({ server, route: { name: 'GroupCreate' } });
    await selectOption('Public');
    await submitNewGroup('Multifamily Club');
    const groupId = String(server.getRequests('POST /groups')[0]?.body.id);
    server.on('POST /groups', () => buildGroup({ id: groupId, visibility: 'public' }));
    await selectOption('Private');

    await pressButton('Create group');

    expect(server.getRequests(`PATCH /groups/${groupId}`)).toMatchObject([
      { body: { visibility: 'private' } },
    ]);
  });

  it('explains why a private group cannot become public', async () => {
    const server = createPeopleServer();
    server.on('GET /groups/group-1', () =>
      buildGroup({ membership: 'owner', visibility: 'private' }),
    );
    server.on('PATCH /groups/group-1', () => createProblem(409, 'group_history_private'));
    await renderApp({ server, route: { name: 'GroupEdit', params: { groupId: 'group-1' } } });

    await selectOption('Public');
    await pressButton('Save group');

    expect(await screen.findByText(/can’t become public/)).toBeOnTheScreen();
  });
});
