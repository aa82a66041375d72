import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { FakeServer } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import {
  buildPlan,
  buildPlanWithoutResult,
  buildProjectedPlan,
  buildProjection,
} from '../../../test/planBuilders';
import { advanceTime, renderApp } from '../../../test/render';
import { createDeferredResponse, createProblem, FakeResponse } from '../../../test/responses';
import type { Plan } from '../../services/generated/schema';

const SUMMARY = 'Steady saving matters most.';

function renderPlan(plan?: Plan) {
  const server = new FakeServer();
  if (plan) server.on('GET /plans/plan-1', () => plan);
  return renderApp({ server, route: { name: 'PlanDetail', params: { planId: 'plan-1' } } });
}

async function adjustControl(name: string, actionName: 'increment' | 'decrement') {
  const control = await screen.findByRole('adjustable', { name });
  fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(500);
}

describe('PlanDetailScreen', () => {
  it.each([
    ['without', buildPlan()],
    ['with', buildProjectedPlan()],
  ])('shows the advice notice on a plan %s a projection', async (_name, plan) => {
    await renderPlan(plan);

    expect(await screen.findByText(/Not financial advice/)).toBeOnTheScreen();
  });

  it('shows the result of a pending plan without a socket event', async () => {
    const { server } = await renderPlan(buildPlanWithoutResult());
    await screen.findByText('Writing your plan…');
    server.on('GET /plans/plan-1', () => buildPlan());

    await advanceTime(5000);

    expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
  });

  it('turns pending as soon as Retry is accepted', async () => {
    const { server } = await renderPlan(buildPlanWithoutResult({ status: 'failed' }));
    server.on('POST /plans/plan-1/retry', () => buildPlanWithoutResult());
    server.on('GET /plans/plan-1', () => createDeferredResponse().promise);

    await pressButton('Retry');

    expect(await screen.findByText('Writing your plan…')).toBeOnTheScreen();
  });

  it('keeps the previous result after a failed regeneration', async () => {
    await renderPlan(buildPlan({ status: 'failed', failureReason: 'timed_out' }));

    expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
  });

  it('regenerates only after a confirmation', async () => {
    const { server } = await renderPlan(buildPlan());
    server.on('POST /plans/plan-1/regenerate', () => buildPlan({ status: 'pending' }));

    await pressButton('More actions');
    await pressButton('Regenerate');
    expect(server.getRequests('POST /plans/plan-1/regenerate')).toHaveLength(0);
    await pressButton('Regenerate');

    expect(server.getRequests('POST /plans/plan-1/regenerate')).toHaveLength(1);
  });

  it('starts a new plan from a copy of the request', async () => {
    const plan = buildProjectedPlan();
    const { server } = await renderPlan(plan);

    await pressButton('More actions');
    await pressButton('Edit a copy');
    await pressButton('Increase time horizon');
    await pressButton('Create plan');
    await pressButton('Agree and continue');

    const request = server.getRequests('POST /plans')[0]?.body;
    expect(request).toMatchObject({ goals: plan.goals, horizonYears: plan.horizonYears + 1 });
    expect(Number(request?.targetAmount)).toBe(Number(plan.targetAmount));
  });

  it('leaves the screen after a deletion', async () => {
    const { server } = await renderPlan(buildPlan());
    server.on('DELETE /plans/plan-1', () => new FakeResponse(204, ''));

    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(await screen.findByText('Plan deleted.')).toBeOnTheScreen();
    expect(screen.queryByText(SUMMARY)).not.toBeOnTheScreen();
  });

  it('checks a step before the server answers', async () => {
    const { server } = await renderPlan(buildPlan());
    server.on('PATCH /plans/plan-1/steps/2', () => createDeferredResponse().promise);

    await userEvent.press(await screen.findByRole('checkbox', { name: /Raise your 401/ }));

    expect(await screen.findByText('2 of 2 done')).toBeOnTheScreen();
  });

  it('unchecks a step that could not be saved, and says why', async () => {
    const { server } = await renderPlan(buildPlan());
    server.isReachable = false;

    await userEvent.press(await screen.findByRole('checkbox', { name: /Raise your 401/ }));

    expect(await screen.findByText(/couldn’t reach Covestly/)).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  });

  it('explains a plan that does not exist', async () => {
    await renderPlan();

    expect(await screen.findByText('This plan isn’t available')).toBeOnTheScreen();
  });
});

describe('PlanProjection', () => {
  it('rounds the contribution for an 80% chance up', async () => {
    await renderPlan(buildProjectedPlan());

    expect(await screen.findByText(/^\$2,335 a month gives an 80% chance/)).toBeOnTheScreen();
  });

  it('reads out the selected year of the chart', async () => {
    await renderPlan(buildProjectedPlan());

    await adjustControl('Projected savings by year', 'decrement');

    expect(screen.getByLabelText('Projected savings by year')).toHaveAccessibilityValue({
      text: '2027: typically $278K, from $241K in weak markets to $320K in strong markets',
    });
  });

  it('shows the chance for another monthly amount', async () => {
    const { server } = await renderPlan(buildProjectedPlan());
    server.on('POST /projections', () => buildProjection({ successProbability: 0.9 }));

    await adjustControl('What if I save each month', 'increment');

    expect(await screen.findByText('90% chance of goal')).toBeOnTheScreen();
    expect(server.getRequests('POST /projections')[0]?.body.monthlyContribution).toBe('2550');
  });

  it('names the amount that the chart shows when another one fails', async () => {
    const { server } = await renderPlan(buildProjectedPlan());
    server.on('POST /projections', () => createProblem(500, 'internal_error'));

    await adjustControl('What if I save each month', 'increment');

    expect(await screen.findByText(/The chart shows \$2,500 a month/)).toBeOnTheScreen();
  });
});
