import {
  criticalCallSchema,
  criticalResultRoutes,
} from '@kushalam/domain/contract/criticalResults';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import Button from '../Button';
import ChoiceField from '../ChoiceField';
import ErrorText from '../ErrorText';
import Sheet from '../Sheet';
import TextField from '../TextField';

interface CallRecordSheetProps {
  criticalResultId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Records who phoned whom about a critical result. */
export default function CallRecordSheet({
  criticalResultId,
  isVisible,
  onClose,
}: CallRecordSheetProps): ReactElement {
  const {t} = useTranslation();
  const recording = useApiMutation(criticalResultRoutes.recordCriticalCall, {
    onSuccess: onClose,
  });
  const form = useSchemaForm(criticalCallSchema, {
    defaultValues: {callerName: '', calleeName: ''},
    onSubmit: body =>
      recording.mutateAsync({params: {id: criticalResultId}, body}),
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={t('publishing.calls.record')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <TextField
        control={form.control}
        name="callerName"
        label={t('publishing.calls.callerName')}
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="calleeName"
        label={t('publishing.calls.calleeName')}
        autoCapitalize="words"
      />
      <ChoiceField
        control={form.control}
        name="outcome"
        label={t('publishing.calls.outcome')}
        options={criticalCallSchema.shape.outcome.options.map(value => ({
          value,
          label: t(`publishing.calls.${value}`),
        }))}
      />
      <ErrorText error={form.submitError} />
    </Sheet>
  );
}
