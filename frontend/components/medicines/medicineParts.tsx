import {needsPrescription} from '@kushalam/domain/care/medicineOrders';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {
  findAcceptedQuote,
  getReorderDefaults,
  lacksPrescription,
} from '../../utils/medicineOrders';
import type {BookingParts} from '../bookings/bookingParts';
import {COMMON_JOB_ACTIONS} from '../jobs/commonJobActions';
import ChosenQuote from './ChosenQuote';
import LapsedOrder from './LapsedOrder';
import OrderDetailsCard from './OrderDetailsCard';
import PrescriptionCheck from './PrescriptionCheck';
import QuoteList from './QuoteList';
import QuoteRequestList from './QuoteRequestList';

export const MEDICINE_PARTS: BookingParts = {
  icon: 'medication',
  startBooking: (navigation, memberId) =>
    navigation.navigate('Medicines', {memberId}),
  bookAgain: (navigation, booking) =>
    navigation.navigate('Medicines', getReorderDefaults(booking)),
  StatusSection: ({booking}) => (
    <>
      <ChosenQuote booking={booking} />
      <LapsedOrder booking={booking} />
    </>
  ),
  isPaymentBlocked: lacksPrescription,
  BookingSection: QuoteList,
  DetailsCard: OrderDetailsCard,
  JobSection: PrescriptionCheck,
  jobActions: {
    ...COMMON_JOB_ACTIONS,
    pack_order: {
      icon: 'inventory-2',
      route: jobRoutes.packOrder,
      needsReview(job) {
        const quote = findAcceptedQuote(job);
        return quote ? needsPrescription(quote) : false;
      },
    },
    dispatch_order: {icon: 'local-shipping', route: jobRoutes.dispatchOrder},
    deliver_order: {icon: 'task-alt', screen: 'DeliverOrder'},
  },
  HomeSection: QuoteRequestList,
  countedSections: ['visitsToday', 'reportsDue', 'finished'],
};
