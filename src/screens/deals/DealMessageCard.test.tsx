import { screen } from '@testing-library/react-native';

import { buildGroupConversation, CONVERSATION_ID } from '../../../test/chatBuilders';
import { buildDeal, createDealServer } from '../../../test/dealBuilders';
import { FakeConversation } from '../../../test/fakeConversation';
import { pressButton } from '../../../test/interactions';
import { buildGroup } from '../../../test/peopleBuilders';
import { renderChat } from '../../../test/renderChat';
import { createQuote } from '../chats/chatText';

const DEALS = [1, 2, 3].map((number) =>
  buildDeal({ id: `deal-${number}`, title: `Deal ${number}` }),
);

function createGroupChat(dealIds: string[]) {
  const server = createDealServer(DEALS);
  const conversation = new FakeConversation(server, { conversation: buildGroupConversation() });
  const cards = dealIds.map((dealId) => conversation.addMessage({ text: '', dealId }));
  return { server, conversation, cards };
}

describe('a deal in a group’s chat', () => {
  it('fetches no deal by itself that the group’s list holds', async () => {
    const { server } = createGroupChat(DEALS.map(({ id }) => id));

    await renderChat(server, CONVERSATION_ID);

    expect(await screen.findAllByText('View deal')).toHaveLength(3);
    expect(DEALS.flatMap(({ id }) => server.getRequests(`GET /deals/${id}`))).toEqual([]);
  });

  it('refetches all cards with one request after a change', async () => {
    const { server } = createGroupChat(DEALS.map(({ id }) => id));
    const { deliverFrame } = await renderChat(server, CONVERSATION_ID);
    await screen.findAllByText('View deal');
    const requestCount = server.getRequests('GET /deals').length;

    await deliverFrame({ type: 'resource.changed', data: { resource: 'deal', id: 'deal-1' } });

    expect(server.getRequests('GET /deals')).toHaveLength(requestCount + 1);
  });

  it('fetches a deal that is older than the list', async () => {
    const { server } = createGroupChat(['deal-0']);
    server.on('GET /deals/deal-0', () => buildDeal({ id: 'deal-0', title: 'Old deal' }));

    await renderChat(server, CONVERSATION_ID);

    expect(await screen.findByText('Old deal')).toBeOnTheScreen();
  });

  it('says when the deal is unavailable', async () => {
    await renderChat(createGroupChat(['deal-0']).server, CONVERSATION_ID);

    expect(await screen.findByText('This deal is no longer available.')).toBeOnTheScreen();
  });

  it('is quoted by its title', async () => {
    const { server, conversation, cards } = createGroupChat(['deal-1']);
    conversation.addMessage({ replyTo: cards.map(createQuote)[0] });

    await renderChat(server, CONVERSATION_ID);

    expect(await screen.findAllByText('Deal 1')).toHaveLength(2);
  });

  it('is shared from the composer with the group as its audience', async () => {
    const { server } = createGroupChat([]);
    server.on('GET /groups', () => ({ items: [buildGroup()] }));
    await renderChat(server, CONVERSATION_ID);

    await pressButton('Add a photo or deal');
    await pressButton(/Share a deal/);

    expect(await screen.findByLabelText('Share with: Multifamily Club')).toBeOnTheScreen();
  });
});
