import { act, screen, userEvent } from '@testing-library/react-native';

import {
  buildDocument,
  buildIssuer,
  createVaultServer,
  FILING_TAX_YEAR,
} from '../../../test/documentBuilders';
import { pressButton, selectOption } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/render';
import { createDeferredResponse, createProblem } from '../../../test/responses';
import type { DocumentPrefill } from '../../types/routes/documentRoutes';

const file = { uri: 'file:///picked', name: 'Scan.pdf', mimeType: 'application/pdf', sizeBytes: 9 };
const issuer = buildIssuer();
const original = buildDocument({ issuer });

async function renderUpload(prefill: DocumentPrefill = {}) {
  const server = createVaultServer({ issuers: [issuer], documents: [original] });
  const app = await renderApp({
    server,
    route: { name: 'DocumentUpload', params: { file, prefill } },
  });
  const getSavedDetails = () => server.getRequests('POST /documents').map(({ body }) => body);
  return { ...app, getSavedDetails };
}

async function chooseOption(field: string, option: string | RegExp) {
  await pressButton(new RegExp(`^${field}.*:`));
  await selectOption(option);
}

it('saves the details with the key of the uploaded file', async () => {
  const { getSavedDetails } = await renderUpload();
  await chooseOption('Type', 'Deed');
  await chooseOption('Tax year', '2019');
  await userEvent.paste(screen.getByLabelText('Notes (optional)'), 'County copy');

  await pressButton('Upload');

  expect(getSavedDetails()).toMatchObject([
    { fileKey: 'file-new', name: 'Scan', docType: 'deed', taxYear: 2019, notes: 'County copy' },
  ]);
});

it('removes the picked copy after saving', async () => {
  const { adapters } = await renderUpload();

  await pressButton('Upload');

  expect(adapters.deviceFiles.removeFile).toHaveBeenCalledWith(file.uri);
});

it('shows the progress of the upload', async () => {
  const { server } = await renderUpload();
  server.on('POST /files', () => createDeferredResponse().promise);
  await pressButton('Upload');

  act(() => server.getRequests('POST /files')[0]?.reportUploadProgress(0.4));

  expect(screen.getByText(/40%/)).toBeOnTheScreen();
});

it('returns to the form and saves nothing on Cancel', async () => {
  const { server, getSavedDetails } = await renderUpload();
  server.on('POST /files', () => createDeferredResponse().promise);
  await pressButton('Upload');

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Upload' })).toBeEnabled();
  expect(getSavedDetails()).toEqual([]);
});

it('saves what was typed during the upload', async () => {
  const { server, getSavedDetails } = await renderUpload();
  const response = createDeferredResponse();
  server.on('POST /files', () => response.promise);
  await pressButton('Upload');
  await userEvent.paste(screen.getByLabelText('Notes (optional)'), 'Typed meanwhile');

  response.resolve({ key: 'file-new' });
  await advanceTime(0);

  expect(getSavedDetails()).toMatchObject([{ notes: 'Typed meanwhile' }]);
});

it('retries a failed save with the same id and without a second upload', async () => {
  const { server, getSavedDetails } = await renderUpload();
  server.on('POST /documents', () => createProblem(500, 'internal_error'));
  await pressButton('Upload');

  await pressButton('Upload');

  const [firstAttempt, secondAttempt] = getSavedDetails();
  expect(secondAttempt?.id).toBe(firstAttempt?.id);
  expect(server.getRequests('POST /files')).toHaveLength(1);
});

it('keeps what was typed after a lost response', async () => {
  const { server } = await renderUpload();
  server.on('POST /documents', () => createProblem(504, 'unavailable'));
  await pressButton('Upload');
  const documentId = String(server.getRequests('POST /documents')[0]?.body.id);
  server.on('POST /documents', () => buildDocument({ id: documentId }));
  await userEvent.paste(screen.getByLabelText('Notes (optional)'), 'County copy');

  await pressButton('Upload');

  expect(server.getRequests(`PATCH /documents/${documentId}`)).toMatchObject([
    { body: { notes: 'County copy' } },
  ]);
});

it('names the amount used when the file exceeds the quota', async () => {
  const { server } = await renderUpload();
  server.on('POST /files', () => createProblem(413, 'storage_quota_exceeded'));

  await pressButton('Upload');

  expect(await screen.findByText(/4\.5 GB of 5 GB used/)).toBeOnTheScreen();
});

describe('duplicate content', () => {
  async function uploadDuplicate() {
    const app = await renderUpload();
    app.server.on('POST /files', () => ({ key: 'file-new', duplicateDocument: original }));
    await pressButton('Upload');
    return app;
  }

  it('links to the existing copy instead of saving', async () => {
    const { getSavedDetails } = await uploadDuplicate();

    await pressButton('View existing copy');

    expect(await screen.findByRole('heading', { name: 'Maple K-1' })).toBeOnTheScreen();
    expect(getSavedDetails()).toEqual([]);
  });

  it('is saved when the member confirms', async () => {
    const { getSavedDetails } = await uploadDuplicate();

    await pressButton('Save anyway');

    expect(getSavedDetails()).toHaveLength(1);
  });
});

describe('K-1 fields', () => {
  it('save an amended, final K-1', async () => {
    const { getSavedDetails } = await renderUpload();
    await chooseOption('Issuer', /Maple Court LP/);
    await chooseOption('Replaces', /Maple K-1/);
    await userEvent.press(screen.getByRole('switch', { name: 'Final K-1' }));

    await pressButton('Upload');

    expect(getSavedDetails()).toMatchObject([
      { issuerId: issuer.id, replacesDocumentId: original.id, isFinal: true },
    ]);
  });

  it('open the amended K-1 after it is saved', async () => {
    const { server } = await renderUpload({ issuerId: issuer.id, replacesDocumentId: original.id });
    server.on('GET /documents/document-new', () => buildDocument({ name: 'Corrected K-1' }));

    await pressButton('Upload');

    expect(await screen.findByRole('heading', { name: 'Corrected K-1' })).toBeOnTheScreen();
  });

  it('select a newly added issuer', async () => {
    const { server, getSavedDetails } = await renderUpload();
    server.on('POST /issuers', () => buildIssuer({ id: 'issuer-new' }));
    await pressButton('Add an issuer');
    await userEvent.paste(screen.getByLabelText('Partnership name'), 'Harbor');
    await pressButton('Add');

    await pressButton('Upload');

    expect(server.getRequests('POST /issuers')[0]?.body.firstTaxYear).toBe(FILING_TAX_YEAR);
    expect(getSavedDetails()).toMatchObject([{ issuerId: 'issuer-new' }]);
  });

  it('rename a new issuer whose name was edited after a lost response', async () => {
    const { server } = await renderUpload();
    server.on('POST /issuers', () => createProblem(504, 'unavailable'));
    await pressButton('Add an issuer');
    await userEvent.paste(screen.getByLabelText('Partnership name'), 'Harbour');
    await pressButton('Add');
    const id = String(server.getRequests('POST /issuers')[0]?.body.id);
    server.on('POST /issuers', () => buildIssuer({ id, name: 'Harbour' }));
    await userEvent.paste(screen.getByLabelText('Partnership name'), 'Harbor');

    await pressButton('Add');

    expect(server.getRequests(`PATCH /issuers/${id}`)[0]?.body).toEqual({ name: 'Harbor' });
  });

  it('drop the replaced K-1 when the tax year changes', async () => {
    const app = await renderUpload({ issuerId: issuer.id, replacesDocumentId: original.id });
    await chooseOption('Tax year', '2019');

    await pressButton('Upload');

    expect(app.getSavedDetails()).toMatchObject([{ replacesDocumentId: null }]);
  });

  it('are not sent for another type', async () => {
    const { getSavedDetails } = await renderUpload({ issuerId: issuer.id, isFinal: true });
    await chooseOption('Type', 'Statement');

    await pressButton('Upload');

    expect(getSavedDetails()).toMatchObject([{ issuerId: null, isFinal: false }]);
  });

  it('require a tax year with an issuer', async () => {
    await renderUpload({ issuerId: issuer.id, taxYear: null });

    await pressButton('Upload');

    expect(await screen.findByText('Choose the tax year of this K-1.')).toBeOnTheScreen();
  });
});
