import { act, screen, userEvent } from '@testing-library/react-native';

import { buildSignedImage } from '../../../test/builders';
import { FakeServer } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/render';
import { createProblem } from '../../../test/responses';
import {
  buildEstimate,
  buildPendingValuation,
  buildValuation,
} from '../../../test/valuationBuilders';
import type { Valuation } from '../../services/generated/schema';
import { appForegrounded } from '../../store/appEvents';

const PATH = '/valuations/valuation-1';

async function renderDetail(valuation?: Valuation) {
  const server = new FakeServer();
  if (valuation) server.on(`GET ${PATH}`, () => valuation);
  await renderApp({
    server,
    route: { name: 'ValuationDetail', params: { valuationId: 'valuation-1' } },
  });
  return server;
}

it('gives the range a spoken summary', async () => {
  await renderDetail(buildValuation());

  expect(screen.getByLabelText('From $41,000 to $58,000, most likely $48,500')).toBeOnTheScreen();
});

it('shows the disclaimer with an estimate', async () => {
  await renderDetail(buildValuation());

  expect(screen.getByText(/Not an appraisal or financial advice/)).toBeOnTheScreen();
});

it('lists earlier estimates with their dates', async () => {
  const earlierEstimate = buildEstimate({ mid: '45000.00', estimatedAt: '2025-03-04T12:00:00Z' });

  await renderDetail(buildValuation({ history: [buildEstimate(), earlierEstimate] }));

  expect(screen.getByText('Mar 4, 2025')).toBeOnTheScreen();
  expect(screen.getByText('$45,000')).toBeOnTheScreen();
});

it('keeps the previous estimate visible after a failed re-run', async () => {
  await renderDetail(buildValuation({ status: 'failed', failureReason: 'timed_out' }));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(screen.getByText('Estimated value')).toBeOnTheScreen();
});

it('asks for more detail and shows no price for an unidentified asset', async () => {
  await renderDetail(
    buildPendingValuation({ status: 'failed', failureReason: 'unidentified_asset' }),
  );

  expect(screen.getByRole('button', { name: 'Edit photos or description' })).toBeEnabled();
  expect(screen.queryByText('Estimated value')).not.toBeOnTheScreen();
});

it('re-runs with the remaining photos and the edited description', async () => {
  const photos = [buildSignedImage('front'), buildSignedImage('side')];
  const server = await renderDetail(buildValuation({ photos }));
  await pressButton('Re-run');
  await pressButton('Remove photo 1');
  await userEvent.paste(screen.getByLabelText('Description'), 'New engine');

  await pressButton('Get new estimate');
  await pressButton('Agree and continue');

  expect(server.getRequests(`POST ${PATH}/rerun`)[0]?.body).toEqual({
    description: 'New engine',
    photoKeys: ['side'],
  });
});

it('does not repeat a re-run that finished after its response was lost', async () => {
  const server = new FakeServer();
  server.on(`GET ${PATH}`, () => buildValuation());
  server.on(`POST ${PATH}/rerun`, () => createProblem(504, 'unavailable'));
  const params = { valuationId: 'valuation-1' };
  const { store } = await renderApp({ server, route: { name: 'ValuationRerun', params } });
  await pressButton('Get new estimate');
  await pressButton('Agree and continue');
  const history = [buildEstimate({ estimatedAt: '2026-06-03T12:00:00Z' }), buildEstimate()];
  server.on(`GET ${PATH}`, () => buildValuation({ history }));
  await act(async () => store.dispatch(appForegrounded()));
  await advanceTime(0);

  await pressButton('Get new estimate');

  expect(server.getRequests(`POST ${PATH}/rerun`)).toHaveLength(1);
});

it('describes the asset in a new plan and leaves its amounts empty', async () => {
  await renderDetail(buildValuation());

  await pressButton('Make a plan');

  expect(screen.getByLabelText('Describe your asset or situation')).toHaveDisplayValue(
    /1968 roadster.*\$48,500.*Red two-seater/s,
  );
  expect(screen.getByLabelText('Saved so far')).toHaveDisplayValue('');
});

it('renames the valuation', async () => {
  const server = await renderDetail(buildValuation());
  await pressButton('More actions');
  await pressButton('Rename');
  await userEvent.paste(screen.getByLabelText('Name'), ' Dad’s roadster ');

  await pressButton('Save');

  expect(server.getRequests(`PATCH ${PATH}`)[0]?.body).toEqual({ title: 'Dad’s roadster' });
});

it('deletes only after a confirmation that names the valuation', async () => {
  const server = await renderDetail(buildValuation());
  await pressButton('More actions');
  await pressButton('Delete');
  expect(screen.getByText('Delete “1968 roadster”?')).toBeOnTheScreen();
  expect(server.getRequests(`DELETE ${PATH}`)).toHaveLength(0);

  await pressButton('Delete');

  expect(server.getRequests(`DELETE ${PATH}`)).toHaveLength(1);
});

it('explains a link to a deleted valuation', async () => {
  await renderDetail();

  expect(screen.getByText(/may have been deleted/)).toBeOnTheScreen();
});
