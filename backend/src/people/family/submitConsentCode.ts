import type {familyRoutes, Member} from '@kushalam/domain/contract/family';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {redeemCode, type CodeOutcome} from '../../platform/oneTimeCodes';
import {ProblemError} from '../../platform/problemError';
import {findMatchingPatientId, grantConsent} from './grantConsent';
import {getMember} from './listMembers';
import {lockOwnMember} from './memberLink';
import {getConsentCodeScope} from './sendConsentRequest';

export async function submitConsentCode(
  {database, settings}: Context,
  {user, params, body}: RouteRequest<typeof familyRoutes.submitConsentCode>,
): Promise<Member> {
  const outcome = await database.runTransaction<CodeOutcome>(
    async transaction => {
      const member = await lockOwnMember(transaction, user.id, params.id);
      if (member.consent === 'granted') {
        return 'accepted';
      }
      if (member.consent !== 'pending') {
        throw new ProblemError('consent_state_changed');
      }
      const codeOutcome = await redeemCode(
        transaction,
        getConsentCodeScope(settings, member.id),
        body.code,
      );
      if (codeOutcome === 'accepted') {
        const patientId = await findMatchingPatientId(transaction, member);
        await grantConsent(transaction, member, {
          patientId,
          method: 'code',
          actorId: user.id,
        });
      }
      return codeOutcome;
    },
  );
  if (outcome !== 'accepted') {
    throw new ProblemError(
      outcome === 'wrong' ? 'consent_code_wrong' : 'consent_code_expired',
    );
  }
  return getMember(database, user.id, params.id);
}
