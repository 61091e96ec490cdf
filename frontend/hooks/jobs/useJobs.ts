import {
  jobRoutes,
  type Job,
  type Worklist,
} from '@kushalam/domain/contract/jobs';
import type {UseQueryResult} from '@tanstack/react-query';
import {useApiQuery} from '../useApiQuery';

export function useWorklist(search: string): UseQueryResult<Worklist> {
  return useApiQuery(
    jobRoutes.getWorklist,
    {query: {search}},
    {
      events: ['booking.status', 'offer.changed'],
      persist: search === '',
      keepPreviousData: true,
    },
  );
}

export function useJob(bookingId: string): UseQueryResult<Job> {
  return useApiQuery(
    jobRoutes.getJob,
    {params: {id: bookingId}},
    {events: ['booking.status']},
  );
}
