import {jobRoutes} from '@kushalam/domain/contract/jobs';
import type {BookingParts} from '../bookings/bookingParts';
import {COMMON_JOB_ACTIONS} from '../jobs/commonJobActions';

export const MEDICINE_PARTS: BookingParts = {
  icon: 'medication',
  startBooking: (navigation, memberId) =>
    navigation.navigate('Medicines', {memberId}),
  bookAgain: (navigation, {memberId}) =>
    navigation.navigate('Medicines', {memberId: memberId ?? undefined}),
  jobActions: {
    ...COMMON_JOB_ACTIONS,
    pack_order: {icon: 'inventory-2', route: jobRoutes.packOrder},
    dispatch_order: {icon: 'local-shipping', route: jobRoutes.dispatchOrder},
  },
  countedSections: ['visitsToday', 'finished'],
};
