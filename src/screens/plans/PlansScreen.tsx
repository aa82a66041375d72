import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TabHeader } from '../../components/layout/TabHeader';

export function PlansScreen() {
  return (
    <ScrollScreen header={<TabHeader title="Plans" />}>
      <EmptyPlaceholder
        icon="flag"
        badge={{ icon: 'sparkles', tone: 'highlight' }}
        title="No plans yet"
        message="Describe an asset or a situation, and get a step-by-step plan toward your goals."
      />
    </ScrollScreen>
  );
}
