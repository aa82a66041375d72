import { useNavigation } from '@react-navigation/native';

import { IconCircle } from '../../components/common/IconCircle';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';

export function ContactSupportCard() {
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        title="Contact support"
        subtitle="We reply by email"
        leading={<IconCircle icon="help-buoy" tone="warning" size={40} />}
        hasChevron
        onPress={() => navigation.navigate('SupportTicketCreate')}
      />
    </RowGroup>
  );
}
