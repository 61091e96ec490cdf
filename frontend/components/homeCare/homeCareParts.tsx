import type {Tracking, TypeDetails} from '@kushalam/domain/contract/bookings';
import type {Vitals} from '@kushalam/domain/contract/homeCare';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import type {BookingParts} from '../bookings/bookingParts';
import {COMMON_JOB_ACTIONS} from '../jobs/commonJobActions';
import CriticalCallList from '../publishing/CriticalCallList';
import AlarmCard from './AlarmCard';
import RecordVitalsButton from './RecordVitalsButton';
import VisitFindings from './VisitFindings';

/** After the visit, an alarming reading is followed up as a critical result. */
function listCurrentVitals({
  status,
  vitals = [],
}: Tracking & TypeDetails): Vitals[] {
  return status === 'in_progress' ? vitals : [];
}

export const HOME_CARE_PARTS: BookingParts = {
  icon: 'volunteer-activism',
  startBooking: (navigation, memberId) =>
    navigation.navigate('HomeCare', {memberId}),
  bookAgain: (navigation, {items: [service], memberId, addressId}) =>
    navigation.navigate('HomeCareCheckout', {
      serviceId: service?.id ?? '',
      memberId: memberId ?? undefined,
      addressId: addressId ?? undefined,
    }),
  AlertSection: ({details}) => (
    <AlarmCard vitals={listCurrentVitals(details)} />
  ),
  BookingSection: ({booking}) => <VisitFindings visit={booking} />,
  JobSection: ({job}) => (
    <>
      <CriticalCallList bookingId={job.id} />
      <VisitFindings visit={job} />
      <RecordVitalsButton job={job} />
    </>
  ),
  jobActions: {
    ...COMMON_JOB_ACTIONS,
    check_in: {icon: 'login', route: jobRoutes.checkIn, opensJob: true},
    check_out: {icon: 'task-alt', screen: 'VisitNote'},
  },
  HomeSection: CriticalCallList,
  countedSections: ['offers', 'visitsToday', 'reportsDue'],
};
