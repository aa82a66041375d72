import { Pill } from '../../components/common/Pill';
import type { Tone } from '../../constants/palettes';
import type { VaultDocument } from '../../services/generated/schema';

/** Returns the marks that apply to a K-1, the most important first. */
export function getDocumentMarks(document: VaultDocument): { label: string; tone: Tone }[] {
  if (document.replacedByDocumentId) return [{ label: 'Replaced', tone: 'neutral' }];
  return [
    ...(document.replacesDocumentId ? [{ label: 'Amended', tone: 'warning' } as const] : []),
    ...(document.isFinal ? [{ label: 'Final', tone: 'highlight' } as const] : []),
  ];
}

export function DocumentMarks({ document }: { document: VaultDocument }) {
  return getDocumentMarks(document).map((mark) => <Pill key={mark.label} {...mark} />);
}
