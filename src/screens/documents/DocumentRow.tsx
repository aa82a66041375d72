import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { IconCircle } from '../../components/common/IconCircle';
import { ListRow } from '../../components/lists/ListRow';
import type { VaultDocument } from '../../services/generated/schema';
import { describeDocument, DOCUMENT_TYPE_STYLES } from './documentLabels';
import { DocumentMarks, getDocumentMarks } from './DocumentMarks';

interface DocumentRowProps {
  document: VaultDocument;
  onLongPress: (document: VaultDocument) => void;
}

export const DocumentRow = memo(function DocumentRow({ document, onLongPress }: DocumentRowProps) {
  const navigation = useNavigation();
  const { icon, tone } = DOCUMENT_TYPE_STYLES[document.docType];
  const hasMarks = getDocumentMarks(document).length > 0;

  return (
    <ListRow
      title={document.name}
      subtitle={describeDocument(document)}
      leading={<IconCircle icon={icon} tone={document.replacedByDocumentId ? 'neutral' : tone} />}
      trailing={hasMarks && <DocumentMarks document={document} />}
      hasChevron={!hasMarks}
      onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
      onLongPress={() => onLongPress(document)}
    />
  );
});
