import {joinDetails} from '@kushalam/domain/text';
import {useIsMutating} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/DeviceContext';
import type {FormStep} from '../../hooks/jobs/useJobActions';
import {useJob} from '../../hooks/jobs/useJobs';
import {useFormat} from '../../hooks/useFormat';
import {showToast} from '../../utils/toast';
import QueryView from '../QueryView';
import Sheet from '../Sheet';
import Text from '../Text';
import StaleNotice from '../bookings/StaleNotice';

interface JobStepSheetProps extends FormStep {
  onClose: () => void;
}

export default function JobStepSheet({
  bookingId,
  action,
  Form,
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
    query.isSuccess &&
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
              <Form job={job} onDone={finishStep} />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
