import {
  MAX_MEMBER_COUNT,
  type familyRoutes,
  type Member,
} from '@kushalam/domain/contract/family';
import type {Language} from '@kushalam/domain/language';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {runIdempotentTransaction} from '../../platform/idempotency';
import {ProblemError} from '../../platform/problemError';
import type {Settings} from '../../settings';
import {insertMember, insertPatient} from './insertMember';
import {getMember} from './listMembers';
import {assertDobNotInFuture, assertNoDuplicateMember} from './memberChecks';
import {lockMember} from './memberLink';
import {assertMemberPhoneAllowed} from './sendConsentRequest';
import {startConsent} from './startConsent';

type AddMemberRequest = RouteRequest<typeof familyRoutes.addMember>;

async function assertBelowMemberLimit(
  transaction: Transaction,
  ownerId: string,
): Promise<void> {
  const members = await transaction.query(
    'SELECT FROM members WHERE owner_id = $1',
    [ownerId],
  );
  if (members.length >= MAX_MEMBER_COUNT) {
    throw new ProblemError('member_limit_reached');
  }
}

async function createMember(
  transaction: Transaction,
  settings: Settings,
  {user, body}: AddMemberRequest,
): Promise<string> {
  assertDobNotInFuture(body.dob, transaction.now);
  // The lock serializes the duplicate and limit checks for one owner.
  const owner = await transaction.queryOne<{phone: string; language: Language}>(
    'SELECT phone, language FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [user.id],
  );
  const {
    name,
    dob,
    relation,
    gender = null,
    phone = null,
    language = owner.language,
  } = body;
  const person = {name, dob, gender, language, phone};
  if (phone) {
    assertMemberPhoneAllowed(settings, phone, owner.phone);
  }
  await assertNoDuplicateMember(transaction, {
    ...person,
    id: null,
    ownerId: user.id,
  });
  await assertBelowMemberLimit(transaction, user.id);

  // Always a new patient: a link joins an existing patient only at approval.
  const patientId = await insertPatient(transaction, {...person, phone: null});
  const memberId = await insertMember(transaction, {
    ...person,
    ownerId: user.id,
    patientId,
    relation,
    consent: 'pending',
  });
  await startConsent(
    transaction,
    settings,
    await lockMember(transaction, memberId),
  );
  return memberId;
}

export async function addMember(
  {database, settings}: Context,
  request: AddMemberRequest,
): Promise<Member> {
  const memberId = await runIdempotentTransaction(
    database,
    request.idempotencyKey,
    transaction => createMember(transaction, settings, request),
  );
  return getMember(database, request.user.id, memberId);
}
