import {
  recordRoutes,
  type RecordDetail,
} from '@kushalam/domain/contract/records';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecordForm} from '../../hooks/records/useRecordForm';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useMember} from '../../hooks/useMembers';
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
  const navigation = useNavigation();
  const member = useMember(record.memberId);
  const [isDeleting, setIsDeleting] = useState(false);
  const params = {id: record.id};

  const update = useApiMutation(recordRoutes.updateRecord, {
    onSuccess() {
      showToast({title: t('records.form.saved')});
      navigation.goBack();
    },
  });
  const deletion = useApiMutation(recordRoutes.deleteRecord, {
    onSuccess() {
      showToast({title: t('records.delete.done')});
      navigation.navigate('Tabs', {screen: 'Records'}, {pop: true});
    },
  });
  const form = useRecordForm(record, body =>
    update.mutateAsync({params, body}),
  );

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
            onPress={form.fields.submit}
          />
        </>
      }>
      <RecordFormFields form={form} member={member} />
      <DiscardGuard when={form.hasUnsavedChanges && !isDeleting} />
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
