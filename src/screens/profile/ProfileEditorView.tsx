import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { PhotoField } from '../../components/forms/PhotoField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TagsField } from '../../components/forms/TagsField';
import { TextField } from '../../components/forms/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { profileLimits } from './profileSchema';
import type { ProfileEditor } from './useProfileEditor';

const INTEREST_SUGGESTIONS = [
  'Real estate',
  'Index funds',
  'Retirement',
  'Private credit',
  'Startups',
  'Collectibles',
  'Dividends',
  'Tax planning',
];

/** The screen that Profile Setup and Edit Profile share. */
export function ProfileEditorView({
  editor,
  header,
}: {
  editor: ProfileEditor;
  header: ReactNode;
}) {
  const { control, setFocus } = editor.form;
  const displayName = useWatch({ control, name: 'displayName' });

  return (
    <FormScreen
      header={header}
      footer={
        <SubmitButton
          label="Save profile"
          submission={editor.submission}
          disabled={editor.photoEditor.isUploading}
        />
      }
    >
      <PhotoField editor={editor.photoEditor} name={displayName} />
      <TextField
        control={control}
        name="displayName"
        label="Display name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('handle')}
      />
      <TextField
        control={control}
        name="handle"
        label="Handle"
        prefix="@"
        hint="Members can find you by it."
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('aboutMe')}
      />
      <TextField
        control={control}
        name="aboutMe"
        label="About Me"
        placeholder="What you invest in, and what you’re working toward"
        multiline
        characterLimit={profileLimits.aboutMe.maxLength}
      />
      <TagsField
        control={control}
        name="interests"
        label="Interests"
        addLabel="Add an interest"
        hint={`Up to ${profileLimits.interests.maxItems}.`}
        maxItems={profileLimits.interests.maxItems}
        suggestions={INTEREST_SUGGESTIONS}
      />
    </FormScreen>
  );
}
