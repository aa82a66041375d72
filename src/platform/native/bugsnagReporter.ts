import Bugsnag, { type Breadcrumb, type Event } from '@bugsnag/expo';
import Constants from 'expo-constants';

import type { CrashReporter } from '../crashReporter';

interface BugsnagSettings {
  bugsnag?: { apiKey?: string };
}

const REDACTED = '[REDACTED]';
// A local file's path ends in a document name, which may contain spaces.
const LOCAL_FILE_PATTERN = /(?:(?:file|content):\/\/|\/(?:private|var|data|storage)\/).*/g;
// Query strings hold URL signatures and search text.
const QUERY_STRING_PATTERN = /\?\S+/g;
const JWT_PATTERN = /eyJ[\w-]+\.[\w-]+\.[\w-]+/g;
// Native file errors quote the file's name.
const QUOTED_NAME_PATTERN = /“[^”]*”/g;
// Bugsnag attaches a thrown value that is not an Error, whatever it holds, under one of these.
const THROWN_VALUE_SECTIONS = [
  'ErrorUtils globalHandler',
  'notify()',
  'promise rejection tracking',
];

function redactText(text: string): string {
  return [LOCAL_FILE_PATTERN, QUERY_STRING_PATTERN, JWT_PATTERN, QUOTED_NAME_PATTERN].reduce(
    (redactedText, pattern) => redactedText.replace(pattern, REDACTED),
    text,
  );
}

function redactBreadcrumb(breadcrumb: Breadcrumb) {
  for (const [key, value] of Object.entries(breadcrumb.metadata)) {
    if (typeof value === 'string') breadcrumb.metadata[key] = redactText(value);
  }
}

function redactEvent(event: Event) {
  for (const error of event.errors) error.errorMessage = redactText(error.errorMessage);
  for (const section of THROWN_VALUE_SECTIONS) event.clearMetadata(section);
}

export const bugsnagReporter: CrashReporter = {
  start() {
    const { bugsnag }: BugsnagSettings = Constants.expoConfig?.extra ?? {};
    if (!bugsnag?.apiKey) return;

    Bugsnag.start({
      apiKey: bugsnag.apiKey,
      // `log` is left out because console output can hold any value.
      enabledBreadcrumbTypes: ['error', 'navigation', 'request', 'state'],
      redactedKeys: [/token/i, /password/i, /authorization/i],
      onBreadcrumb: redactBreadcrumb,
      onError: redactEvent,
      logger: null,
    });
  },

  reportError(error) {
    if (!Bugsnag.isStarted()) return;
    Bugsnag.notify(error instanceof Error ? error : new Error(String(error)));
  },
};
