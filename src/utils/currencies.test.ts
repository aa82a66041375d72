import serverFractionDigits from '../../server/internal/money/testdata/fraction_digits.json';
import { listCurrencies } from './currencies';

it('lists the currencies that the server accepts, with the same fraction digits', () => {
  const entries = listCurrencies().map(({ code, digits }) => [code, digits]);

  expect(Object.fromEntries(entries)).toEqual(serverFractionDigits);
});
