import { formatCompactMoney, formatMoney } from './money';

describe('formatMoney', () => {
  it.each([
    ['120000', 'JPY', 'en-US', '¥120,000'],
    ['1.234', 'KWD', 'en-US', 'KWD\u00a01.234'],
    ['7.50', 'EUR', 'de-DE', '7,50\u00a0€'],
  ])('shows %s %s in %s with the digits of its currency', (amount, currency, locale, expected) => {
    expect(formatMoney(amount, currency, locale)).toBe(expected);
  });

  it('omits the decimals of a whole amount', () => {
    expect(formatMoney('48500.00', 'USD', 'en-US')).toBe('$48,500');
  });

  it('keeps every digit of the largest amount', () => {
    expect(formatMoney('999999999999.99', 'USD', 'en-US')).toBe('$999,999,999,999.99');
  });
});

describe('formatCompactMoney', () => {
  it.each([
    [0, '$0'],
    [7.5, '$7.50'],
    [950.4, '$950'],
    [803_600, '$804K'],
    [999_999, '$1M'],
    [1_294_400, '$1.29M'],
    [2_500_000_000, '$2.5B'],
  ])('shows %d as %s', (amount, expected) => {
    expect(formatCompactMoney(amount, 'USD', 'en-US')).toBe(expected);
  });

  it('puts the suffix before a trailing currency symbol', () => {
    expect(formatCompactMoney(1_294_400, 'EUR', 'de-DE')).toBe('1,29M\u00a0€');
  });
});
