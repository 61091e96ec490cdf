import type {StoredFile} from '@kushalam/domain/contract/files';
import type {RecordDetail} from '@kushalam/domain/contract/records';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useShare, type ShareRequest} from '../../hooks/records/useShare';
import {useLanguage} from '../../hooks/useLanguage';
import {getErrorMessage} from '../../utils/apiError';
import {showToast} from '../../utils/toast';
import Button from '../Button';
import ErrorText from '../ErrorText';
import IconButton from '../IconButton';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import Sheet from '../Sheet';
import Text from '../Text';

/** In a narrower window, the label would crowd the button beside this one. */
const MIN_LABELLED_WIDTH = 380;

/** Shares a record's file. For a lab report it also offers the doctor's summary and the FHIR bundle. */
export default function ShareButton({
  record,
  file,
}: {
  record: RecordDetail;
  file: StoredFile;
}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const share = useShare(record.memberId);
  const {useFontScale} = useDevice();
  const isNarrow =
    useWindowDimensions().width < MIN_LABELLED_WIDTH * useFontScale();

  function startSharing(): void {
    if (record.type === 'lab_report') {
      share.reset();
      setIsSheetVisible(true);
    } else {
      share.mutate(
        {kind: 'file', record, file},
        {
          onError: error =>
            showToast({title: getErrorMessage(error, language)}),
        },
      );
    }
  }

  // iOS cannot present its share sheet while a modal is closing, so this one closes afterwards.
  function shareFromSheet(request: ShareRequest): void {
    if (!share.isPending) {
      share.mutate(request, {onSuccess: () => setIsSheetVisible(false)});
    }
  }

  return (
    <>
      {isNarrow ? (
        <IconButton
          variant="mist"
          icon="share"
          label={t('common.share')}
          disabled={share.isPending}
          onPress={startSharing}
        />
      ) : (
        <Button
          variant="secondary"
          icon="share"
          label={t('common.share')}
          isLoading={share.isPending}
          onPress={startSharing}
        />
      )}
      <Sheet
        isVisible={isSheetVisible}
        title={t('records.share.title')}
        onClose={() => setIsSheetVisible(false)}>
        <ListGroup>
          <ListRow
            icon="description"
            title={t('records.share.file')}
            subtitle={file.name}
            onPress={() => shareFromSheet({kind: 'file', record, file})}
          />
          {record.resultCount > 0 && (
            <ListRow
              icon="summarize"
              title={t('records.share.summary')}
              subtitle={t('records.share.summaryHint')}
              onPress={() => shareFromSheet({kind: 'summary'})}
            />
          )}
          <ListRow
            icon="sync-alt"
            title={t('records.share.fhir')}
            subtitle={t('records.share.fhirHint')}
            onPress={() => shareFromSheet({kind: 'fhir', record})}
          />
        </ListGroup>
        {share.isPending && (
          <Text role="status" color="muted" align="center">
            {t('records.share.preparing')}
          </Text>
        )}
        <ErrorText error={share.error} />
      </Sheet>
    </>
  );
}
