import { StackActions, useNavigation } from '@react-navigation/native';

import { NoResultsPlaceholder } from '../../components/common/NoResultsPlaceholder';
import { PagedList } from '../../components/lists/PagedList';
import { UserRow } from '../../components/lists/UserRow';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { UserSummary } from '../../services/generated/schema';
import { getPageItems } from '../../services/pagination';
import { useListConnectionsInfiniteQuery } from '../../services/peopleApi';
import { NoConnectionsPlaceholder } from './NoConnectionsPlaceholder';

interface ConnectionPickerProps {
  /** The text of the screen's search field, as typed. */
  query: string;
  onClearQuery: () => void;
  onSelect: (user: UserSummary) => void;
}

/** The member's connections, to choose one from. */
export function ConnectionPicker({ query, onClearQuery, onSelect }: ConnectionPickerProps) {
  const navigation = useNavigation();
  const searchText = useDebouncedValue(query.trim());
  const connections = useListConnectionsInfiniteQuery(searchText ? { query: searchText } : {});

  return (
    <PagedList
      query={connections}
      items={getPageItems(connections.data)}
      keyExtractor={({ id }) => id}
      renderItem={({ peer }) => (
        <UserRow user={peer.user} detail={peer.interests[0]} onPress={() => onSelect(peer.user)} />
      )}
      empty={
        searchText ? (
          <NoResultsPlaceholder message="None of your connections match." onClear={onClearQuery} />
        ) : (
          <NoConnectionsPlaceholder
            onFindPeople={() =>
              navigation.dispatch(StackActions.popTo('Home', { screen: 'People' }))
            }
          />
        )
      }
    />
  );
}
