/** Removes case, accents and punctuation, so that `k1` finds `K-1` and `@mbell` finds `mbell`. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{P}]/gu, '')
    .toLowerCase();
}

/** Returns whether each word of `query` starts a word of `text`, or a part of a compound word. */
export function matchesWordPrefixes(text: string, query: string): boolean {
  const terms = foldText(`${text} ${text.replace(/\p{P}/gu, ' ')}`).split(/\s+/);
  return foldText(query)
    .split(/\s+/)
    .every((prefix) => terms.some((term) => term.startsWith(prefix)));
}
