import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../test/interactions';
import { renderWithProviders } from '../../test/render';
import { Button } from '../components/common/Button';
import { endSession } from '../store/sessionThunks';
import { useConfirmation } from './DialogContext';

function DeleteButton({ onResult }: { onResult: (isConfirmed: boolean) => void }) {
  const requestConfirmation = useConfirmation();
  const options = { title: 'Delete the deed?', message: 'It is final.', confirmLabel: 'Delete' };
  return <Button label="Open" onPress={() => requestConfirmation(options).then(onResult)} />;
}

async function openConfirmation() {
  const onResult = jest.fn();
  const { store } = await renderWithProviders(<DeleteButton onResult={onResult} />);
  await pressButton('Open');
  return { onResult, store };
}

describe('useConfirmation', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves a press on %s to %p', async (name, expected) => {
    const { onResult } = await openConfirmation();

    await pressButton(name);

    expect(onResult).toHaveBeenCalledWith(expected);
  });

  it('hides the screen under the dialog from screen readers', async () => {
    await openConfirmation();

    expect(screen.queryByRole('button', { name: 'Open' })).not.toBeOnTheScreen();
  });

  it('closes when the session ends', async () => {
    const { store } = await openConfirmation();

    await act(async () => store.dispatch(endSession()));

    expect(screen.queryByText('Delete the deed?')).not.toBeOnTheScreen();
  });
});
