import {idSchema, plainDateSchema} from '@kushalam/domain/contract/fields';
import {InvalidArgumentError, type Command} from 'commander';
import {changePatientPhone} from '../account/changePhone';
import {correctDob} from '../people/family/correctDob';
import {mergePatients} from '../people/family/mergePatients';
import type {Transaction} from '../platform/database';
import {publishEvent} from '../platform/live/publishEvent';
import {parsePhoneArgument} from './parsePhoneArgument';
import type {RunTransaction} from './runTransaction';

interface PatientSummary {
  id: string;
  name: string;
  dob: string;
  /** The patient's own number, or else the one that their manager entered. */
  phone: string | null;
  isPhoneConfirmed: boolean;
  hasAccount: boolean;
  managers: string | null;
}

const SELECT_PATIENTS = `
  SELECT id, name, dob,
         coalesce(phone, (SELECT max(phone) FROM members WHERE patient_id = patients.id)) AS phone,
         phone IS NOT NULL AS "isPhoneConfirmed", user_id IS NOT NULL AS "hasAccount",
         (SELECT string_agg(users.name, ', ') FROM members JOIN users ON users.id = owner_id
          WHERE patient_id = patients.id AND relation <> 'self') AS managers
  FROM patients`;

function listPatients(
  transaction: Transaction,
  phone: string,
): Promise<PatientSummary[]> {
  return transaction.query(
    `${SELECT_PATIENTS} WHERE id IN (
       SELECT id FROM patients WHERE phone = $1
       UNION ALL
       SELECT patient_id FROM members WHERE phone = $1 OR owner_id = (SELECT id FROM users WHERE phone = $1))
     ORDER BY dob`,
    [phone],
  );
}

async function requirePatient(
  transaction: Transaction,
  input: string,
): Promise<PatientSummary> {
  const patient = await transaction.queryOptional<PatientSummary>(
    `${SELECT_PATIENTS} WHERE id = $1`,
    [idSchema.safeParse(input.trim()).data],
  );
  if (!patient) {
    throw new InvalidArgumentError(
      `No patient has the id ${input}. See "patient list".`,
    );
  }
  return patient;
}

async function mergeSamePerson(
  transaction: Transaction,
  source: PatientSummary,
  target: PatientSummary,
): Promise<void> {
  const isSamePerson =
    source.isPhoneConfirmed &&
    target.isPhoneConfirmed &&
    source.phone === target.phone &&
    source.dob === target.dob;
  if (!isSamePerson || source.hasAccount || source.id === target.id) {
    throw new InvalidArgumentError(
      'sourceId and targetId must be two patients with one confirmed number and date of birth, and the source must have no account.',
    );
  }
  await mergePatients(transaction, source.id, target.id);
  await publishEvent(transaction, 'member.changed', {}, {patientId: target.id});
}

export function addPatientCommands(
  program: Command,
  runTransaction: RunTransaction,
): void {
  const group = program
    .command('patient')
    .description('find a patient, and correct their date of birth or number');

  async function updatePatient(
    patientId: string,
    update: (
      transaction: Transaction,
      patient: PatientSummary,
    ) => Promise<void>,
  ): Promise<void> {
    const patient = await runTransaction(async transaction => {
      await update(transaction, await requirePatient(transaction, patientId));
      return requirePatient(transaction, patientId);
    });
    console.table([patient]);
  }

  group
    .command('list <phone>')
    .description('list the patients on a number, and those that it manages')
    .action(async (input: string) => {
      const phone = parsePhoneArgument(input);
      const patients = await runTransaction(transaction =>
        listPatients(transaction, phone),
      );
      if (patients.length === 0) {
        throw new InvalidArgumentError(`No patient has the number ${phone}.`);
      }
      console.table(patients);
    });

  group
    .command('correct-dob <patientId> <dob>')
    .description(
      'set the date of birth, as YYYY-MM-DD, and lift a lock on the number',
    )
    .action((patientId: string, dob: string) => {
      if (!plainDateSchema.safeParse(dob).success) {
        throw new InvalidArgumentError(`"${dob}" is not a date as YYYY-MM-DD.`);
      }
      return updatePatient(patientId, (transaction, {id}) =>
        correctDob(transaction, id, dob),
      );
    });

  group
    .command('move <patientId> <newPhone>')
    .description('change the number of a patient who has no account')
    .action((patientId: string, newPhone: string) =>
      updatePatient(patientId, (transaction, {id, phone, hasAccount}) => {
        if (hasAccount) {
          throw new InvalidArgumentError(
            'The patient has an account. Use "account move".',
          );
        }
        if (!phone) {
          throw new InvalidArgumentError(
            'The patient has no number. Their manager adds the first in the app.',
          );
        }
        return changePatientPhone(
          transaction,
          id,
          parsePhoneArgument(newPhone),
        );
      }),
    );

  group
    .command('merge <sourceId> <targetId>')
    .description(
      'join two histories of one person that a wrong date of birth kept apart',
    )
    .action((sourceId: string, targetId: string) =>
      updatePatient(targetId, async (transaction, target) =>
        mergeSamePerson(
          transaction,
          await requirePatient(transaction, sourceId),
          target,
        ),
      ),
    );
}
