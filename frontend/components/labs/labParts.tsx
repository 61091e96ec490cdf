import {jobRoutes} from '@kushalam/domain/contract/jobs';
import type {BookingParts} from '../bookings/bookingParts';
import {COMMON_JOB_ACTIONS} from '../jobs/commonJobActions';
import MissedVisitForm from '../jobs/MissedVisitForm';
import CriticalCallList from '../publishing/CriticalCallList';
import CollectSampleForm from './CollectSampleForm';
import RejectSampleForm from './RejectSampleForm';

export const LAB_PARTS: BookingParts = {
  icon: 'science',
  startBooking: (navigation, memberId) =>
    navigation.navigate('LabTests', {memberId}),
  bookAgain: (navigation, booking) =>
    navigation.navigate('LabCheckout', {
      testIds: booking.items.map(item => item.id),
      memberId: booking.memberId ?? undefined,
      addressId: booking.addressId ?? undefined,
    }),
  JobSection: ({job}) => <CriticalCallList bookingId={job.id} />,
  jobActions: {
    ...COMMON_JOB_ACTIONS,
    collect_sample: {icon: 'water-drop', Form: CollectSampleForm},
    receive_sample: {icon: 'science', route: jobRoutes.receiveSample},
    not_fasting: {
      icon: 'restaurant',
      Form: props => (
        <MissedVisitForm {...props} route={jobRoutes.reportNotFasting} />
      ),
    },
    reject_sample: {icon: 'block', Form: RejectSampleForm},
    publish_report: {icon: 'upload-file', screen: 'PublishReport'},
    raise_critical: {icon: 'warning-amber', screen: 'MarkCritical'},
    correct_report: {icon: 'edit', screen: 'CorrectReport'},
    withdraw_report: {icon: 'undo', screen: 'WithdrawReport'},
  },
  HomeSection: CriticalCallList,
  countedSections: ['offers', 'visitsToday', 'reportsDue'],
};
