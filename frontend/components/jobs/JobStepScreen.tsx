import type {Job, JobAction} from '@kushalam/domain/contract/jobs';
import {joinDetails} from '@kushalam/domain/text';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useJob} from '../../hooks/jobs/useJobs';
import {useFormat} from '../../hooks/useFormat';
import QueryView from '../QueryView';
import Screen from '../Screen';
import StaleNotice from '../bookings/StaleNotice';

interface JobStepScreenProps {
  bookingId: string;
  action: JobAction;
  /** True from the step's request on: its live event can arrive before its response. */
  isSubmitted: boolean;
  footer: ReactNode;
  children: (job: Job) => ReactNode;
}

/** The frame of a job step whose input would be lost in a sheet. */
export default function JobStepScreen({
  bookingId,
  action,
  isSubmitted,
  footer,
  children,
}: JobStepScreenProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const query = useJob(bookingId);
  const job = query.data;
  const isStale =
    query.isFetchedAfterMount &&
    query.isSuccess &&
    !isSubmitted &&
    !job?.actions.includes(action);
  return (
    <Screen
      title={t(`jobs.actions.${action}`)}
      subtitle={
        job && joinDetails([job.patientName, format.localize(job.title)])
      }
      footer={
        job && (isStale ? <StaleNotice status={job.statusLabel} /> : footer)
      }>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
