import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import DiscardGuard from '../../components/DiscardGuard';
import SubmitButton from '../../components/SubmitButton';
import Text from '../../components/Text';
import AlarmCard from '../../components/homeCare/AlarmCard';
import VitalsFields from '../../components/homeCare/VitalsFields';
import JobStepScreen from '../../components/jobs/JobStepScreen';
import {useVitalsForm} from '../../hooks/homeCare/useVitalsForm';
import {useScreenExit} from '../../hooks/useScreenExit';
import type {ScreenProps} from '../../navigation/routes';

export default function RecordVitalsScreen({
  route,
}: ScreenProps<'RecordVitals'>): ReactElement {
  const {bookingId} = route.params;
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const {form, alarmReview, isSubmitted} = useVitalsForm(bookingId, () =>
    closeScreen(),
  );
  return (
    <JobStepScreen
      bookingId={bookingId}
      action="record_vitals"
      isSubmitted={isSubmitted}
      footer={<SubmitButton form={form} label={t('homeCare.vitals.save')} />}>
      {() => (
        <>
          <Text color="muted">{t('homeCare.vitals.hint')}</Text>
          <VitalsFields form={form} />
          {/* The dialog has the emergency card too, so that it needs no connection. */}
          {alarmReview && (
            <ConfirmDialog
              isVisible
              title={t('homeCare.alarm.confirmTitle')}
              confirmLabel={t('homeCare.alarm.confirm')}
              cancelLabel={t('homeCare.alarm.measureAgain')}
              isLoading={isSubmitted}
              error={alarmReview.error}
              onConfirm={alarmReview.confirm}
              onCancel={alarmReview.cancel}>
              <AlarmCard vitals={[alarmReview.values]} />
            </ConfirmDialog>
          )}
          <DiscardGuard when={form.formState.isDirty} />
        </>
      )}
    </JobStepScreen>
  );
}
