import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {useIsMutating} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/DeviceContext';
import type {FormAction, JobStep} from '../../hooks/jobs/useJobActions';
import {useJob} from '../../hooks/jobs/useJobs';
import {useFormat} from '../../hooks/useFormat';
import {joinDetails} from '../../utils/bookings';
import {showToast} from '../../utils/toast';
import QueryView from '../QueryView';
import Sheet from '../Sheet';
import Text from '../Text';
import StaleNotice from '../bookings/StaleNotice';
import CollectSampleForm from '../labs/CollectSampleForm';
import RejectSampleForm from '../labs/RejectSampleForm';
import DelayForm from './DelayForm';
import DropForm from './DropForm';
import MissedVisitForm from './MissedVisitForm';
import StartTripForm from './StartTripForm';
import type {StepFormProps} from './StepSubmit';

interface JobStepSheetProps extends JobStep {
  onClose: () => void;
}

function renderForm(action: FormAction, props: StepFormProps): ReactElement {
  switch (action) {
    case 'start_trip':
      return <StartTripForm {...props} />;
    case 'delay':
      return <DelayForm {...props} />;
    case 'drop':
      return <DropForm {...props} />;
    case 'nobody_home':
      return <MissedVisitForm {...props} route={jobRoutes.reportNobodyHome} />;
    case 'not_fasting':
      return <MissedVisitForm {...props} route={jobRoutes.reportNotFasting} />;
    case 'collect_sample':
      return <CollectSampleForm {...props} />;
    case 'reject_sample':
      return <RejectSampleForm {...props} />;
  }
}

export default function JobStepSheet({
  bookingId,
  action,
  onClose,
}: JobStepSheetProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {haptics} = useDevice();
  const query = useJob(bookingId);
  // The live event of the form's own step can arrive before its response.
  const isSubmitting = useIsMutating() > 0;
  const isStale =
    query.isFetchedAfterMount &&
    !isSubmitting &&
    !query.data?.actions.includes(action);

  function finishStep(): void {
    haptics.playFeedback('success');
    showToast({title: t('jobs.familyTold')});
    onClose();
  }

  return (
    <Sheet isVisible title={t(`jobs.actions.${action}`)} onClose={onClose}>
      <QueryView query={query}>
        {job => (
          <>
            <Text color="muted">
              {joinDetails([job.patientName, format.localize(job.title)])}
            </Text>
            {isStale ? (
              <StaleNotice status={job.statusLabel} />
            ) : (
              renderForm(action, {job, onDone: finishStep})
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
