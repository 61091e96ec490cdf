import type {HealthRecord} from '@kushalam/domain/contract/records';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../Button';

/** Starts a consult for the record's patient, with the record attached if it has a file. */
export default function DiscussWithDoctorButton({
  record,
}: {
  record: HealthRecord;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, memberId, title, localizedTitle, date, fileUrl} = record;
  return (
    <Button
      icon="videocam"
      label={t('consults.discuss')}
      onPress={() =>
        navigation.navigate('Doctors', {
          memberId,
          record: fileUrl
            ? {id, memberId, title, localizedTitle, date}
            : undefined,
        })
      }
    />
  );
}
