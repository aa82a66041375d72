import { getLocales } from 'expo-localization';
import { string } from 'yup';

import { getFractionDigits } from './currencies';
import { formatCount, formatDecimal, getDeviceLocale } from './formatting';
import { formatMoney } from './money';

/** The API's `AmountInput` is below 10^12. */
const MAX_INTEGER_DIGITS = 12;

/** The code points of zero in the Arabic-Indic, Persian and Devanagari digit ranges. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966];

/** Thousands (1,234,567) or Indian (12,34,567) grouping with one kind of separator. */
const GROUPED_INTEGER_PATTERNS = [
  /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$/,
  /^[1-9]\d?([., '])(\d{2}\1)+\d{3}$/,
];

/** Neither field is set for blank text. */
interface ParsedAmount {
  /** A decimal string in the API's format. */
  amount?: string;
  errorMessage?: string;
}

/** Maps digits, spaces and separators to ASCII, and removes invisible direction marks. */
function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹०-९]/g, (digit) => {
      const codePoint = digit.charCodeAt(0);
      return String(codePoint - (ZERO_CODE_POINTS.findLast((zero) => zero <= codePoint) ?? 0));
    })
    .replace(/[\u061c\u200b-\u200f]/g, '')
    .replace(/\u066b/g, '.')
    .replace(/[\u066c’]/g, "'")
    .trim();
}

/** Removes the code or the symbol of `currency`. Any other currency's symbol stays, and is refused. */
function removeCurrencyMarks(text: string, currency: string, locale: string): string {
  const symbol = normalizeCharacters(formatMoney(0, currency, locale))
    .replace('0', '')
    .trim();
  const bareSymbol = symbol.replace(/[A-Z ]/g, '');
  const upperCaseText = text.toUpperCase();
  const marks = [currency, symbol.toUpperCase(), bareSymbol].filter(Boolean);
  const prefix = marks.find((mark) => upperCaseText.startsWith(mark)) ?? '';
  const suffix = marks.find((mark) => upperCaseText.endsWith(mark)) ?? '';
  return text.slice(prefix.length, text.length - suffix.length).trim();
}

function getDecimalSeparator(locale: string): string {
  return normalizeCharacters((1.5).toLocaleString(locale)).charAt(1);
}

/**
 * Returns whether the decimal keypad has the separator that parsing expects. The keypad follows the
 * device's region, and Intl its language, as with US English in Brazil.
 */
export function hasUsableDecimalKeypad(): boolean {
  const { decimalSeparator, languageTag } = getLocales()[0];
  return normalizeCharacters(decimalSeparator ?? '') === getDecimalSeparator(languageTag);
}

/** Parses typed or pasted text by the locale's conventions. It never guesses and never rounds. */
export function parseAmountText(
  text: string,
  currency: string,
  locale = getDeviceLocale(),
): ParsedAmount {
  const normalizedText = normalizeCharacters(text);
  if (normalizedText === '') {
    return {};
  }
  const numberText = removeCurrencyMarks(normalizedText, currency, locale);
  if (/^[-−–(]|[-−–]$/.test(numberText)) {
    return { errorMessage: 'Enter an amount that isn’t negative.' };
  }
  if (!/^[\d., ']+$/.test(numberText) || !/\d/.test(numberText)) {
    return { errorMessage: `Enter the amount in ${currency}, using digits only.` };
  }

  const separator = getDecimalSeparator(locale);
  const [integerText = '', fraction = '', ...extraParts] = numberText.split(separator);
  const hasValidGrouping =
    /^\d*$/.test(integerText) ||
    GROUPED_INTEGER_PATTERNS.some((pattern) => pattern.test(integerText));
  if (!hasValidGrouping || extraParts.length > 0 || /\D/.test(fraction)) {
    return {
      errorMessage: `Use “${separator}” for decimals and no other marks, as in 1250${separator}50.`,
    };
  }

  const digits = getFractionDigits(currency);
  const significantFraction = fraction.replace(/0+$/, '');
  // In "1.000" the zeros could be decimals or a thousands group in another locale's style.
  const resemblesGroup = fraction.length === 3 && digits < 3;
  if (significantFraction.length > digits || resemblesGroup) {
    const limit = digits === 0 ? 'no decimals' : formatCount(digits, 'decimal');
    const advice = resemblesGroup ? `. For thousands, leave out the “${separator}”` : '';
    return { errorMessage: `${currency} has ${limit}${advice}.` };
  }

  const integer = integerText.replace(/\D/g, '').replace(/^0+/, '') || '0';
  if (integer.length > MAX_INTEGER_DIGITS) {
    return { errorMessage: 'Enter an amount below one trillion.' };
  }
  return { amount: significantFraction ? `${integer}.${fraction.slice(0, digits)}` : integer };
}

/** Returns the text that prefills an AmountField with a stored amount. */
export function formatAmountText(amount: string | undefined, currency: string): string {
  return amount ? formatDecimal(Number(amount), getFractionDigits(currency)) : '';
}

/** The yup schema of an AmountField's text, in a form with a `currency` field. Blank text is valid. */
export const amountTextSchema = string()
  .defined()
  .test('amount', (text, { parent, createError }) => {
    const { errorMessage } = parseAmountText(text, parent.currency);
    return errorMessage === undefined || createError({ message: errorMessage });
  });
