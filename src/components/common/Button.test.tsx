import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createDeferredResponse } from '../../../test/responses';
import { Button } from './Button';

function renderPendingButton() {
  const { promise, resolve } = createDeferredResponse();
  const onPress = jest.fn(() => promise);
  render(<Button label="Save" onPress={onPress} />);
  return { button: screen.getByRole('button', { name: 'Save' }), onPress, resolve };
}

describe('Button', () => {
  it('ignores a second press that arrives before the next render', () => {
    const { button, onPress } = renderPendingButton();

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('is busy until its action settles', async () => {
    const { button, resolve } = renderPendingButton();

    fireEvent.press(button);
    expect(button).toBeBusy();
    await act(async () => resolve(undefined));

    expect(button).not.toBeBusy();
  });
});
