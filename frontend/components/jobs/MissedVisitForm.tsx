import type {jobRoutes} from '@kushalam/domain/contract/jobs';
import {formatPhone} from '@kushalam/domain/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import Button from '../Button';
import ErrorText from '../ErrorText';
import Text from '../Text';
import ContactCard from '../bookings/ContactCard';
import type {StepFormProps} from './stepFormProps';

interface MissedVisitFormProps extends StepFormProps {
  route: typeof jobRoutes.reportNobodyHome | typeof jobRoutes.reportNotFasting;
}

export default function MissedVisitForm({
  job,
  route,
  onDone,
}: MissedVisitFormProps): ReactElement {
  const {t} = useTranslation();
  const step = useApiMutation(route, {onSuccess: onDone});
  return (
    <>
      <Text>{t('jobs.missedVisit')}</Text>
      {job.patientPhone !== null && job.patientPhone !== job.callbackPhone && (
        <ContactCard
          name={job.patientName}
          caption={formatPhone(job.patientPhone)}
          phone={job.patientPhone}
        />
      )}
      <ContactCard
        name={t('jobs.detail.family')}
        caption={formatPhone(job.callbackPhone)}
        phone={job.callbackPhone}
      />
      <ErrorText error={step.error} />
      <Button
        label={t('jobs.tellFamily')}
        isLoading={step.isPending}
        onPress={() => step.mutate({params: {id: job.id}})}
      />
    </>
  );
}
