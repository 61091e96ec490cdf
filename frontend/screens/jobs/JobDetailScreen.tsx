import type {ReactElement} from 'react';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import BookingChatButton from '../../components/chat/BookingChatButton';
import JobTracker from '../../components/jobs/JobTracker';
import {useTrackingHeader} from '../../hooks/bookings/useTrackingHeader';
import {useJob} from '../../hooks/jobs/useJobs';
import {useScrollReset} from '../../hooks/useScrollReset';
import type {ScreenProps} from '../../navigation/routes';

export default function JobDetailScreen({
  route,
}: ScreenProps<'JobDetail'>): ReactElement {
  const query = useJob(route.params.bookingId);
  const header = useTrackingHeader(query.data);
  const {status, vitals} = query.data ?? {};
  // A step's outcome, and the emergency card for an alarming reading, are at the top.
  const scrollView = useScrollReset([status, vitals?.length].join());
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
