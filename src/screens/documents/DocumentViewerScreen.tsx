import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { FilePreview } from '../../components/files/FilePreview';
import { MenuButton } from '../../components/layout/MenuButton';
import { RecordFallback } from '../../components/layout/RecordFallback';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { isRecordUnavailable } from '../../services/apiError';
import { selectListedDocument, useGetDocumentQuery } from '../../services/documentsApi';
import { signFileUrl } from '../../services/filesApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { DocumentDetailsBar } from './DocumentDetailsBar';
import { describeDocument } from './documentLabels';
import { useDocumentActions } from './useDocumentActions';

export function DocumentViewerScreen({ navigation, route }: AppScreenProps<'DocumentViewer'>) {
  const leaveScreen = useLeaveScreen();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { documentId } = route.params;
  const query = useGetDocumentQuery(documentId);
  const { shareDocument, showActions, downloadSheet } = useDocumentActions(leaveScreen);
  // The list holds whole documents, so the download of a listed one starts at once.
  const document = useAppSelector(
    (state) => query.currentData ?? selectListedDocument(state, documentId),
  );

  if (!document || isRecordUnavailable(query.error)) {
    return <RecordFallback title="Document" noun="document" query={query} />;
  }

  const { fileKey, replacedByDocumentId } = document;

  async function requestUrl() {
    return (await dispatch(signFileUrl(fileKey)).unwrap()).url;
  }

  const header = (
    <StackHeader
      title={document.name}
      subtitle={describeDocument(document)}
      actions={<MenuButton onPress={() => showActions(document)} />}
    />
  );

  const footer = (
    <ButtonRow>
      {replacedByDocumentId && (
        <Button
          label="View amended"
          variant="secondary"
          onPress={() => navigation.push('DocumentViewer', { documentId: replacedByDocumentId })}
        />
      )}
      <Button
        label="Share"
        icon="share-outline"
        disabled={!isOnline}
        onPress={() => shareDocument(document)}
      />
    </ButtonRow>
  );

  return (
    <Screen header={header} footer={footer} lastUpdatedAt={query.fulfilledTimeStamp}>
      <DocumentDetailsBar document={document} />
      <FilePreview
        key={fileKey}
        label={document.name}
        mimeType={document.mimeType}
        sizeBytes={document.sizeBytes}
        requestUrl={requestUrl}
      />
      {downloadSheet}
    </Screen>
  );
}
