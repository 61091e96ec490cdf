import {
  getRecordTitle,
  type HealthRecord,
} from '@kushalam/domain/contract/records';
import {joinDetails} from '@kushalam/domain/text';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecords} from '../../hooks/records/useRecords';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import Button from '../Button';
import IconBox from '../IconBox';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import QueryView from '../QueryView';
import Sheet from '../Sheet';
import Text from '../Text';

interface PrescriptionSheetProps {
  memberId: string;
  onSelect: (record: HealthRecord) => void;
  onClose: () => void;
}

/** Chooses one of a member's prescriptions in Records. */
export default function PrescriptionSheet({
  memberId,
  onSelect,
  onClose,
}: PrescriptionSheetProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const navigation = useNavigation();
  const query = useRecords({memberId, type: 'prescription'});

  function renderRecord(record: HealthRecord): ReactElement {
    return (
      <ListRow
        key={record.id}
        leading={<IconBox icon="description" />}
        title={getRecordTitle(record, language)}
        subtitle={joinDetails([format.date(record.date), record.providerName])}
        onPress={() => {
          onClose();
          onSelect(record);
        }}
      />
    );
  }

  return (
    <Sheet
      isVisible
      title={t('medicines.prescription.choose')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="photo-camera"
          label={t('medicines.prescription.upload')}
          onPress={() =>
            navigation.navigate('UploadRecord', {
              memberId,
              type: 'prescription',
            })
          }
        />
      }>
      <QueryView query={query}>
        {() =>
          query.items.length > 0 ? (
            <ListGroup>{query.items.map(renderRecord)}</ListGroup>
          ) : (
            <Text color="muted">{t('medicines.prescription.none')}</Text>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('common.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}
