import { useController, useWatch, type UseFormReturn } from 'react-hook-form';

import { DOCUMENT_TYPE_STYLES, DOCUMENT_TYPES } from './documentLabels';
import type { DocumentValues } from './documentSchemas';
import { K1Fields } from './K1Fields';
import { getTaxYearOptions } from './taxYears';
import { Callout } from '../../components/common/Callout';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { apiLimits } from '../../services/generated/apiLimits';
import type { VaultDocument } from '../../services/generated/schema';

interface DocumentFieldsProps {
  form: UseFormReturn<DocumentValues>;
  /** Absent during an upload. */
  document?: VaultDocument;
}

export function DocumentFields({ form, document }: DocumentFieldsProps) {
  const { control } = form;
  const { field: typeField } = useController({ control, name: 'docType' });
  const taxYear = useWatch({ control, name: 'taxYear' });

  return (
    <>
      <TextField control={control} name="name" label="Name" returnKeyType="done" />
      {document?.replacedByDocumentId ? (
        <Callout
          tone="accent"
          message="An amended K-1 replaces this one, so its type, tax year and issuer are fixed."
        />
      ) : (
        <>
          <FieldFrame label="Type">
            <ChipRow wraps>
              {DOCUMENT_TYPES.map((docType) => (
                <Chip
                  key={docType}
                  label={DOCUMENT_TYPE_STYLES[docType].label}
                  isSelected={typeField.value === docType}
                  onPress={() => typeField.onChange(docType)}
                />
              ))}
            </ChipRow>
          </FieldFrame>
          <SelectField
            control={control}
            name="taxYear"
            label="Tax year"
            options={[{ value: null, label: 'No tax year' }, ...getTaxYearOptions(taxYear)]}
          />
          {typeField.value === 'k1' && <K1Fields form={form} documentId={document?.id} />}
        </>
      )}
      <TextField
        control={control}
        name="notes"
        label="Notes (optional)"
        multiline
        characterLimit={apiLimits.CreateDocumentRequest.notes.maxLength}
      />
    </>
  );
}
