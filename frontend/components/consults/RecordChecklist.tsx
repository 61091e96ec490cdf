import {MAX_ATTACHMENT_COUNT} from '@kushalam/domain/contract/consults';
import {getRecordTitle} from '@kushalam/domain/contract/records';
import {joinDetails} from '@kushalam/domain/text';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecords} from '../../hooks/records/useRecords';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import type {AttachedRecord} from '../../utils/consults';
import Button from '../Button';
import Checkbox from '../Checkbox';
import QueryView from '../QueryView';
import Text from '../Text';

export interface RecordChecklistProps {
  memberId: string;
  value: AttachedRecord[];
  onChange: (records: AttachedRecord[]) => void;
}

export default function RecordChecklist({
  memberId,
  value,
  onChange,
}: RecordChecklistProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const navigation = useNavigation();
  const query = useRecords({memberId});
  const records = query.items.filter(
    record => record.fileUrl !== null && record.type !== 'bill',
  );

  return (
    <QueryView query={query}>
      {() => (
        <>
          <Text color="muted">
            {records.length > 0 || query.hasNextPage
              ? t('consults.records.limit', {limit: MAX_ATTACHMENT_COUNT})
              : t('consults.records.none')}
          </Text>
          {records.map(record => {
            const otherRecords = value.filter(({id}) => id !== record.id);
            return (
              <Checkbox
                key={record.id}
                label={getRecordTitle(record, language)}
                description={joinDetails([
                  format.date(record.date),
                  record.providerName,
                ])}
                isChecked={otherRecords.length < value.length}
                disabled={otherRecords.length >= MAX_ATTACHMENT_COUNT}
                onChange={isChecked =>
                  onChange(isChecked ? [...otherRecords, record] : otherRecords)
                }
              />
            );
          })}
          {query.hasNextPage && (
            <Button
              variant="secondary"
              label={t('common.showMore')}
              isLoading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
          <Button
            isCompact
            variant="link"
            icon="add"
            label={t('consults.records.upload')}
            onPress={() => navigation.navigate('UploadRecord', {memberId})}
          />
        </>
      )}
    </QueryView>
  );
}
