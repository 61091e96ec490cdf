import type {RecordDetail} from '@kushalam/domain/contract/records';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import Avatar from '../Avatar';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionTitle from '../SectionTitle';

/** Where a record came from, its earlier files, and who has opened it. */
export default function RecordAbout({
  record,
}: {
  record: RecordDetail;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {id: recordId, memberId, bookingId, addedByName, providerName} = record;
  const versions = record.report?.versions ?? [];
  const earlierFileVersions = versions.filter(
    ({file}, index) => index > 0 && file.id !== versions[index - 1]?.file.id,
  );

  return (
    <>
      <ListGroup>
        <ListRow
          icon={record.source === 'user' ? 'family-restroom' : 'verified'}
          title={
            record.source === 'user'
              ? t('records.addedByFamily')
              : (providerName ?? t(`records.types.${record.type}`))
          }
          subtitle={
            addedByName
              ? t('records.detail.addedBy', {name: addedByName})
              : format.date(record.date)
          }
        />
        {bookingId ? (
          <ListRow
            icon="event-note"
            title={t('records.detail.booking')}
            onPress={() => navigation.navigate('BookingDetail', {bookingId})}
          />
        ) : null}
        {earlierFileVersions.map(({version, file, publishedAt}) => (
          <ListRow
            key={version}
            icon="history"
            title={t('records.detail.earlierFile')}
            subtitle={format.dateTime(publishedAt)}
            onPress={() =>
              navigation.navigate('FileViewer', {
                fileUrl: file.fileUrl,
                contentType: file.mimeType,
                title: t('records.detail.earlierFile'),
                memberId,
                recordId,
              })
            }
          />
        ))}
        {record.canEdit && (
          <ListRow
            icon="edit"
            title={t('records.detail.editOrDelete')}
            onPress={() => navigation.navigate('EditRecord', {recordId})}
          />
        )}
      </ListGroup>
      <SectionTitle title={t('records.detail.openedBy')} />
      <ListGroup>
        {record.openedBy.map(({name, isSelf, openedAt}, index) => (
          <ListRow
            key={index}
            leading={<Avatar name={name} size={36} />}
            title={isSelf ? t('records.detail.you') : name}
            subtitle={format.dateTime(openedAt)}
          />
        ))}
      </ListGroup>
    </>
  );
}
