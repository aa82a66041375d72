import type { Valuation, ValuationEstimate } from '../src/services/generated/schema';

export function buildEstimate(overrides: Partial<ValuationEstimate> = {}): ValuationEstimate {
  return {
    low: '41000.00',
    mid: '48500.00',
    high: '58000.00',
    confidence: 'medium',
    estimatedAt: '2026-06-02T12:00:00Z',
    ...overrides,
  };
}

/** A valuation that has no estimate yet. */
export function buildPendingValuation(overrides: Partial<Valuation> = {}): Valuation {
  return {
    id: 'valuation-1',
    ownerId: 'user-alex',
    title: '1968 roadster',
    category: 'vehicle',
    currency: 'USD',
    description: 'Red two-seater',
    photos: [],
    status: 'pending',
    history: [],
    createdAt: '2026-06-02T12:00:00Z',
    ...overrides,
  };
}

export function buildValuation(overrides: Partial<Valuation> = {}): Valuation {
  const estimate = buildEstimate();
  const { low, mid, high, confidence } = estimate;
  return buildPendingValuation({
    status: 'ready',
    low,
    mid,
    high,
    confidence,
    reasoning: 'The paint looks well kept.',
    history: [estimate],
    ...overrides,
  });
}
