import { screen, userEvent } from '@testing-library/react-native';

/** Waits for a button to appear, then presses it. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}
