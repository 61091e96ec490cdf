import {
  getRecordTitle,
  recordRoutes,
  type HealthRecord,
} from '@kushalam/domain/contract/records';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/DeviceContext';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useLanguage} from '../../hooks/useLanguage';
import {getErrorMessage} from '../../utils/apiError';
import {showToast} from '../../utils/toast';
import IconButton from '../IconButton';

export default function PinButton({
  record,
  variant,
}: {
  record: HealthRecord;
  variant: 'plain' | 'onDark';
}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {haptics} = useDevice();
  const update = useApiMutation(recordRoutes.updateRecord, {
    invalidates: [recordRoutes.listRecords, recordRoutes.getRecord],
  });

  function togglePin(): void {
    haptics.playFeedback('selection');
    update.mutate(
      {params: {id: record.id}, body: {pinned: !record.pinned}},
      {onError: error => showToast({title: getErrorMessage(error, language)})},
    );
  }

  return (
    <IconButton
      icon="push-pin"
      variant={record.pinned ? 'sage' : variant}
      label={t(record.pinned ? 'records.unpin' : 'records.pin', {
        title: getRecordTitle(record, language),
      })}
      onPress={togglePin}
    />
  );
}
