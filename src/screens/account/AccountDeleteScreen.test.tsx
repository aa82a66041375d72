import { screen, userEvent } from '@testing-library/react-native';

import { FakeServer } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/render';
import { createProblem } from '../../../test/responses';
import { selectCurrentUser } from '../../store/sessionSlice';
import { describeDeletion } from './deletionText';

const PREVIEW_ROUTE = 'GET /users/me/deletion-preview';
const DELETE_ROUTE = 'DELETE /users/me';

function buildOwnedGroups(...names: string[]) {
  return names.map((name) => ({ id: name, name, memberCount: 12 }));
}

function renderDeleteScreen() {
  const server = new FakeServer();
  server.on(PREVIEW_ROUTE, () => ({ ownedGroups: buildOwnedGroups('Multifamily Club') }));
  server.on(DELETE_ROUTE, () => ({}));
  return renderApp({ server, route: { name: 'AccountDelete' } });
}

async function submitPassword() {
  await userEvent.paste(screen.getByLabelText('Confirm with your password'), 'my password');
  await pressButton('Delete my account');
}

it('names the groups that are owned at the time of the confirmation', async () => {
  const { server } = await renderDeleteScreen();
  server.on(PREVIEW_ROUTE, () => ({ ownedGroups: buildOwnedGroups('Multifamily Club', 'Coins') }));

  await submitPassword();

  expect(await screen.findByText(/^“Multifamily Club”, “Coins” will be deleted/)).toBeOnTheScreen();
});

it('counts the groups that do not fit the confirmation', () => {
  expect(describeDeletion(buildOwnedGroups(...'ABCDEFG'))).toMatch(
    /“E” and 2\u00A0more groups will/,
  );
});

it('deletes nothing when the confirmation is canceled', async () => {
  const { server } = await renderDeleteScreen();
  await submitPassword();

  await pressButton('Cancel');

  expect(server.getRequests(DELETE_ROUTE)).toEqual([]);
});

it('offers no confirmation while the owned groups are unknown', async () => {
  const { server } = await renderDeleteScreen();
  server.isReachable = false;

  await submitPassword();

  expect(await screen.findByText(/We couldn’t reach Covestly/)).toBeOnTheScreen();
  expect(screen.queryByText('Delete your account?')).toBeNull();
});

it('returns to Welcome after the deletion', async () => {
  await renderDeleteScreen();
  await submitPassword();

  await pressButton('Delete forever');

  expect(await screen.findByText('Plan your money, together.')).toBeOnTheScreen();
  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
});

it('keeps the session after an incorrect password', async () => {
  const { server, store } = await renderDeleteScreen();
  server.on(DELETE_ROUTE, () => createProblem(400, 'incorrect_password'));
  await submitPassword();

  await pressButton('Delete forever');

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  expect(selectCurrentUser(store.getState())).not.toBeNull();
});
