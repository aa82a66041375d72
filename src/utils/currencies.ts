import { data as isoCurrencies } from 'currency-codes';
import { getLocales } from 'expo-localization';

const DEFAULT_CURRENCY = 'USD';
const DEFAULT_FRACTION_DIGITS = 2;

// The package also lists withdrawn currencies, metals and units of account. The server refuses them.
const UNSUPPORTED_CODE_PATTERN = /^(ANG|BGN|CUC|X(AG|AU|B[A-D]|DR|PD|PT|SU|TS|UA|XX))$/;

// ISO 4217 added these after the package's last release.
const RECENT_CURRENCIES = [
  { code: 'XAD', currency: 'Arab Accounting Dinar', digits: 2, countries: [] },
  { code: 'XCG', currency: 'Caribbean Guilder', digits: 2, countries: ['Curaçao', 'Sint Maarten'] },
];

const currenciesByCode = new Map(
  [...isoCurrencies, ...RECENT_CURRENCIES]
    .sort((left, right) => (left.code < right.code ? -1 : 1))
    .filter(({ code }) => !UNSUPPORTED_CODE_PATTERN.test(code))
    .map(({ code, currency, digits, countries }) => [
      code,
      { code, name: currency, digits, countries },
    ]),
);

/** Returns the currency of the device's region, or USD when it has no supported one. */
export function getDeviceCurrency(): string {
  const { currencyCode } = getLocales()[0];
  return currencyCode && currenciesByCode.has(currencyCode) ? currencyCode : DEFAULT_CURRENCY;
}

/** Returns the ISO 4217 minor-unit digits, which differ from Intl's for some currencies. */
export function getFractionDigits(currency: string): number {
  return currenciesByCode.get(currency)?.digits ?? DEFAULT_FRACTION_DIGITS;
}

/** Returns the supported currencies: the device's first, then the others by code. */
export function listCurrencies() {
  const deviceCurrency = getDeviceCurrency();
  const currencies = [...currenciesByCode.values()];
  return [
    ...currencies.filter(({ code }) => code === deviceCurrency),
    ...currencies.filter(({ code }) => code !== deviceCurrency),
  ];
}
