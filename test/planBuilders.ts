import type { Plan, Projection } from '../src/services/generated/schema';

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    id: 'plan-1',
    ownerId: 'user-alex',
    title: 'Retire at 60',
    scenario: 'I own a duplex and rent out one unit.',
    goals: ['Retire early'],
    horizonYears: 2,
    risk: 'medium',
    status: 'ready',
    summary: 'Steady saving matters most.',
    steps: [
      { order: 1, title: 'Keep cash', detail: 'Six months of costs.', isDone: true },
      { order: 2, title: 'Raise your 401(k)', detail: 'Gets the match.', isDone: false },
    ],
    assumptions: ['You make no withdrawals.'],
    generatedAt: '2026-06-05T09:00:30Z',
    createdAt: '2026-06-05T09:00:00Z',
    ...overrides,
  };
}

export function buildPlanWithoutResult(overrides: Partial<Plan> = {}): Plan {
  return buildPlan({
    status: 'pending',
    summary: undefined,
    steps: [],
    assumptions: [],
    generatedAt: undefined,
    ...overrides,
  });
}

export function buildProjection(overrides: Partial<Projection> = {}): Projection {
  return {
    yearlyPercentiles: [
      { year: 0, p10: '240000.00', p50: '240000.00', p90: '240000.00' },
      { year: 1, p10: '241000.00', p50: '278000.00', p90: '320000.00' },
      { year: 2, p10: '260000.00', p50: '317000.00', p90: '387000.00' },
    ],
    stockPercent: 60,
    bondPercent: 40,
    successProbability: 0.83,
    requiredMonthlyContribution: '2334.20',
    ...overrides,
  };
}

export function buildProjectedPlan(): Plan {
  return buildPlan({
    currency: 'USD',
    initialBalance: '240000.00',
    monthlyContribution: '2500.00',
    targetAmount: '275000.00',
    projection: buildProjection(),
  });
}
