import type { HelpArticle } from '../../services/generated/schema';
import { searchArticles } from './articleSearch';

function buildArticle(title: string, bodyMarkdown: string): HelpArticle {
  return { id: title, title, topic: 'privacy', bodyMarkdown, order: 1 };
}

it('lists title matches before text matches', () => {
  const articles = [buildArticle('Deals', 'Beware of a scam.'), buildArticle('Scams', 'Text.')];

  const titles = searchArticles(articles, 'scam').map(({ article }) => article.title);

  expect(titles).toEqual(['Scams', 'Deals']);
});

it('quotes the matching sentence without markup', () => {
  const article = buildArticle('Deals', '- Members post. A **scam** can [look real](/help/a).');

  expect(searchArticles([article], 'scam')[0]?.excerpt).toBe('A scam can look real.');
});
