import { matchesWordPrefixes } from './textSearch';

it.each([
  ['The K-1 checklist', 'k1'],
  ['K1 forms', 'K-1'],
  ['Résumé tips', 'RESUME'],
  ['Signed-in devices', 'dev in'],
  ['Any text', ' '],
])('finds "%s" by "%s"', (text, query) => {
  expect(matchesWordPrefixes(text, query)).toBe(true);
});

it.each([
  ['Your email', 'ai'],
  ['Your email', 'email password'],
])('does not find "%s" by "%s"', (text, query) => {
  expect(matchesWordPrefixes(text, query)).toBe(false);
});
