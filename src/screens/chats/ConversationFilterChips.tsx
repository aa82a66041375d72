import { memo } from 'react';

import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { CONVERSATION_FILTERS, type ConversationFilter } from './conversationFilters';

interface ConversationFilterChipsProps {
  filter: ConversationFilter;
  onChange: (filter: ConversationFilter) => void;
}

export const ConversationFilterChips = memo(function ConversationFilterChips({
  filter,
  onChange,
}: ConversationFilterChipsProps) {
  return (
    <ChipRow>
      {CONVERSATION_FILTERS.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option === filter}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
});
