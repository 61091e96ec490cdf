import type {StoredFile} from '@kushalam/domain/contract/files';
import {
  getRecordTitle,
  type RecordDetail,
} from '@kushalam/domain/contract/records';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDownloadedFile} from '../../hooks/records/useDownloadedFile';
import {useLanguage} from '../../hooks/useLanguage';
import Button from '../Button';

/** Opens the record's file, which it downloads at once so that an opened record is whole offline. */
export default function OriginalReportButton({
  record,
  file,
}: {
  record: RecordDetail;
  file: StoredFile;
}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const reference = {
    fileUrl: file.fileUrl,
    memberId: record.memberId,
    recordId: record.id,
  };
  useDownloadedFile(reference);

  return (
    <Button
      variant="secondary"
      icon={file.mimeType === 'application/pdf' ? 'picture-as-pdf' : 'image'}
      label={t(
        record.type === 'vitals'
          ? 'homeCare.record.openFile'
          : 'records.detail.original',
      )}
      onPress={() =>
        navigation.navigate('FileViewer', {
          ...reference,
          contentType: file.mimeType,
          title: getRecordTitle(record, language),
        })
      }
    />
  );
}
