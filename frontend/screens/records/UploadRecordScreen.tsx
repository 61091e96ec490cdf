import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ChoiceGroup from '../../components/ChoiceGroup';
import DiscardGuard from '../../components/DiscardGuard';
import ErrorText from '../../components/ErrorText';
import FieldFrame from '../../components/FieldFrame';
import FileField from '../../components/records/FileField';
import RecordFormFields from '../../components/records/RecordFormFields';
import Screen from '../../components/Screen';
import {useDevice} from '../../device/DeviceContext';
import {useNewRecord} from '../../hooks/records/useNewRecord';
import {useConsentedMembers, useMember} from '../../hooks/useMembers';
import {useScreenExit} from '../../hooks/useScreenExit';
import type {ScreenProps} from '../../navigation/routes';

export default function UploadRecordScreen({
  route,
}: ScreenProps<'UploadRecord'>): ReactElement {
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const {haptics} = useDevice();
  const members = useConsentedMembers();
  const [memberId, setMemberId] = useState(route.params.memberId);
  const member = useMember(memberId);
  const {type} = route.params;
  const {draft, fileUpload, form} = useNewRecord(memberId, type, record => {
    haptics.playFeedback('success');
    if (type) {
      closeScreen();
    } else {
      closeScreen({name: 'RecordDetail', params: {recordId: record.id}});
    }
  });

  return (
    <Screen
      title={t('records.list.add')}
      subtitle={member?.name}
      footer={
        draft && (
          <>
            <ErrorText error={form.fields.submitError} />
            <Button
              label={t('records.form.save')}
              disabled={fileUpload.isBusy}
              isLoading={form.isSubmitted}
              onPress={form.fields.submit}
            />
          </>
        )
      }>
      {!type && members.length > 1 && (
        <FieldFrame label={t('records.form.member')}>
          <ChoiceGroup
            label={t('records.form.member')}
            options={members.map(({id, name}) => ({value: id, label: name}))}
            value={memberId}
            onChange={setMemberId}
          />
        </FieldFrame>
      )}
      <FileField
        hint={type ? undefined : t('records.file.readingHint')}
        fileUpload={fileUpload}
        file={draft?.file}
        reading={draft?.reading}
      />
      {draft && (
        <RecordFormFields form={form} member={member} reading={draft.reading} />
      )}
      <DiscardGuard when={draft !== null || fileUpload.isBusy} />
    </Screen>
  );
}
