import DoseScreen from '../screens/medications/DoseScreen';
import MedicationFormScreen from '../screens/medications/MedicationFormScreen';
import MedicationsScreen from '../screens/medications/MedicationsScreen';
import type {AreaScreens} from './routes';

declare module './routes' {
  interface StackParams {
    /** Adds a medication, or edits the one that `medicationId` names. */
    MedicationForm: {memberId: string; medicationId?: string};
    Dose: {memberId: string; scheduledAt: string};
  }
}

export const medicationScreens: AreaScreens = {
  tabs: {Medications: () => MedicationsScreen},
  family: {MedicationForm: () => MedicationFormScreen, Dose: () => DoseScreen},
};
