import { memo } from 'react';

import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { useListTaxYearsQuery, type DocumentFilter } from '../../services/documentsApi';
import { DOCUMENT_TYPE_STYLES, DOCUMENT_TYPES } from './documentLabels';
import { TaxYearChip } from './TaxYearChip';
import { getFilingTaxYear, toTaxYearOptions } from './taxYears';

interface DocumentFilterChipsProps {
  filter: DocumentFilter;
  onChange: (filter: DocumentFilter) => void;
}

export const DocumentFilterChips = memo(function DocumentFilterChips({
  filter,
  onChange,
}: DocumentFilterChipsProps) {
  const taxYears = useListTaxYearsQuery().data?.items ?? [];

  return (
    <ChipRow>
      <TaxYearChip
        options={[
          { value: null, label: 'All years' },
          ...toTaxYearOptions([...taxYears, getFilingTaxYear()]),
        ]}
        value={filter.taxYear ?? null}
        onChange={(taxYear) => onChange({ ...filter, taxYear: taxYear ?? undefined })}
      />
      {[undefined, ...DOCUMENT_TYPES].map((docType) => (
        <Chip
          key={docType ?? 'all'}
          label={docType ? DOCUMENT_TYPE_STYLES[docType].label : 'All'}
          isSelected={filter.docType === docType}
          onPress={() => onChange({ ...filter, docType })}
        />
      ))}
    </ChipRow>
  );
});
