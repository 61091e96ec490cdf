import type {ReactElement} from 'react';
import {useOpenCriticalResults} from '../../hooks/results/useResultQueries';
import CriticalResultCard from './CriticalResultCard';

/** The critical results that the user has yet to acknowledge, or those of one record. */
export default function CriticalResultCards({
  recordId,
}: {
  recordId?: string;
}): ReactElement[] {
  return useOpenCriticalResults()
    .filter(item => recordId === undefined || item.recordId === recordId)
    .map(item => <CriticalResultCard key={item.id} criticalResult={item} />);
}
