import type {BookingParts} from '../bookings/bookingParts';
import {COMMON_JOB_ACTIONS} from '../jobs/commonJobActions';
import ConsultantCard from './ConsultantCard';
import ConsultantHome from './ConsultantHome';
import ConsultDetailsCard from './ConsultDetailsCard';
import ConsultJobSection from './ConsultJobSection';
import ConsultOutcome from './ConsultOutcome';
import ConsultStatus from './ConsultStatus';
import LostSlotRemedy from './LostSlotRemedy';

export const CONSULT_PARTS: BookingParts = {
  icon: 'videocam',
  startBooking: (navigation, memberId) =>
    navigation.navigate('Doctors', {memberId}),
  bookAgain(navigation, booking) {
    const memberId = booking.memberId ?? undefined;
    const providerId = booking.consult?.consultant?.userId;
    if (providerId) {
      navigation.navigate('Doctor', {providerId, memberId});
    } else {
      navigation.navigate('Doctors', {memberId});
    }
  },
  hasSlots: true,
  StatusSection: ConsultStatus,
  PaymentRemedy: LostSlotRemedy,
  BookingSection: ConsultOutcome,
  ProviderCard: ConsultantCard,
  DetailsCard: ConsultDetailsCard,
  JobSection: ConsultJobSection,
  jobActions: {
    ...COMMON_JOB_ACTIONS,
    join_call: {icon: 'videocam', screen: 'CallRoom', isProminent: true},
    write_note: {icon: 'edit-note', screen: 'ConsultNote'},
  },
  HomeSection: ConsultantHome,
  countedSections: ['visitsToday', 'reportsDue', 'later'],
};

export const CONSULT_NOW_PARTS: BookingParts = {
  ...CONSULT_PARTS,
  icon: 'bolt',
  startBooking: (navigation, memberId) =>
    navigation.navigate('ConsultNow', {memberId}),
  bookAgain: (navigation, {memberId, consult}) =>
    navigation.navigate('ConsultNow', {
      memberId: memberId ?? undefined,
      kind: consult?.requestedKind ?? undefined,
    }),
};
