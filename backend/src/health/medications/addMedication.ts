import type {
  Course,
  Medication,
  medicationRoutes,
} from '@kushalam/domain/contract/medications';
import {requirePatientAccess} from '../../people/access/requirePatientAccess';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {runIdempotentTransaction} from '../../platform/idempotency';
import {publishEvent} from '../../platform/live/publishEvent';
import {requireFound} from '../../platform/problemError';
import {checkMedicationList} from './checkMedicationList';
import {getMedication, MEDICATION_COLUMNS} from './listMedications';
import {lockMedicationList, type MedicationRow} from './lockMedication';
import {recordDueDoses} from './recordDueDoses';

/** Returns the new ids. */
export async function insertMedications(
  transaction: Transaction,
  {patientId, recordId}: Pick<MedicationRow, 'patientId' | 'recordId'>,
  additions: Course[],
): Promise<string[]> {
  const {now} = transaction;
  const existing = await lockMedicationList(transaction, patientId);
  const added = additions.map(fields => ({...fields, active: true}));
  for (const [index, fields] of added.entries()) {
    checkMedicationList([...existing, ...added.slice(0, index)], fields, now);
  }
  const medications = await transaction.query<MedicationRow>(
    `INSERT INTO medications AS medication (
       patient_id, record_id, scheduled_after, created_at, name, dose, times, start_date, end_date, end_time)
     SELECT $1, $2, $3, $3, fields.* FROM json_to_recordset($4)
       AS fields (name text, dose text, times text[], "startDate" date, "endDate" date, "endTime" text)
     RETURNING ${MEDICATION_COLUMNS}, patient_id AS "patientId"`,
    [patientId, recordId, now, JSON.stringify(additions)],
  );
  await recordDueDoses(transaction, medications);
  await publishEvent(transaction, 'medication.changed', {}, {patientId});
  return medications.map(({id}) => id);
}

export async function addMedication(
  context: Context,
  {
    user,
    body,
    idempotencyKey,
  }: RouteRequest<typeof medicationRoutes.addMedication>,
): Promise<Medication> {
  const medicationId = await runIdempotentTransaction(
    context.database,
    idempotencyKey,
    async transaction => {
      const {id: patientId} = await requirePatientAccess(
        transaction,
        user.id,
        body.memberId,
      );
      const [id] = await insertMedications(
        transaction,
        {patientId, recordId: null},
        [{...body, endTime: null}],
      );
      return requireFound(id);
    },
  );
  return getMedication(context, user.id, medicationId);
}
