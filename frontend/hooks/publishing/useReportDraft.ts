import {
  reportRoutes,
  type ReportDraft,
} from '@kushalam/domain/contract/reports';
import type {UseQueryResult} from '@tanstack/react-query';
import {useApiQuery} from '../useApiQuery';

export type ReportPurpose = 'publish' | 'correct';

/** The patient, the booked tests and the published report of a lab's job. */
export function useReportDraft(
  bookingId: string,
  purpose: ReportPurpose,
): UseQueryResult<ReportDraft> {
  return useApiQuery(
    reportRoutes.getReportDraft,
    {params: {id: bookingId}, query: {purpose}},
    {persist: false},
  );
}
