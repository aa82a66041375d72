import { IconCircle } from '../../components/common/IconCircle';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useCurrentUser } from '../../hooks/useSession';
import { formatFullDate } from '../../utils/dates';
import { SignOutRow } from './SignOutRow';

export function AccountScreen() {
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
        <SignOutRow />
      </RowGroup>
    </ScrollScreen>
  );
}
