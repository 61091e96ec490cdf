import {criticalResultRoutes} from '@kushalam/domain/contract/criticalResults';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import ConfirmDialog from '../ConfirmDialog';
import TextField from '../TextField';

interface AlertWithdrawalDialogProps {
  criticalResultId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Withdraws a critical result that was marked in error. */
export default function AlertWithdrawalDialog({
  criticalResultId,
  isVisible,
  onClose,
}: AlertWithdrawalDialogProps): ReactElement {
  const {t} = useTranslation();
  const withdrawal = useApiMutation(
    criticalResultRoutes.withdrawCriticalResult,
    {onSuccess: onClose},
  );
  const form = useSchemaForm(criticalResultRoutes.withdrawCriticalResult.body, {
    defaultValues: {reason: ''},
    onSubmit: body =>
      withdrawal.mutateAsync({params: {id: criticalResultId}, body}),
  });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      title={t('publishing.calls.withdraw')}
      message={t('publishing.withdraw.confirmMessage')}
      confirmLabel={t('publishing.calls.withdraw')}
      isLoading={form.isSubmitting}
      error={form.submitError}
      onConfirm={form.submit}
      onCancel={onClose}>
      <TextField
        control={form.control}
        name="reason"
        label={t('publishing.withdraw.reason')}
        multiline
      />
    </ConfirmDialog>
  );
}
