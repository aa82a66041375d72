import { boolean, number, object, string, type InferType } from 'yup';

import type { ErrorMessages } from '../../services/apiError';
import { apiLimits } from '../../services/generated/apiLimits';
import { createOptionalTextSchema, createRequiredTextSchema } from '../../utils/fieldSchemas';

const documentLimits = apiLimits.CreateDocumentRequest;

export const VAULT_ERROR_MESSAGES: ErrorMessages = {
  document_replaced: 'That K-1 has already been replaced by an amended one.',
  issuer_limit_reached: 'You have the most issuers allowed. Delete one to add another.',
};

export const documentNameSchema = createRequiredTextSchema(documentLimits.name, 'Enter a name.');

export const documentSchema = object({
  name: documentNameSchema,
  docType: string().oneOf(documentLimits.docType.enum).required(),
  taxYear: number()
    .nullable()
    .defined()
    .test(
      'requiredWithIssuer',
      'Choose the tax year of this K-1.',
      (taxYear, { parent }) => taxYear !== null || parent.docType !== 'k1' || !parent.issuerId,
    ),
  notes: createOptionalTextSchema(documentLimits.notes),
  issuerId: string().nullable().defined(),
  replacesDocumentId: string().nullable().defined(),
  isFinal: boolean().required(),
});

export type DocumentValues = InferType<typeof documentSchema>;

/** Drops the values of the K-1 fields that the form currently hides. */
export function omitHiddenValues(values: DocumentValues): DocumentValues {
  if (values.docType !== 'k1') {
    return { ...values, issuerId: null, replacesDocumentId: null, isFinal: false };
  }
  return { ...values, isFinal: values.isFinal && values.issuerId !== null };
}

export const issuerNameSchema = createRequiredTextSchema(
  apiLimits.CreateIssuerRequest.name,
  'Enter the partnership’s name.',
);

export const issuerSchema = object({
  name: issuerNameSchema,
  firstTaxYear: number().required(),
  lastTaxYear: number()
    .nullable()
    .defined()
    .test(
      'notBeforeFirst',
      'The last year can’t be before the first.',
      (lastTaxYear, { parent }) => lastTaxYear === null || lastTaxYear >= parent.firstTaxYear,
    ),
});
