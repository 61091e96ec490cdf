import {isAdult, toIndiaDate, type PlainDate} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';
import {createFieldProblem, ProblemError} from '../../platform/problemError';
import type {MemberLink} from './memberLink';

export function assertDobNotInFuture(dob: PlainDate, now: Date): void {
  if (dob > toIndiaDate(now)) {
    throw createFieldProblem('dob', 'future_date');
  }
}

export function assertAdultDob(dob: PlainDate, now: Date): void {
  assertDobNotInFuture(dob, now);
  if (!isAdult(dob, now)) {
    throw createFieldProblem('dob', 'under_age');
  }
}

/** `id` is null for a member who is being added. */
export async function assertNoDuplicateMember(
  transaction: Transaction,
  member: Pick<MemberLink, 'ownerId' | 'name' | 'dob' | 'phone'> & {
    id: string | null;
  },
): Promise<void> {
  // Minor twins may share a number; for adults, number and date of birth identify the patient.
  const identifyingPhone = isAdult(member.dob, transaction.now)
    ? member.phone
    : null;
  const duplicate = await transaction.queryOptional(
    `SELECT id FROM members
     WHERE owner_id = $1 AND id IS DISTINCT FROM $2 AND NOT is_severed
       AND dob = $3 AND (lower(name) = lower($4) OR phone = $5)`,
    [member.ownerId, member.id, member.dob, member.name, identifyingPhone],
  );
  if (duplicate) {
    throw new ProblemError('member_exists');
  }
}
