import type { PickedFile } from '../../services/documentPicker';
import type { CreateDocumentRequest, Issuer, VaultDocument } from '../../services/generated/schema';

/** The details with which the upload form opens. */
export type DocumentPrefill = Partial<Omit<CreateDocumentRequest, 'id' | 'fileKey'>>;

export type DocumentRoutes = {
  DocumentEdit: { document: VaultDocument };
  DocumentUpload: { file: PickedFile; prefill: DocumentPrefill };
  DocumentViewer: { documentId: string };
  /** Without `issuer`, the form adds one that starts in `firstTaxYear`. */
  IssuerForm: { issuer?: Issuer; firstTaxYear?: number };
  Issuers: undefined;
  K1Checklist: { taxYear: number };
};
