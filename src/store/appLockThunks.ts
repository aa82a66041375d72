import type { AuthenticationResult } from '../platform/biometrics';
import { runWithSystemScreen } from '../utils/systemScreen';
import { appLockToggled, appUnlocked } from './appLockSlice';
import type { AppThunk } from './types';

function authenticateOwner(promptMessage: string): AppThunk<Promise<AuthenticationResult>> {
  return (_dispatch, _getState, { adapters }) =>
    runWithSystemScreen(() => adapters.biometrics.authenticate(promptMessage));
}

function storeAppLock(isEnabled: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { credentialStore }) => {
    await (isEnabled ? credentialStore.write('appLock', true) : credentialStore.remove('appLock'));
    dispatch(appLockToggled(isEnabled));
  };
}

/** Turns the lock on or off once the device's owner has authenticated. */
export function toggleAppLock(isEnabled: boolean): AppThunk<Promise<AuthenticationResult>> {
  return async (dispatch) => {
    const result = await dispatch(authenticateOwner(`Turn ${isEnabled ? 'on' : 'off'} app lock`));
    if (result !== 'failed') await dispatch(storeAppLock(isEnabled && result === 'succeeded'));
    return result;
  };
}

export function unlockApp(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const result = await dispatch(authenticateOwner('Unlock Covestly'));
    if (result === 'succeeded') dispatch(appUnlocked());
    // Removing the device's passcode required that passcode, and leaves nothing to unlock with.
    if (result === 'unavailable') await dispatch(storeAppLock(false));
  };
}
