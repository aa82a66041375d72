import { screen, userEvent } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import {
  buildDocument,
  buildIssuer,
  createVaultServer,
  FILING_TAX_YEAR,
} from '../../../test/documentBuilders';
import { pressButton, reportOffline, selectOption } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/render';
import { createDeferredResponse, createProblem } from '../../../test/responses';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PACKAGE_ROUTE = `GET /tax-years/${FILING_TAX_YEAR}/package-url`;

function renderDocuments(server = createVaultServer({ documents: [buildDocument()] })) {
  return renderApp({ server, route: { name: 'Home', params: { screen: 'Documents' } } });
}

async function pickFile() {
  const assets = [{ uri: 'file:///picked', name: 'Scan.pdf', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await pressButton(/Choose a file/);
}

it('leads from the empty state to the upload form', async () => {
  await renderDocuments(createVaultServer());

  await pressButton('Upload your first document');
  await pickFile();

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Scan');
});

it('starts the download of a listed document before its own request is answered', async () => {
  const { adapters, server } = await renderDocuments();
  server.on('GET /documents/document-1', () => createDeferredResponse().promise);

  await pressButton(/^Maple K-1/);
  await advanceTime(100);

  expect(adapters.deviceFiles.downloadFile).toHaveBeenCalledTimes(1);
});

it('shows Retry without the summary and the filters when the list fails', async () => {
  const server = createVaultServer();
  server.on('GET /documents', () => createProblem(500, 'internal_error'));

  await renderDocuments(server);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'See checklist' })).toBeNull();
  expect(screen.queryByText('All years')).toBeNull();
});

it.each([
  ['an oversized file', 26_214_401, '%PDF-', /File exceeds 25 MB/],
  ['a disallowed type', 100, 'PK', /Choose a PDF/],
])('refuses %s and removes its copy', async (_, sizeBytes, header, expectedMessage) => {
  const { adapters } = await renderDocuments();
  jest
    .mocked(adapters.deviceFiles.inspectFile)
    .mockResolvedValue({ sizeBytes, header: new TextEncoder().encode(header) });

  await pressButton('Upload a document');
  await pickFile();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(adapters.deviceFiles.removeFile).toHaveBeenCalledWith('file:///picked');
});

it('summarizes the K-1s of the filing year', async () => {
  const issuers = [buildIssuer(), buildIssuer({ id: 'issuer-2' })];

  await renderDocuments(
    createVaultServer({ issuers, documents: [buildDocument({ issuer: issuers[0] })] }),
  );

  expect(await screen.findByText('1 of 2 received')).toBeOnTheScreen();
  expect(screen.getByText('1 missing')).toBeOnTheScreen();
});

it('combines type, tax year and search text in one request', async () => {
  const { server } = await renderDocuments();

  await selectOption('Deed');
  await pressButton('Tax year: All years');
  await selectOption('2019');
  await userEvent.paste(screen.getByRole('searchbox'), ' duplex ');
  await advanceTime(300);

  expect(server.getRequests('GET /documents').at(-1)?.params).toMatchObject({
    docType: 'deed',
    taxYear: 2019,
    query: 'duplex',
  });
});

it('clears a filter that has no results', async () => {
  const { server } = await renderDocuments();
  server.on('GET /documents', ({ params }) => ({ items: params.docType ? [] : [buildDocument()] }));
  await selectOption('Deed');

  await pressButton('Show all');

  expect(await screen.findByText('Maple K-1')).toBeOnTheScreen();
});

it('hides the rows of the previous filter when a new one fails', async () => {
  const { server } = await renderDocuments();
  server.on('GET /documents', () => createProblem(500, 'internal_error'));

  await selectOption('Deed');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Maple K-1')).toBeNull();
});

it('keeps the list and disables uploads while offline', async () => {
  const { server, store } = await renderDocuments();
  server.isReachable = false;

  await reportOffline(store);

  expect(await screen.findByText('Maple K-1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upload a document' })).toBeDisabled();
});

describe('tax package', () => {
  const taxPackage = { url: '/zip', fileName: 'Tax package.zip', documentCount: 1, sizeBytes: 100 };

  async function renderWithTaxPackage(documentCount = 1) {
    const app = await renderDocuments();
    app.server.on(PACKAGE_ROUTE, () => ({ ...taxPackage, documentCount }));
    return jest.mocked(app.adapters.deviceFiles);
  }

  it('is shared with one press', async () => {
    const { shareFile } = await renderWithTaxPackage();

    await pressButton(/Tax package/);

    expect(shareFile).toHaveBeenCalledWith({
      uri: 'file:///cache/download',
      name: 'Tax package.zip',
      mimeType: 'application/zip',
    });
  });

  it('is not downloaded for a year without documents', async () => {
    const { downloadFile } = await renderWithTaxPackage(0);

    await pressButton(/Tax package/);

    expect(await screen.findByText(/You have no documents for/)).toBeOnTheScreen();
    expect(downloadFile).not.toHaveBeenCalled();
  });

  it('stops downloading on Cancel', async () => {
    const { downloadFile } = await renderWithTaxPackage();
    downloadFile.mockReturnValue(new Promise(jest.fn()));
    await pressButton(/Tax package/);

    await pressButton('Cancel');

    expect(downloadFile.mock.lastCall?.[0].signal.aborted).toBe(true);
  });

  it('reports a failed download', async () => {
    const { downloadFile } = await renderWithTaxPackage();
    downloadFile.mockRejectedValue(new Error('disk full'));

    await pressButton(/Tax package/);

    expect(await screen.findByText(/couldn’t share the file/)).toBeOnTheScreen();
  });
});
