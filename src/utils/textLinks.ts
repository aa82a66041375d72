import LinkifyIt from 'linkify-it';

export interface TextSegment {
  text: string;
  /** Offset of `text` in the source string. */
  startIndex: number;
  /** The http or https URL that the segment links to. */
  url?: string;
}

const linkify = new LinkifyIt({ fuzzyEmail: false })
  .add('ftp:', null)
  .add('mailto:', null)
  .add('//', null);

/** Splits `text` into plain segments and web links, which concatenate to `text`. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const match of linkify.match(text) ?? []) {
    segments.push({ text: text.slice(startIndex, match.index), startIndex });
    segments.push({
      text: match.raw,
      startIndex: match.index,
      url: match.schema === '' ? `https://${match.raw}` : match.url,
    });
    startIndex = match.lastIndex;
  }
  segments.push({ text: text.slice(startIndex), startIndex });
  return segments.filter((segment) => segment.text !== '');
}
