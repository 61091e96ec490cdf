import {useBookings} from './bookings/useBookings';
import {useAdherence} from './medications/useMedications';
import {
  useLatestBloodPressure,
  useLatestResults,
  useNewestReport,
} from './results/useResultQueries';
import {useConsents} from './useConsents';

/** Loads the account holder's Home in the same round trip as the family, for which its cards wait. */
export function useHomePrefetch(memberId: string): void {
  useBookings({});
  useConsents();
  useLatestResults(memberId);
  useNewestReport(memberId);
  useLatestBloodPressure(memberId);
  useAdherence(memberId);
}
