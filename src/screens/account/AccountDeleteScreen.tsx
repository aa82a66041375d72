import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { SectionHeading } from '../../components/common/SectionHeading';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { FormScreen } from '../../components/layout/FormScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { RowGroup } from '../../components/lists/RowGroup';
import { spacing } from '../../constants/tokens';
import { useConfirmation } from '../../contexts/DialogContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useDeleteAccountMutation, useGetDeletionPreviewQuery } from '../../services/accountApi';
import type { DeleteAccountRequest } from '../../services/generated/schema';
import { useAppDispatch } from '../../store/hooks';
import { endSession } from '../../store/sessionThunks';
import { accountDeletionSchema } from '../auth/authSchemas';
import { PASSWORD_ERROR_MESSAGES } from './accountErrors';
import { describeDeletion } from './deletionText';
import { ExportRow } from './ExportRow';
import { OwnedGroupsSection } from './OwnedGroupsSection';

const DELETED_ITEMS = [
  'Your profile and connections',
  'Your documents, plans, valuations and deals',
  'The text and photos of every message you sent',
];

export function AccountDeleteScreen() {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const previewQuery = useGetDeletionPreviewQuery();
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useForm({
    resolver: yupResolver(accountDeletionSchema),
    defaultValues: { password: '' },
  });
  const submission = useFormSubmission(form, confirmDeletion, PASSWORD_ERROR_MESSAGES);

  async function confirmDeletion(request: DeleteAccountRequest) {
    // The list on screen may be a cached one, and the confirmation must name every group.
    const { ownedGroups } = await previewQuery.refetch().unwrap();
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: describeDeletion(ownedGroups),
      confirmLabel: 'Delete forever',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await deleteAccount(request).unwrap();
    showSnackbar({ kind: 'success', message: 'Your account has been deleted.' });
    await dispatch(endSession());
  }

  return (
    <FormScreen
      header={<StackHeader title="Delete account" />}
      footer={<SubmitButton label="Delete my account" variant="danger" submission={submission} />}
    >
      <AppText color="secondaryText">
        Deleting your account takes effect at once and can’t be undone.
      </AppText>
      <OwnedGroupsSection query={previewQuery} />
      <SectionHeading title="What you lose" />
      <Card>
        {DELETED_ITEMS.map((item) => (
          <View key={item} style={styles.item}>
            <Icon name="close-circle" color="danger" isInline />
            <AppText style={styles.itemText}>{item}</AppText>
          </View>
        ))}
      </Card>
      <RowGroup>
        <ExportRow />
      </RowGroup>
      <PasswordField
        control={form.control}
        name="password"
        label="Confirm with your password"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.sm },
  itemText: { flex: 1 },
});
