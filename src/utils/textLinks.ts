import LinkifyIt from 'linkify-it';

export interface TextSegment {
  text: string;
  /** Offset of `text` in the source string. */
  startIndex: number;
  /** The http or https URL that the segment links to. */
  url?: URL;
}

const linkify = new LinkifyIt({ fuzzyEmail: false })
  .add('ftp:', null)
  .add('mailto:', null)
  .add('//', null);

/** Splits `text` into plain segments and web links, which concatenate to `text`. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const { index, lastIndex, raw, schema } of linkify.match(text) ?? []) {
    const address = schema === '' ? `https://${raw}` : raw;
    if (!URL.canParse(address)) continue;
    segments.push({ text: text.slice(startIndex, index), startIndex });
    segments.push({ text: raw, startIndex: index, url: new URL(address) });
    startIndex = lastIndex;
  }
  segments.push({ text: text.slice(startIndex), startIndex });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns whether the host name has non-ASCII letters, which can imitate another name. */
export function hasInternationalHost({ hostname }: URL): boolean {
  return /[^a-z0-9._:[\]-]|(^|\.)xn--/.test(hostname);
}
