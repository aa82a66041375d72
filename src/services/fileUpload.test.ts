import { createDeferredResponse } from '../../test/responses';
import { startTestApp } from '../../test/testApp';
import { uploadFile } from './fileUpload';

const UPLOAD_ROUTE = 'POST /files';
const file = { uri: 'file:///k1.pdf', name: 'k1.pdf', mimeType: 'application/pdf' };

async function startUpload() {
  const { store, server } = await startTestApp();
  const response = createDeferredResponse();
  const onProgress = jest.fn();
  server.on(UPLOAD_ROUTE, () => response.promise);
  const upload = store.dispatch(uploadFile({ file, purpose: 'document', onProgress }));
  await jest.advanceTimersByTimeAsync(0);
  return { upload, response, onProgress, request: server.getRequests(UPLOAD_ROUTE)[0] };
}

it('reports its progress', async () => {
  const { request, onProgress } = await startUpload();

  request?.reportUploadProgress(0.4);

  expect(onProgress).toHaveBeenCalledWith(0.4);
});

it('has no time limit while it makes progress', async () => {
  const { upload, request, response } = await startUpload();

  for (const progress of [0.3, 0.6, 0.9]) {
    await jest.advanceTimersByTimeAsync(20_000);
    request?.reportUploadProgress(progress);
  }
  response.resolve({ key: 'file-1' });

  expect(await upload.unwrap()).toEqual({ key: 'file-1' });
});

it('times out after 30 s without progress', async () => {
  const { upload } = await startUpload();

  await jest.advanceTimersByTimeAsync(30_000);

  await expect(upload.unwrap()).rejects.toMatchObject({ code: 'timeout' });
});

it('fails without a request when the system has purged the file', async () => {
  const { store, server, adapters } = await startTestApp();
  jest.mocked(adapters.deviceFiles.hasFile).mockResolvedValue(false);

  const upload = store.dispatch(uploadFile({ file, purpose: 'document' }));

  await expect(upload.unwrap()).rejects.toMatchObject({ code: 'local_file_missing' });
  expect(server.getRequests(UPLOAD_ROUTE)).toEqual([]);
});
