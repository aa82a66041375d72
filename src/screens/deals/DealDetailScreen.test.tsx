import { screen } from '@testing-library/react-native';

import { buildDeal, buildOwnDeal, createDealServer } from '../../../test/dealBuilders';
import { pressButton } from '../../../test/interactions';
import { buildGroup, buildMemberProfile } from '../../../test/peopleBuilders';
import { renderApp } from '../../../test/render';
import { createProblem } from '../../../test/responses';
import type { Deal, Member } from '../../services/generated/schema';

const CLOSED_AT = '2026-01-06T09:00:00Z';

function openDeal(deal: Deal, poster: Partial<Member> = {}) {
  const server = createDealServer([deal]);
  server.on(`GET /users/${deal.poster.id}`, () => buildMemberProfile(poster));
  return renderApp({ server, route: { name: 'DealDetail', params: { dealId: deal.id } } });
}

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

describe('for the audience', () => {
  it('shows the new count after marking interest', async () => {
    const { server } = await openDeal(buildDeal());
    const markedDeal = buildDeal({ isInterested: true, interestCount: 1 });
    server.on('PUT /deals/deal-1/interest', () => markedDeal);
    server.on('GET /deals/deal-1', () => markedDeal);

    await pressButton('I’m interested');

    expect(await screen.findByText(/1 interested/)).toBeOnTheScreen();
  });

  it('withdraws interest in a closed deal', async () => {
    const { server } = await openDeal(buildDeal({ isInterested: true, closedAt: CLOSED_AT }));
    server.on('DELETE /deals/deal-1/interest', () => buildDeal());

    await pressButton(/Withdraw interest/);

    expect(await screen.findByText('Interest withdrawn.')).toBeOnTheScreen();
  });

  it('takes no new interest in a closed deal', async () => {
    await openDeal(buildDeal({ closedAt: CLOSED_AT }));

    expect(screen.getByText('Closed')).toBeOnTheScreen();
    expect(queryButton('I’m interested')).toBeNull();
  });

  it('opens the chat of the deal’s group', async () => {
    const group = buildGroup();
    const server = createDealServer([buildDeal({ group })]);
    server.on('GET /groups/group-1', () => group);
    await renderApp({ server, route: { name: 'DealDetail', params: { dealId: 'deal-1' } } });

    await pressButton(/Discuss with the group/);

    expect(server.getRequests(`GET /conversations/${group.conversationId}`)).not.toEqual([]);
  });

  it('has none of the poster’s controls', async () => {
    await openDeal(buildDeal());

    expect(queryButton('Edit deal')).toBeNull();
    expect(queryButton(/Who’s interested/)).toBeNull();
  });

  it('offers Connect when the poster is no connection', async () => {
    await openDeal(buildDeal());

    expect(await screen.findByRole('button', { name: 'Connect' })).toBeEnabled();
  });

  it('offers Message when the poster is a connection', async () => {
    await openDeal(buildDeal(), { connectionState: 'connected', connectionId: 'connection-1' });

    expect(await screen.findByRole('button', { name: 'Message' })).toBeEnabled();
  });

  it('starts a plan with the deal in its scenario and in no amount', async () => {
    await openDeal(buildDeal({ minimumAmount: '25000.00', currency: 'USD' }));

    await pressButton('Make a plan');

    expect(await screen.findByLabelText('Describe your asset or situation')).toHaveDisplayValue(
      /Maple Court Apartments[^]*Minimum: \$25,000/,
    );
    expect(screen.getAllByDisplayValue(/25,?000/)).toHaveLength(1);
  });

  it('stops showing a cached deal once access has ended', async () => {
    const { server } = await openDeal(buildDeal());
    server.on('PUT /deals/deal-1/interest', () => createProblem(404, 'not_found'));
    server.on('GET /deals/deal-1', () => createProblem(404, 'not_found'));

    await pressButton('I’m interested');

    await screen.findByRole('button', { name: 'Go back' });
    expect(screen.queryByText('Maple Court Apartments')).toBeNull();
  });
});

describe('for the poster', () => {
  it('lists who is interested', async () => {
    const { server } = await openDeal(buildOwnDeal({ interestCount: 1 }));
    const items = [{ user: buildDeal().poster, createdAt: CLOSED_AT }];
    server.on('GET /deals/deal-1/interests', () => ({ items }));

    await pressButton(/Who’s interested/);

    expect(await screen.findByText('Marcus Bell')).toBeOnTheScreen();
  });

  it('deletes the deal only after a confirmation that names it', async () => {
    const { server } = await openDeal(buildOwnDeal());
    await pressButton('More actions');
    await pressButton(/Delete deal/);
    await screen.findByText('Delete “Maple Court Apartments”?');
    expect(server.getRequests('DELETE /deals/deal-1')).toHaveLength(0);

    await pressButton('Delete');

    expect(server.getRequests('DELETE /deals/deal-1')).toHaveLength(1);
  });
});
