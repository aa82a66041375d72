import { useState } from 'react';

import { SearchField } from '../../components/common/SearchField';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useOpenDirectChat } from '../../hooks/useOpenDirectChat';
import { ConnectionPicker } from '../people/ConnectionPicker';

export function DirectChatCreateScreen() {
  const [query, setQuery] = useState('');
  const { openDirectChat } = useOpenDirectChat({ replacesScreen: true });

  return (
    <Screen
      header={
        <StackHeader title="New direct chat">
          <SearchField value={query} onChangeText={setQuery} placeholder="Search connections" />
        </StackHeader>
      }
    >
      <ConnectionPicker
        query={query}
        onClearQuery={() => setQuery('')}
        onSelect={({ id }) => openDirectChat(id)}
      />
    </Screen>
  );
}
