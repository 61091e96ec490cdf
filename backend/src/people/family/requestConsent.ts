import type {familyRoutes, Member} from '@kushalam/domain/contract/family';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {runIdempotentTransaction} from '../../platform/idempotency';
import {createFieldProblem, ProblemError} from '../../platform/problemError';
import {readMemberPermissions} from './getMemberPermissions';
import {getMember} from './listMembers';
import {assertNoDuplicateMember} from './memberChecks';
import {lockOwnMember, type MemberLink} from './memberLink';
import {assertMemberPhoneAllowed} from './sendConsentRequest';
import {startConsent} from './startConsent';

async function changePhone(
  transaction: Transaction,
  member: MemberLink,
  phone: string,
): Promise<void> {
  const {canEditPhone} = await readMemberPermissions(
    transaction,
    member.ownerId,
    member.id,
  );
  // Otherwise a manager who lost access could regain it through a number of their own.
  if (!canEditPhone) {
    throw createFieldProblem('phone', 'phone_locked');
  }
  await assertNoDuplicateMember(transaction, {...member, phone});
  await transaction.query('UPDATE members SET phone = $2 WHERE id = $1', [
    member.id,
    phone,
  ]);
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
      const member = await lockOwnMember(transaction, user.id, params.id);
      // An in-person consent has no phone, and adding the first one asks the member directly.
      const isGrantedByPhone =
        member.consent === 'granted' && member.phone !== null;
      if (member.consent === 'not_required' || isGrantedByPhone) {
        throw new ProblemError('consent_state_changed');
      }
      const phone = body.phone ?? member.phone;
      if (!phone) {
        throw createFieldProblem('phone', 'required');
      }
      assertMemberPhoneAllowed(settings, phone, member.ownerPhone);
      if (phone !== member.phone) {
        await changePhone(transaction, member, phone);
      }
      await startConsent(transaction, settings, {...member, phone});
    },
  );
  return getMember(database, user.id, params.id);
}
