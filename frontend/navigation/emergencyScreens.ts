import EditEmergencyCardScreen from '../screens/emergency/EditEmergencyCardScreen';
import EmergencyCountryScreen from '../screens/emergency/EmergencyCountryScreen';
import EmergencyScreen from '../screens/emergency/EmergencyScreen';
import type {AreaScreens} from './routes';

declare module './routes' {
  interface StackParams {
    Emergency: {memberId?: string} | undefined;
    EmergencyCountry: undefined;
    EditEmergencyCard: {memberId: string};
  }
}

export const emergencyScreens: AreaScreens = {
  shared: {
    Emergency: () => EmergencyScreen,
    EmergencyCountry: () => EmergencyCountryScreen,
  },
  family: {EditEmergencyCard: () => EditEmergencyCardScreen},
};
