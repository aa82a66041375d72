import { getInitials } from './avatars';

describe('getInitials', () => {
  it.each([
    ['alex de la rivera', 'AR'],
    [' Priya ', 'P'],
    ['🦊 Fund', '🦊F'],
    ['', ''],
  ])('abbreviates %p as %p', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
