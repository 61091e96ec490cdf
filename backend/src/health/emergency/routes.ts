import {emergencyRoutes} from '@kushalam/domain/contract/emergency';
import type {Context} from '../../platform/context';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {listEmergencyCards} from './listEmergencyCards';
import {saveEmergencyCard} from './saveEmergencyCard';

export function createEmergencyFeature(context: Context): Feature {
  return {
    endpoints: [
      createEndpoint(
        context,
        emergencyRoutes.listEmergencyCards,
        listEmergencyCards,
      ),
      createEndpoint(
        context,
        emergencyRoutes.saveEmergencyCard,
        saveEmergencyCard,
      ),
    ],
  };
}
