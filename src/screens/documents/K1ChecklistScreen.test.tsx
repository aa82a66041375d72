import { screen, userEvent } from '@testing-library/react-native';

import { buildIssuer, createVaultServer, FILING_TAX_YEAR } from '../../../test/documentBuilders';
import { pressButton, selectOption } from '../../../test/interactions';
import { mockPickedPhoto } from '../../../test/photoMocks';
import { renderApp } from '../../../test/render';

function renderChecklist(issuers = [buildIssuer()]) {
  return renderApp({
    server: createVaultServer({ issuers }),
    route: { name: 'K1Checklist', params: { taxYear: FILING_TAX_YEAR } },
  });
}

async function openIssuerForm() {
  await pressButton('Edit issuers');
  await pressButton('Since 2020');
}

it('starts a prefilled upload from a missing row', async () => {
  const { server } = await renderChecklist();
  mockPickedPhoto();

  await pressButton('Upload K-1 from Maple Court LP');
  await pressButton('Take photo');
  await pressButton('Upload');

  expect(server.getRequests('POST /documents')[0]?.body).toMatchObject({
    name: 'Maple Court LP',
    docType: 'k1',
    taxYear: FILING_TAX_YEAR,
    issuerId: 'issuer-1',
  });
});

it('loads the checklist of another year', async () => {
  const { server } = await renderChecklist();

  await pressButton(`Tax year: ${FILING_TAX_YEAR}`);
  await selectOption('2019');

  expect(server.getRequests('GET /tax-years/2019/k1-checklist')).toHaveLength(1);
});

it('adds an issuer that starts in the shown year', async () => {
  const { server } = await renderChecklist([]);
  server.on('POST /issuers', () => buildIssuer());

  await pressButton('Add issuer');
  await userEvent.paste(screen.getByLabelText('Partnership name'), 'Harbor');
  await pressButton('Save issuer');

  expect(server.getRequests('POST /issuers')[0]?.body).toMatchObject({
    name: 'Harbor',
    firstTaxYear: FILING_TAX_YEAR,
  });
});

it('leads to the issuers of other years from an empty checklist', async () => {
  await renderChecklist([]);

  await pressButton('Edit issuers');

  expect(await screen.findByText('No issuers yet')).toBeOnTheScreen();
});

it('adds several issuers without leaving the form', async () => {
  const { server } = await renderChecklist([]);
  server.on('POST /issuers', () => buildIssuer());
  await pressButton('Add issuer');

  for (const name of ['Harbor', 'Cedar']) {
    await userEvent.paste(screen.getByLabelText('Partnership name'), name);
    await pressButton('Save and add another');
  }

  const [first, second] = server.getRequests('POST /issuers').map(({ body }) => body);
  expect([first?.name, second?.name]).toEqual(['Harbor', 'Cedar']);
  expect(second?.id).not.toBe(first?.id);
  expect(screen.getByLabelText('Partnership name')).toHaveDisplayValue('');
});

it('hides the previous confirmation when a save fails', async () => {
  const { server } = await renderChecklist([]);
  server.on('POST /issuers', () => buildIssuer());
  await pressButton('Add issuer');
  await userEvent.paste(screen.getByLabelText('Partnership name'), 'Harbor');
  await pressButton('Save and add another');
  server.isReachable = false;
  await userEvent.paste(screen.getByLabelText('Partnership name'), 'Cedar');

  await pressButton('Save issuer');

  expect(screen.getByText(/couldn’t reach Covestly/)).toBeOnTheScreen();
  expect(screen.queryByText('Harbor saved.')).toBeNull();
});

it('refuses a last tax year before the first', async () => {
  await renderChecklist();
  await openIssuerForm();

  await pressButton(/Last tax year/);
  await selectOption('2019');
  await pressButton('Save issuer');

  expect(await screen.findByText('The last year can’t be before the first.')).toBeOnTheScreen();
});

it('deletes an issuer after a confirmation', async () => {
  const { server } = await renderChecklist();
  server.on('DELETE /issuers/issuer-1', () => null);
  await openIssuerForm();

  await pressButton('Delete issuer');
  await pressButton('Delete');

  expect(await screen.findByText('Issuer deleted.')).toBeOnTheScreen();
});
