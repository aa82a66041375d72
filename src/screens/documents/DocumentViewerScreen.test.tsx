import { act, screen, userEvent } from '@testing-library/react-native';

import { buildDocument, createVaultServer } from '../../../test/documentBuilders';
import { createFakeAdapters } from '../../../test/fakeAdapters';
import { pressButton } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/render';
import { createProblem } from '../../../test/responses';
import type { PdfViewProps } from '../../platform/pdfView';

async function renderViewer(document = buildDocument(), adapters = createFakeAdapters()) {
  const PdfView = jest.fn<null, [PdfViewProps]>().mockReturnValue(null);
  const { server } = await renderApp({
    server: createVaultServer({ documents: [document] }),
    adapters: { ...adapters, PdfView },
    route: { name: 'DocumentViewer', params: { documentId: 'document-1' } },
  });
  await advanceTime(100);
  const getPdfProps = () => PdfView.mock.lastCall?.[0];
  return { server, deviceFiles: jest.mocked(adapters.deviceFiles), getPdfProps };
}

async function chooseAction(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}

it('shows the page number and the page count', async () => {
  const { getPdfProps } = await renderViewer();

  act(() => getPdfProps()?.onPageChange(2, 7));

  expect(screen.getByText('Page 2 of 7')).toBeOnTheScreen();
});

it('opens a locked PDF with the password exactly as typed', async () => {
  const { getPdfProps } = await renderViewer();
  act(() => getPdfProps()?.onFailure('passwordRequired'));

  await pressButton('Enter password');
  await userEvent.paste(screen.getByLabelText('PDF password'), ' 1234 ');
  await pressButton('Unlock');

  expect(getPdfProps()?.password).toBe(' 1234 ');
});

it('offers sharing for a file that the device cannot display', async () => {
  const { getPdfProps } = await renderViewer();

  act(() => getPdfProps()?.onFailure('unreadable'));

  expect(screen.getByText(/Share it to open it in another app/)).toBeOnTheScreen();
});

it('shows an image', async () => {
  await renderViewer(buildDocument({ mimeType: 'image/png' }));

  expect(screen.getByLabelText('Maple K-1')).toBeOnTheScreen();
});

it('retries a failed download with a newly signed URL', async () => {
  const adapters = createFakeAdapters();
  jest.mocked(adapters.deviceFiles.downloadFile).mockRejectedValueOnce(new Error('status 403'));
  const { deviceFiles } = await renderViewer(buildDocument(), adapters);

  await pressButton('Retry');

  expect(deviceFiles.downloadFile.mock.lastCall?.[0].url).toBe(`${adapters.apiUrl}/signed/2`);
});

it('leads back when the file has been deleted', async () => {
  const document = buildDocument();
  const server = createVaultServer({ documents: [document] });
  server.on(`GET /files/${document.fileKey}/url`, () => createProblem(404, 'not_found'));

  await renderApp({
    server,
    route: { name: 'DocumentViewer', params: { documentId: document.id } },
  });

  expect(await screen.findByText('This file isn’t available')).toBeOnTheScreen();
});

it('removes the copy on the device when the viewer closes', async () => {
  const { deviceFiles } = await renderViewer();

  await pressButton('Back');

  expect(deviceFiles.removeFile).toHaveBeenCalledWith('file:///cache/download');
});

it('shares under the intact name through a newly signed URL', async () => {
  const fileName = 'Zeznanie żółć 税.pdf';
  const { deviceFiles } = await renderViewer(buildDocument({ fileName }));

  await pressButton('Share');

  expect(deviceFiles.downloadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({ fileName, url: expect.stringContaining('/signed/2') }),
  );
  expect(deviceFiles.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: fileName }));
});

it('removes a shared copy one minute after the share sheet closes', async () => {
  const { deviceFiles } = await renderViewer();
  await pressButton('Share');
  expect(deviceFiles.removeFile).not.toHaveBeenCalled();

  await advanceTime(60_000);

  expect(deviceFiles.removeFile).toHaveBeenCalledTimes(1);
});

it('renames the document', async () => {
  const { server } = await renderViewer();
  await chooseAction('Rename');

  await userEvent.paste(screen.getByLabelText('Name'), 'Harbor');
  await pressButton('Save');

  expect(server.getRequests('PATCH /documents/document-1')[0]?.body).toEqual({ name: 'Harbor' });
});

it('edits the details', async () => {
  const { server } = await renderViewer();
  await chooseAction('Edit details');

  await userEvent.paste(screen.getByLabelText('Notes (optional)'), 'Sent to the CPA');
  await pressButton('Save details');

  expect(server.getRequests('PATCH /documents/document-1')[0]?.body).toMatchObject({
    name: 'Maple K-1',
    notes: 'Sent to the CPA',
  });
});

it('deletes the document after a confirmation that names it', async () => {
  const { server } = await renderViewer();
  server.on('DELETE /documents/document-1', () => null);
  await chooseAction('Delete');
  expect(screen.getByText('Delete “Maple K-1”?')).toBeOnTheScreen();

  await pressButton('Delete');

  expect(await screen.findByText('Document deleted.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

it('marks a replaced K-1 and links to its amendment', async () => {
  const { server } = await renderViewer(buildDocument({ replacedByDocumentId: 'document-2' }));
  expect(screen.getByText('Replaced')).toBeOnTheScreen();

  await pressButton('View amended');

  expect(server.getRequests('GET /documents/document-2')).toHaveLength(1);
});
