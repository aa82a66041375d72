import { memo } from 'react';

import { Button } from '../../components/common/Button';
import { ChecklistSummaryCard, type ChecklistSummaryCardProps } from './ChecklistSummaryCard';
import { TaxPackageButton } from './TaxPackageButton';

interface VaultSummaryCardProps extends Omit<ChecklistSummaryCardProps, 'children'> {
  onOpenChecklist: () => void;
}

/** The card above the list of documents. */
export const VaultSummaryCard = memo(function VaultSummaryCard({
  taxYear,
  query,
  onOpenChecklist,
}: VaultSummaryCardProps) {
  return (
    <ChecklistSummaryCard taxYear={taxYear} query={query}>
      <Button label="See checklist" variant="secondary" size="compact" onPress={onOpenChecklist} />
      <TaxPackageButton taxYear={taxYear} />
    </ChecklistSummaryCard>
  );
});
