import type { IconName } from '../../components/common/Icon';
import type { Tone } from '../../constants/palettes';
import { apiLimits } from '../../services/generated/apiLimits';
import type { DocumentType, Issuer, VaultDocument } from '../../services/generated/schema';
import { formatFileSize } from '../../utils/formatting';

export const DOCUMENT_TYPES = apiLimits.CreateDocumentRequest.docType.enum;

export const DOCUMENT_TYPE_STYLES: Record<
  DocumentType,
  { label: string; icon: IconName; tone: Tone }
> = {
  k1: { label: 'K-1', icon: 'document-text', tone: 'accent' },
  tax_return: { label: 'Tax return', icon: 'receipt', tone: 'success' },
  statement: { label: 'Statement', icon: 'stats-chart', tone: 'highlight' },
  deed: { label: 'Deed', icon: 'home', tone: 'warning' },
  other: { label: 'Other', icon: 'document', tone: 'neutral' },
};

/** `K-1 · 2025 · 412 KB` */
export function describeDocument({ docType, taxYear, sizeBytes }: VaultDocument): string {
  return [DOCUMENT_TYPE_STYLES[docType].label, taxYear, formatFileSize(sizeBytes)]
    .filter(Boolean)
    .join(' · ');
}

/** `Since 2021`, `2021 to 2024` or `2024 only` */
export function describeIssuerYears({ firstTaxYear, lastTaxYear }: Issuer): string {
  if (lastTaxYear === undefined) return `Since ${firstTaxYear}`;
  return firstTaxYear === lastTaxYear ? `${lastTaxYear} only` : `${firstTaxYear} to ${lastTaxYear}`;
}
