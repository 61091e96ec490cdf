import {collectSampleSchema, jobRoutes} from '@kushalam/domain/contract/jobs';
import {joinDetails} from '@kushalam/domain/text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useFormField} from '../../hooks/useFormField';
import {useFormat} from '../../hooks/useFormat';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import Checkbox from '../Checkbox';
import FieldFrame from '../FieldFrame';
import type {StepFormProps} from '../jobs/stepFormProps';
import SubmitButton from '../SubmitButton';
import TextField from '../TextField';
import PreparationCard from '../bookings/PreparationCard';

export default function CollectSampleForm({
  job,
  onDone,
}: StepFormProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const step = useApiMutation(jobRoutes.collectSample, {onSuccess: onDone});
  const form = useSchemaForm(collectSampleSchema, {
    defaultValues: {sampleNumber: '', identityChecked: false},
    onSubmit: body => step.mutateAsync({params: {id: job.id}, body}),
  });
  const identityField = useFormField(form.control, 'identityChecked');
  return (
    <>
      <PreparationCard preparation={job.preparation} />
      <FieldFrame error={identityField.error}>
        <Checkbox
          label={t('labs.collect.identity')}
          description={joinDetails([
            job.patientName,
            format.date(job.patientDob),
          ])}
          isChecked={identityField.value === true}
          onChange={identityField.onChange}
        />
      </FieldFrame>
      <TextField
        control={form.control}
        name="sampleNumber"
        label={t('labs.collect.sampleNumber')}
        hint={t('labs.collect.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('labs.collect.confirm')} />
    </>
  );
}
