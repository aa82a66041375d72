import { render, screen, userEvent } from '@testing-library/react-native';

import { ExpandableText } from './ExpandableText';

const LONG_TEXT = 'word '.repeat(100).trim();

it('offers no button for a short text', () => {
  render(<ExpandableText text="Index funds only." />);

  expect(screen.queryByRole('button')).toBeNull();
});

it.each([
  ['characters', LONG_TEXT],
  ['lines', 'a\nb\nc\nd\ne\nf'],
])('collapses a text with many %s', (_, text) => {
  render(<ExpandableText text={text} />);

  expect(screen.getByText(text)).toHaveProp('numberOfLines', 5);
});

it('shows the whole text after Show more', async () => {
  render(<ExpandableText text={LONG_TEXT} />);

  await userEvent.press(screen.getByRole('button', { name: 'Show more' }));

  expect(screen.getByText(LONG_TEXT)).not.toHaveProp('numberOfLines');
});
