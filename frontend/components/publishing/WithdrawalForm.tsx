import {
  reportRoutes,
  type ReportDraft,
} from '@kushalam/domain/contract/reports';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useScreenExit} from '../../hooks/useScreenExit';
import {showToast} from '../../utils/toast';
import Button from '../Button';
import Callout from '../Callout';
import ConfirmDialog from '../ConfirmDialog';
import DiscardGuard from '../DiscardGuard';
import EmptyState from '../EmptyState';
import Screen from '../Screen';
import type {ScreenHeaderProps} from '../ScreenHeader';
import TextField from '../TextField';

interface WithdrawalFormProps {
  draft: ReportDraft;
  header: ScreenHeaderProps;
  onCorrectInstead: () => void;
}

export default function WithdrawalForm({
  draft,
  header,
  onCorrectInstead,
}: WithdrawalFormProps): ReactElement {
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const {name} = draft.patient;
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useSchemaForm(reportRoutes.withdrawReport.body, {
    defaultValues: {recordId: draft.published?.recordId, reason: ''},
    onSubmit: () => setIsConfirming(true),
  });
  const withdrawal = useApiMutation(reportRoutes.withdrawReport, {
    onSuccess() {
      showToast({title: t('publishing.withdraw.done')});
      closeScreen();
    },
  });

  if (!draft.published) {
    return (
      <Screen {...header}>
        <EmptyState picture="records" title={t('publishing.notPublished')} />
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      footer={
        <Button
          variant="danger"
          label={t('publishing.withdraw.action')}
          onPress={form.submit}
        />
      }>
      <Callout
        icon="info-outline"
        message={t('publishing.withdraw.effect', {name})}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('publishing.withdraw.reason')}
        multiline
      />
      <Button
        variant="link"
        label={t('publishing.withdraw.correctInstead')}
        onPress={onCorrectInstead}
      />
      <DiscardGuard when={form.formState.isDirty} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('publishing.withdraw.confirmTitle', {name})}
        message={t('publishing.withdraw.confirmMessage')}
        confirmLabel={t('publishing.withdraw.action')}
        isLoading={withdrawal.isPending}
        error={withdrawal.error}
        onConfirm={() =>
          withdrawal.mutate({
            params: {id: draft.bookingId},
            body: form.getValues(),
          })
        }
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
