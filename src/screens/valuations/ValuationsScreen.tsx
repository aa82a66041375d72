import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TabHeader } from '../../components/layout/TabHeader';

export function ValuationsScreen() {
  return (
    <ScrollScreen header={<TabHeader title="Valuations" />}>
      <EmptyPlaceholder
        icon="pricetags"
        badge={{ icon: 'camera', tone: 'highlight' }}
        title="No valuations yet"
        message="Add a photo or a description of something you own, and get an estimate of its worth."
      />
    </ScrollScreen>
  );
}
