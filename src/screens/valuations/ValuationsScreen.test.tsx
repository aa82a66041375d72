import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../test/fakeServer';
import { pressButton, reportOffline } from '../../../test/interactions';
import { advanceTime, renderWithProviders } from '../../../test/render';
import { buildPendingValuation, buildValuation } from '../../../test/valuationBuilders';
import type { Valuation, ValuationCurrencyTotal } from '../../services/generated/schema';
import { ValuationsScreen } from './ValuationsScreen';

const dollarTotal: ValuationCurrencyTotal = {
  currency: 'USD',
  valuationCount: 2,
  low: '510000.00',
  mid: '560500.00',
  high: '613000.00',
  categories: [
    { category: 'real_estate', mid: '512000.00' },
    { category: 'vehicle', mid: '48500.00' },
  ],
};

const yenTotal: ValuationCurrencyTotal = {
  currency: 'JPY',
  valuationCount: 1,
  low: '100000',
  mid: '120000',
  high: '150000',
  categories: [{ category: 'watch', mid: '120000' }],
};

function renderList(items: Valuation[], totals: ValuationCurrencyTotal[] = []) {
  const server = new FakeServer();
  server.on('GET /valuations', () => ({ items }));
  server.on('GET /valuations/totals', () => ({ totals }));
  return renderWithProviders(<ValuationsScreen />, { server });
}

it('offers the first valuation when the list is empty', async () => {
  await renderList([]);

  expect(screen.getByRole('button', { name: 'Value your first asset' })).toBeEnabled();
});

it('shows a separate total for each currency', async () => {
  await renderList([buildValuation()], [dollarTotal, yenTotal]);

  expect(screen.getByText('$560,500')).toBeOnTheScreen();
  expect(screen.getByText('¥120,000')).toBeOnTheScreen();
});

it('names the share of each category', async () => {
  await renderList([buildValuation()], [dollarTotal]);

  expect(screen.getByText('Real estate 91%')).toBeOnTheScreen();
  expect(screen.getByText('Vehicle 9%')).toBeOnTheScreen();
});

it('shows the estimate of a pending valuation without a socket event', async () => {
  const { server } = await renderList([buildPendingValuation()]);
  server.on('GET /valuations', () => ({ items: [buildValuation()] }));

  await advanceTime(5000);

  expect(await screen.findByText('$48,500')).toBeOnTheScreen();
});

it('retries a failed valuation from its row', async () => {
  const { server } = await renderList([buildPendingValuation({ status: 'failed' })]);
  server.on('POST /valuations/valuation-1/retry', () => buildPendingValuation());
  server.on('GET /valuations', () => ({ items: [buildPendingValuation()] }));

  await pressButton('Retry: 1968 roadster');

  expect(await screen.findByText('Estimating…')).toBeOnTheScreen();
  expect(server.getRequests('POST /valuations/valuation-1/retry')).toHaveLength(1);
});

it('disables new valuations while offline', async () => {
  const { store } = await renderList([buildValuation()]);

  await reportOffline(store);

  expect(screen.getByRole('button', { name: 'New valuation' })).toBeDisabled();
});
