import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useCreateGroupMutation } from '../../services/groupsApi';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { GroupForm } from './GroupForm';

export function GroupCreateScreen({ navigation }: AppScreenProps<'GroupCreate'>) {
  const [createGroup] = useCreateGroupMutation();
  // One id for every attempt, so that a retry after a timeout creates no second group.
  const [id] = useState(randomUUID);

  return (
    <GroupForm
      title="New group"
      submitLabel="Create group"
      onSave={(fields, photoKey) =>
        createGroup({ ...fields, id, photoKey: photoKey ?? undefined }).unwrap()
      }
      onSaved={(group) => navigation.replace('GroupInfo', { groupId: group.id })}
    />
  );
}
