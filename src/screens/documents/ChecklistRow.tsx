import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components/common/IconButton';
import { IconCircle } from '../../components/common/IconCircle';
import { ListRow } from '../../components/lists/ListRow';
import type { K1ChecklistItem } from '../../services/generated/schema';
import { formatShortDate } from '../../utils/dates';
import { DocumentMarks, getDocumentMarks } from './DocumentMarks';

interface ChecklistRowProps {
  item: K1ChecklistItem;
  onUpload: () => void;
}

export function ChecklistRow({ item: { issuer, document }, onUpload }: ChecklistRowProps) {
  const navigation = useNavigation();
  const editIssuer = () => navigation.navigate('IssuerForm', { issuer });

  if (!document) {
    return (
      <ListRow
        title={issuer.name}
        subtitle="Not received yet"
        leading={<IconCircle icon="time-outline" tone="warning" />}
        action={
          <IconButton
            icon="cloud-upload-outline"
            label={`Upload K-1 from ${issuer.name}`}
            variant="tinted"
            onPress={onUpload}
          />
        }
        onPress={onUpload}
        onLongPress={editIssuer}
      />
    );
  }

  const hasMarks = getDocumentMarks(document).length > 0;
  return (
    <ListRow
      title={issuer.name}
      subtitle={`Received ${formatShortDate(document.uploadedAt)}`}
      leading={<IconCircle icon="checkmark" tone="success" />}
      trailing={hasMarks && <DocumentMarks document={document} />}
      hasChevron={!hasMarks}
      onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
      onLongPress={editIssuer}
    />
  );
}
