import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { CONVERSATION_ID } from '../../test/chatBuilders';
import { FakeConversation } from '../../test/fakeConversation';
import { FakeServer } from '../../test/fakeServer';
import { advanceTime, renderWithProviders } from '../../test/render';
import { renderChat } from '../../test/renderChat';
import { buildEstimate, buildValuation } from '../../test/valuationBuilders';
import { ValuationsScreen } from '../screens/valuations/ValuationsScreen';

const TIME_UNTIL_MIDNIGHT_MS = 5000;
const MIDNIGHT = new Date(2027, 0, 12).getTime();

function createChatServer() {
  const server = new FakeServer();
  new FakeConversation(server).addMessage();
  return server;
}

beforeEach(() => jest.setSystemTime(MIDNIGHT - TIME_UNTIL_MIDNIGHT_MS));

it('replaces the time of a chat with Yesterday at midnight', async () => {
  await renderChat(createChatServer());

  await advanceTime(TIME_UNTIL_MIDNIGHT_MS);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

it('renames the day separator of an open conversation at midnight', async () => {
  await renderChat(createChatServer(), CONVERSATION_ID);

  await advanceTime(TIME_UNTIL_MIDNIGHT_MS);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

it('renames the day of a valuation when the app returns on the next day', async () => {
  const server = new FakeServer();
  const history = [buildEstimate({ estimatedAt: new Date().toISOString() })];
  server.on('GET /valuations', () => ({ items: [buildValuation({ history })] }));
  await renderWithProviders(<ValuationsScreen />, { server });

  jest.setSystemTime(MIDNIGHT);
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');
  });

  expect(screen.getByText('Vehicle · Yesterday')).toBeOnTheScreen();
});
