import type {ConsentState, Relation} from '@kushalam/domain/contract/family';
import type {Language} from '@kushalam/domain/language';
import type {PlainDate} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';
import {requireFound} from '../../platform/problemError';

/** A `members` row, with the details that the owner entered. */
export interface MemberLink {
  id: string;
  ownerId: string;
  ownerName: string;
  ownerPhone: string;
  patientId: string;
  /** True once the patient has consented or signed in from a number. */
  isPatientConfirmed: boolean;
  name: string;
  dob: PlainDate;
  language: Language;
  relation: Relation;
  phone: string | null;
  consent: ConsentState;
}

async function lockMemberWhere(
  transaction: Transaction,
  condition: string,
  values: string[],
): Promise<MemberLink> {
  // Locked before the join: a concurrent approval can move the link to another patient.
  const {id} = requireFound(
    await transaction.queryOptional<{id: string}>(
      `SELECT id FROM members WHERE ${condition} FOR UPDATE`,
      values,
    ),
  );
  return transaction.queryOne<MemberLink>(
    `SELECT member.id, owner.id AS "ownerId", owner.name AS "ownerName", owner.phone AS "ownerPhone",
            patient.id AS "patientId", patient.phone IS NOT NULL AS "isPatientConfirmed",
            member.name, member.dob, member.language, member.relation, member.phone, member.consent
     FROM members member
     JOIN users owner ON owner.id = member.owner_id
     JOIN patients patient ON patient.id = member.patient_id
     WHERE member.id = $1`,
    [id],
  );
}

export function lockMember(
  transaction: Transaction,
  memberId: string,
): Promise<MemberLink> {
  return lockMemberWhere(transaction, 'id = $1', [memberId]);
}

export function lockOwnMember(
  transaction: Transaction,
  ownerId: string,
  memberId: string,
): Promise<MemberLink> {
  return lockMemberWhere(
    transaction,
    'id = $1 AND owner_id = $2 AND NOT is_severed',
    [memberId, ownerId],
  );
}

/** Locks a link whose consent is asked of, or was given from, the user's number. */
export function lockMemberByConsenter(
  transaction: Transaction,
  userId: string,
  memberId: string,
): Promise<MemberLink> {
  return lockMemberWhere(
    transaction,
    `id = $1 AND consent <> 'not_required' AND NOT is_severed
     AND phone = (SELECT phone FROM users WHERE id = $2)`,
    [memberId, userId],
  );
}
