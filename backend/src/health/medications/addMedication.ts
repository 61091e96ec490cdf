import type {
  Medication,
  MedicationFields,
  medicationRoutes,
} from '@kushalam/domain/contract/medications';
import {requirePatientAccess} from '../../people/access/requirePatientAccess';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {runIdempotentTransaction} from '../../platform/idempotency';
import {publishEvent} from '../../platform/live/publishEvent';
import {checkMedicationList} from './checkMedicationList';
import {getMedication, MEDICATION_COLUMNS} from './listMedications';
import {lockMedicationList, type MedicationRow} from './lockMedication';
import {recordDueDoses} from './recordDueDoses';

export async function insertMedication(
  transaction: Transaction,
  {patientId, recordId}: Pick<MedicationRow, 'patientId' | 'recordId'>,
  fields: MedicationFields,
): Promise<string> {
  const {now} = transaction;
  checkMedicationList(
    await lockMedicationList(transaction, patientId),
    fields,
    now,
  );
  const {name, dose, times, startDate, endDate} = fields;
  const medication = await transaction.queryOne<MedicationRow>(
    `INSERT INTO medications AS medication (
       patient_id, record_id, name, dose, times, start_date, end_date, scheduled_after, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8)
     RETURNING ${MEDICATION_COLUMNS}, patient_id AS "patientId"`,
    [patientId, recordId, name, dose, times, startDate, endDate, now],
  );
  await recordDueDoses(transaction, [medication]);
  await publishEvent(transaction, 'medication.changed', {}, {patientId});
  return medication.id;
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
      return insertMedication(transaction, {patientId, recordId: null}, body);
    },
  );
  return getMedication(context, user.id, medicationId);
}
