import { countCalendarDays, formatTime } from '../utils/dates';
import type { FieldError, StorageUsage } from './generated/schema';

/** A failed request. It is a plain object because RTK Query keeps it in the store. */
export interface ApiError {
  /**
   * The server's problem code, or one of the client's own: `timeout`, `unreachable`, `canceled`,
   * `unexpected_response` and `local_file_missing`.
   */
  code: string;
  /** The HTTP status, or 0 when there was no response. */
  status: number;
  fieldErrors?: FieldError[];
  retryAt?: string;
  /** With `storage_quota_exceeded`, the amount used. */
  storageUsage?: StorageUsage;
  /** The server's technical explanation. Members never see it. */
  detail?: string;
}

export type ApiResult<Data> = { data: Data; error?: never } | { data?: never; error: ApiError };

/** A feature's wording for its own error codes. */
export type ErrorMessages = Partial<Record<string, string | ((error: ApiError) => string)>>;

export const CANCELED_ERROR: ApiError = { code: 'canceled', status: 0 };

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

function getDailyLimitMessage({ retryAt }: ApiError): string {
  if (!retryAt) return 'Daily limit reached. Try again tomorrow.';
  const day = countCalendarDays(Date.now(), retryAt) === 0 ? 'today' : 'tomorrow';
  return `Daily limit reached. You can try again ${day} at ${formatTime(retryAt)}.`;
}

const COMMON_MESSAGES: ErrorMessages = {
  account_suspended:
    'This account is suspended for breaking the terms of use. We emailed you how to appeal.',
  daily_limit_reached: getDailyLimitMessage,
  disk_full: 'Covestly can’t save anything new right now. Please try again later.',
  forbidden: 'This action is not allowed.',
  internal_error: 'Something went wrong on our side. Try\u00A0again.',
  not_found: 'This is no longer available.',
  rate_limited: 'Too many attempts. Wait a moment, then try again.',
  timeout: 'The server is taking too long to answer. Please try again.',
  unavailable: 'Covestly is unavailable right now. Please try again shortly.',
  unreachable: 'We couldn’t reach Covestly. Check your connection and try again.',
  validation_failed: 'Some of what you entered wasn’t accepted. Check it and try again.',
};

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'status' in error;
}

/** Returns whether the server refused a request. After any other error, it may have stored it. */
export function isClientError(error: unknown): boolean {
  return isApiError(error) && error.status >= 400 && error.status < 500;
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return isApiError(error) && codes.includes(error.code);
}

/** Returns whether the record was deleted or is closed to the member, whatever is cached. */
export function isRecordUnavailable(error: unknown): boolean {
  return hasErrorCode(error, 'not_found', 'forbidden');
}

/** Returns the member-facing wording of any error. `featureMessages` take precedence. */
export function getErrorMessage(error: unknown, featureMessages: ErrorMessages = {}): string {
  if (!isApiError(error)) return FALLBACK_MESSAGE;
  const message = featureMessages[error.code] ?? COMMON_MESSAGES[error.code] ?? FALLBACK_MESSAGE;
  return typeof message === 'function' ? message(error) : message;
}
