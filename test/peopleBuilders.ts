import type {
  Connection,
  Group,
  GroupInvite,
  Member,
  MemberProfile,
} from '../src/services/generated/schema';
import { buildUserSummary } from './builders';
import { FakeServer } from './fakeServer';

const CREATED_AT = '2026-01-05T09:00:00Z';

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    user: buildUserSummary(),
    interests: [],
    connectionState: 'none',
    mutualConnectionCount: 0,
    ...overrides,
  };
}

export function buildMemberProfile(member: Partial<Member> = {}): MemberProfile {
  return { member: buildMember(member), aboutMe: '', mutualConnections: [], createdAt: CREATED_AT };
}

/** Builds `connection-1` with Marcus Bell, as the default member sees it in `connectionState`. */
export function buildConnection(
  connectionState: 'incoming' | 'outgoing' | 'connected',
): Connection {
  const isOutgoing = connectionState === 'outgoing';
  return {
    id: 'connection-1',
    requesterId: isOutgoing ? 'user-alex' : 'user-marcus',
    addresseeId: isOutgoing ? 'user-marcus' : 'user-alex',
    status: connectionState === 'connected' ? 'accepted' : 'pending',
    peer: buildMember({ connectionState, connectionId: 'connection-1' }),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
}

export function buildGroup(overrides: Partial<Group> = {}): Group {
  const { membership = 'member' } = overrides;
  return {
    id: 'group-1',
    name: 'Multifamily Club',
    description: '',
    visibility: 'public',
    ownerId: membership === 'owner' ? 'user-alex' : 'user-marcus',
    memberCount: 2,
    maxMemberCount: 250,
    membership,
    conversationId: ['member', 'owner'].includes(membership) ? 'conversation-1' : undefined,
    inviteId: membership === 'invited' ? 'invite-1' : undefined,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildGroupInvite(overrides: Partial<GroupInvite> = {}): GroupInvite {
  return {
    id: 'invite-1',
    group: buildGroup({ membership: 'invited' }),
    inviter: buildUserSummary(),
    invitee: buildUserSummary({ id: 'user-dana', displayName: 'Dana Kim', handle: 'dana_k' }),
    status: 'pending',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Returns a server on which every list of people and groups is empty. */
export function createPeopleServer(): FakeServer {
  const server = new FakeServer();
  for (const path of [
    '/blocks',
    '/connections',
    '/connections/requests',
    '/group-invites',
    '/groups',
    '/groups/group-1/invites',
    '/groups/group-1/members',
    '/groups/public',
    '/users',
    '/users/suggestions',
  ]) {
    server.on(`GET ${path}`, () => ({ items: [] }));
  }
  return server;
}
