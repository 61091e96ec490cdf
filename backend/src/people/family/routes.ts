import {familyRoutes} from '@kushalam/domain/contract/family';
import type {Context} from '../../platform/context';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {addMember} from './addMember';
import {approveConsent} from './approveConsent';
import {getMemberPermissions} from './getMemberPermissions';
import {createGuardianshipSweep} from './guardianship';
import {listConsentEvents} from './listConsentEvents';
import {listConsents} from './listConsents';
import {listMembers} from './listMembers';
import {recordInPersonConsent} from './recordInPersonConsent';
import {removeMember} from './removeMember';
import {requestConsent} from './requestConsent';
import {revokeConsent} from './revokeConsent';
import {submitConsentCode} from './submitConsentCode';
import {updateMember} from './updateMember';

export function createFamilyFeature(context: Context): Feature {
  return {
    endpoints: [
      createEndpoint(context, familyRoutes.listMembers, listMembers),
      createEndpoint(context, familyRoutes.addMember, addMember),
      createEndpoint(
        context,
        familyRoutes.getMemberPermissions,
        getMemberPermissions,
      ),
      createEndpoint(context, familyRoutes.updateMember, updateMember),
      createEndpoint(context, familyRoutes.removeMember, removeMember),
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
      createEndpoint(
        context,
        familyRoutes.listConsentEvents,
        listConsentEvents,
      ),
      createEndpoint(context, familyRoutes.approveConsent, approveConsent),
      createEndpoint(context, familyRoutes.revokeConsent, revokeConsent),
    ],
    sweeps: [createGuardianshipSweep(context.settings)],
    expiringTables: ['dob_attempts'],
  };
}
