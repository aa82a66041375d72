import { RecordFallback } from '../../components/layout/RecordFallback';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { isRecordUnavailable } from '../../services/apiError';
import { useGetGroupQuery, useUpdateGroupMutation } from '../../services/groupsApi';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { GroupForm } from './GroupForm';

export function GroupEditScreen({ navigation, route }: AppScreenProps<'GroupEdit'>) {
  const { groupId } = route.params;
  const showSnackbar = useSnackbar();
  const query = useGetGroupQuery(groupId);
  const [updateGroup] = useUpdateGroupMutation();

  if (!query.currentData || isRecordUnavailable(query.error)) {
    return <RecordFallback title="Edit group" noun="group" query={query} />;
  }

  function handleSaved() {
    showSnackbar({ kind: 'success', message: 'Group saved.' });
    navigation.goBack();
  }

  return (
    <GroupForm
      title="Edit group"
      submitLabel="Save group"
      group={query.currentData}
      onSave={(fields, photoKey) =>
        updateGroup({ groupId, changes: { ...fields, photoKey } }).unwrap()
      }
      onSaved={handleSaved}
    />
  );
}
