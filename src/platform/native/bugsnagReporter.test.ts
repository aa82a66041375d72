import Bugsnag from '@bugsnag/expo';
import Constants from 'expo-constants';

import { bugsnagReporter } from './bugsnagReporter';

const mockSendEvent = jest.fn<void, [payload: unknown]>();

// The real client builds each report, and only its delivery is replaced.
jest.mock('@bugsnag/delivery-expo', () => () => ({
  sendEvent: mockSendEvent,
  sendSession: jest.fn(),
}));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

async function captureReport(error: Error): Promise<string> {
  bugsnagReporter.reportError(error);
  await jest.advanceTimersByTimeAsync(0);
  expect(mockSendEvent).toHaveBeenCalledTimes(1);
  return JSON.stringify(mockSendEvent.mock.calls[0]?.[0]);
}

describe('without an API key', () => {
  it('stays off', () => {
    bugsnagReporter.start();
    bugsnagReporter.reportError(new Error('failure'));

    expect(Bugsnag.isStarted()).toBe(false);
  });
});

describe('with an API key', () => {
  beforeAll(() => {
    jest.spyOn(console, 'debug').mockImplementation(() => undefined);
    Object.assign(Constants, { expoConfig: { extra: { bugsnag: { apiKey: 'a'.repeat(32) } } } });
    bugsnagReporter.start();
  });

  it.each([
    ['a signed URL', 'GET https://api.test/files/key/content?signature=SECRET failed'],
    ['a token', 'refused eyJhbGciOi.SECRET.c2lnbmF0dXJl'],
    ['a document path', 'cannot read file:///cache/2025 SECRET K-1.pdf'],
    ['a quoted document name', 'The file “SECRET.pdf” could not be opened'],
  ])('redacts %s in an error message', async (_description, message) => {
    expect(await captureReport(new Error(message))).not.toContain('SECRET');
  });

  it('redacts the query string of a request breadcrumb', async () => {
    Bugsnag.leaveBreadcrumb('request', { url: 'https://api.test/users?query=SECRET' }, 'request');

    const report = await captureReport(new Error('failure'));

    expect(report).toContain('https://api.test/users[REDACTED]');
  });

  it('omits a thrown value that is not an Error', async () => {
    // Bugsnag handles the reason of an unhandled rejection in the same way.
    Bugsnag.notify({ payload: { text: 'SECRET' } } as unknown as Error);
    await jest.advanceTimersByTimeAsync(0);

    expect(mockSendEvent).toHaveBeenCalledTimes(1);
    expect(JSON.stringify(mockSendEvent.mock.calls)).not.toContain('SECRET');
  });

  it('records no console output', async () => {
    console.debug('SECRET');

    expect(await captureReport(new Error('failure'))).not.toContain('SECRET');
  });
});
