import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderWithProviders } from '../../../test/render';
import { Overlay } from './Overlay';

async function renderOverlay() {
  const onClose = jest.fn();
  await renderWithProviders(<Overlay label="Sheet" onClose={onClose} />);
  return onClose;
}

it('closes on the escape gesture of a screen reader', async () => {
  const onClose = await renderOverlay();

  fireEvent(screen.getByLabelText('Sheet'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  it('takes the back button from the screen under it', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = await renderOverlay();

    const results = addEventListener.mock.calls.map(([, handler]) => (handler as () => unknown)());

    expect(results).toContain(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
}
