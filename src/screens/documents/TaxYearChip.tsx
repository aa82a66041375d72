import { useState } from 'react';

import { Chip } from '../../components/common/Chip';
import { OptionSheet, type SelectOption } from '../../components/modals/OptionSheet';

interface TaxYearChipProps<Value> {
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TaxYearChip<Value extends number | null>(props: TaxYearChipProps<Value>) {
  const { options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? String(value);

  return (
    <>
      <Chip
        label={label}
        aria-label={`Tax year: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Tax year"
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
