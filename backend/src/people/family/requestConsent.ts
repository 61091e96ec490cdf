import type {familyRoutes, Member} from '@kushalam/domain/contract/family';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {runIdempotentTransaction} from '../../platform/idempotency';
import {createFieldProblem, ProblemError} from '../../platform/problemError';
import {getMember} from './listMembers';
import {lockOwnMember, type MemberLink} from './memberLink';
import {
  assertMemberPhoneAllowed,
  consumeConsentRequestLimits,
  sendConsentRequest,
} from './sendConsentRequest';
import {setConsent} from './setConsent';

function resolvePhone(
  member: MemberLink,
  requestedPhone: string | undefined,
): string {
  const phone = requestedPhone ?? member.phone;
  if (!phone) {
    throw createFieldProblem('phone', 'required');
  }
  // Otherwise a revoked manager could regain access through a number of their own.
  if (phone !== member.phone && member.isPatientConfirmed) {
    throw createFieldProblem('phone', 'phone_locked');
  }
  return phone;
}

export async function requestConsent(
  {database, settings}: Context,
  {
    user,
    params,
    body,
    idempotencyKey,
  }: RouteRequest<typeof familyRoutes.requestConsent>,
): Promise<Member> {
  await runIdempotentTransaction(
    database,
    idempotencyKey,
    async transaction => {
      const storedMember = await lockOwnMember(transaction, user.id, params.id);
      // An in-person consent has no phone, and adding the first one asks the member directly.
      const isGrantedByPhone =
        storedMember.consent === 'granted' && storedMember.phone !== null;
      if (storedMember.consent === 'not_required' || isGrantedByPhone) {
        throw new ProblemError('consent_state_changed');
      }
      const phone = resolvePhone(storedMember, body.phone);
      assertMemberPhoneAllowed(settings, phone, storedMember.ownerPhone);
      await transaction.query('UPDATE members SET phone = $2 WHERE id = $1', [
        params.id,
        phone,
      ]);

      const member = {...storedMember, phone};
      await consumeConsentRequestLimits(transaction, member);
      await setConsent(transaction, member, {
        consent: 'pending',
        actorId: user.id,
      });
      await sendConsentRequest(transaction, settings, member, phone);
    },
  );
  return getMember(database, user.id, params.id);
}
