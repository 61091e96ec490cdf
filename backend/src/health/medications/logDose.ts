import {randomUUID} from 'node:crypto';
import type {
  Dose,
  DoseLogInput,
  medicationRoutes,
} from '@kushalam/domain/contract/medications';
import {
  createUnloggedDose,
  MAX_EARLY_LOG_MINUTES,
} from '@kushalam/domain/medications/doses';
import {applyDoseLog} from '@kushalam/domain/medications/doseLogs';
import {listOccurrences} from '@kushalam/domain/medications/schedule';
import {addMinutes} from '@kushalam/domain/time';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {runIdempotentTransaction} from '../../platform/idempotency';
import {publishEvent} from '../../platform/live/publishEvent';
import {createFieldProblem} from '../../platform/problemError';
import {SELECT_DOSES} from './listMedications';
import {lockMedication, type MedicationRow} from './lockMedication';
import {recordDueDoses} from './recordDueDoses';

/** Returns the stored log, or else the dose by the newest version of the schedule that has it. */
async function getDose(
  transaction: Transaction,
  medication: MedicationRow,
  scheduledAt: Date,
): Promise<Dose> {
  const stored = await transaction.queryOptional<Dose>(
    `${SELECT_DOSES} WHERE medication_id = $1 AND scheduled_at = $2`,
    [medication.id, scheduledAt],
  );
  if (stored) {
    return stored;
  }
  const {versions} = await transaction.queryOne<{versions: MedicationRow[]}>(
    'SELECT previous_versions AS versions FROM medications WHERE id = $1',
    [medication.id],
  );
  const range = {after: addMinutes(scheduledAt, -1), until: scheduledAt};
  const version = [...versions, medication].findLast(candidate =>
    listOccurrences(candidate, range).includes(scheduledAt.getTime()),
  );
  if (!version) {
    throw createFieldProblem('scheduledAt', 'unscheduled_dose');
  }
  return createUnloggedDose(version, scheduledAt.getTime());
}

/** A phone's clock may run ahead, so a time slightly in the future becomes `now`. */
function getLogTime(log: DoseLogInput, now: Date): Date {
  for (const field of ['scheduledAt', 'loggedAt'] as const) {
    if (new Date(log[field] ?? now) > addMinutes(now, MAX_EARLY_LOG_MINUTES)) {
      throw createFieldProblem(field, 'future_dose_log');
    }
  }
  const loggedAt = new Date(log.loggedAt ?? now);
  return loggedAt < now ? loggedAt : now;
}

/** A log that a second person confirms gets a new id, so that an undo queued by either leaves it. */
async function renewLogId(
  transaction: Transaction,
  {medicationId, scheduledAt}: Dose,
): Promise<void> {
  await transaction.query(
    'UPDATE dose_logs SET id = DEFAULT WHERE medication_id = $1 AND scheduled_at = $2',
    [medicationId, scheduledAt],
  );
}

async function saveDose(
  transaction: Transaction,
  userId: string,
  {id, medicationId, scheduledAt, name, dose, state, loggedAt}: Dose,
): Promise<void> {
  // A future dose without a log must follow later edits, so it has no row.
  if (state === null && new Date(scheduledAt) > transaction.now) {
    await transaction.query(
      'DELETE FROM dose_logs WHERE medication_id = $1 AND scheduled_at = $2',
      [medicationId, scheduledAt],
    );
    return;
  }
  await transaction.query(
    `INSERT INTO dose_logs (medication_id, scheduled_at, name, dose, state, logged_at, logged_by, id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (medication_id, scheduled_at)
       DO UPDATE SET state = $5, logged_at = $6, logged_by = $7, id = excluded.id`,
    [
      medicationId,
      scheduledAt,
      name,
      dose,
      state,
      loggedAt,
      loggedAt && userId,
      id,
    ],
  );
}

export async function logDose(
  {database}: Context,
  {user, body, idempotencyKey}: RouteRequest<typeof medicationRoutes.logDose>,
): Promise<Dose> {
  const scheduledAt = new Date(body.scheduledAt);
  const medicationId = await runIdempotentTransaction(
    database,
    idempotencyKey,
    async transaction => {
      const medication = await lockMedication(
        transaction,
        user.id,
        body.medicationId,
      );
      const {id, patientId} = medication;
      const loggedAt = getLogTime(body, transaction.now).toISOString();
      const previous = await getDose(transaction, medication, scheduledAt);
      const dose = applyDoseLog(previous, {
        ...body,
        logId: body.logId ?? (body.state ? randomUUID() : undefined),
        loggedAt,
        loggedByName: null,
      });
      if (dose !== previous) {
        await saveDose(transaction, user.id, dose);
        await recordDueDoses(transaction, [medication]);
      } else if (body.state && body.state === previous.state) {
        await renewLogId(transaction, previous);
      }
      await publishEvent(transaction, 'medication.changed', {}, {patientId});
      return id;
    },
  );
  return database.runTransaction(async transaction =>
    getDose(
      transaction,
      await lockMedication(transaction, user.id, medicationId),
      scheduledAt,
    ),
  );
}
