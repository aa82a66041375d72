import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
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
import { useAppSelector } from '../../store/hooks';
import { InvitationsSummaryCard } from '../people/InvitationsSummaryCard';
import {
  ALL_CONVERSATIONS,
  CONVERSATION_FILTERS,
  filterConversations,
} from './conversationFilters';
import { ConversationRow } from './ConversationRow';
import { useChatRequest } from './useChatRequest';

export function ChatsScreen() {
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();
  const isOnline = useIsOnline();
  const conversations = useAppSelector(selectListedConversations);
  const isLoaded = useAppSelector(selectIsConversationListLoaded);
  const [filter, setFilter] = useState(ALL_CONVERSATIONS);
  const [query, setQuery] = useState('');

  const { error, sendRequest } = useChatRequest();
  const refetch = useCallback(() => sendRequest(refreshConversationList()), [sendRequest]);
  useEffect(() => {
    if (isOnline) void refetch();
  }, [isOnline, refetch]);

  const shownConversations = useMemo(
    () => filterConversations(conversations, filter, query),
    [conversations, filter, query],
  );
  const hasConversations = conversations.length > 0;

  function showNewChatActions() {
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
  }

  function clearFilters() {
    setFilter(ALL_CONVERSATIONS);
    setQuery('');
  }

  const header = (
    <TabHeader
      title="Chats"
      actions={
        <IconButton icon="add" label="New chat" variant="header" onPress={showNewChatActions} />
      }
    >
      <SearchField value={query} onChangeText={setQuery} placeholder="Search chats" />
    </TabHeader>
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
    <Screen header={header}>
      <PagedList
        query={{ data: isLoaded || hasConversations ? conversations : undefined, error, refetch }}
        items={shownConversations}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        keyExtractor={({ id }) => id}
        empty={empty}
        header={
          <>
            {(hasConversations || !isLoaded) && (
              <ChipRow>
                {CONVERSATION_FILTERS.map((option) => (
                  <Chip
                    key={option.label}
                    label={option.label}
                    isSelected={option === filter}
                    onPress={() => setFilter(option)}
                  />
                ))}
              </ChipRow>
            )}
            {query === '' && <InvitationsSummaryCard />}
          </>
        }
      />
    </Screen>
  );
}
