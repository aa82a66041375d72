import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { IconButton } from '../../components/common/IconButton';
import { NoResultsPlaceholder } from '../../components/common/NoResultsPlaceholder';
import { SearchField } from '../../components/common/SearchField';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { PagedList } from '../../components/lists/PagedList';
import { useActionSheet } from '../../contexts/DialogContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectIsConversationListLoaded } from '../../store/chat/conversationsSlice';
import { refreshConversationList } from '../../store/chat/conversationThunks';
import { selectListedConversations } from '../../store/chat/listedConversations';
import { selectListUpdateTime } from '../../store/chat/listFetchTimeSlice';
import { useAppSelector } from '../../store/hooks';
import { InvitationsSummaryCard } from '../people/InvitationsSummaryCard';
import { ConversationFilterChips } from './ConversationFilterChips';
import { ALL_CONVERSATIONS, filterConversations } from './conversationFilters';
import { ConversationRow } from './ConversationRow';
import { useChatRequest } from './useChatRequest';

const renderConversation = (id: string) => <ConversationRow conversationId={id} />;

export function ChatsScreen() {
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();
  const isOnline = useIsOnline();
  const hasConversations = useAppSelector((state) => selectListedConversations(state).length > 0);
  const isLoaded = useAppSelector(selectIsConversationListLoaded);
  const lastUpdatedAt = useAppSelector((state) =>
    isOnline ? undefined : selectListUpdateTime(state),
  );
  const [filter, setFilter] = useState(ALL_CONVERSATIONS);
  const [query, setQuery] = useState('');

  const { error, sendRequest } = useChatRequest();
  const refetch = useCallback(() => sendRequest(refreshConversationList()), [sendRequest]);
  useEffect(() => {
    if (isOnline) void refetch();
  }, [isOnline, refetch]);

  // Each row selects its own record, so a message renders the list only if it changes the order.
  const selectShownIds = useMemo(
    () =>
      createSelector(selectListedConversations, (conversations) =>
        filterConversations(conversations, filter, query).map(({ id }) => id),
      ),
    [filter, query],
  );
  const shownIds = useAppSelector(selectShownIds, shallowEqual);

  const showNewChatActions = useLatestCallback(() => {
    showActionSheet({
      title: 'New chat',
      actions: [
        {
          label: 'New direct chat',
          description: 'Message one of your connections',
          icon: 'chatbubble',
          onPress: () => navigation.navigate('DirectChatCreate'),
        },
        {
          label: 'New group',
          description: 'Start a public or private group',
          icon: 'people',
          onPress: () => navigation.navigate('GroupCreate'),
        },
      ],
    });
  });

  function clearFilters() {
    setFilter(ALL_CONVERSATIONS);
    setQuery('');
  }

  // A message that changes the order renders this screen, even while a conversation covers it.
  const header = useMemo(
    () => (
      <TabHeader
        title="Chats"
        actions={
          <IconButton icon="add" label="New chat" variant="header" onPress={showNewChatActions} />
        }
      >
        <SearchField value={query} onChangeText={setQuery} placeholder="Search chats" />
      </TabHeader>
    ),
    [query, showNewChatActions],
  );

  const empty = hasConversations ? (
    <NoResultsPlaceholder onClear={clearFilters} />
  ) : (
    <EmptyPlaceholder
      icon="chatbubbles"
      badge={{ icon: 'people', tone: 'highlight' }}
      title="No chats yet"
      message="Message a connection, or start a group for the people you invest with."
      action={{ label: 'Start a chat', icon: 'add', onPress: showNewChatActions }}
      secondaryAction={{
        label: 'Find people',
        onPress: () => navigation.navigate('Home', { screen: 'People' }),
      }}
    />
  );

  return (
    <Screen header={header} lastUpdatedAt={lastUpdatedAt}>
      <PagedList
        query={{ data: isLoaded || hasConversations ? shownIds : undefined, error, refetch }}
        items={shownIds}
        renderItem={renderConversation}
        keyExtractor={(id) => id}
        empty={empty}
        header={
          <>
            {(hasConversations || (!isLoaded && !error)) && (
              <ConversationFilterChips filter={filter} onChange={setFilter} />
            )}
            {query === '' && <InvitationsSummaryCard />}
          </>
        }
      />
    </Screen>
  );
}
