import type {
  authRoutes,
  PatientMatch,
  User,
} from '@kushalam/domain/contract/auth';
import type {Language} from '@kushalam/domain/language';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {runIdempotentTransaction} from '../../platform/idempotency';
import {publishEvent} from '../../platform/live/publishEvent';
import {ProblemError, requireFound} from '../../platform/problemError';
import {lockPhone} from '../family/dobAttempts';
import {
  insertMember,
  insertPatient,
  type PersonDetails,
} from '../family/insertMember';
import {assertAdultDob} from '../family/memberChecks';
import {getUser} from './getUser';

type CreateProfileRequest = RouteRequest<typeof authRoutes.createProfile>;

/**
 * `answer` is undefined before "Is this you?" has been asked, and null for "no".
 * A date of birth that matches nobody completes the profile, so an account gets one attempt.
 */
async function resolvePatientId(
  transaction: Transaction,
  person: PersonDetails,
  answer: string | null | undefined,
): Promise<string> {
  await lockPhone(transaction, person.phone);
  const candidates = await transaction.query<
    PatientMatch['candidates'][number]
  >(
    `SELECT id AS "patientId", name FROM patients
     WHERE phone = $1 AND dob = $2 AND user_id IS NULL ORDER BY created_at`,
    [person.phone, person.dob],
  );
  if (answer) {
    return requireFound(
      candidates.find(candidate => candidate.patientId === answer),
    ).patientId;
  }
  if (answer === undefined && candidates.length > 0) {
    throw new ProblemError('patient_match_found', {details: {candidates}});
  }
  return insertPatient(transaction, person);
}

async function saveProfile(
  transaction: Transaction,
  {user, body}: CreateProfileRequest,
): Promise<void> {
  const {name, dob, gender} = body;
  assertAdultDob(dob, transaction.now);
  const account = await transaction.queryOptional<{
    phone: string;
    language: Language;
  }>(
    `UPDATE users SET name = $2, privacy_notice_version = $3, privacy_agreed_at = $4
     WHERE id = $1 AND name IS NULL RETURNING phone, language`,
    [user.id, name, body.privacyNoticeVersion, transaction.now],
  );
  if (!account) {
    throw new ProblemError('profile_exists');
  }
  const person = {name, dob, gender, ...account};
  const patientId = await resolvePatientId(transaction, person, body.patientId);
  await transaction.query(
    'UPDATE patients SET user_id = $2, name = $3, gender = $4, language = $5 WHERE id = $1',
    [patientId, user.id, name, gender, account.language],
  );
  await insertMember(transaction, {
    ...person,
    ownerId: user.id,
    patientId,
    relation: 'self',
    consent: 'not_required',
  });
  await publishEvent(transaction, 'member.changed', {}, {patientId});
}

export async function createProfile(
  {database}: Context,
  request: CreateProfileRequest,
): Promise<User> {
  await runIdempotentTransaction(
    database,
    request.idempotencyKey,
    transaction => saveProfile(transaction, request),
  );
  return getUser(database, request.user.id);
}
