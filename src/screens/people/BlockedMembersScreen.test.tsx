import { screen } from '@testing-library/react-native';

import { buildUserSummary } from '../../../test/builders';
import { pressButton } from '../../../test/interactions';
import { createPeopleServer } from '../../../test/peopleBuilders';
import { renderApp } from '../../../test/render';

describe('BlockedMembersScreen', () => {
  it('drops a member from the list when they are unblocked', async () => {
    const server = createPeopleServer();
    const blocks = [{ user: buildUserSummary(), createdAt: '2026-01-05T09:00:00Z' }];
    server.on('GET /blocks', () => ({ items: blocks }));
    server.on('DELETE /blocks/user-marcus', () => {
      server.on('GET /blocks', () => ({ items: [] }));
      return '';
    });
    await renderApp({ server, route: { name: 'BlockedMembers' } });

    await pressButton('Unblock: Marcus Bell');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  });
});
