import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { string } from 'yup';

import { pressButton } from '../../../test/interactions';
import { advanceTime, renderWithProviders } from '../../../test/render';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { Button } from '../common/Button';
import { BottomSheet } from './BottomSheet';
import { TextPromptSheet } from './TextPromptSheet';

function SheetExample() {
  const showSnackbar = useSnackbar();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Save" onPress={() => showSnackbar({ message: 'Document saved' })} />
      <Button label="Rename" onPress={() => setIsOpen(true)} />
      {isOpen && <BottomSheet title="New name" onClose={() => setIsOpen(false)} />}
    </>
  );
}

it('hides an earlier snackbar when it opens', async () => {
  await renderWithProviders(<SheetExample />);
  await pressButton('Save');
  await screen.findByText('Document saved');

  await pressButton('Rename');

  expect(screen.queryByText('Document saved')).toBeNull();
});

async function dragSheet(release: { translationY: number; velocityY: number; state?: State }) {
  act(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId('drag-to-dismiss'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, ...release },
    ]),
  );
  await advanceTime(0);
}

it.each([
  { drag: 'a long drag', translationY: 120, velocityY: 0, closeCount: 1 },
  { drag: 'a short flick', translationY: 20, velocityY: 900, closeCount: 1 },
  { drag: 'a short drag', translationY: 60, velocityY: 0, closeCount: 0 },
  { drag: 'a drag that turns back', translationY: 120, velocityY: -900, closeCount: 0 },
  {
    drag: 'a canceled drag',
    translationY: 120,
    velocityY: 0,
    state: State.CANCELLED,
    closeCount: 0,
  },
])('closes $closeCount times after $drag', async ({ drag: _drag, closeCount, ...release }) => {
  const onClose = jest.fn();
  await renderWithProviders(<BottomSheet title="New name" onClose={onClose} />);

  await dragSheet(release);

  expect(onClose).toHaveBeenCalledTimes(closeCount);
});

it('asks before a drag discards typed text', async () => {
  const onClose = jest.fn();
  await renderWithProviders(
    <TextPromptSheet
      title="Rename"
      label="Name"
      schema={string().required()}
      onSubmit={jest.fn()}
      onClose={onClose}
    />,
  );
  await userEvent.paste(screen.getByLabelText('Name'), 'Duplex deed');

  await dragSheet({ translationY: 120, velocityY: 0 });
  await pressButton('Keep editing');

  expect(onClose).not.toHaveBeenCalled();
});
