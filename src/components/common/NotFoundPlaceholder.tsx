import { useNavigation } from '@react-navigation/native';

import { EmptyPlaceholder } from './EmptyPlaceholder';

interface NotFoundPlaceholderProps {
  /** The kind of record in the member's words, such as `plan`. */
  noun: string;
}

export function NotFoundPlaceholder({ noun }: NotFoundPlaceholderProps) {
  const navigation = useNavigation();

  return (
    <EmptyPlaceholder
      icon="compass"
      tone="neutral"
      title={`This ${noun} isn’t available`}
      message="It may have been deleted, or you may not have access to it."
      action={{ label: 'Go back', variant: 'secondary', onPress: () => navigation.goBack() }}
    />
  );
}
