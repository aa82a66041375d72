import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';

export function NoConnectionsPlaceholder({ onFindPeople }: { onFindPeople: () => void }) {
  return (
    <EmptyPlaceholder
      icon="people"
      badge={{ icon: 'search', tone: 'success' }}
      title="No connections yet"
      message="Search by name or handle to find the people you invest with."
      action={{ label: 'Find people', icon: 'search-outline', onPress: onFindPeople }}
    />
  );
}
