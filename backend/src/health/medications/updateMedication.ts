import type {
  Medication,
  medicationRoutes,
} from '@kushalam/domain/contract/medications';
import {MISSED_AFTER_MINUTES} from '@kushalam/domain/medications/doses';
import {
  getEditStart,
  isUnfinished,
} from '@kushalam/domain/medications/schedule';
import {addMinutes, fromIndiaTime, toIndiaDate} from '@kushalam/domain/time';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {runIdempotentTransaction} from '../../platform/idempotency';
import {publishEvent} from '../../platform/live/publishEvent';
import {createFieldProblem} from '../../platform/problemError';
import {checkMedicationList} from './checkMedicationList';
import {getMedication} from './listMedications';
import {
  lockMedication,
  lockMedicationList,
  type MedicationRow,
} from './lockMedication';
import {recordDueDoses} from './recordDueDoses';

async function checkEdit(
  transaction: Transaction,
  edited: MedicationRow,
): Promise<void> {
  const {now} = transaction;
  if (edited.endDate && edited.endDate < edited.startDate) {
    throw createFieldProblem('endDate', 'course_ends_before_start');
  }
  if (isUnfinished(edited, toIndiaDate(now))) {
    const list = await lockMedicationList(transaction, edited.patientId);
    const others = list.filter(({id}) => id !== edited.id);
    checkMedicationList(others, edited, now);
  }
}

/** Nobody may be asked to take a stopped medicine. Returns a version that still accepts an offline log for these doses. */
async function withdrawDueDoses(
  transaction: Transaction,
  previous: MedicationRow,
): Promise<MedicationRow> {
  await transaction.query(
    'DELETE FROM dose_logs WHERE medication_id = $1 AND state IS NULL',
    [previous.id],
  );
  const dueSince = addMinutes(transaction.now, -MISSED_AFTER_MINUTES);
  return {...previous, scheduledAfter: dueSince.toISOString()};
}

async function saveEdit(
  transaction: Transaction,
  previous: MedicationRow,
  edited: MedicationRow,
): Promise<void> {
  const {now} = transaction;
  const {id, name, dose, times, startDate, endDate, active} = edited;
  await recordDueDoses(transaction, [previous]);
  const version = active
    ? previous
    : await withdrawDueDoses(transaction, previous);
  const {storedDoseCount} = await transaction.queryOne<{
    storedDoseCount: number;
  }>(
    `SELECT count(*) AS "storedDoseCount" FROM dose_logs
     WHERE medication_id = $1 AND scheduled_at >= $2 AND scheduled_at < $2 + interval '1 day'`,
    [id, fromIndiaTime(toIndiaDate(now))],
  );
  const scheduledAfter = getEditStart(previous, times, {
    storedDoseCount,
    now,
  }).toISOString();
  await transaction.query(
    `UPDATE medications SET name = $2, dose = $3, times = $4, start_date = $5, end_date = $6,
       active = $7, scheduled_after = $8, previous_versions = previous_versions || $9::jsonb
     WHERE id = $1`,
    [
      id,
      name,
      dose,
      times,
      startDate,
      endDate,
      active,
      scheduledAfter,
      version,
    ],
  );
  await recordDueDoses(transaction, [{...edited, scheduledAfter}]);
}

export async function updateMedication(
  context: Context,
  {
    user,
    params,
    body,
    idempotencyKey,
  }: RouteRequest<typeof medicationRoutes.updateMedication>,
): Promise<Medication> {
  const medicationId = await runIdempotentTransaction(
    context.database,
    idempotencyKey,
    async transaction => {
      const previous = await lockMedication(transaction, user.id, params.id);
      const {id, patientId} = previous;
      const edited = {...previous, ...body};
      await checkEdit(transaction, edited);
      await saveEdit(transaction, previous, edited);
      await publishEvent(transaction, 'medication.changed', {}, {patientId});
      return id;
    },
  );
  return getMedication(context, user.id, medicationId);
}
