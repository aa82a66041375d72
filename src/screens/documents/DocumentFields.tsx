import { useWatch, type UseFormReturn } from 'react-hook-form';

import { Callout } from '../../components/common/Callout';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { apiLimits } from '../../services/generated/apiLimits';
import type { VaultDocument } from '../../services/generated/schema';
import { DOCUMENT_TYPE_STYLES, DOCUMENT_TYPES } from './documentLabels';
import type { DocumentValues } from './documentSchemas';
import { K1Fields } from './K1Fields';
import { getTaxYearOptions } from './taxYears';

const TYPE_OPTIONS = DOCUMENT_TYPES.map((value) => ({ value, ...DOCUMENT_TYPE_STYLES[value] }));

interface DocumentFieldsProps {
  form: UseFormReturn<DocumentValues>;
  /** Absent during an upload. */
  document?: VaultDocument;
}

export function DocumentFields({ form, document }: DocumentFieldsProps) {
  const { control } = form;
  const [docType, taxYear] = useWatch({ control, name: ['docType', 'taxYear'] });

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
          <SelectField control={control} name="docType" label="Type" options={TYPE_OPTIONS} />
          <SelectField
            control={control}
            name="taxYear"
            label="Tax year"
            options={[{ value: null, label: 'No tax year' }, ...getTaxYearOptions(taxYear)]}
          />
          {docType === 'k1' && <K1Fields form={form} documentId={document?.id} />}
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
