import type {ConsentState, Relation} from '@kushalam/domain/contract/family';
import type {Transaction} from '../../platform/database';
import type {Patient} from '../access/requirePatientAccess';

export type PersonDetails = Omit<Patient, 'id'>;

interface NewMemberLink extends PersonDetails {
  ownerId: string;
  patientId: string;
  relation: Relation;
  consent: ConsentState;
}

export async function insertPatient(
  transaction: Transaction,
  person: PersonDetails,
): Promise<string> {
  const {id} = await transaction.queryOne<{id: string}>(
    `INSERT INTO patients (name, dob, gender, language, phone, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [
      person.name,
      person.dob,
      person.gender,
      person.language,
      person.phone,
      transaction.now,
    ],
  );
  return id;
}

export async function insertMember(
  transaction: Transaction,
  link: NewMemberLink,
): Promise<string> {
  const {id} = await transaction.queryOne<{id: string}>(
    `INSERT INTO members (owner_id, patient_id, name, dob, gender, language, phone,
                          relation, consent, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $10) RETURNING id`,
    [
      link.ownerId,
      link.patientId,
      link.name,
      link.dob,
      link.gender,
      link.language,
      link.phone,
      link.relation,
      link.consent,
      transaction.now,
    ],
  );
  return id;
}
