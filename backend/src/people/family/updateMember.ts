import type {
  familyRoutes,
  Member,
  MemberPermissions,
} from '@kushalam/domain/contract/family';
import {isAdult} from '@kushalam/domain/time';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {publishEvent} from '../../platform/live/publishEvent';
import {createFieldProblem} from '../../platform/problemError';
import type {Settings} from '../../settings';
import {assertDobAttemptAllowed, recordDobAttempt} from './dobAttempts';
import {readMemberPermissions} from './getMemberPermissions';
import {getMember} from './listMembers';
import {
  assertAdultDob,
  assertDobNotInFuture,
  assertNoDuplicateMember,
} from './memberChecks';
import {lockMember, lockOwnMember} from './memberLink';
import {startConsent} from './startConsent';

const EDITABLE_FIELDS = ['name', 'gender', 'language', 'dob'] as const;

function assertChangesAllowed(
  current: Member,
  updated: Member,
  {canEditDetails, canEditDob}: MemberPermissions,
): void {
  for (const field of EDITABLE_FIELDS) {
    const canEdit = field === 'dob' ? canEditDob : canEditDetails;
    if (updated[field] !== current[field] && !canEdit) {
      throw createFieldProblem(field, 'detail_locked');
    }
  }
  if (current.relation === 'self' && updated.relation !== 'self') {
    throw createFieldProblem('relation', 'invalid');
  }
}

async function savePatientDetails(
  transaction: Transaction,
  patientId: string,
  {ownerId, relation, name, dob, gender, language}: Member,
): Promise<void> {
  await transaction.query(
    'UPDATE patients SET name = $2, dob = $3, gender = $4, language = $5 WHERE id = $1',
    [patientId, name, dob, gender, language],
  );
  if (relation === 'self') {
    await transaction.query(
      'UPDATE users SET name = $2, language = $3 WHERE id = $1',
      [ownerId, name, language],
    );
    await publishEvent(
      transaction,
      'account.changed',
      {},
      {userIds: [ownerId]},
    );
  }
}

async function applyDobChange(
  transaction: Transaction,
  settings: Settings,
  memberId: string,
): Promise<void> {
  const member = await lockMember(transaction, memberId);
  if (member.relation === 'self') {
    assertAdultDob(member.dob, transaction.now);
    await assertDobAttemptAllowed(transaction, member.phone);
    await recordDobAttempt(transaction, member.phone);
    return;
  }
  assertDobNotInFuture(member.dob, transaction.now);
  const hasAnswered =
    member.consent === 'granted' || member.consent === 'revoked';
  // An open request is sent again, because its code was issued for the previous date of birth.
  if (!hasAnswered || !isAdult(member.dob, transaction.now)) {
    await startConsent(transaction, settings, member);
  }
}

export function updateMember(
  {database, settings}: Context,
  {user, params, body}: RouteRequest<typeof familyRoutes.updateMember>,
): Promise<Member> {
  const {id} = params;
  return database.runTransaction(async transaction => {
    const {patientId} = await lockOwnMember(transaction, user.id, id);
    const permissions = await readMemberPermissions(transaction, user.id, id);
    const current = await getMember(transaction, user.id, id);
    const updated = {...current, ...body};
    assertChangesAllowed(current, updated, permissions);
    await assertNoDuplicateMember(transaction, updated);

    const {name, dob, gender, language, relation} = updated;
    await transaction.query(
      'UPDATE members SET name = $2, dob = $3, gender = $4, language = $5, relation = $6 WHERE id = $1',
      [id, name, dob, gender, language, relation],
    );
    if (permissions.canEditDetails) {
      await savePatientDetails(transaction, patientId, updated);
    }
    if (dob !== current.dob) {
      await applyDobChange(transaction, settings, id);
    }
    await publishEvent(
      transaction,
      'member.changed',
      {},
      {patientId, userIds: [user.id]},
    );
    return getMember(transaction, user.id, id);
  });
}
