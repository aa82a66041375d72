import { EmptyPlaceholder } from './EmptyPlaceholder';

interface NoResultsPlaceholderProps {
  onClear: () => void;
  message?: string;
  clearLabel?: string;
}

export function NoResultsPlaceholder({
  onClear,
  message = 'Check the spelling, or try fewer words.',
  clearLabel = 'Show all',
}: NoResultsPlaceholderProps) {
  return (
    <EmptyPlaceholder
      icon="search"
      tone="neutral"
      title="No results"
      message={message}
      action={{ label: clearLabel, variant: 'secondary', onPress: onClear }}
    />
  );
}
