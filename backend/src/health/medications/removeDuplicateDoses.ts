import {MISSED_AFTER_MINUTES} from '@kushalam/domain/medications/doses';
import {
  hasDuplicateDose,
  hasRemainingDoses,
  normalizeName,
} from '@kushalam/domain/medications/schedule';
import {addMinutes, toIndiaDate, type PlainDate} from '@kushalam/domain/time';
import {getPatientName} from '../../people/family/getPatientName';
import {PATIENTS_MERGED_KIND} from '../../people/family/mergePatients';
import {notifyFamily} from '../../people/notices/sendNotice';
import {createMessage, toSmsMessage} from '../../people/notices/templates';
import type {Transaction} from '../../platform/database';
import {publishEvent} from '../../platform/live/publishEvent';
import type {OutboxHandler} from '../../platform/work/outbox';
import {SELECT_MEDICATION_ROWS, type MedicationRow} from './lockMedication';
import {duplicateMedicationNotice} from './messages';
import {saveEdit} from './saveEdit';

/** True if `longer`, which ends no sooner, gives the same dose on every remaining day of `course`. */
function coversCourse(
  longer: MedicationRow,
  course: MedicationRow,
  today: PlainDate,
): boolean {
  return (
    hasDuplicateDose(longer, course) &&
    normalizeName(longer.dose) === normalizeName(course.dose) &&
    (longer.startDate <= today || longer.startDate <= course.startDate)
  );
}

/** Withdraws `source`'s due doses at `target`'s times, and moves its logs so that `target` does not ask for those doses again. */
async function transferOpenDoses(
  transaction: Transaction,
  source: MedicationRow,
  target: MedicationRow,
): Promise<void> {
  await transaction.query(
    `WITH removed AS (
       DELETE FROM dose_logs log
       WHERE medication_id = $1
         AND to_char(scheduled_at AT TIME ZONE 'Asia/Kolkata', 'HH24:MI') = ANY ($2)
         AND (state IS NULL OR scheduled_at > $4 AND NOT EXISTS (
           SELECT FROM dose_logs
           WHERE medication_id = $3 AND scheduled_at = log.scheduled_at AND logged_at IS NOT NULL))
       RETURNING *
     )
     INSERT INTO dose_logs (medication_id, scheduled_at, name, dose, state, logged_at, logged_by)
     SELECT $3, scheduled_at, name, dose, state, logged_at, logged_by FROM removed WHERE logged_at IS NOT NULL
     ON CONFLICT (medication_id, scheduled_at) DO UPDATE
       SET state = excluded.state, logged_at = excluded.logged_at, logged_by = excluded.logged_by`,
    [
      source.id,
      target.times,
      target.id,
      addMinutes(transaction.now, -MISSED_AFTER_MINUTES),
    ],
  );
}

async function notifyOfDuplicate(
  transaction: Transaction,
  patientId: string,
): Promise<void> {
  const notice = createMessage(duplicateMedicationNotice, {
    patientName: await getPatientName(transaction, patientId),
  });
  await notifyFamily(transaction, patientId, {
    notice,
    sms: toSmsMessage(notice),
    target: {type: 'family'},
  });
}

/** Removes the doses that another course repeats exactly. Only the family can choose between the others. */
async function removeDuplicateDoses(
  transaction: Transaction,
  patientId: string,
): Promise<void> {
  const {now} = transaction;
  const today = toIndiaDate(now);
  const courses = await transaction.query<MedicationRow>(
    `${SELECT_MEDICATION_ROWS} WHERE patient_id = $1
     ORDER BY end_date DESC NULLS FIRST, end_time DESC NULLS FIRST, start_date, sequence FOR UPDATE`,
    [patientId],
  );
  const keptCourses: MedicationRow[] = [];
  let hasConflict = false;
  const openSince = addMinutes(now, -MISSED_AFTER_MINUTES);
  for (const course of courses.filter(item =>
    hasRemainingDoses(item, openSince),
  )) {
    const coveringCourses = keptCourses.filter(kept =>
      coversCourse(kept, course, today),
    );
    const coveredTimes = coveringCourses.flatMap(kept => kept.times);
    const times = course.times.filter(time => !coveredTimes.includes(time));
    if (times.length < course.times.length) {
      const changes = times.length > 0 ? {times} : {active: false};
      await saveEdit(transaction, course, {...course, ...changes});
      for (const coveringCourse of coveringCourses) {
        await transferOpenDoses(transaction, course, coveringCourse);
      }
      await publishEvent(transaction, 'medication.changed', {}, {patientId});
    }
    const remainder = {...course, times};
    hasConflict ||= keptCourses.some(kept => hasDuplicateDose(kept, remainder));
    keptCourses.push(remainder);
  }
  if (hasConflict) {
    await notifyOfDuplicate(transaction, patientId);
  }
}

/** Two histories that are joined may both list a medicine at the same time. */
export const DUPLICATE_DOSE_HANDLER: OutboxHandler<{patientId: string}> = {
  kind: PATIENTS_MERGED_KIND,
  deliver: ({database}, {patientId}) =>
    database.runTransaction(transaction =>
      removeDuplicateDoses(transaction, patientId),
    ),
};
