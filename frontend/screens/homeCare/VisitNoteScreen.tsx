import {checkOutSchema} from '@kushalam/domain/contract/homeCare';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import DiscardGuard from '../../components/DiscardGuard';
import DangerTextField from '../../components/emergency/DangerTextField';
import RecordVitalsButton from '../../components/homeCare/RecordVitalsButton';
import VisitFindings from '../../components/homeCare/VisitFindings';
import JobStepScreen from '../../components/jobs/JobStepScreen';
import SubmitButton from '../../components/SubmitButton';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useScreenExit} from '../../hooks/useScreenExit';
import type {ScreenProps} from '../../navigation/routes';
import {showToast} from '../../utils/toast';

/** Ends a visit with the assistant's note. */
export default function VisitNoteScreen({
  route,
}: ScreenProps<'VisitNote'>): ReactElement {
  const {bookingId} = route.params;
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const step = useApiMutation(jobRoutes.checkOut, {
    onSuccess({patientName}) {
      closeScreen();
      showToast({title: t('homeCare.checkOut.filed', {name: patientName})});
    },
  });
  const form = useSchemaForm(checkOutSchema, {
    defaultValues: {note: ''},
    onSubmit: body => step.mutateAsync({params: {id: bookingId}, body}),
  });
  return (
    <JobStepScreen
      bookingId={bookingId}
      action="check_out"
      isSubmitted={step.isPending || step.isSuccess}
      footer={
        <SubmitButton form={form} label={t('homeCare.checkOut.submit')} />
      }>
      {job => (
        <>
          <DangerTextField
            control={form.control}
            name="note"
            label={t('homeCare.checkOut.note')}
            hint={t('homeCare.checkOut.hint')}
          />
          <VisitFindings visit={job} />
          <RecordVitalsButton job={job} />
          <DiscardGuard when={form.hasUnsavedChanges} />
        </>
      )}
    </JobStepScreen>
  );
}
