import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildCurrentUser, buildSignedImage } from '../../../test/builders';
import { enterText, pressButton } from '../../../test/interactions';
import { mockPickedPhoto } from '../../../test/photoMocks';
import { renderApp } from '../../../test/render';
import { createDeferredResponse, createProblem } from '../../../test/responses';

const UPDATE_ROUTE = 'PATCH /users/me';
const UPLOAD_ROUTE = 'POST /files';

async function renderProfileEdit(user = buildCurrentUser()) {
  const app = await renderApp({ user, route: { name: 'MyProfile' } });
  await pressButton('Edit profile');
  return app;
}

async function addPhoto() {
  mockPickedPhoto();
  await pressButton('Add photo');
  await pressButton('Choose from library');
}

it('returns to the profile with a handle typed with @ and capitals', async () => {
  await renderProfileEdit();

  await enterText('Handle', '@Alex_2');
  await pressButton('Save profile');

  expect(await screen.findByText('@alex_2')).toBeOnTheScreen();
});

it('says when the handle is taken', async () => {
  const { server } = await renderProfileEdit();
  const fieldErrors = [{ field: 'handle', code: 'taken', message: 'handle is taken' }];
  server.on(UPDATE_ROUTE, () => createProblem(409, 'handle_taken', { fieldErrors }));

  await pressButton('Save profile');

  expect(await screen.findByText('That handle is taken. Try another.')).toBeOnTheScreen();
});

it('asks before discarding an edit', async () => {
  await renderProfileEdit();
  await enterText('About Me', 'Unsaved');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('saves the key of an uploaded photo', async () => {
  const { server } = await renderProfileEdit();
  server.on(UPLOAD_ROUTE, () => ({ key: 'photo-2' }));

  await addPhoto();
  await pressButton('Save profile');

  expect(server.getRequests(UPDATE_ROUTE)[0]?.body.photoKey).toBe('photo-2');
});

it('removes the photo', async () => {
  const { server } = await renderProfileEdit(buildCurrentUser({ photo: buildSignedImage() }));

  await pressButton('Change photo');
  await pressButton('Remove photo');
  await pressButton('Save profile');

  expect(server.getRequests(UPDATE_ROUTE)[0]?.body.photoKey).toBeNull();
});

it('leaves the photo unchanged when its upload is canceled', async () => {
  const { server } = await renderProfileEdit();
  server.on(UPLOAD_ROUTE, () => createDeferredResponse().promise);
  await addPhoto();

  await pressButton('Cancel');
  await pressButton('Save profile');

  expect(server.getRequests(UPDATE_ROUTE)[0]?.body).not.toHaveProperty('photoKey');
});

it('retries a failed upload without picking again', async () => {
  const { server } = await renderProfileEdit();
  server.on(UPLOAD_ROUTE, () => createProblem(500, 'internal_error'));
  await addPhoto();
  server.on(UPLOAD_ROUTE, () => ({ key: 'photo-2' }));

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
});

it('links to Settings when the camera permission is denied', async () => {
  const { adapters } = await renderProfileEdit();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  jest.mocked(adapters.requestPhotoPermission).mockResolvedValue(false);

  await pressButton('Add photo');
  await pressButton('Take photo');
  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});
