import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pressButton } from '../../../test/interactions';
import { renderWithProviders } from '../../../test/render';
import { CrashBoundary } from './CrashBoundary';

const renderError = new Error('render failure');

async function renderCrashedContent() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const onError = jest.fn();
  const Content = jest.fn((): React.ReactNode => {
    throw renderError;
  });
  await renderWithProviders(
    <CrashBoundary onError={onError}>
      <Content />
    </CrashBoundary>,
  );
  return { onError, Content };
}

it('reports a rendering error', async () => {
  const { onError } = await renderCrashedContent();

  expect(onError).toHaveBeenCalledWith(renderError);
});

it('mounts the content again on Try again', async () => {
  const { Content } = await renderCrashedContent();
  Content.mockReturnValue(<Text>Chats</Text>);

  await pressButton('Try again');

  expect(screen.getByText('Chats')).toBeOnTheScreen();
});
