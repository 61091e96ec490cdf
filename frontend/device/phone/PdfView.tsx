import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';
import {colors} from '../../theme';
import {MAX_PDF_ZOOM, type PdfViewProps} from '../views';

/** The library has no error codes. Both platforms start the message with this text. */
const PASSWORD_ERROR_PREFIX = 'Password required';
const FIT_WIDTH = 0;

export default function PdfView({
  uri,
  accessibilityLabel,
  password = '',
  zoom = 1,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <View
      style={styles.document}
      role="document"
      aria-label={accessibilityLabel}>
      <Pdf
        // On iOS, a changed password alone does not reload the document.
        key={password}
        style={styles.document}
        source={{uri}}
        password={password}
        fitPolicy={FIT_WIDTH}
        scale={zoom}
        maxScale={MAX_PDF_ZOOM}
        onLoadComplete={pageCount => onLoad(pageCount)}
        onPageChanged={pageNumber => onPageChange?.(pageNumber)}
        onError={error =>
          onError(
            error.message.startsWith(PASSWORD_ERROR_PREFIX)
              ? 'password'
              : 'unreadable',
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  document: {flex: 1, backgroundColor: colors.mist},
});
