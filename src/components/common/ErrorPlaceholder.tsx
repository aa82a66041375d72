import { EmptyPlaceholder } from './EmptyPlaceholder';

interface ErrorPlaceholderProps {
  message: string;
  onRetry: () => unknown;
  title?: string;
}

export function ErrorPlaceholder({
  message,
  onRetry,
  title = 'We couldn’t load this',
}: ErrorPlaceholderProps) {
  return (
    <EmptyPlaceholder
      icon="cloud-offline"
      tone="warning"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
