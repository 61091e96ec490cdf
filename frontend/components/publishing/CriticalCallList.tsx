import type {ReactNode} from 'react';
import {useRaisedCriticalResults} from '../../hooks/publishing/useRaisedCriticalResults';
import CriticalCallCard from './CriticalCallCard';

export default function CriticalCallList({
  bookingId,
}: {
  bookingId?: string;
}): ReactNode {
  return useRaisedCriticalResults(bookingId).map(item => (
    <CriticalCallCard key={item.id} criticalResult={item} />
  ));
}
