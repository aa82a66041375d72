import { screen, userEvent } from '@testing-library/react-native';

import { buildUserSummary } from '../../../test/builders';
import { pressButton } from '../../../test/interactions';
import { buildGroup, buildGroupInvite, createPeopleServer } from '../../../test/peopleBuilders';
import { renderApp } from '../../../test/render';
import { createDeferredResponse } from '../../../test/responses';
import type { Group } from '../../services/generated/schema';

const CONTROL_NAMES = [
  'Join',
  'Accept',
  'Open chat',
  'Invite',
  'Remove Priya Nair',
  'Revoke: Dana Kim',
  'Edit group',
  'Delete group',
  'Leave group',
];

async function renderGroupInfo(overrides: Partial<Group>) {
  const server = createPeopleServer();
  const user = buildUserSummary({ id: 'user-priya', displayName: 'Priya Nair', handle: 'priya' });
  server.on('GET /groups/group-1', () => buildGroup(overrides));
  server.on('GET /groups/group-1/invites', () => ({ items: [buildGroupInvite()] }));
  server.on('GET /groups/group-1/members', () => ({
    items: [{ user, role: 'member', joinedAt: '2026-01-05T09:00:00Z' }],
  }));
  server.on('GET /groups/group-1/invite-candidates', () => ({
    items: [
      { user: buildUserSummary(), membership: 'none' },
      { user, membership: 'member' },
    ],
  }));
  await renderApp({ server, route: { name: 'GroupInfo', params: { groupId: 'group-1' } } });
  await screen.findByText(/^@priya|^Only members/);
  return server;
}

describe('GroupInfoScreen', () => {
  it('shows a listed group before its own request is answered', async () => {
    const server = createPeopleServer();
    server.on('GET /groups', () => ({
      items: [buildGroup({ name: 'Harbor Club', membership: 'owner' })],
    }));
    server.on('GET /groups/group-1', () => createDeferredResponse().promise);
    await renderApp({ server, route: { name: 'Home', params: { screen: 'People' } } });
    await userEvent.press(screen.getByText('Groups'));

    await userEvent.press(await screen.findByText('Harbor Club'));

    expect(screen.getByRole('button', { name: 'Edit group' })).toBeOnTheScreen();
  });

  it.each<[Group['membership'], string[]]>([
    [
      'owner',
      [
        'Open chat',
        'Invite',
        'Remove Priya Nair',
        'Revoke: Dana Kim',
        'Edit group',
        'Delete group',
      ],
    ],
    ['member', ['Open chat', 'Leave group']],
    ['invited', ['Accept']],
    ['none', ['Join']],
    ['removed', []],
  ])('enables the controls of the membership %s', async (membership, expectedNames) => {
    await renderGroupInfo({ membership });

    const enabledNames = CONTROL_NAMES.filter((name) =>
      screen.queryByRole('button', { name, disabled: false }),
    );

    expect(enabledNames).toEqual(expectedNames);
  });

  it('says why a full group cannot be joined', async () => {
    await renderGroupInfo({ membership: 'none', memberCount: 250 });

    expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
    expect(screen.getByText('This group is full at 250 members.')).toBeOnTheScreen();
  });

  it('returns to the tabs after leaving', async () => {
    const server = await renderGroupInfo({ membership: 'member' });
    server.on('POST /groups/group-1/leave', () => '');

    await pressButton('Leave group');
    await pressButton('Leave');

    expect(await screen.findByText('You left Multifamily Club.')).toBeOnTheScreen();
    expect(screen.queryByText('Group info')).not.toBeOnTheScreen();
  });

  it('stays on the screen when deleting fails', async () => {
    const server = await renderGroupInfo({ membership: 'owner' });
    server.isReachable = false;

    await pressButton('Delete group');
    await pressButton('Delete');

    expect(await screen.findAllByText(/couldn’t reach Covestly/)).not.toEqual([]);
    expect(screen.getByText('Group info')).toBeOnTheScreen();
  });

  it('offers to invite only those who are not members', async () => {
    await renderGroupInfo({ membership: 'owner' });

    await pressButton('Invite');

    expect(await screen.findByRole('button', { name: 'Invite: Marcus Bell' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Invite: Priya Nair' })).not.toBeOnTheScreen();
  });
});
