import { useNavigation } from '@react-navigation/native';

import { useSnackbar } from '../../contexts/SnackbarContext';
import { useDocumentPicker } from '../../hooks/useDocumentPicker';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { DocumentPrefill } from '../../types/routes/documentRoutes';

/** Returns a function that asks for a file, then opens the upload form with `prefill`. */
export function useUploadLauncher() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showDocumentSources = useDocumentPicker();
  const showSnackbar = useSnackbar();

  return function launchUpload(title: string, prefill: DocumentPrefill) {
    if (!isOnline) return showSnackbar({ message: 'Uploading needs an internet connection.' });
    showDocumentSources(title, (file) => navigation.navigate('DocumentUpload', { file, prefill }));
  };
}
