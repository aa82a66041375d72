import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { IconButton } from '../../components/common/IconButton';
import { SearchField } from '../../components/common/SearchField';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useInvitationCount } from '../../hooks/useInvitationCount';
import { useOfflineFetchTime } from '../../hooks/useOfflineFetchTime';
import { dealsApi } from '../../services/dealsApi';
import { groupsApi } from '../../services/groupsApi';
import { peopleApi } from '../../services/peopleApi';
import { DealsSegment } from '../deals/DealsSegment';
import { GroupsSegment } from '../groups/GroupsSegment';
import { ConnectionsSegment } from './ConnectionsSegment';
import { SegmentBar } from './SegmentBar';

/** Each `List` takes SegmentProps. */
const SEGMENTS = [
  {
    value: 'connections',
    label: 'Connections',
    searchPlaceholder: 'Search people and groups',
    List: ConnectionsSegment,
    selectQuery: peopleApi.endpoints.listConnections.select({}),
  },
  {
    value: 'groups',
    label: 'Groups',
    searchPlaceholder: 'Search public groups',
    List: GroupsSegment,
    selectQuery: groupsApi.endpoints.listGroups.select(),
  },
  {
    value: 'deals',
    label: 'Deals',
    searchPlaceholder: 'Search deals',
    List: DealsSegment,
    selectQuery: dealsApi.endpoints.listDeals.select({}),
  },
] as const;

export function PeopleScreen() {
  const navigation = useNavigation();
  const invitationCount = useInvitationCount();
  const searchFieldRef = useRef<TextInput>(null);
  const [segmentValue, setSegmentValue] = useState<string>(SEGMENTS[0].value);
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const segment = SEGMENTS.find(({ value }) => value === segmentValue) ?? SEGMENTS[0];
  const lastUpdatedAt = useOfflineFetchTime(segment.selectQuery);

  return (
    <Screen
      lastUpdatedAt={lastUpdatedAt}
      header={
        <TabHeader
          title="People"
          actions={
            <IconButton
              icon="mail-outline"
              label="Invitations"
              variant="header"
              badgeCount={invitationCount}
              onPress={() => navigation.navigate('Invitations')}
            />
          }
        >
          <SearchField
            ref={searchFieldRef}
            placeholder={segment.searchPlaceholder}
            value={searchText}
            onChangeText={setSearchText}
          />
        </TabHeader>
      }
    >
      <SegmentBar label="Show" options={SEGMENTS} value={segmentValue} onChange={setSegmentValue} />
      <segment.List
        query={query}
        onClearQuery={() => setSearchText('')}
        onFocusSearch={() => searchFieldRef.current?.focus()}
      />
    </Screen>
  );
}
