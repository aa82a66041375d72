import { act, screen } from '@testing-library/react-native';

import { FakeServer } from '../../../test/fakeServer';
import { enterText, pressButton, reportOffline, selectOption } from '../../../test/interactions';
import { buildPlanWithoutResult } from '../../../test/planBuilders';
import { renderApp } from '../../../test/render';
import { createProblem } from '../../../test/responses';
import { aiConsentGranted } from '../../store/aiConsentSlice';

const SCENARIO = 'I own a duplex and rent a unit';

/** Leaves the goal typed but not confirmed, as a member who goes straight to the button does. */
async function renderCompletedForm({ hasConsent = true } = {}) {
  const server = new FakeServer();
  server.on('POST /plans', ({ body }) => {
    const plan = buildPlanWithoutResult({ id: String(body.id) });
    server.on(`GET /plans/${plan.id}`, () => plan);
    return plan;
  });
  const params = { title: 'Keep the duplex', scenario: SCENARIO };
  const { store } = await renderApp({ server, route: { name: 'PlanCreate', params } });
  if (hasConsent) await act(async () => store.dispatch(aiConsentGranted()));
  await pressButton('Add a goal');
  await enterText('Add a goal', ' Retire early ');
  return {
    server,
    store,
    getBodies: () => server.getRequests('POST /plans').map(({ body }) => body),
  };
}

describe('PlanCreateScreen', () => {
  it('sends a plan without amounts and without a currency', async () => {
    const { getBodies } = await renderCompletedForm();

    await pressButton('Create plan');

    expect(getBodies()).toEqual([
      {
        id: expect.any(String),
        title: 'Keep the duplex',
        scenario: SCENARIO,
        goals: ['Retire early'],
        horizonYears: 10,
        risk: 'medium',
      },
    ]);
  });

  it('cannot be submitted offline', async () => {
    const { store } = await renderCompletedForm();

    await reportOffline(store);

    expect(screen.getByRole('button', { name: 'Create plan' })).toBeDisabled();
  });

  it('opens the pending plan without asking about unsaved changes', async () => {
    await renderCompletedForm();

    await pressButton('Create plan');

    expect(await screen.findByRole('heading', { name: 'Writing your plan…' })).toBeOnTheScreen();
  });

  it('sends amounts as decimal strings in the chosen currency', async () => {
    const { getBodies } = await renderCompletedForm();
    await pressButton(/^Currency/);
    await enterText('Search currency or country', 'kuwait');
    await selectOption(/KWD/);
    await enterText('Saved so far', '240,000.125');

    await pressButton('Create plan');

    expect(getBodies()[0]).toMatchObject({ currency: 'KWD', initialBalance: '240000.125' });
  });

  it.each([
    ['Describe your asset or situation', 'I own a duplex', /at least 20 characters/],
    ['Add a goal', '', /Add at least one goal/],
    ['Add a goal', 'x'.repeat(121), /at most 120 characters/],
    ['Each month', '7,50', /for decimals/],
    ['Goal amount', '0', /above zero/],
  ])('shows an inline error and sends nothing for an invalid “%s”', async (label, text, error) => {
    const { getBodies } = await renderCompletedForm();
    await enterText(label, text);

    await pressButton('Create plan');

    expect(await screen.findByText(error)).toBeOnTheScreen();
    expect(getBodies()).toEqual([]);
  });

  it('sends nothing when the member declines the consent sheet', async () => {
    const { getBodies } = await renderCompletedForm({ hasConsent: false });

    await pressButton('Create plan');
    await pressButton('Not now');

    expect(getBodies()).toEqual([]);
  });

  it('asks for consent only once', async () => {
    const { server, getBodies } = await renderCompletedForm({ hasConsent: false });
    server.on('POST /plans', () => createProblem(503, 'unavailable'));

    await pressButton('Create plan');
    await pressButton('Agree and continue');
    await pressButton('Create plan');

    expect(getBodies()).toHaveLength(2);
  });

  it('repeats a failed request with the same id', async () => {
    const { server, getBodies } = await renderCompletedForm();
    server.on('POST /plans', () => createProblem(503, 'unavailable'));

    await pressButton('Create plan');
    await pressButton('Create plan');

    const [firstBody, secondBody] = getBodies();
    expect(secondBody?.id).toBe(firstBody?.id);
  });

  it('asks before leaving the edited form, and keeps its text', async () => {
    await renderCompletedForm();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Add a goal')).toHaveDisplayValue(/Retire early/);
  });
});

describe('an edit after a lost response', () => {
  async function submitEditedForm({ isFirstAttemptStored }: { isFirstAttemptStored: boolean }) {
    const { server, getBodies } = await renderCompletedForm();
    server.on('POST /plans', () => createProblem(504, 'unavailable'));
    await pressButton('Create plan');
    const firstId = String(getBodies()[0]?.id);
    if (isFirstAttemptStored) server.on(`GET /plans/${firstId}`, () => buildPlanWithoutResult());
    await enterText('Title', 'Sell the duplex');
    await pressButton('Create plan');
    return { firstId, getBodies };
  }

  it('is sent under the same id if the server stored nothing', async () => {
    const { firstId, getBodies } = await submitEditedForm({ isFirstAttemptStored: false });

    expect(getBodies()[1]).toMatchObject({ id: firstId, title: 'Sell the duplex' });
  });

  it('stays in the form if the member declines a second plan', async () => {
    const { getBodies } = await submitEditedForm({ isFirstAttemptStored: true });

    await pressButton('Not now');

    expect(getBodies()).toHaveLength(1);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sell the duplex');
  });

  it('is sent under a new id if the member confirms a second plan', async () => {
    const { firstId, getBodies } = await submitEditedForm({ isFirstAttemptStored: true });

    await pressButton('Create second plan');

    expect(getBodies()[1]?.title).toBe('Sell the duplex');
    expect(getBodies()[1]?.id).not.toBe(firstId);
  });
});
