import type { HelpArticle } from '../../services/generated/schema';
import { matchesWordPrefixes } from '../../utils/textSearch';

const LINK_PATTERN = /\[([^\]]*)\]\([^)]*\)/g;
const MARKUP_PATTERN = /^(#+|-|>|\d+\.) |\*\*/gm;
const SENTENCE_END_PATTERN = /([.?]) /g;

export interface ArticleMatch {
  article: HelpArticle;
  /** The first sentence that matches the query by itself, if there is one. */
  excerpt?: string;
}

function toPlainText(markdown: string): string {
  return markdown.replace(LINK_PATTERN, '$1').replace(MARKUP_PATTERN, '');
}

/** Returns the articles that match `query`: title matches first, then in reading order. */
export function searchArticles(articles: HelpArticle[], query: string): ArticleMatch[] {
  const titleMatches: ArticleMatch[] = [];
  const bodyMatches: ArticleMatch[] = [];
  for (const article of articles) {
    const text = toPlainText(article.bodyMarkdown);
    if (!matchesWordPrefixes(`${article.title} ${text}`, query)) continue;

    const sentences = text.replace(SENTENCE_END_PATTERN, '$1\n').split('\n');
    const excerpt = sentences.find((sentence) => matchesWordPrefixes(sentence, query));
    const matches = matchesWordPrefixes(article.title, query) ? titleMatches : bodyMatches;
    matches.push({ article, excerpt });
  }
  return [...titleMatches, ...bodyMatches];
}
