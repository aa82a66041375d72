import fc from 'fast-check';

import { apiLimits } from '../services/generated/apiLimits';
import { parseAmountText } from './amountParsing';
import { getFractionDigits, listCurrencies } from './currencies';
import { formatMoney } from './money';

const PROPERTY_OPTIONS = { seed: 4217, numRuns: 2000 };

const localeArbitrary = fc.constantFrom(
  ...['en-US', 'en-IN', 'de-DE', 'de-AT', 'de-CH', 'fr-FR', 'es-ES', 'pt-BR', 'pl-PL'],
  ...['sv-SE', 'ja-JP', 'he-IL', 'ar-EG', 'fa-IR', 'mr-IN'],
);
const currencyArbitrary = fc.constantFrom(...listCurrencies().map(({ code }) => code));

describe('parseAmountText', () => {
  it.each([
    ['1,234.50', 'USD', 'en-US', '1234.50'],
    [' $240,000 ', 'USD', 'en-US', '240000'],
    ['2500 usd', 'USD', 'en-US', '2500'],
    ['$20', 'CAD', 'en-US', '20'],
    ['.5', 'USD', 'en-US', '0.5'],
    ['007', 'USD', 'en-US', '7'],
    ['7,50 €', 'EUR', 'de-DE', '7.50'],
    ['1.234', 'EUR', 'de-DE', '1234'],
    ['1.234', 'KWD', 'en-US', '1.234'],
    ['120000.00', 'JPY', 'en-US', '120000'],
    ['１２００', 'JPY', 'ja-JP', '1200'],
    ['12,34,567', 'INR', 'en-IN', '1234567'],
    ['999999999999', 'USD', 'en-US', '999999999999'],
  ])('reads %p as %s in %s', (text, currency, locale, amount) => {
    expect(parseAmountText(text, currency, locale)).toEqual({ amount });
  });

  it.each([
    ['7,50', 'USD', 'en-US', 'Use “.” for decimals'],
    ['7.50', 'EUR', 'de-DE', 'Use “,” for decimals'],
    ['0,500', 'USD', 'en-US', 'Use “.” for decimals'],
    ['1.234,50', 'USD', 'en-US', 'Use “.” for decimals'],
    ['1.000', 'USD', 'en-US', 'For thousands, leave out the “.”'],
    ['1.2345', 'USD', 'en-US', 'USD has 2\u00A0decimals'],
    ['5.5', 'JPY', 'en-US', 'JPY has no decimals'],
    ['-5', 'USD', 'en-US', 'negative'],
    ['(5)', 'USD', 'en-US', 'negative'],
    ['50k', 'USD', 'en-US', 'digits only'],
    ['€50', 'USD', 'en-US', 'in USD'],
    ['1000000000000', 'USD', 'en-US', 'below one trillion'],
  ])('refuses %p as %s in %s and names the cause', (text, currency, locale, cause) => {
    expect(parseAmountText(text, currency, locale)).toEqual({
      errorMessage: expect.stringContaining(cause),
    });
  });

  it('returns neither an amount nor an error for blank text', () => {
    expect(parseAmountText('  ', 'USD', 'en-US')).toEqual({});
  });

  it('reads back every amount that formatMoney shows', () => {
    const minorUnitsArbitrary = fc.integer({ min: 0, max: 999_999_999_999 });
    fc.assert(
      fc.property(
        minorUnitsArbitrary,
        currencyArbitrary,
        localeArbitrary,
        (minorUnits, currency, locale) => {
          const value = minorUnits / 10 ** getFractionDigits(currency);
          const { amount } = parseAmountText(
            formatMoney(value, currency, locale),
            currency,
            locale,
          );
          expect(Number(amount)).toBe(value);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('answers any text with an amount that the API accepts or with a message', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(..."0001259.,' $-e") });
    fc.assert(
      fc.property(textArbitrary, currencyArbitrary, localeArbitrary, (text, currency, locale) => {
        fc.pre(text.trim() !== '');
        const { amount = '', errorMessage } = parseAmountText(text, currency, locale);
        const isAcceptedByApi = new RegExp(apiLimits.AmountInput.pattern).test(amount);
        expect(isAcceptedByApi).toBe(errorMessage === undefined);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
