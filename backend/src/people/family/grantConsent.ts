import type {ConsentMethod} from '@kushalam/domain/contract/family';
import type {Transaction} from '../../platform/database';
import {ProblemError} from '../../platform/problemError';
import {notifyFamily} from '../notices/sendNotice';
import {createMessage, toSmsMessage} from '../notices/templates';
import type {MemberLink} from './memberLink';
import {consentGrantedNotice, managerAddedNotice} from './messages';
import {notifyOwner, setConsent} from './setConsent';

export interface Grant {
  /** The patient that the link belongs to from now on. */
  patientId: string;
  method: ConsentMethod;
  actorId: string;
}

/** Serializes patient matching on one number, so that concurrent matches create no duplicate. */
export async function lockPhone(
  transaction: Transaction,
  phone: string | null,
): Promise<void> {
  await transaction.query(
    'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
    [phone],
  );
}

/** Returns the patient with the link's number and date of birth, or else the link's current patient. */
export async function findMatchingPatientId(
  transaction: Transaction,
  member: MemberLink,
): Promise<string> {
  if (member.isPatientConfirmed) {
    return member.patientId;
  }
  await lockPhone(transaction, member.phone);
  const patient = await transaction.queryOptional<{id: string}>(
    `SELECT id FROM patients WHERE phone = $1 AND dob = $2
     ORDER BY user_id NULLS FIRST, created_at LIMIT 1`,
    [member.phone, member.dob],
  );
  return patient?.id ?? member.patientId;
}

async function mergeIntoPatient(
  transaction: Transaction,
  member: MemberLink,
  patientId: string,
): Promise<void> {
  const existingLink = await transaction.queryOptional(
    'SELECT id FROM members WHERE owner_id = $1 AND patient_id = $2',
    [member.ownerId, patientId],
  );
  if (existingLink) {
    throw new ProblemError('member_exists');
  }
  await transaction.query('SELECT merge_patients($1, $2)', [
    member.patientId,
    patientId,
  ]);
}

/** Grants a consent given from the member's number. */
export async function grantConsent(
  transaction: Transaction,
  member: MemberLink,
  {patientId, method, actorId}: Grant,
): Promise<void> {
  if (patientId !== member.patientId) {
    await mergeIntoPatient(transaction, member, patientId);
  }
  const {patientName} = await transaction.queryOne<{patientName: string}>(
    'UPDATE patients SET phone = $2 WHERE id = $1 RETURNING name AS "patientName"',
    [patientId, member.phone],
  );
  await setConsent(transaction, member, {consent: 'granted', method, actorId});

  if (actorId !== member.ownerId) {
    await notifyOwner(transaction, member, consentGrantedNotice);
  }
  const notice = createMessage(managerAddedNotice, {
    patientName,
    managerName: member.ownerName,
  });
  await notifyFamily(transaction, patientId, {
    notice,
    sms: toSmsMessage(notice),
    target: {type: 'family'},
    excludedUserIds: [member.ownerId, actorId],
  });
}
