import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { pressButton } from './support/controls';
import { openTab, test } from './support/fixtures';
import { holdPendingRecord } from './support/pendingRecords';
import { postRecord } from './support/records';

const THIRTY_CHARACTER_SCENARIO = 'I own a duplex and rent a unit';
const DAILY_PLAN_LIMIT = 20;

function buildPlanRequest() {
  return {
    title: 'Retire at 60',
    scenario: THIRTY_CHARACTER_SCENARIO,
    goals: ['Retire early'],
    horizonYears: 20,
    risk: 'medium',
  };
}

async function submitPlan(page: Page, scenario: string) {
  await openTab(page, 'Plans');
  await pressButton(page, 'New plan');
  await page.getByLabel('Title').fill('Keep the duplex');
  await page.getByLabel('Describe your asset or situation').fill(scenario);
  await pressButton(page, 'Add a goal');
  await page.getByRole('textbox', { name: 'Add a goal' }).fill('Retire early');
  await pressButton(page, 'Create plan');
  await pressButton(page, 'Agree and continue');
}

test('a plan goes from pending to ready, with steps and the notice', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp(await createMember());
  const releaseRecord = await holdPendingRecord(page, '/plans');

  await submitPlan(page, THIRTY_CHARACTER_SCENARIO);

  await expect(page.getByRole('heading', { name: 'Writing your plan…' })).toBeVisible();
  await releaseRecord();
  await expect(page.getByRole('heading', { name: 'Steps' })).toBeVisible();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await expect(page.getByText(/Not financial advice/).filter({ visible: true })).toBeVisible();
});

test('a model error fails the plan, and Retry completes it', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember());

  // The development model fails the first attempt of each distinct request with this phrase.
  await submitPlan(page, `simulate failure ${randomUUID()}`);

  await expect(page.getByRole('heading', { name: 'We couldn’t finish this plan' })).toBeVisible();
  await pressButton(page, 'Retry');
  await expect(page.getByRole('heading', { name: 'Steps' })).toBeVisible();
});

test('the request past the daily limit is refused and keeps its text', async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  for (let planCount = 0; planCount < DAILY_PLAN_LIMIT; planCount++) {
    await postRecord(member, '/plans', buildPlanRequest());
  }
  const page = await openApp(member);

  await submitPlan(page, THIRTY_CHARACTER_SCENARIO);

  await expect(page.getByText(/Daily limit reached/)).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('Keep the duplex');
});

test('moving the what-if slider changes the chance of the goal', async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const amounts = { initialBalance: '240000', monthlyContribution: '2500', targetAmount: '900000' };
  await postRecord(member, '/plans', { ...buildPlanRequest(), ...amounts, currency: 'USD' });
  const page = await openApp(member);
  await openTab(page, 'Plans');
  await pressButton(page, /Retire at 60/);
  await expect(page.getByRole('heading', { name: 'Steps' })).toBeVisible();
  await expect(page.getByText(/8\d% chance of goal/)).toBeVisible();

  await page
    .getByRole('slider', { name: 'What if I save each month' })
    .click({ position: { x: 1, y: 20 } });

  // Without contributions the closed form gives 9%, and the simulation's tolerance is 2 points.
  await expect(page.getByText(/^([7-9]|1[01])% chance of goal/)).toBeVisible();
});
