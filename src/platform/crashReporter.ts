export interface CrashReporter {
  /** Starts reporting uncaught errors. */
  start: () => void;
  /** Reports an error that the app caught and recovered from. */
  reportError: (error: unknown) => void;
}
