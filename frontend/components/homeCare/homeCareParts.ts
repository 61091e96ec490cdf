import {jobRoutes} from '@kushalam/domain/contract/jobs';
import type {BookingParts} from '../bookings/bookingParts';
import {COMMON_JOB_ACTIONS} from '../jobs/commonJobActions';

export const HOME_CARE_PARTS: BookingParts = {
  icon: 'volunteer-activism',
  startBooking: (navigation, memberId) =>
    navigation.navigate('HomeCare', {memberId}),
  bookAgain: (navigation, {memberId}) =>
    navigation.navigate('HomeCare', {memberId: memberId ?? undefined}),
  jobActions: {
    ...COMMON_JOB_ACTIONS,
    check_in: {icon: 'login', route: jobRoutes.checkIn},
  },
  countedSections: ['offers', 'visitsToday', 'reportsDue'],
};
