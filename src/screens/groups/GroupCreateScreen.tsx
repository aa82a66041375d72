import { useUpsert } from '../../hooks/useUpsert';
import { useCreateGroupMutation, useUpdateGroupMutation } from '../../services/groupsApi';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { GroupForm } from './GroupForm';

export function GroupCreateScreen({ navigation }: AppScreenProps<'GroupCreate'>) {
  const [createGroup] = useCreateGroupMutation();
  const [updateGroup] = useUpdateGroupMutation();
  const upsertRecord = useUpsert();

  return (
    <GroupForm
      title="New group"
      submitLabel="Create group"
      onSave={(fields, photoKey) =>
        upsertRecord({
          create: (id) => createGroup({ ...fields, id, photoKey: photoKey ?? undefined }).unwrap(),
          update: (groupId) => updateGroup({ groupId, changes: { ...fields, photoKey } }).unwrap(),
        })
      }
      onSaved={(group) => navigation.replace('GroupInfo', { groupId: group.id })}
    />
  );
}
