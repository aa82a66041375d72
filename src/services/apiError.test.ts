import { getErrorMessage } from './apiError';

it('says that a forbidden action is not allowed', () => {
  expect(getErrorMessage({ code: 'forbidden', status: 403 })).toMatch(/not allowed/);
});

it('says when the daily limit ends', () => {
  jest.setSystemTime(new Date(2027, 0, 11, 18, 0));
  const retryAt = new Date(2027, 0, 12, 9, 30).toISOString();

  const message = getErrorMessage({ code: 'daily_limit_reached', status: 429, retryAt });

  expect(message).toMatch(/^Daily limit reached\. You can try again tomorrow at 9:30/);
});

it('prefers the wording of a feature', () => {
  const message = getErrorMessage({ code: 'not_found', status: 404 }, { not_found: 'No plan.' });

  expect(message).toBe('No plan.');
});

it('never shows the text of an unknown error', () => {
  expect(getErrorMessage(new Error('SQLITE_BUSY'))).toBe('Something went wrong. Please try again.');
});
