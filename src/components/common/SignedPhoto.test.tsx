import { fireEvent, render, screen } from '@testing-library/react-native';

import { SignedPhoto } from './SignedPhoto';

const mockRenewSignedUrl = jest.fn();

jest.mock('../../hooks/useSignedUrlRenewal', () => ({
  useSignedUrlRenewal: () => mockRenewSignedUrl,
}));

function buildPhoto(uri: string, cacheKey = 'roadster') {
  return <SignedPhoto source={{ uri, cacheKey }} label="Photo" />;
}

function getDisplayedUri(): string {
  return screen.getByLabelText('Photo').props.source[0].uri;
}

function failLoading() {
  fireEvent(screen.getByLabelText('Photo'), 'error', { nativeEvent: { error: 'HTTP 403' } });
}

it('keeps its URL when the same file is signed again', () => {
  render(buildPhoto('https://example.com/first'));

  screen.rerender(buildPhoto('https://example.com/second'));

  expect(getDisplayedUri()).toBe('https://example.com/first');
});

it('shows another file at once', () => {
  render(buildPhoto('https://example.com/first'));

  screen.rerender(buildPhoto('https://example.com/second', 'watch'));

  expect(getDisplayedUri()).toBe('https://example.com/second');
});

it('asks for a new URL when the newest one fails', () => {
  render(buildPhoto('https://example.com/first'));

  failLoading();

  expect(mockRenewSignedUrl).toHaveBeenCalledTimes(1);
});

it('takes the renewed URL after a failure', () => {
  render(buildPhoto('https://example.com/first'));
  failLoading();

  screen.rerender(buildPhoto('https://example.com/second'));

  expect(getDisplayedUri()).toBe('https://example.com/second');
});
