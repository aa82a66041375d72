import { createAction } from '@reduxjs/toolkit';

export const appBackgrounded = createAction('app/appBackgrounded');

/** The app returned from the background. */
export const appForegrounded = createAction('app/appForegrounded');

/** An image failed to load, usually because its signed URL has expired. */
export const signedImageFailed = createAction('app/signedImageFailed');
