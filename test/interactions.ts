import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { connectivityChanged } from '../src/store/connectivitySlice';
import type { AppStore } from '../src/store/createAppStore';

/** Waits for a button to appear, then presses it. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Waits for an option of a sheet, a segmented control or a chip row to appear, then presses it. */
export async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** Replaces the text of an input, and lets the validation that this causes finish. */
export function enterText(label: string, text: string) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Reports a lost network, as NetInfo does. */
export function reportOffline(store: AppStore) {
  return act(async () => store.dispatch(connectivityChanged(false)));
}
