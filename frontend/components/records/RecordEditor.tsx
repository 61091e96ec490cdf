import {
  recordRoutes,
  type RecordDetail,
} from '@kushalam/domain/contract/records';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecordForm} from '../../hooks/records/useRecordForm';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useMember} from '../../hooks/useMembers';
import {useScreenExit} from '../../hooks/useScreenExit';
import {showToast} from '../../utils/toast';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
import DiscardGuard from '../DiscardGuard';
import ErrorText from '../ErrorText';
import IconButton from '../IconButton';
import Screen from '../Screen';
import RecordFormFields from './RecordFormFields';

/** The form that edits or deletes a record that the family uploaded. */
export default function RecordEditor({
  record,
}: {
  record: RecordDetail;
}): ReactElement {
  const {t} = useTranslation();
  const {closeScreen, closeFlow} = useScreenExit();
  const member = useMember(record.memberId);
  const [isDeleting, setIsDeleting] = useState(false);
  const [isConfirmingType, setIsConfirmingType] = useState(false);
  const params = {id: record.id};

  const update = useApiMutation(recordRoutes.updateRecord, {
    onSuccess() {
      showToast({title: t('records.form.saved')});
      closeScreen();
    },
  });
  const deletion = useApiMutation(recordRoutes.deleteRecord, {
    onSuccess() {
      showToast({title: t('records.delete.done')});
      closeFlow();
    },
  });
  const form = useRecordForm(record, body =>
    update.mutateAsync({params, body}),
  );

  function saveRecord(): void {
    const deletesResults =
      record.results.length > 0 &&
      form.fields.getValues('type') !== 'lab_report';
    if (deletesResults) {
      setIsConfirmingType(true);
    } else {
      form.fields.submit();
    }
  }

  return (
    <Screen
      title={t('records.form.editTitle')}
      subtitle={member?.name}
      actions={
        <IconButton
          variant="onDark"
          icon="delete-outline"
          label={t('records.delete.action')}
          onPress={() => setIsDeleting(true)}
        />
      }
      footer={
        <>
          <ErrorText error={form.fields.submitError} />
          <Button
            label={t('records.form.save')}
            isLoading={form.isSubmitted}
            onPress={saveRecord}
          />
        </>
      }>
      <RecordFormFields form={form} member={member} />
      <DiscardGuard when={form.hasUnsavedChanges} />
      <ConfirmDialog
        isVisible={isConfirmingType}
        isDestructive
        title={t('records.form.confirmTypeTitle')}
        message={t('records.form.confirmTypeMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          setIsConfirmingType(false);
          form.fields.submit();
        }}
        onCancel={() => setIsConfirmingType(false)}
      />
      <ConfirmDialog
        isVisible={isDeleting}
        isDestructive
        title={t('records.delete.title')}
        message={t('records.delete.message', {title: record.title})}
        confirmLabel={t('common.delete')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate({params})}
        onCancel={() => setIsDeleting(false)}
      />
    </Screen>
  );
}
