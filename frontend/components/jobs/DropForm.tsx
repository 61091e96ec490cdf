import {dropJobSchema, jobRoutes} from '@kushalam/domain/contract/jobs';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import SubmitButton from '../SubmitButton';
import Text from '../Text';
import TextField from '../TextField';
import type {StepFormProps} from './stepFormProps';

export default function DropForm({job, onDone}: StepFormProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const step = useApiMutation(jobRoutes.dropJob, {
    onSuccess() {
      onDone();
      // The provider can no longer open this job.
      navigation.goBack();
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
