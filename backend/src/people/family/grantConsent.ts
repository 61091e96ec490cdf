import type {ConsentMethod} from '@kushalam/domain/contract/family';
import type {PlainDate} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';
import {ProblemError} from '../../platform/problemError';
import {assertDobAttemptAllowed, recordDobAttempt} from './dobAttempts';
import type {MemberLink} from './memberLink';
import {mergePatients} from './mergePatients';
import {consentGrantedNotice, managerAddedNotice} from './messages';
import {notifyOtherManagers, notifyOwner, setConsent} from './setConsent';

export interface Grant {
  /** The patient that the link belongs to from now on. */
  patientId: string;
  method: ConsentMethod;
  actorId: string;
}

/** Returns the patient with the link's number and date of birth, or else the link's current patient. */
export async function findMatchingPatientId(
  transaction: Transaction,
  member: MemberLink,
): Promise<string> {
  if (member.isPatientConfirmed) {
    return member.patientId;
  }
  await assertDobAttemptAllowed(transaction, member.phone);
  const patients = await transaction.query<{id: string; dob: PlainDate}>(
    'SELECT id, dob FROM patients WHERE phone = $1 ORDER BY user_id NULLS FIRST, created_at',
    [member.phone],
  );
  const match = patients.find(patient => patient.dob === member.dob);
  if (!match && patients.length > 0) {
    await recordDobAttempt(transaction, member.phone);
  }
  return match?.id ?? member.patientId;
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
  await mergePatients(transaction, member.patientId, patientId);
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
  await transaction.query('UPDATE patients SET phone = $2 WHERE id = $1', [
    patientId,
    member.phone,
  ]);
  const link = {...member, patientId};
  await setConsent(transaction, link, {consent: 'granted', method, actorId});
  if (actorId !== link.ownerId) {
    await notifyOwner(transaction, link, consentGrantedNotice);
  }
  await notifyOtherManagers(transaction, link, managerAddedNotice, actorId);
}
