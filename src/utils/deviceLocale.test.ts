import { getLocales, type Locale } from 'expo-localization';

import { formatDecimal, invalidateDeviceLocale } from './formatting';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setSystemLocale(languageTag: string) {
  jest.mocked(getLocales).mockReturnValue([{ languageTag } as Locale]);
}

beforeEach(() => {
  invalidateDeviceLocale();
  setSystemLocale('en-US');
});

it('reads the system locale once for many numbers', () => {
  formatDecimal(1000);
  formatDecimal(2000);

  expect(getLocales).toHaveBeenCalledTimes(1);
});

it('formats in the new system locale after an invalidation', () => {
  formatDecimal(1000);
  setSystemLocale('de-DE');

  invalidateDeviceLocale();

  expect(formatDecimal(1000)).toBe('1.000');
});
