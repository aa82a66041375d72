import type { ButtonProps } from '../../components/common/Button';
import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';

interface NoIssuersPlaceholderProps {
  title: string;
  onAdd: () => void;
  secondaryAction?: ButtonProps;
}

export function NoIssuersPlaceholder({ title, onAdd, secondaryAction }: NoIssuersPlaceholderProps) {
  return (
    <EmptyPlaceholder
      icon="business"
      badge={{ icon: 'checkmark', tone: 'success' }}
      title={title}
      message="Add each partnership you’re invested in, and see every year which K-1s are still missing."
      action={{ label: 'Add issuer', icon: 'add', onPress: onAdd }}
      secondaryAction={secondaryAction}
    />
  );
}
