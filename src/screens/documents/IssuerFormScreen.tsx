import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import type { InferType } from 'yup';

import { Button } from '../../components/common/Button';
import { SelectField } from '../../components/forms/SelectField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useConfirmation } from '../../contexts/DialogContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useUpsert } from '../../hooks/useUpsert';
import type { Issuer } from '../../services/generated/schema';
import {
  useCreateIssuerMutation,
  useDeleteIssuerMutation,
  useUpdateIssuerMutation,
} from '../../services/issuersApi';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { issuerSchema, VAULT_ERROR_MESSAGES } from './documentSchemas';
import { getFilingTaxYear, getTaxYearOptions } from './taxYears';

type IssuerValues = InferType<typeof issuerSchema>;

export function IssuerFormScreen({ route }: AppScreenProps<'IssuerForm'>) {
  const { issuer, firstTaxYear = issuer?.firstTaxYear ?? getFilingTaxYear() } = route.params;
  const requestConfirmation = useConfirmation();
  const reportMutation = useMutationFeedback();
  const showSnackbar = useSnackbar();
  const [createIssuer] = useCreateIssuerMutation();
  const [updateIssuer] = useUpdateIssuerMutation();
  const [deleteIssuer] = useDeleteIssuerMutation();
  const upsertRecord = useUpsert();
  const form = useForm({
    resolver: yupResolver(issuerSchema),
    defaultValues: {
      name: issuer?.name ?? '',
      firstTaxYear,
      lastTaxYear: issuer?.lastTaxYear ?? null,
    },
  });
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, saveAndLeave, VAULT_ERROR_MESSAGES);
  const repeatSubmission = useFormSubmission(form, saveAndReset, VAULT_ERROR_MESSAGES);

  async function saveIssuer(values: IssuerValues) {
    const create = (id: string) => createIssuer({ id, ...values }).unwrap();
    const update = (id: string) => updateIssuer({ id, changes: values }).unwrap();
    await (issuer ? update(issuer.id) : upsertRecord({ create, update }));
    showSnackbar({ kind: 'success', message: `${values.name} saved.` });
  }

  async function saveAndLeave(values: IssuerValues) {
    await saveIssuer(values);
    leaveScreen();
  }

  async function saveAndReset(values: IssuerValues) {
    await saveIssuer(values);
    form.reset(undefined, { keepFieldsRef: true });
    form.setFocus('name');
  }

  async function confirmDeletion({ id, name }: Issuer) {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message: 'It leaves the checklist of every year. Its K-1s stay in your vault.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await reportMutation(deleteIssuer(id), 'Issuer deleted.'))) leaveScreen();
  }

  return (
    <FormScreen
      header={<StackHeader title={issuer ? 'Edit issuer' : 'New issuer'} />}
      footer={
        <SubmitButton
          label="Save issuer"
          submission={submission}
          disabled={repeatSubmission.isSubmitting}
        />
      }
    >
      <TextField
        control={form.control}
        name="name"
        label="Partnership name"
        hint="Held twice, say personally and in an IRA? Add it twice, with names that tell them apart."
        autoCapitalize="words"
        autoFocus={!issuer}
        returnKeyType={issuer ? 'done' : 'next'}
        submitBehavior={issuer ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={issuer ? undefined : repeatSubmission.submit}
      />
      <SelectField
        control={form.control}
        name="firstTaxYear"
        label="First tax year"
        hint="A K-1 is expected for each year from this one."
        options={getTaxYearOptions(firstTaxYear)}
      />
      <SelectField
        control={form.control}
        name="lastTaxYear"
        label="Last tax year"
        hint="Marking a K-1 as final sets this for you."
        options={[
          { value: null, label: 'Still invested' },
          ...getTaxYearOptions(issuer?.lastTaxYear),
        ]}
      />
      {issuer ? (
        <Button
          label="Delete issuer"
          variant="dangerSecondary"
          onPress={() => confirmDeletion(issuer)}
        />
      ) : (
        <Button
          label="Save and add another"
          variant="secondary"
          isBusy={repeatSubmission.isSubmitting}
          disabled={submission.isSubmitting}
          onPress={repeatSubmission.submit}
        />
      )}
    </FormScreen>
  );
}
