import {MISSED_AFTER_MINUTES} from '@kushalam/domain/medications/doses';
import {
  getEditedEnd,
  getEditStart,
} from '@kushalam/domain/medications/schedule';
import {addMinutes, fromIndiaTime, toIndiaDate} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';
import type {MedicationRow} from './lockMedication';
import {recordDueDoses} from './recordDueDoses';

const MAX_VERSION_COUNT = 100;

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

/** Applies `edited` to the later doses of a locked medication. */
export async function saveEdit(
  transaction: Transaction,
  previous: MedicationRow,
  edited: MedicationRow,
): Promise<void> {
  const {now} = transaction;
  const {id, name, dose, times, startDate, active} = edited;
  await recordDueDoses(transaction, [previous]);
  const version = active
    ? previous
    : await withdrawDueDoses(transaction, previous);
  const storedDoses = await transaction.query<{scheduledAt: string}>(
    `SELECT scheduled_at AS "scheduledAt" FROM dose_logs
     WHERE medication_id = $1 AND scheduled_at >= $2 AND scheduled_at < $2 + interval '1 day'`,
    [id, fromIndiaTime(toIndiaDate(now))],
  );
  const storedTimes = storedDoses.map(dose => Date.parse(dose.scheduledAt));
  const scheduledAfter = getEditStart(previous, times, {
    storedTimes,
    now,
  }).toISOString();
  const {endDate, endTime} = getEditedEnd(
    previous,
    {...edited, scheduledAfter},
    {storedTimes, now},
  );
  await transaction.query(
    `UPDATE medications SET name = $2, dose = $3, times = $4, start_date = $5, end_date = $6,
       end_time = $7, active = $8, scheduled_after = $9, previous_versions = jsonb_path_query_array(
         previous_versions || $10::jsonb, '$[last - ${MAX_VERSION_COUNT - 1} to last]')
     WHERE id = $1`,
    [
      id,
      name,
      dose,
      times,
      startDate,
      endDate,
      endTime,
      active,
      scheduledAfter,
      version,
    ],
  );
  await recordDueDoses(transaction, [
    {...edited, scheduledAfter, endDate, endTime},
  ]);
}
