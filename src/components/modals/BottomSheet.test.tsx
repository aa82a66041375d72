import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { pressButton } from '../../../test/interactions';
import { renderWithProviders } from '../../../test/render';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { Button } from '../common/Button';
import { BottomSheet } from './BottomSheet';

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
