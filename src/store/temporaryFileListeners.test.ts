import { restartTestApp, startTestApp } from '../../test/testApp';
import { signOut } from './sessionThunks';

it('keeps resized photos while it removes document copies at launch', async () => {
  const previousLaunch = await startTestApp();
  jest.clearAllMocks();

  const { adapters } = await restartTestApp(previousLaunch);

  expect(adapters.deviceFiles.removeTemporaryFiles).toHaveBeenCalledTimes(1);
  expect(adapters.deviceFiles.removeResizedPhotos).not.toHaveBeenCalled();
});

it('removes every temporary file at sign-out', async () => {
  const { adapters, store } = await startTestApp();
  jest.clearAllMocks();

  await store.dispatch(signOut());

  expect(adapters.deviceFiles.removeTemporaryFiles).toHaveBeenCalledTimes(1);
  expect(adapters.deviceFiles.removeResizedPhotos).toHaveBeenCalledTimes(1);
});
