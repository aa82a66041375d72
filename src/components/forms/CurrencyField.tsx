import { useMemo } from 'react';
import type { FieldValues } from 'react-hook-form';

import { listCurrencies } from '../../utils/currencies';
import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

/** A searchable choice of ISO 4217 code. Give the form `getDeviceCurrency()` as its default. */
export function CurrencyField<Values extends FieldValues, Output>(
  fieldProps: Omit<FieldProps<Values, Output>, 'label'>,
) {
  const options = useMemo(
    () =>
      listCurrencies().map(({ code, name, countries }) => ({
        value: code,
        label: `${code} · ${name}`,
        keywords: countries.join(' '),
      })),
    [],
  );

  return (
    <SelectField
      {...fieldProps}
      label="Currency"
      options={options}
      searchPlaceholder="Search currency or country"
    />
  );
}
