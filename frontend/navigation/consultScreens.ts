import type {
  ConsultantKind,
  Slot,
  Specialty,
} from '@kushalam/domain/contract/providers';
import AvailabilityScreen from '../screens/consults/AvailabilityScreen';
import ConsultCheckoutScreen from '../screens/consults/ConsultCheckoutScreen';
import ConsultNoteScreen from '../screens/consults/ConsultNoteScreen';
import ConsultNowScreen from '../screens/consults/ConsultNowScreen';
import DoctorScreen from '../screens/consults/DoctorScreen';
import DoctorsScreen from '../screens/consults/DoctorsScreen';
import type {ConsultDefaults} from '../utils/consults';
import type {AreaScreens} from './routes';

declare module './routes' {
  interface StackParams {
    Doctors:
      | (ConsultDefaults & {specialty?: Specialty; kind?: ConsultantKind})
      | undefined;
    Doctor: ConsultDefaults & {providerId: string};
    ConsultCheckout: ConsultDefaults & {slot: Slot};
    ConsultNow: (ConsultDefaults & {kind?: ConsultantKind}) | undefined;
    Availability: undefined;
    ConsultNote: {bookingId: string};
  }
}

export const consultScreens: AreaScreens = {
  family: {
    Doctors: () => DoctorsScreen,
    Doctor: () => DoctorScreen,
    ConsultCheckout: () => ConsultCheckoutScreen,
    ConsultNow: () => ConsultNowScreen,
  },
  provider: {
    Availability: () => AvailabilityScreen,
    ConsultNote: () => ConsultNoteScreen,
  },
};
