import {
  jobRoutes,
  rejectSampleSchema,
  SAMPLE_REJECTION_REASONS,
} from '@kushalam/domain/contract/jobs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import ChoiceField from '../ChoiceField';
import type {StepFormProps} from '../jobs/stepFormProps';
import SubmitButton from '../SubmitButton';
import TextField from '../TextField';

export default function RejectSampleForm({
  job,
  onDone,
}: StepFormProps): ReactElement {
  const {t} = useTranslation();
  const step = useApiMutation(jobRoutes.rejectSample, {onSuccess: onDone});
  const form = useSchemaForm(rejectSampleSchema, {
    defaultValues: {note: ''},
    onSubmit: body => step.mutateAsync({params: {id: job.id}, body}),
  });
  return (
    <>
      <ChoiceField
        layout="list"
        control={form.control}
        name="reason"
        label={t('jobs.reason')}
        options={SAMPLE_REJECTION_REASONS.map(reason => ({
          value: reason,
          label: t(`labs.reject.reasons.${reason}`),
        }))}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('labs.reject.note')}
        hint={t('labs.reject.hint')}
      />
      <SubmitButton
        isDestructive
        form={form}
        label={t('jobs.actions.reject_sample')}
      />
    </>
  );
}
