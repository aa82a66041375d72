import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '../../../test/interactions';
import { renderWithProviders } from '../../../test/render';
import { darkPalette } from '../../constants/palettes';
import { AppearanceRow } from './AppearanceRow';

it('applies the chosen appearance at once', async () => {
  await renderWithProviders(<AppearanceRow />);

  await pressButton(/Appearance/);
  await selectOption('Dark');

  expect(screen.getByText('Appearance')).toHaveStyle({ color: darkPalette.text });
});
