import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string, type InferType } from 'yup';

import { PhotoField } from '../../components/forms/PhotoField';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { usePhotoEditor } from '../../hooks/usePhotoEditor';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { apiLimits } from '../../services/generated/apiLimits';
import type { Group } from '../../services/generated/schema';
import { createOptionalTextSchema, createRequiredTextSchema } from '../../utils/fieldSchemas';
import { GROUP_ERROR_MESSAGES } from './useGroupActions';

const limits = apiLimits.CreateGroupRequest;

const groupSchema = object({
  name: createRequiredTextSchema(limits.name, 'Enter a name for the group.'),
  description: createOptionalTextSchema(limits.description),
  visibility: string().oneOf(limits.visibility.enum).required(),
});

const VISIBILITY_OPTIONS = [
  {
    value: 'private',
    label: 'Private',
    description: 'Hidden from search. People join only when you invite them.',
  },
  {
    value: 'public',
    label: 'Public',
    description: 'Anyone can find it, join it and read all of its messages.',
  },
];

type GroupFields = InferType<typeof groupSchema>;

interface GroupFormProps {
  title: string;
  submitLabel: string;
  /** The group to edit. */
  group?: Group;
  /** `photoKey` is undefined when the photo is unchanged, and null when it was removed. */
  onSave: (fields: GroupFields, photoKey: string | null | undefined) => Promise<Group>;
  onSaved: (group: Group) => void;
}

/** The screen that creating and editing a group share. */
export function GroupForm({ title, submitLabel, group, onSave, onSaved }: GroupFormProps) {
  const photoEditor = usePhotoEditor('group_photo', group?.photo);
  const form = useForm({
    resolver: yupResolver(groupSchema),
    defaultValues: {
      name: group?.name ?? '',
      description: group?.description ?? '',
      visibility: group?.visibility ?? 'private',
    },
  });
  const { control, formState } = form;
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty || photoEditor.isDirty);

  async function saveGroup(fields: GroupFields) {
    const savedGroup = await onSave(fields, photoEditor.photoKey);
    leaveScreen(() => onSaved(savedGroup));
  }
  const submission = useFormSubmission(form, saveGroup, GROUP_ERROR_MESSAGES);

  return (
    <FormScreen
      header={<StackHeader title={title} />}
      footer={
        <SubmitButton
          label={submitLabel}
          submission={submission}
          isOnlineOnly
          disabled={photoEditor.isUploading}
        />
      }
    >
      <PhotoField editor={photoEditor} name={group?.name ?? title} icon="people" />
      <TextField
        control={control}
        name="name"
        label="Group name"
        placeholder="e.g. Rental Club"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <TextField
        control={control}
        name="description"
        label="Description (optional)"
        placeholder="Who it’s for and what you talk about"
        multiline
        characterLimit={limits.description.maxLength}
      />
      <SegmentedField
        control={control}
        name="visibility"
        label="Visibility"
        options={VISIBILITY_OPTIONS}
      />
    </FormScreen>
  );
}
