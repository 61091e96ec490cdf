import type {DuplicateTests} from '@kushalam/domain/contract/labs';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import Button from '../Button';
import Callout from '../Callout';

interface DuplicateWarningProps extends DuplicateTests {
  onContinue: () => void;
}

export default function DuplicateWarning({
  duplicates,
  onContinue,
}: DuplicateWarningProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <>
      {duplicates.map(({bookingId, testNames, startsAt, bookedByName}) => (
        <Callout
          key={bookingId}
          icon="event-available"
          title={t('labs.duplicate.title', {
            tests: testNames.map(format.localize).join(', '),
          })}
          message={t('labs.duplicate.message', {
            name: bookedByName,
            time: format.dateTime(startsAt),
          })}>
          <Button
            label={t('labs.duplicate.open')}
            onPress={() => navigation.navigate('BookingDetail', {bookingId})}
          />
        </Callout>
      ))}
      <Button
        variant="secondary"
        label={t('labs.duplicate.continue')}
        onPress={onContinue}
      />
    </>
  );
}
