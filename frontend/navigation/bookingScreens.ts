import BookingDetailScreen from '../screens/bookings/BookingDetailScreen';
import BookingsScreen from '../screens/bookings/BookingsScreen';
import RescheduleScreen from '../screens/bookings/RescheduleScreen';
import JobDetailScreen from '../screens/jobs/JobDetailScreen';
import LabCheckoutScreen from '../screens/labs/LabCheckoutScreen';
import LabTestsScreen from '../screens/labs/LabTestsScreen';
import type {RescheduleAction} from '../utils/bookings';
import type {AreaScreens} from './routes';

declare module './routes' {
  interface StackParams {
    LabTests: {memberId?: string} | undefined;
    LabCheckout: {testIds: string[]; memberId?: string; addressId?: string};
    BookingDetail: {bookingId: string};
    Reschedule: {bookingId: string; action: RescheduleAction};
    JobDetail: {bookingId: string};
  }
}

export const bookingScreens: AreaScreens = {
  family: {
    LabTests: () => LabTestsScreen,
    LabCheckout: () => LabCheckoutScreen,
    BookingDetail: () => BookingDetailScreen,
    Reschedule: () => RescheduleScreen,
  },
  provider: {JobDetail: () => JobDetailScreen},
  tabs: {Bookings: () => BookingsScreen},
};
