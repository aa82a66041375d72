import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TabHeader } from '../../components/layout/TabHeader';

export function PeopleScreen() {
  return (
    <ScrollScreen header={<TabHeader title="People" />}>
      <EmptyPlaceholder
        icon="people"
        badge={{ icon: 'search', tone: 'success' }}
        title="No connections yet"
        message="Search by name or handle to find the people you invest with."
      />
    </ScrollScreen>
  );
}
