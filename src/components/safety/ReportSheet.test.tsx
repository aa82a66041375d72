import { screen } from '@testing-library/react-native';

import { enterText, pressButton, selectOption } from '../../../test/interactions';
import { buildGroup, buildMemberProfile, createPeopleServer } from '../../../test/peopleBuilders';
import { buildPlan, buildPlanWithoutResult } from '../../../test/planBuilders';
import { renderApp } from '../../../test/render';
import { createProblem } from '../../../test/responses';
import { buildValuation } from '../../../test/valuationBuilders';

const REPORT_ROUTE = 'POST /reports';
const DETAILS_LABEL = 'Details (optional)';
const profileRoute = { name: 'UserProfile', params: { userId: 'user-marcus' } } as const;
const groupRoute = { name: 'GroupInfo', params: { groupId: 'group-1' } } as const;
const planRoute = { name: 'PlanDetail', params: { planId: 'plan-1' } } as const;
const valuationRoute = { name: 'ValuationDetail', params: { valuationId: 'valuation-1' } } as const;

function createReportServer() {
  const server = createPeopleServer();
  server.on('GET /users/user-marcus', () => buildMemberProfile());
  server.on('GET /groups/group-1', () =>
    buildGroup({ membership: 'none', conversationId: undefined }),
  );
  server.on('GET /plans/plan-1', () => buildPlan());
  server.on('GET /valuations/valuation-1', () => buildValuation());
  server.on(REPORT_ROUTE, () => ({ id: 'report-1', createdAt: '2026-03-02T09:00:00Z' }));
  return server;
}

async function openProfileReport() {
  const { server } = await renderApp({ server: createReportServer(), route: profileRoute });
  await pressButton('Report');
  return server;
}

async function sendReport(reasonLabel: string) {
  await pressButton(/^Reason/);
  await selectOption(reasonLabel);
  await pressButton('Send report');
}

it.each([
  ['member', 'user-marcus', profileRoute, ['Report']],
  ['group', 'group-1', groupRoute, ['Report']],
  ['plan', 'plan-1', planRoute, ['More actions', 'Report']],
  ['valuation', 'valuation-1', valuationRoute, ['More actions', 'Report']],
])('reports a %s from its screen', async (targetType, targetId, route, buttonNames) => {
  const { server } = await renderApp({ server: createReportServer(), route });
  for (const name of buttonNames) await pressButton(name);
  await enterText(DETAILS_LABEL, ' Look at this. ');

  await sendReport('Offensive or harmful');

  expect(await screen.findByText(/^Report sent/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(DETAILS_LABEL)).not.toBeOnTheScreen();
  expect(server.getRequests(REPORT_ROUTE).map(({ body }) => body)).toEqual([
    { id: expect.any(String), targetType, targetId, reason: 'offensive', details: 'Look at this.' },
  ]);
});

it('asks for a reason without sending a request', async () => {
  const server = await openProfileReport();

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  expect(server.getRequests(REPORT_ROUTE)).toHaveLength(0);
});

it('keeps the details after a failure', async () => {
  const server = await openProfileReport();
  server.on(REPORT_ROUTE, () => createProblem(429, 'rate_limited'));
  await enterText(DETAILS_LABEL, 'Asked for a wire');

  await sendReport('Scam or fraud');

  expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  expect(screen.getByLabelText(DETAILS_LABEL)).toHaveDisplayValue('Asked for a wire');
});

it('repeats the id in a retry', async () => {
  const server = await openProfileReport();
  server.on(REPORT_ROUTE, () => createProblem(503, 'unavailable'));

  await sendReport('Spam');
  await sendReport('Spam');

  const [first, second] = server.getRequests(REPORT_ROUTE);
  expect(second?.body).toEqual(first?.body);
});

it('asks before it discards typed details', async () => {
  await openProfileReport();
  await enterText(DETAILS_LABEL, 'Asked for a wire');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText(DETAILS_LABEL)).toHaveDisplayValue('Asked for a wire');
});

it('offers no report of the member’s own profile', async () => {
  const server = createReportServer();
  server.on('GET /users/user-marcus', () => buildMemberProfile({ connectionState: 'self' }));

  await renderApp({ server, route: profileRoute });

  expect(await screen.findByText('@mbell')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Report' })).not.toBeOnTheScreen();
});

it('offers no report of a plan without a result', async () => {
  const server = createReportServer();
  server.on('GET /plans/plan-1', () => buildPlanWithoutResult());
  await renderApp({ server, route: planRoute });

  await pressButton('More actions');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Report' })).not.toBeOnTheScreen();
});
