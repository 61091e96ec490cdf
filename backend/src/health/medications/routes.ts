import {medicationRoutes as routes} from '@kushalam/domain/contract/medications';
import type {Context} from '../../platform/context';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {addMedication} from './addMedication';
import {getAdherence} from './getAdherence';
import {listDoses} from './listDoses';
import {listMedications} from './listMedications';
import {logDose} from './logDose';
import {MISSED_DOSE_SWEEP} from './missedDoseSweep';
import {
  addPrescribedMedications,
  listPrescribedMedications,
} from './prescribedMedications';
import {DUPLICATE_DOSE_HANDLER} from './removeDuplicateDoses';
import {updateMedication} from './updateMedication';

export function createMedicationFeature(context: Context): Feature {
  return {
    endpoints: [
      createEndpoint(context, routes.listMedications, listMedications),
      createEndpoint(context, routes.addMedication, addMedication),
      createEndpoint(context, routes.updateMedication, updateMedication),
      createEndpoint(
        context,
        routes.listPrescribedMedications,
        listPrescribedMedications,
      ),
      createEndpoint(
        context,
        routes.addPrescribedMedications,
        addPrescribedMedications,
      ),
      createEndpoint(context, routes.listDoses, listDoses),
      createEndpoint(context, routes.logDose, logDose),
      createEndpoint(context, routes.getAdherence, getAdherence),
    ],
    sweeps: [MISSED_DOSE_SWEEP],
    outboxHandlers: [DUPLICATE_DOSE_HANDLER],
  };
}
