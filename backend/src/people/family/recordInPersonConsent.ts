import type {familyRoutes, Member} from '@kushalam/domain/contract/family';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {getMember} from './listMembers';
import {lockOwnMember} from './memberLink';
import {setConsent} from './setConsent';

export function recordInPersonConsent(
  {database}: Context,
  {user, params, body}: RouteRequest<typeof familyRoutes.recordInPersonConsent>,
): Promise<Member> {
  return database.runTransaction(async transaction => {
    const member = await lockOwnMember(transaction, user.id, params.id);
    if (member.consent === 'not_required') {
      throw new ProblemError('consent_state_changed');
    }
    if (member.phone) {
      throw new ProblemError('consent_needs_phone');
    }
    const consent = body.agreed ? 'granted' : 'revoked';
    if (consent !== member.consent) {
      await setConsent(transaction, member, {
        consent,
        method: 'in_person',
        actorId: user.id,
      });
    }
    return getMember(transaction, user.id, member.id);
  });
}
