import {dropJobSchema, jobRoutes} from '@kushalam/domain/contract/jobs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useScreenExit} from '../../hooks/useScreenExit';
import SubmitButton from '../SubmitButton';
import Text from '../Text';
import TextField from '../TextField';
import type {StepFormProps} from './stepFormProps';

export default function DropForm({job, onDone}: StepFormProps): ReactElement {
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const step = useApiMutation(jobRoutes.dropJob, {
    onSuccess() {
      onDone();
      // The provider can no longer open this job.
      closeScreen();
    },
  });
  const form = useSchemaForm(dropJobSchema, {
    defaultValues: {reason: ''},
    onSubmit: body => step.mutateAsync({params: {id: job.id}, body}),
  });
  return (
    <>
      <Text>{t('jobs.drop.message')}</Text>
      <TextField
        control={form.control}
        name="reason"
        label={t('jobs.reason')}
      />
      <SubmitButton isDestructive form={form} label={t('jobs.actions.drop')} />
    </>
  );
}
