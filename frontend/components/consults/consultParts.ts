import type {BookingParts} from '../bookings/bookingParts';
import {COMMON_JOB_ACTIONS} from '../jobs/commonJobActions';

export const CONSULT_PARTS: BookingParts = {
  icon: 'videocam',
  startBooking: (navigation, memberId) =>
    navigation.navigate('Doctors', {memberId}),
  bookAgain: navigation => navigation.navigate('Doctors'),
  jobActions: COMMON_JOB_ACTIONS,
  countedSections: ['visitsToday', 'reportsDue', 'later'],
};
export const CONSULT_NOW_PARTS: BookingParts = {...CONSULT_PARTS, icon: 'bolt'};
