import { screen, userEvent } from '@testing-library/react-native';

import { FakeServer } from '../../../test/fakeServer';
import { pressButton, reportOffline } from '../../../test/interactions';
import { buildPlan, buildPlanWithoutResult, buildProjectedPlan } from '../../../test/planBuilders';
import { advanceTime, renderApp } from '../../../test/render';
import { createProblem } from '../../../test/responses';
import type { Plan } from '../../services/generated/schema';

function renderPlans(...plans: Plan[]) {
  const server = new FakeServer();
  server.on('GET /plans', () => ({ items: plans }));
  return renderApp({ server, route: { name: 'Home', params: { screen: 'Plans' } } });
}

describe('PlansScreen', () => {
  it('leads from the empty state to the form', async () => {
    await renderPlans();

    await pressButton('Create your first plan');

    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });

  it('shows the progress, goal and chance of a plan', async () => {
    await renderPlans(buildProjectedPlan());

    expect(await screen.findByText('1 of 2 steps done')).toBeOnTheScreen();
    expect(screen.getByText('Goal $275,000')).toBeOnTheScreen();
    expect(screen.getByText('83% chance')).toBeOnTheScreen();
  });

  it('takes the next step from the newest plan that has an open one', async () => {
    const doneSteps = [{ order: 1, title: 'Open a 529', detail: 'It is tax free.', isDone: true }];

    await renderPlans(buildPlan({ id: 'plan-2', steps: doneSteps }), buildPlan());

    expect(await screen.findByRole('checkbox', { name: /Raise your 401/ })).not.toBeChecked();
  });

  it('undoes the completion of the next step', async () => {
    const { server } = await renderPlans(buildPlan());
    server.on('PATCH /plans/plan-1/steps/2', () => buildPlan());

    await userEvent.press(await screen.findByRole('checkbox'));
    await pressButton('Undo');

    const requests = server.getRequests('PATCH /plans/plan-1/steps/2');
    expect(requests.map(({ body }) => body.isDone)).toEqual([true, false]);
  });

  it('reports the daily limit when it refuses a retry', async () => {
    const { server } = await renderPlans(buildPlanWithoutResult({ status: 'failed' }));
    server.on('POST /plans/plan-1/retry', () => createProblem(429, 'daily_limit_reached'));

    await pressButton('Retry: Retire at 60');

    expect(await screen.findByText(/Daily limit reached/)).toBeOnTheScreen();
  });

  it('does not poll while no plan is pending', async () => {
    const { server } = await renderPlans(buildPlan());
    const requestCount = server.getRequests('GET /plans').length;

    await advanceTime(9000);

    expect(server.getRequests('GET /plans')).toHaveLength(requestCount);
  });

  it('disables New plan while offline', async () => {
    const { store } = await renderPlans(buildPlan());

    await reportOffline(store);

    expect(screen.getByRole('button', { name: 'New plan' })).toBeDisabled();
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });

  it('opens a listed plan while the server is unreachable', async () => {
    const { server } = await renderPlans(buildPlan());
    server.isReachable = false;

    await pressButton(/Retire at 60/);

    expect(await screen.findByText('Steady saving matters most.')).toBeOnTheScreen();
  });
});
