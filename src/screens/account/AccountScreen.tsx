import { IconCircle } from '../../components/common/IconCircle';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SettingsRow } from '../../components/lists/SettingsRow';
import { useCurrentUser } from '../../hooks/useSession';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { formatFullDate } from '../../utils/dates';
import { ExportRow } from './ExportRow';
import { SignOutRow } from './SignOutRow';

export function AccountScreen({ navigation }: AppScreenProps<'Account'>) {
  const user = useCurrentUser();

  return (
    <ScrollScreen header={<StackHeader title="Account" />}>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="mail" size={40} />}
          title="Email"
          subtitle={user.email}
        />
        <ListRow
          leading={<IconCircle icon="calendar" tone="success" size={40} />}
          title="Member since"
          subtitle={formatFullDate(user.createdAt)}
        />
      </RowGroup>
      <RowGroup>
        <SettingsRow
          icon="key"
          title="Change password"
          onPress={() => navigation.navigate('PasswordChange')}
        />
        <SettingsRow
          icon="phone-portrait"
          tone="highlight"
          title="Signed-in devices"
          onPress={() => navigation.navigate('Devices')}
        />
        <ExportRow />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <SettingsRow
          icon="trash"
          title="Delete account"
          isDestructive
          onPress={() => navigation.navigate('AccountDelete')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}
