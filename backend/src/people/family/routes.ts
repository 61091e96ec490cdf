import {familyRoutes} from '@kushalam/domain/contract/family';
import type {Context} from '../../platform/context';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {addMember} from './addMember';
import {approveConsent} from './approveConsent';
import {createGuardianshipSweep} from './guardianship';
import {listConsents} from './listConsents';
import {listMembers} from './listMembers';
import {recordInPersonConsent} from './recordInPersonConsent';
import {requestConsent} from './requestConsent';
import {revokeConsent} from './revokeConsent';
import {submitConsentCode} from './submitConsentCode';

export function createFamilyFeature(context: Context): Feature {
  return {
    endpoints: [
      createEndpoint(context, familyRoutes.listMembers, listMembers),
      createEndpoint(context, familyRoutes.addMember, addMember),
      createEndpoint(context, familyRoutes.requestConsent, requestConsent),
      createEndpoint(
        context,
        familyRoutes.submitConsentCode,
        submitConsentCode,
      ),
      createEndpoint(
        context,
        familyRoutes.recordInPersonConsent,
        recordInPersonConsent,
      ),
      createEndpoint(context, familyRoutes.listConsents, listConsents),
      createEndpoint(context, familyRoutes.approveConsent, approveConsent),
      createEndpoint(context, familyRoutes.revokeConsent, revokeConsent),
    ],
    sweeps: [createGuardianshipSweep(context.settings)],
  };
}
