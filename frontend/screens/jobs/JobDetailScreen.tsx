import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import BookingChatButton from '../../components/chat/BookingChatButton';
import JobTracker from '../../components/jobs/JobTracker';
import {useTrackingHeader} from '../../hooks/bookings/useTrackingHeader';
import {useJob} from '../../hooks/jobs/useJobs';
import {useRaisedCriticalResults} from '../../hooks/publishing/useRaisedCriticalResults';
import {useMarkSubjectRead} from '../../hooks/useNotices';
import {useScrollReset} from '../../hooks/useScrollReset';
import type {ScreenProps} from '../../navigation/routes';
import {hasErrorCode} from '../../utils/apiError';

export default function JobDetailScreen({
  route,
  navigation,
}: ScreenProps<'JobDetail'>): ReactElement {
  const {t} = useTranslation();
  const query = useJob(route.params.bookingId);
  // Loads the critical results in the same round trip as the job.
  useRaisedCriticalResults(route.params.bookingId);
  useMarkSubjectRead({type: 'job', id: route.params.bookingId}, query);
  const header = useTrackingHeader(query.data);
  const {status, nextStep, vitals} = query.data ?? {};
  // A step's outcome, and the emergency card for an alarming reading, are at the top.
  const scrollView = useScrollReset(
    [status, nextStep?.step, vitals?.length].join(),
  );

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen {...header}>
        <EmptyState
          picture="search"
          title={t('jobs.detail.goneTitle')}
          message={t('jobs.detail.goneMessage')}
          actionLabel={t('jobs.detail.openWorklist')}
          onAction={() =>
            navigation.navigate('ProviderHome', undefined, {pop: true})
          }
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      query={query}
      isScrollable={false}
      actions={
        (query.data ?? query.isLoading) && (
          <BookingChatButton bookingId={route.params.bookingId} />
        )
      }>
      <ScrollBody ref={scrollView} onRefresh={query.refetch}>
        <QueryView query={query}>
          {job => <JobTracker key={job.id} job={job} />}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
