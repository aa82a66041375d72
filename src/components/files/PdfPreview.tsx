import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { string } from 'yup';

import { elevations, radii, spacing } from '../../constants/tokens';
import { useAdapters } from '../../contexts/AdaptersContext';
import { usePalette } from '../../contexts/PaletteContext';
import type { PdfFailure } from '../../platform/pdfView';
import { AppText } from '../common/AppText';
import { EmptyPlaceholder } from '../common/EmptyPlaceholder';
import { TextPromptSheet } from '../modals/TextPromptSheet';
import { PreviewMessage } from './PreviewMessage';

const passwordSchema = string().required('Enter the password.');

interface PdfPreviewProps {
  uri: string;
  onUnreadable: () => void;
}

/** Shows a local PDF with its page count, and asks for the password of a locked one. */
export function PdfPreview({ uri, onUnreadable }: PdfPreviewProps) {
  const palette = usePalette();
  const { PdfView } = useAdapters();
  const [pageLabel, setPageLabel] = useState<string>();
  const [password, setPassword] = useState<string>();
  const [isLocked, setIsLocked] = useState(false);
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  function handleFailure(failure: PdfFailure) {
    if (failure === 'unreadable') onUnreadable();
    else setIsLocked(true);
  }

  async function submitPassword(text: string) {
    setPassword(text);
    setIsLocked(false);
  }

  if (isLocked) {
    const wasRejected = password !== undefined;
    return (
      <PreviewMessage>
        <EmptyPlaceholder
          icon="lock-closed"
          tone={wasRejected ? 'danger' : 'accent'}
          title={wasRejected ? 'That password didn’t work' : 'This PDF is locked'}
          message={
            wasRejected
              ? 'Check it with whoever sent you the file, and try again.'
              : 'Enter the password from its sender. It stays on this phone and isn’t saved.'
          }
          action={{ label: 'Enter password', onPress: () => setIsPromptOpen(true) }}
        />
        {isPromptOpen && (
          <TextPromptSheet
            title="Unlock PDF"
            label="PDF password"
            submitLabel="Unlock"
            isSecret
            schema={passwordSchema}
            onSubmit={submitPassword}
            onClose={() => setIsPromptOpen(false)}
          />
        )}
      </PreviewMessage>
    );
  }

  return (
    <View style={styles.container}>
      <PdfView
        uri={uri}
        password={password}
        backgroundColor={palette.muted}
        onPageChange={(pageNumber, pageCount) => setPageLabel(`Page ${pageNumber} of ${pageCount}`)}
        onFailure={handleFailure}
      />
      {pageLabel && (
        <View style={[styles.pageLabel, { backgroundColor: palette.filledDeep }]}>
          <AppText variant="caption" weight="semibold" color="onFilled" isTabular>
            {pageLabel}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  pageLabel: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    boxShadow: elevations.raised,
    pointerEvents: 'none',
  },
});
