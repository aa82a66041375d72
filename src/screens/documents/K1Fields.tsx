import { useEffect } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';

import { SelectField } from '../../components/forms/SelectField';
import { RowGroup } from '../../components/lists/RowGroup';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { useListDocumentsInfiniteQuery } from '../../services/documentsApi';
import { getPageItems } from '../../services/pagination';
import { formatShortDate } from '../../utils/dates';
import type { DocumentValues } from './documentSchemas';
import { IssuerField } from './IssuerField';

/** The API's largest page, so that the choice of a replaced K-1 needs no paging. */
const CANDIDATE_LIMIT = 100;

interface K1FieldsProps {
  form: UseFormReturn<DocumentValues>;
  documentId?: string;
}

export function K1Fields({ form, documentId }: K1FieldsProps) {
  const { control, setValue, subscribe } = form;
  const { field: finalField } = useController({ control, name: 'isFinal' });
  const [taxYear, issuerId] = useWatch({ control, name: ['taxYear', 'issuerId'] });

  const { currentData } = useListDocumentsInfiniteQuery({
    docType: 'k1',
    taxYear: taxYear ?? undefined,
    issuerId: issuerId ?? undefined,
    limit: CANDIDATE_LIMIT,
  });
  const replaceableK1s = getPageItems(currentData).filter(
    (candidate) =>
      candidate.id !== documentId &&
      (candidate.replacedByDocumentId ?? documentId) === documentId &&
      (candidate.taxYear ?? null) === taxYear &&
      (candidate.issuer?.id ?? null) === issuerId,
  );

  // An amendment has the issuer and tax year of the K-1 that it replaces.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          if (name === 'taxYear' || name === 'issuerId') setValue('replacesDocumentId', null);
        },
      }),
    [setValue, subscribe],
  );

  return (
    <>
      <IssuerField form={form} />
      {replaceableK1s.length > 0 && (
        <SelectField
          control={control}
          name="replacesDocumentId"
          label="Replaces"
          hint="For an amended K-1. The earlier one is kept, but left out of the tax package."
          options={[
            { value: null, label: 'Nothing' },
            ...replaceableK1s.map(({ id, name, uploadedAt }) => ({
              value: id,
              label: name,
              description: `Uploaded ${formatShortDate(uploadedAt)}`,
            })),
          ]}
        />
      )}
      {issuerId !== null && (
        <RowGroup>
          <SwitchRow
            title="Final K-1"
            description="Stop expecting one from this issuer after this year."
            value={finalField.value}
            onValueChange={finalField.onChange}
          />
        </RowGroup>
      )}
    </>
  );
}
