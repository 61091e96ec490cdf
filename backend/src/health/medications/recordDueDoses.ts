import {
  createUnloggedDose,
  MISSED_AFTER_MINUTES,
} from '@kushalam/domain/medications/doses';
import {listOccurrences} from '@kushalam/domain/medications/schedule';
import {addMinutes} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';
import type {MedicationRow} from './lockMedication';

async function advanceSchedules(
  transaction: Transaction,
  medications: MedicationRow[],
): Promise<void> {
  const {now} = transaction;
  const nextDoseTimes = medications.map(medication => {
    const [time] = listOccurrences(medication, {after: now, dayCount: 1});
    return time === undefined ? null : new Date(time);
  });
  await transaction.query(
    `UPDATE medications SET
       scheduled_after = greatest(scheduled_after, $3),
       missed_check_at = make_interval(mins => $4) + least(
         ($2::timestamptz[])[array_position($1::uuid[], id)],
         (SELECT min(scheduled_at) FROM dose_logs WHERE medication_id = medications.id AND state IS NULL))
     WHERE id = ANY ($1)`,
    [medications.map(({id}) => id), nextDoseTimes, now, MISSED_AFTER_MINUTES],
  );
}

/**
 * Stores the locked medications' doses up to now, marks the overdue ones missed and sets the next
 * deadline. Returns the ids of the medications that gained a missed dose.
 */
export async function recordDueDoses(
  transaction: Transaction,
  medications: MedicationRow[],
): Promise<Set<string>> {
  const {now} = transaction;
  const doses = medications.flatMap(medication =>
    listOccurrences(medication, {
      after: medication.scheduledAfter,
      until: now,
    }).map(time => createUnloggedDose(medication, time)),
  );
  const missed = await transaction.query<{id: string}>(
    `WITH inserted AS (
       INSERT INTO dose_logs (medication_id, scheduled_at, name, dose, state)
       SELECT "medicationId", "scheduledAt", name, dose, CASE WHEN "scheduledAt" <= $3 THEN 'missed' END
       FROM json_to_recordset($1) AS due ("medicationId" uuid, "scheduledAt" timestamptz, name text, dose text)
       ON CONFLICT DO NOTHING RETURNING medication_id, state
     ), updated AS (
       UPDATE dose_logs SET state = 'missed'
       WHERE medication_id = ANY ($2) AND state IS NULL AND scheduled_at <= $3
       RETURNING medication_id
     )
     SELECT medication_id AS id FROM inserted WHERE state = 'missed'
     UNION SELECT medication_id FROM updated`,
    [
      JSON.stringify(doses),
      medications.map(({id}) => id),
      addMinutes(now, -MISSED_AFTER_MINUTES),
    ],
  );
  await advanceSchedules(transaction, medications);
  return new Set(missed.map(({id}) => id));
}
