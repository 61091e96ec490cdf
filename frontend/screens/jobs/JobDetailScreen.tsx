import type {ReactElement} from 'react';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import BookingChatButton from '../../components/chat/BookingChatButton';
import JobTracker from '../../components/jobs/JobTracker';
import {useTrackingHeader} from '../../hooks/bookings/useTrackingHeader';
import {useJob} from '../../hooks/jobs/useJobs';
import type {ScreenProps} from '../../navigation/routes';

export default function JobDetailScreen({
  route,
}: ScreenProps<'JobDetail'>): ReactElement {
  const query = useJob(route.params.bookingId);
  const header = useTrackingHeader(query.data);
  return (
    <Screen
      {...header}
      query={query}
      actions={query.data && <BookingChatButton bookingId={query.data.id} />}>
      <QueryView query={query}>
        {job => <JobTracker key={job.id} job={job} />}
      </QueryView>
    </Screen>
  );
}
