import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TabHeader } from '../../components/layout/TabHeader';

export function ChatsScreen() {
  return (
    <ScrollScreen header={<TabHeader title="Chats" />}>
      <EmptyPlaceholder
        icon="chatbubbles"
        badge={{ icon: 'people', tone: 'highlight' }}
        title="No chats yet"
        message="Message a connection, or start a group for the people you invest with."
      />
    </ScrollScreen>
  );
}
