import { screen, userEvent } from '@testing-library/react-native';

import { FakeServer } from '../../../test/fakeServer';
import { pressButton, reportOffline } from '../../../test/interactions';
import { renderApp } from '../../../test/render';
import { createProblem } from '../../../test/responses';

const TICKET_ROUTE = 'POST /support/tickets';

function renderTicketForm() {
  const server = new FakeServer();
  server.on(TICKET_ROUTE, () => ({ reference: '4FA2C91B' }));
  return renderApp({ server, route: { name: 'SupportTicketCreate' } });
}

async function submitTicket() {
  await userEvent.paste(screen.getByLabelText('Subject'), 'Missing K-1');
  await userEvent.paste(screen.getByLabelText('Message'), 'It is not in the checklist.');
  await pressButton('Send message');
}

it('confirms a saved ticket with its reference', async () => {
  await renderTicketForm();

  await submitTicket();

  expect(await screen.findByText(/Your reference is 4FA2C91B/)).toBeOnTheScreen();
});

it('requires a subject and a message', async () => {
  const { server } = await renderTicketForm();

  await pressButton('Send message');

  expect(await screen.findByText('Enter a subject.')).toBeOnTheScreen();
  expect(screen.getByText('Tell us how we can help.')).toBeOnTheScreen();
  expect(server.getRequests(TICKET_ROUTE)).toEqual([]);
});

it('repeats the same text and id after a failure', async () => {
  const { server } = await renderTicketForm();
  server.on(TICKET_ROUTE, () => createProblem(503, 'unavailable'));
  await submitTicket();
  await screen.findByText(/unavailable right now/);

  await pressButton('Send message');

  const [first, second] = server.getRequests(TICKET_ROUTE);
  expect(first?.body).toMatchObject({ id: expect.any(String), subject: 'Missing K-1' });
  expect(second?.body).toEqual(first?.body);
});

describe('an edit after a lost response', () => {
  async function submitEditedTicket({ storedBody }: { storedBody?: string }) {
    const { server } = await renderTicketForm();
    server.on(TICKET_ROUTE, () => createProblem(504, 'unavailable'));
    await submitTicket();
    server.on(TICKET_ROUTE, ({ body: request }) => ({
      ...request,
      body: storedBody ?? request.body,
      reference: '4FA2C91B',
    }));
    await userEvent.paste(screen.getByLabelText('Message'), 'It is for 2025.');
    await pressButton('Send message');
    return server;
  }

  it('becomes the only ticket if the server stored nothing', async () => {
    const server = await submitEditedTicket({});

    expect(await screen.findByText(/Your reference is 4FA2C91B/)).toBeOnTheScreen();
    expect(new Set(server.getRequests(TICKET_ROUTE).map(({ body }) => body.id)).size).toBe(1);
  });

  it('needs a confirmation if the server stored the earlier text', async () => {
    await submitEditedTicket({ storedBody: 'It is not in the checklist.' });

    expect(await screen.findByText('Send a second message?')).toBeOnTheScreen();
  });
});

it('disables sending offline and says why', async () => {
  const { store } = await renderTicketForm();

  await reportOffline(store);

  expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
  expect(screen.getByText(/once you’re online/)).toBeOnTheScreen();
});
