import {delayJobSchema, jobRoutes} from '@kushalam/domain/contract/jobs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useFormat} from '../../hooks/useFormat';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import ChoiceField from '../ChoiceField';
import SubmitButton from '../SubmitButton';
import TextField from '../TextField';
import type {StepFormProps} from './stepFormProps';

export default function DelayForm({job, onDone}: StepFormProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const step = useApiMutation(jobRoutes.delayJob, {onSuccess: onDone});
  const form = useSchemaForm(delayJobSchema, {
    defaultValues: {dueAt: '', reason: ''},
    onSubmit: body => step.mutateAsync({params: {id: job.id}, body}),
  });
  return (
    <>
      <ChoiceField
        control={form.control}
        name="dueAt"
        label={t('jobs.delay.time')}
        options={job.delayOptions.map(dueAt => ({
          value: dueAt,
          label: format.dateTime(dueAt),
        }))}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('jobs.reason')}
        hint={t('jobs.delay.hint')}
      />
      <SubmitButton form={form} label={t('jobs.tellFamily')} />
    </>
  );
}
