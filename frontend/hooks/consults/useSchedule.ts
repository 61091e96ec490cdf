import {
  providerRoutes,
  type OwnSchedule,
} from '@kushalam/domain/contract/providers';
import type {UseQueryResult} from '@tanstack/react-query';
import {useApiQuery} from '../useApiQuery';

export function useSchedule(): UseQueryResult<OwnSchedule> {
  return useApiQuery(
    providerRoutes.getSchedule,
    {},
    {events: ['booking.status']},
  );
}
