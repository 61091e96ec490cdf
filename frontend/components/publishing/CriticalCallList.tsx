import {criticalResultRoutes} from '@kushalam/domain/contract/criticalResults';
import type {ReactNode} from 'react';
import {useApiQuery} from '../../hooks/useApiQuery';
import CriticalCallCard from './CriticalCallCard';

/** The lab's critical results that nobody has confirmed, or all those of one booking. */
export default function CriticalCallList({
  bookingId,
}: {
  bookingId?: string;
}): ReactNode {
  const {data} = useApiQuery(
    criticalResultRoutes.listLabCriticalResults,
    {query: {bookingId}},
    {events: ['critical.changed']},
  );
  return data?.items.map(item => (
    <CriticalCallCard key={item.id} criticalResult={item} />
  ));
}
