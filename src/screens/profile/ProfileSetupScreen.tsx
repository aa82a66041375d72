import { Button } from '../../components/common/Button';
import { StackHeader } from '../../components/layout/StackHeader';
import { useAppDispatch } from '../../store/hooks';
import { profileSetupFinished } from '../../store/sessionSlice';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { ProfileEditorView } from './ProfileEditorView';
import { useProfileEditor } from './useProfileEditor';

export function ProfileSetupScreen({ navigation }: AppScreenProps<'ProfileSetup'>) {
  const dispatch = useAppDispatch();
  const editor = useProfileEditor(() => {
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'MyProfile' }] });
    dispatch(profileSetupFinished());
  });

  return (
    <ProfileEditorView
      editor={editor}
      header={
        <StackHeader
          title="Set up your profile"
          subtitle="What other members see"
          hasBackButton={false}
          actions={
            !editor.isDirty && (
              <Button
                variant="header"
                size="compact"
                label="Skip"
                aria-label="Skip for now"
                onPress={() => dispatch(profileSetupFinished())}
              />
            )
          }
        />
      }
    />
  );
}
