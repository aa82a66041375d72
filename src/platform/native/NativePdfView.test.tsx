import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativePdfView } from './NativePdfView';

jest.mock('react-native-pdf', () => 'Pdf');

function renderPdfView() {
  const handlers = { onPageChange: jest.fn(), onFailure: jest.fn() };
  render(<NativePdfView uri="file:///k1.pdf" backgroundColor="white" {...handlers} />);
  return handlers;
}

it('reports the page count when the file has loaded', () => {
  const { onPageChange } = renderPdfView();

  fireEvent(screen.root, 'loadComplete', 12);

  expect(onPageChange).toHaveBeenCalledWith(1, 12);
});

it.each([
  ['Password required or incorrect password.', 'passwordRequired'],
  ['Load pdf failed.', 'unreadable'],
])('reports the error "%s" as %s', (message, expectedFailure) => {
  const { onFailure } = renderPdfView();

  fireEvent(screen.root, 'error', new Error(message));

  expect(onFailure).toHaveBeenCalledWith(expectedFailure);
});
