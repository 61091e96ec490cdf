import {jobRoutes, startTripSchema} from '@kushalam/domain/contract/jobs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLastVisitorName} from '../../hooks/jobs/useLastVisitorName';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import SubmitButton from '../SubmitButton';
import TextField from '../TextField';
import type {StepFormProps} from './stepFormProps';

export default function StartTripForm({
  job,
  onDone,
}: StepFormProps): ReactElement {
  const {t} = useTranslation();
  const [lastVisitorName, setLastVisitorName] = useLastVisitorName();
  const step = useApiMutation(jobRoutes.startTrip, {
    onSuccess(_job, {body}) {
      setLastVisitorName(body.visitorName);
      onDone();
    },
  });
  const form = useSchemaForm(startTripSchema, {
    defaultValues: {visitorName: lastVisitorName},
    onSubmit: body => step.mutateAsync({params: {id: job.id}, body}),
  });
  return (
    <>
      <TextField
        autoFocus={lastVisitorName === ''}
        selectTextOnFocus
        control={form.control}
        name="visitorName"
        label={t('jobs.trip.visitorName')}
        hint={t('jobs.trip.hint')}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('jobs.tellFamily')} />
    </>
  );
}
