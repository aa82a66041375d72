import { NotFoundPlaceholder } from '../../components/common/NotFoundPlaceholder';
import { FilePreview } from '../../components/files/FilePreview';
import { RecordFallback } from '../../components/layout/RecordFallback';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { signDealAttachmentUrl } from '../../services/filesApi';
import { useAppDispatch } from '../../store/hooks';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { useDeal } from './useDeal';

export function DealAttachmentScreen({ route }: AppScreenProps<'DealAttachment'>) {
  const { dealId } = route.params;
  const dispatch = useAppDispatch();
  const { deal, query } = useDeal(dealId);

  if (!deal) return <RecordFallback title="PDF" noun="deal" query={query} />;

  const { attachment } = deal;

  async function requestUrl() {
    return (await dispatch(signDealAttachmentUrl(dealId)).unwrap()).url;
  }

  return (
    <Screen
      header={<StackHeader title={attachment?.name ?? 'PDF'} subtitle="Not verified by Covestly" />}
    >
      {attachment ? (
        <FilePreview
          key={attachment.key}
          label={attachment.name}
          mimeType="application/pdf"
          sizeBytes={attachment.sizeBytes}
          requestUrl={requestUrl}
        />
      ) : (
        <NotFoundPlaceholder noun="PDF" />
      )}
    </Screen>
  );
}
