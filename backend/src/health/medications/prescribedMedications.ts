import type {
  medicationRoutes,
  PrescriptionLine,
} from '@kushalam/domain/contract/medications';
import {
  listPrescriptionLines,
  type Prescription,
} from '@kushalam/domain/medications/prescriptionLines';
import type {Context} from '../../platform/context';
import type {Queryable} from '../../platform/database';
import type {RouteRequest, RouteResult} from '../../platform/http/endpoint';
import {requireFound} from '../../platform/problemError';
import {insertMedications} from './addMedication';
import {findMedications} from './listMedications';
import {lockMedicationList} from './lockMedication';

type AddRoute = typeof medicationRoutes.addPrescribedMedications;

interface PatientPrescription extends Prescription {
  patientId: string;
  memberId: string;
}

async function getPrescription(
  database: Queryable,
  userId: string,
  recordId: string,
): Promise<PatientPrescription> {
  return requireFound(
    await database.queryOptional<PatientPrescription>(
      `SELECT records.id AS "recordId", records.created_at AS "issuedAt", patient_id AS "patientId",
              access.member_id AS "memberId", coalesce(medicines, '[]') AS medicines,
              ARRAY(SELECT coalesce(previous_versions -> 0 ->> 'name', name)
                    FROM medications WHERE record_id = records.id) AS "addedNames"
       FROM records JOIN patient_access access USING (patient_id)
       LEFT JOIN prescriptions ON prescriptions.record_id = records.id
       WHERE access.user_id = $1 AND records.id = $2 AND records.withdrawn_at IS NULL`,
      [userId, recordId],
    ),
  );
}

export async function listPrescribedMedications(
  context: Context,
  {
    user,
    params,
  }: RouteRequest<typeof medicationRoutes.listPrescribedMedications>,
): Promise<{memberId: string; items: PrescriptionLine[]}> {
  const prescription = await getPrescription(
    context.database,
    user.id,
    params.id,
  );
  const {memberId} = prescription;
  const medications = await findMedications(context, user.id, {memberId});
  return {
    memberId,
    items: listPrescriptionLines(
      prescription,
      medications,
      context.clock.now(),
    ),
  };
}

export async function addPrescribedMedications(
  context: Context,
  {user, params}: RouteRequest<AddRoute>,
): Promise<RouteResult<AddRoute>> {
  const medicationIds = await context.database.runTransaction(
    async transaction => {
      const {patientId} = await getPrescription(
        transaction,
        user.id,
        params.id,
      );
      const medications = await lockMedicationList(transaction, patientId);
      // Read again under the lock, so that `addedNames` includes a concurrent addition.
      const prescription = await getPrescription(
        transaction,
        user.id,
        params.id,
      );
      const lines = listPrescriptionLines(
        prescription,
        medications,
        transaction.now,
      );
      return insertMedications(
        transaction,
        prescription,
        lines.filter(({status}) => status === 'new'),
      );
    },
  );
  return {items: await findMedications(context, user.id, {medicationIds})};
}
