import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../pdfView';

const FIT_WIDTH_POLICY = 0;
const MAX_SCALE = 5;
/** react-native-pdf tells a locked file from a damaged one only by this text, on both platforms. */
const PASSWORD_ERROR_TEXT = 'Password required';

export function NativePdfView(props: PdfViewProps) {
  const { uri, password, backgroundColor, onPageChange, onFailure } = props;
  return (
    <Pdf
      source={{ uri }}
      password={password}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      maxScale={MAX_SCALE}
      onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={({ message }) =>
        onFailure(message.includes(PASSWORD_ERROR_TEXT) ? 'passwordRequired' : 'unreadable')
      }
      style={[styles.pdf, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1 },
});
