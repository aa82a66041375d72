import { act, screen, userEvent } from '@testing-library/react-native';

import { FakeServer } from '../../../test/fakeServer';
import { renderApp } from '../../../test/render';
import { createProblem } from '../../../test/responses';
import { connectivityChanged } from '../../store/connectivitySlice';

const TICKET_ROUTE = 'POST /support/tickets';

function renderTicketForm() {
  const server = new FakeServer();
  server.on(TICKET_ROUTE, () => ({ reference: '4FA2C91B' }));
  return renderApp({ server, route: { name: 'SupportTicketCreate' } });
}

function pressSend() {
  return userEvent.press(screen.getByRole('button', { name: 'Send message' }));
}

async function submitTicket() {
  await userEvent.paste(screen.getByLabelText('Subject'), 'Missing K-1');
  await userEvent.paste(screen.getByLabelText('Message'), 'It is not in the checklist.');
  await pressSend();
}

it('confirms a saved ticket with its reference', async () => {
  await renderTicketForm();

  await submitTicket();

  expect(await screen.findByText(/Your reference is 4FA2C91B/)).toBeOnTheScreen();
});

it('requires a subject and a message', async () => {
  const { server } = await renderTicketForm();

  await pressSend();

  expect(await screen.findByText('Enter a subject.')).toBeOnTheScreen();
  expect(screen.getByText('Tell us how we can help.')).toBeOnTheScreen();
  expect(server.getRequests(TICKET_ROUTE)).toEqual([]);
});

it('repeats the same text and id after a failure', async () => {
  const { server } = await renderTicketForm();
  server.on(TICKET_ROUTE, () => createProblem(503, 'unavailable'));
  await submitTicket();
  await screen.findByText(/unavailable right now/);

  await pressSend();

  const [first, second] = server.getRequests(TICKET_ROUTE);
  expect(first?.body).toMatchObject({ id: expect.any(String), subject: 'Missing K-1' });
  expect(second?.body).toEqual(first?.body);
});

it('disables sending offline and says why', async () => {
  const { store } = await renderTicketForm();

  await act(async () => store.dispatch(connectivityChanged(false)));

  expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
  expect(screen.getByText(/Connect to the internet/)).toBeOnTheScreen();
});
