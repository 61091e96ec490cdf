import HomeCareCheckoutScreen from '../screens/homeCare/HomeCareCheckoutScreen';
import HomeCareScreen from '../screens/homeCare/HomeCareScreen';
import RecordVitalsScreen from '../screens/homeCare/RecordVitalsScreen';
import VisitNoteScreen from '../screens/homeCare/VisitNoteScreen';
import DeliverOrderScreen from '../screens/medicines/DeliverOrderScreen';
import MedicinesScreen from '../screens/medicines/MedicinesScreen';
import QuoteScreen from '../screens/medicines/QuoteScreen';
import PackagesScreen from '../screens/packages/PackagesScreen';
import type {OrderDefaults} from '../utils/medicineOrders';
import type {AreaScreens} from './routes';

declare module './routes' {
  interface StackParams {
    HomeCare: {memberId?: string} | undefined;
    HomeCareCheckout: {
      serviceId: string;
      memberId?: string;
      addressId?: string;
    };
    RecordVitals: {bookingId: string};
    VisitNote: {bookingId: string};
    Medicines: OrderDefaults | undefined;
    Quote: {bookingId: string};
    DeliverOrder: {bookingId: string};
    Packages: undefined;
  }
}

export const careScreens: AreaScreens = {
  family: {
    HomeCare: () => HomeCareScreen,
    HomeCareCheckout: () => HomeCareCheckoutScreen,
    Medicines: () => MedicinesScreen,
    Packages: () => PackagesScreen,
  },
  provider: {
    RecordVitals: () => RecordVitalsScreen,
    VisitNote: () => VisitNoteScreen,
    Quote: () => QuoteScreen,
    DeliverOrder: () => DeliverOrderScreen,
  },
};
