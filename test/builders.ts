import type { CurrentUser, SignedImage, UserSummary } from '../src/services/generated/schema';

export function buildCurrentUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: 'user-alex',
    email: 'alex@example.com',
    displayName: 'Alex Rivera',
    handle: 'alex_r',
    aboutMe: '',
    interests: [],
    createdAt: '2026-01-05T09:00:00Z',
    ...overrides,
  };
}

export function buildUserSummary(overrides: Partial<UserSummary> = {}): UserSummary {
  return { id: 'user-marcus', displayName: 'Marcus Bell', handle: 'mbell', ...overrides };
}

export function buildSignedImage(key = 'photo-1'): SignedImage {
  return {
    key,
    url: `/files/${key}/content?signature=signed`,
    thumbnailUrl: `/files/${key}/thumbnail?signature=signed`,
    expiresAt: '2026-01-05T09:10:00Z',
  };
}
