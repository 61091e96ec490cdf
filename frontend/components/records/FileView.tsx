import type {MimeType} from '@kushalam/domain/contract/files';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {MAX_PDF_ZOOM, type PdfErrorReason} from '../../device/views';
import {useDownloadedFile} from '../../hooks/records/useDownloadedFile';
import {colors, spacing} from '../../theme';
import type {FileReference} from '../../utils/fileKeys';
import EmptyState from '../EmptyState';
import IconButton from '../IconButton';
import LoadingState from '../LoadingState';
import QueryView from '../QueryView';
import Row from '../Row';
import Text from '../Text';
import ImageView from './ImageView';
import PasswordPrompt from './PasswordPrompt';

interface FileViewProps extends FileReference {
  title: string;
  contentType: MimeType;
}

const ZOOM_STEP = 0.5;

/** Fills its parent with a PDF or an image, from the phone's copy if there is one. */
export default function FileView({
  title,
  contentType,
  ...reference
}: FileViewProps): ReactElement {
  const {t} = useTranslation();
  const {PdfView} = useDevice();
  const isPdf = contentType === 'application/pdf';
  const query = useDownloadedFile(reference);
  const [zoom, setZoom] = useState(1);
  const [pageNumber, setPageNumber] = useState(1);
  const [pageCount, setPageCount] = useState(0);
  const [password, setPassword] = useState<string>();
  const [failure, setFailure] = useState<PdfErrorReason | null>(null);

  if (failure === 'password') {
    return (
      <PasswordPrompt
        refusedPassword={password}
        onSubmit={nextPassword => {
          setPassword(nextPassword);
          setFailure(null);
        }}
      />
    );
  }
  if (failure === 'unreadable') {
    return (
      <EmptyState
        picture="error"
        title={t('records.viewer.unreadableTitle')}
        message={t('records.viewer.unreadableMessage')}
      />
    );
  }

  return (
    <QueryView query={query}>
      {({uri}) => (
        <>
          <View style={styles.document}>
            {isPdf ? (
              <PdfView
                uri={uri}
                accessibilityLabel={title}
                password={password}
                zoom={zoom}
                onLoad={setPageCount}
                onPageChange={setPageNumber}
                onError={setFailure}
              />
            ) : (
              <ImageView
                uri={uri}
                label={title}
                zoom={zoom}
                onError={() => setFailure('unreadable')}
              />
            )}
            {isPdf && pageCount === 0 && (
              <View style={StyleSheet.absoluteFill}>
                <LoadingState />
              </View>
            )}
          </View>
          <Row gap={0} style={styles.toolbar}>
            <Text variant="smallStrong" style={styles.pageNumber}>
              {pageCount > 0 &&
                t('records.viewer.page', {pageNumber, pageCount})}
            </Text>
            <IconButton
              variant="plain"
              icon="zoom-out"
              label={t('records.viewer.zoomOut')}
              disabled={zoom <= 1}
              onPress={() => setZoom(zoom - ZOOM_STEP)}
            />
            <IconButton
              variant="plain"
              icon="zoom-in"
              label={t('records.viewer.zoomIn')}
              disabled={zoom >= MAX_PDF_ZOOM}
              onPress={() => setZoom(zoom + ZOOM_STEP)}
            />
          </Row>
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  document: {flex: 1, backgroundColor: colors.mist},
  toolbar: {paddingLeft: spacing.lg, paddingRight: spacing.sm},
  pageNumber: {flex: 1},
});
