/** Returns an expo-image source. A signed URL changes with each fetch, and the file key does not. */
export function getThumbnailSource({ key, thumbnailUrl }: { key: string; thumbnailUrl: string }) {
  return { uri: thumbnailUrl, cacheKey: `${key}:thumbnail` };
}
