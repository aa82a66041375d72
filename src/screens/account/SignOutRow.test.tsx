import { act, screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../../test/render';
import { messageQueued } from '../../store/chat/outboxSlice';

function pressSignOut() {
  return userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
}

it('returns to Welcome after a confirmation', async () => {
  await renderApp({ route: { name: 'Account' } });

  await pressSignOut();
  await pressSignOut();

  expect(await screen.findByText('Plan your money, together.')).toBeOnTheScreen();
});

it('warns about unsent messages', async () => {
  const { store } = await renderApp({ route: { name: 'Account' } });
  await act(async () => store.dispatch(messageQueued('conversation-1', { text: 'Hello' })));

  await pressSignOut();

  expect(screen.getByText(/You have 1 unsent message\./)).toBeOnTheScreen();
});
