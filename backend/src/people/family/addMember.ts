import {
  MAX_MEMBER_COUNT,
  type familyRoutes,
  type Member,
} from '@kushalam/domain/contract/family';
import type {Language} from '@kushalam/domain/language';
import {isAdult, toIndiaDate} from '@kushalam/domain/time';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {runIdempotentTransaction} from '../../platform/idempotency';
import {createFieldProblem, ProblemError} from '../../platform/problemError';
import type {Settings} from '../../settings';
import {startGuardianship} from './guardianship';
import {insertMember, insertPatient, type PersonDetails} from './insertMember';
import {getMember} from './listMembers';
import {lockMember} from './memberLink';
import {
  assertMemberPhoneAllowed,
  consumeConsentRequestLimits,
  sendConsentRequest,
} from './sendConsentRequest';
import {setConsent} from './setConsent';

type AddMemberRequest = RouteRequest<typeof familyRoutes.addMember>;

async function assertMemberCanBeAdded(
  transaction: Transaction,
  ownerId: string,
  person: PersonDetails,
): Promise<void> {
  // Minor twins may share a number; for adults, number and date of birth identify the patient.
  const identifyingPhone = isAdult(person.dob, transaction.now)
    ? person.phone
    : null;
  const family = await transaction.queryOne<{
    memberCount: number;
    hasDuplicate: boolean | null;
  }>(
    `SELECT count(*) AS "memberCount",
            bool_or(dob = $2 AND (lower(name) = lower($3) OR phone = $4)) AS "hasDuplicate"
     FROM members WHERE owner_id = $1`,
    [ownerId, person.dob, person.name, identifyingPhone],
  );
  if (family.hasDuplicate) {
    throw new ProblemError('member_exists');
  }
  if (family.memberCount >= MAX_MEMBER_COUNT) {
    throw new ProblemError('member_limit_reached');
  }
}

async function createMember(
  transaction: Transaction,
  settings: Settings,
  {user, body}: AddMemberRequest,
): Promise<string> {
  if (body.dob > toIndiaDate(transaction.now)) {
    throw createFieldProblem('dob', 'future_date');
  }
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
  await assertMemberCanBeAdded(transaction, user.id, person);

  // Always a new patient: a link joins an existing patient only at approval.
  const patientId = await insertPatient(transaction, {...person, phone: null});
  const memberId = await insertMember(transaction, {
    ...person,
    ownerId: user.id,
    patientId,
    relation,
    consent: 'pending',
  });
  const member = await lockMember(transaction, memberId);

  if (!isAdult(dob, transaction.now)) {
    await startGuardianship(transaction, member);
    return memberId;
  }
  await setConsent(transaction, member, {consent: 'pending', actorId: user.id});
  if (phone) {
    await consumeConsentRequestLimits(transaction, member);
    await sendConsentRequest(transaction, settings, member, phone);
  }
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
