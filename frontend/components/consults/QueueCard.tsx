import type {Queue} from '@kushalam/domain/contract/consults';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {findDangerSigns} from '@kushalam/domain/emergency/findDangerSigns';
import {joinDetails} from '@kushalam/domain/text';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBookingFormat} from '../../hooks/bookings/useBookingFormat';
import {useFailureToast} from '../../hooks/jobs/useFailureToast';
import {useApiMutation} from '../../hooks/useApiMutation';
import {LANGUAGE_OPTIONS} from '../../locales';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';

interface QueueCardProps {
  entry: Queue['items'][number];
  canAccept: boolean;
}

export default function QueueCard({
  entry,
  canAccept,
}: QueueCardProps): ReactElement {
  const {t} = useTranslation();
  const format = useBookingFormat();
  const navigation = useNavigation();
  const showFailure = useFailureToast();
  const acceptance = useApiMutation(jobRoutes.acceptConsultNow, {
    onSuccess: job => navigation.navigate('JobDetail', {bookingId: job.id}),
  });
  return (
    <Card testID="queue-entry">
      {findDangerSigns(entry.symptoms).length > 0 && (
        <Badge
          tone="red"
          icon="warning-amber"
          label={t('consults.queue.possibleEmergency')}
        />
      )}
      <Text variant="heading">
        {joinDetails([
          t('consults.queue.age', {age: entry.patientAge}),
          entry.patientGender && t(`common.genders.${entry.patientGender}`),
          LANGUAGE_OPTIONS.find(({value}) => value === entry.language)?.label,
        ])}
      </Text>
      <Text>{entry.symptoms}</Text>
      <Text variant="small" color="muted">
        {t('jobs.offer.acceptBy', {time: format.deadline(entry.acceptBy)})}
      </Text>
      {canAccept && (
        <Button
          label={t('jobs.offer.accept')}
          isLoading={acceptance.isPending}
          onPress={() =>
            void acceptance
              .mutateAsync({params: {id: entry.id}})
              .catch(showFailure)
          }
        />
      )}
    </Card>
  );
}
