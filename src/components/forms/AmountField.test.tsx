import { screen } from '@testing-library/react-native';
import { getLocales, type Locale } from 'expo-localization';
import { useForm } from 'react-hook-form';

import { renderWithProviders } from '../../../test/render';
import { AmountField } from './AmountField';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function AmountForm() {
  const { control } = useForm({ defaultValues: { amount: '' } });
  return <AmountField control={control} name="amount" label="Amount" currency="USD" />;
}

it.each([
  ['decimal', 'de-DE', ','],
  ['text', 'en-US', ','],
])('uses the %s keyboard for %s with a "%s" key', async (mode, languageTag, decimalSeparator) => {
  jest.mocked(getLocales).mockReturnValue([{ languageTag, decimalSeparator } as Locale]);

  await renderWithProviders(<AmountForm />);

  expect(screen.getByLabelText('Amount')).toHaveProp('inputMode', mode);
});
