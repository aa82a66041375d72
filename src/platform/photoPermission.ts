export type PhotoSource = 'camera' | 'library';

/** Shows the system prompt if it is still needed, and resolves with whether `source` may be used. */
export type RequestPhotoPermission = (source: PhotoSource) => Promise<boolean>;
