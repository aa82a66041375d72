import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState, Platform, TextInput, type AppStateStatus } from 'react-native';

import { pressButton } from '../../../test/interactions';
import { advanceTime, renderWithProviders } from '../../../test/render';
import { createDeferredResponse } from '../../../test/responses';
import { startTestApp } from '../../../test/testApp';
import { toggleAppLock } from '../../store/appLockThunks';
import { signOut } from '../../store/sessionThunks';
import { runWithSystemScreen } from '../../utils/systemScreen';
import { AppLockRow } from './AppLockRow';

const LOCK_TITLE = 'Covestly is locked';
/** What each platform reports while a picker or a prompt covers the app. */
const COVERED_STATUS = Platform.OS === 'android' ? 'background' : 'inactive';

const statusListeners = new Set<(status: AppStateStatus) => void>();

const content = (
  <>
    <AppLockRow />
    <TextInput aria-label="Note" />
  </>
);

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    statusListeners.add(listener);
    return { remove: () => statusListeners.delete(listener) };
  });
});

async function changeStatus(...statuses: AppStateStatus[]) {
  for (const status of statuses) {
    await act(async () => statusListeners.forEach((listener) => listener(status)));
  }
}

/** Turns the lock on. Every later authentication fails unless the test says otherwise. */
async function renderWithLockEnabled() {
  const app = await renderWithProviders(content);
  await userEvent.press(screen.getByRole('switch', { name: 'App lock' }));
  const authenticate = jest.mocked(app.adapters.biometrics.authenticate);
  authenticate.mockClear().mockResolvedValue('failed');
  return { ...app, authenticate };
}

async function visitPicker(durationMs: number, status: AppStateStatus) {
  const picker = createDeferredResponse();
  const result = runWithSystemScreen(() => picker.promise);
  await changeStatus(status);
  await advanceTime(durationMs);
  await changeStatus('active');
  picker.resolve(null);
  await result;
}

it('never locks while it is off', async () => {
  await renderWithProviders(content);

  await changeStatus('background', 'active');

  expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen();
});

it('locks and prompts at launch', async () => {
  const { store, adapters, server } = await startTestApp();
  await store.dispatch(toggleAppLock(true));
  jest.mocked(adapters.biometrics.authenticate).mockResolvedValue('failed');

  await renderWithProviders(content, { adapters, server, user: null });

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(adapters.biometrics.authenticate).toHaveBeenLastCalledWith('Unlock Covestly');
});

it('hides the content as soon as the member leaves', async () => {
  await renderWithLockEnabled();

  await changeStatus('background');

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen();
});

it('unlocks on return, with the typed input intact', async () => {
  const { authenticate } = await renderWithLockEnabled();
  await userEvent.type(screen.getByLabelText('Note'), 'Draft');
  authenticate.mockResolvedValue('succeeded');

  await changeStatus('background', 'active');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Draft');
});

it('prompts again from the Unlock button', async () => {
  const { authenticate } = await renderWithLockEnabled();
  await changeStatus('background', 'active');
  authenticate.mockResolvedValue('succeeded');

  await pressButton('Unlock');

  expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen();
});

it('is not tripped by its own prompt', async () => {
  const { authenticate } = await renderWithLockEnabled();
  const prompt = createDeferredResponse();
  authenticate.mockReturnValue(prompt.promise.then(() => 'succeeded'));
  await changeStatus('background', 'active', COVERED_STATUS);

  await act(async () => prompt.resolve(null));
  await changeStatus('active');

  expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen();
  expect(authenticate).toHaveBeenCalledTimes(1);
});

it('is not tripped by a picker', async () => {
  await renderWithLockEnabled();

  await visitPicker(30_000, COVERED_STATUS);

  expect(screen.queryByText(LOCK_TITLE)).not.toBeOnTheScreen();
});

it('locks after a long absence that began in a picker', async () => {
  await renderWithLockEnabled();

  await visitPicker(3 * 60_000, 'background');

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

it('protects the app switcher while it is on', async () => {
  const { adapters } = await renderWithLockEnabled();

  expect(adapters.biometrics.setAppSwitcherProtection).toHaveBeenLastCalledWith(true);
});

it('stays on when the authentication to turn it off fails', async () => {
  await renderWithLockEnabled();

  await userEvent.press(screen.getByRole('switch', { name: 'App lock' }));

  expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
});

it('cannot be turned on without a device passcode', async () => {
  const { adapters } = await renderWithProviders(content);
  jest.mocked(adapters.biometrics.authenticate).mockResolvedValue('unavailable');

  await userEvent.press(screen.getByRole('switch', { name: 'App lock' }));

  expect(screen.getByText(/Set a passcode/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});

it('turns off at sign-out', async () => {
  const { store, adapters } = await renderWithLockEnabled();

  await act(() => store.dispatch(signOut()));

  expect(await adapters.secretStorage.getItem('appLock')).toBeNull();
  expect(adapters.biometrics.setAppSwitcherProtection).toHaveBeenLastCalledWith(false);
});
