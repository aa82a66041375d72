import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render';
import { messageQueued } from '../../store/chat/outboxSlice';

it('returns to Welcome after a confirmation', async () => {
  await renderApp({ route: { name: 'Account' } });

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await screen.findByText('Plan your money, together.')).toBeOnTheScreen();
});

it('warns about unsent messages', async () => {
  const { store } = await renderApp({ route: { name: 'Account' } });
  await act(async () => store.dispatch(messageQueued('conversation-1', { text: 'Hello' })));

  await pressButton('Sign out');

  expect(screen.getByText(/You have 1 unsent message\./)).toBeOnTheScreen();
});
