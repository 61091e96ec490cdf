import type {Job} from '@kushalam/domain/contract/jobs';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../Button';
import Callout from '../Callout';

/** Opens the vitals form during a visit, with a reminder until the first readings exist. */
export default function RecordVitalsButton({
  job,
}: {
  job: Job;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!job.actions.includes('record_vitals')) {
    return null;
  }
  const openForm = (): void =>
    navigation.navigate('RecordVitals', {bookingId: job.id});
  return job.vitals?.length ? (
    <Button
      variant="secondary"
      icon="add"
      label={t('homeCare.vitals.addMore')}
      onPress={openForm}
    />
  ) : (
    <Callout
      tone="cream"
      icon="monitor-heart"
      title={t('homeCare.vitals.noneYet')}>
      <Button
        variant="sage"
        label={t('jobs.actions.record_vitals')}
        onPress={openForm}
      />
    </Callout>
  );
}
