import { weakMapMemoize } from '@reduxjs/toolkit';

import { getFractionDigits } from './currencies';
import { getDeviceLocale } from './formatting';

const COMPACT_SIGNIFICANT_DIGITS = 3;

const COMPACT_UNITS = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

/** Matches the last digit of a formatted amount in Latin, Arabic or Devanagari digits. */
const LAST_DIGIT_PATTERN = /[0-9٠-٩۰-۹०-९](?!.*[0-9٠-٩۰-۹०-९])/;

// Constructing a formatter is too slow to repeat for each row of a list.
const getMoneyFormatter = weakMapMemoize(
  (locale: string, currency: string, digits: number) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    }),
);

/** Formats an amount with its currency's digits, or with none when it is whole: `$7.50`, `$48,500`. */
export function formatMoney(
  amount: string | number,
  currency: string,
  locale = getDeviceLocale(),
): string {
  const value = Number(amount);
  const digits = Number.isInteger(value) ? 0 : getFractionDigits(currency);
  return getMoneyFormatter(locale, currency, digits).format(value);
}

/** Formats an amount to three significant digits: `$1.29M`, `$803K`. Hermes lacks compact notation. */
export function formatCompactMoney(
  amount: string | number,
  currency: string,
  locale = getDeviceLocale(),
): string {
  // Rounding comes first, so that 999,999 becomes 1M and not 1,000K.
  const value = Number(Number(amount).toPrecision(COMPACT_SIGNIFICANT_DIGITS));
  const unit = COMPACT_UNITS.find(({ size }) => value >= size);
  if (!unit) {
    return formatMoney(value < 10 ? value : Math.round(value), currency, locale);
  }
  const scaledValue = Number((value / unit.size).toPrecision(COMPACT_SIGNIFICANT_DIGITS));
  const digits = String(scaledValue).split('.')[1]?.length ?? 0;
  return getMoneyFormatter(locale, currency, digits)
    .format(scaledValue)
    .replace(LAST_DIGIT_PATTERN, `$&${unit.suffix}`);
}
