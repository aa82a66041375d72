const SIGNED_URL_KEYS = new Set(['url', 'thumbnailUrl']);

function resolveValue(value: unknown, apiUrl: string): unknown {
  if (Array.isArray(value)) return value.map((item) => resolveValue(item, apiUrl));
  if (typeof value !== 'object' || value === null) return value;

  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => {
      const isSignedUrl =
        SIGNED_URL_KEYS.has(key) && typeof child === 'string' && child.startsWith('/');
      return [key, isSignedUrl ? apiUrl + child : resolveValue(child, apiUrl)];
    }),
  );
}

/** Returns a copy of a JSON payload in which the server's relative signed URLs are absolute. */
export function resolveSignedUrls<Payload>(payload: Payload, apiUrl: string): Payload {
  return resolveValue(payload, apiUrl) as Payload;
}
