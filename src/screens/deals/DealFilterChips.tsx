import { useState } from 'react';

import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { OptionSheet } from '../../components/modals/OptionSheet';
import type { DealFilters } from '../../services/dealsApi';
import type { DealCategory, DealFilter } from '../../services/generated/schema';
import { CATEGORY_OPTIONS, DEAL_CATEGORIES } from './dealText';

const FILTER_OPTIONS: { value: DealFilter; label: string }[] = [
  { value: 'closing_soon', label: 'Closing soon' },
  { value: 'interested', label: 'Interested' },
  { value: 'posted', label: 'Yours' },
];

const ALL_CATEGORIES = { value: null, label: 'All categories', icon: 'apps' } as const;

interface DealFilterChipsProps {
  filters: DealFilters;
  onChange: (filters: DealFilters) => void;
}

export function DealFilterChips({ filters, onChange }: DealFilterChipsProps) {
  const { category, filter } = filters;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const categoryLabel = category && DEAL_CATEGORIES[category].label;

  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          label={categoryLabel ?? 'Category'}
          aria-label={`Category: ${categoryLabel ?? ALL_CATEGORIES.label}`}
          trailingIcon="chevron-down"
          isSelected={category !== undefined}
          onPress={() => setIsSheetOpen(true)}
        />
        {FILTER_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isSelected={filter === value}
            onPress={() => onChange({ category, filter: filter === value ? undefined : value })}
          />
        ))}
      </ChipRow>
      {isSheetOpen && (
        <OptionSheet<DealCategory | null>
          title="Category"
          options={[ALL_CATEGORIES, ...CATEGORY_OPTIONS]}
          value={category ?? null}
          onSelect={(value) => onChange({ filter, category: value ?? undefined })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
