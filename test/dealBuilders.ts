import type { Deal } from '../src/services/generated/schema';
import { buildUserSummary } from './builders';
import { createPeopleServer } from './peopleBuilders';

/** Builds a deal that Marcus Bell shared with his connections. */
export function buildDeal(overrides: Partial<Deal> = {}): Deal {
  return {
    id: 'deal-1',
    poster: buildUserSummary(),
    title: 'Maple Court Apartments',
    sponsor: 'Northgate Partners',
    category: 'real_estate',
    summary: 'A 96-unit garden complex.',
    relation: 'investor',
    interestCount: 0,
    isInterested: false,
    canEdit: false,
    createdAt: '2026-01-05T09:00:00Z',
    ...overrides,
  };
}

/** Builds a deal of the default member. */
export function buildOwnDeal(overrides: Partial<Deal> = {}): Deal {
  const poster = buildUserSummary({ id: 'user-alex', displayName: 'Alex Rivera' });
  return buildDeal({ poster, canEdit: true, ...overrides });
}

/** Returns a server that lists and serves `deals`. */
export function createDealServer(deals: Deal[] = []) {
  const server = createPeopleServer();
  server.on('GET /deals', () => ({ items: deals }));
  for (const deal of deals) server.on(`GET /deals/${deal.id}`, () => deal);
  return server;
}
