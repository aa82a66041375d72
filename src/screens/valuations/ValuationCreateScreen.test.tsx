import { act, screen, userEvent } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';

import { FakeServer } from '../../../test/fakeServer';
import { pressButton, selectOption } from '../../../test/interactions';
import { mockPickedPhoto } from '../../../test/photoMocks';
import { renderApp } from '../../../test/render';
import { createDeferredResponse, createProblem } from '../../../test/responses';
import { buildPendingValuation } from '../../../test/valuationBuilders';
import { aiConsentGranted } from '../../store/aiConsentSlice';

async function renderForm({ hasConsent = true, hasPhotoPermission = true } = {}) {
  const server = new FakeServer();
  server.on('POST /files', () => ({ key: 'photo-key', mimeType: 'image/jpeg', sizeBytes: 1 }));
  server.on('POST /valuations', () => buildPendingValuation());
  const { store, adapters } = await renderApp({ server, route: { name: 'ValuationCreate' } });
  jest.mocked(adapters.requestPhotoPermission).mockResolvedValue(hasPhotoPermission);
  if (hasConsent) await act(async () => store.dispatch(aiConsentGranted()));
  await pressButton(/^Category/);
  await selectOption('Vehicle');
  return server;
}

async function addPhoto() {
  await pressButton('Add photo');
  await pressButton('Choose from library');
}

beforeEach(() => mockPickedPhoto());

it('asks for a photo or a description when there is neither', async () => {
  const server = await renderForm();

  await pressButton('Get estimate');

  expect(screen.getByText('Add a photo or describe the asset.')).toBeOnTheScreen();
  expect(server.getRequests('POST /valuations')).toHaveLength(0);
});

it('clears the error of an empty form once a photo is added', async () => {
  await renderForm();
  await pressButton('Get estimate');

  await addPhoto();

  expect(screen.queryByText('Add a photo or describe the asset.')).not.toBeOnTheScreen();
});

it('sends a photo without a description, in the currency of the device', async () => {
  const server = await renderForm();
  await addPhoto();

  await pressButton('Get estimate');

  expect(server.getRequests('POST /valuations')[0]?.body).toMatchObject({
    category: 'vehicle',
    currency: 'USD',
    description: '',
    photoKeys: ['photo-key'],
  });
});

it('sends a description after photo access is denied', async () => {
  const server = await renderForm({ hasPhotoPermission: false });
  await pressButton('Add photo');
  await pressButton('Take photo');
  await pressButton('Not now');
  await userEvent.paste(screen.getByLabelText('Description'), 'Red two-seater');

  await pressButton('Get estimate');

  expect(server.getRequests('POST /valuations')[0]?.body).toMatchObject({
    description: 'Red two-seater',
    photoKeys: [],
  });
});

it('uploads no photo when the member declines AI processing', async () => {
  const server = await renderForm({ hasConsent: false });
  await addPhoto();
  await pressButton('Get estimate');

  await pressButton('Not now');

  expect(server.getRequests('POST /files')).toHaveLength(0);
});

it('sends no request when the upload is canceled', async () => {
  const server = await renderForm();
  server.on('POST /files', () => createDeferredResponse().promise);
  await addPhoto();
  await pressButton('Get estimate');

  await pressButton('Cancel');

  expect(server.getRequests('POST /valuations')).toHaveLength(0);
  expect(screen.getByRole('button', { name: 'Get estimate' })).toBeEnabled();
});

it('repeats a failed request with the same id and no second upload', async () => {
  const server = await renderForm();
  server.on('POST /valuations', () => createProblem(503, 'unavailable'));
  await addPhoto();
  await pressButton('Get estimate');

  await pressButton('Get estimate');

  const [firstRequest, secondRequest] = server.getRequests('POST /valuations');
  expect(secondRequest?.body).toEqual(firstRequest?.body);
  expect(server.getRequests('POST /files')).toHaveLength(1);
});

it('uploads the photos again after the server refused their keys', async () => {
  const server = await renderForm();
  server.on('POST /valuations', () => createProblem(422, 'file_unavailable'));
  await addPhoto();

  await pressButton('Get estimate');

  expect(server.getRequests('POST /files')).toHaveLength(2);
});

it('asks before an edit repeats a request that the server stored', async () => {
  const server = await renderForm();
  server.on('POST /valuations', ({ body }) => {
    server.on(`GET /valuations/${String(body.id)}`, () => buildPendingValuation());
    return createProblem(504, 'unavailable');
  });
  await addPhoto();
  await pressButton('Get estimate');
  await userEvent.paste(screen.getByLabelText('Name (optional)'), 'Roadster');

  await pressButton('Get estimate');

  expect(await screen.findByText('Get a second estimate?')).toBeOnTheScreen();
  expect(server.getRequests('POST /valuations')).toHaveLength(1);
});

it('cannot be sent while a picked photo is being resized', async () => {
  await renderForm();
  const context = { renderAsync: () => createDeferredResponse().promise };
  jest.mocked<() => object>(ImageManipulator.manipulate as () => object).mockReturnValue(context);

  await addPhoto();

  expect(screen.getByRole('button', { name: 'Get estimate' })).toBeDisabled();
});

it('shows the daily limit', async () => {
  const server = await renderForm();
  server.on('POST /valuations', () =>
    createProblem(429, 'daily_limit_reached', { retryAt: '2030-01-01T09:00:00Z' }),
  );
  await addPhoto();

  await pressButton('Get estimate');

  expect(screen.getByText(/daily limit reached/i)).toBeOnTheScreen();
});
