import { hasInternationalHost, splitLinks } from './textLinks';

function getLinks(text: string): URL[] {
  return splitLinks(text).flatMap(({ url }) => url ?? []);
}

it('keeps the text around a link, and its final punctuation outside it', () => {
  const segments = splitLinks('See https://example.com/deck. Thanks');

  expect(segments.map(({ text }) => text)).toEqual([
    'See ',
    'https://example.com/deck',
    '. Thanks',
  ]);
});

it('links a bare domain over https', () => {
  expect(getLinks('example.com/k1').map(String)).toEqual(['https://example.com/k1']);
});

it.each(['javascript:alert(1)', 'ftp://localhost/file', 'covestly://plans/1', 'a@example.com'])(
  'does not link %s',
  (text) => {
    expect(getLinks(text)).toEqual([]);
  },
);

it('finds the real host behind a user name', () => {
  expect(getLinks('https://bank.com@example.org/login')[0]?.hostname).toBe('example.org');
});

it.each([
  ['https://example.com', false],
  ['https://ex\u0430mple.com', true],
  ['https://xn--exmple-4nf.com', true],
])('tells whether %s has an international host', (text, expected) => {
  expect(getLinks(text).map(hasInternationalHost)).toEqual([expected]);
});
