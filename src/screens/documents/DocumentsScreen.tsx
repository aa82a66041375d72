import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TabHeader } from '../../components/layout/TabHeader';

export function DocumentsScreen() {
  return (
    <ScrollScreen header={<TabHeader title="Documents" />}>
      <EmptyPlaceholder
        icon="folder"
        badge={{ icon: 'lock-closed', tone: 'success' }}
        title="Your vault is empty"
        message="Keep K-1s, tax returns and deeds in one place, private to your account."
      />
    </ScrollScreen>
  );
}
