import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/render';
import { darkPalette } from '../../constants/palettes';
import { AppearanceRow } from './AppearanceRow';

it('applies the chosen appearance at once', async () => {
  await renderWithProviders(<AppearanceRow />);

  await userEvent.press(screen.getByRole('button', { name: /Appearance/ }));
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByText('Appearance')).toHaveStyle({ color: darkPalette.text });
});
