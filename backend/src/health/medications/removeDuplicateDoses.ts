import {
  hasDuplicateDose,
  hasRemainingDoses,
  normalizeName,
} from '@kushalam/domain/medications/schedule';
import {toIndiaDate, type PlainDate} from '@kushalam/domain/time';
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
  for (const course of courses.filter(item => hasRemainingDoses(item, now))) {
    const coveredTimes = keptCourses
      .filter(kept => coversCourse(kept, course, today))
      .flatMap(kept => kept.times);
    const times = course.times.filter(time => !coveredTimes.includes(time));
    if (times.length < course.times.length) {
      const changes = times.length > 0 ? {times} : {active: false};
      await saveEdit(transaction, course, {...course, ...changes});
      await transaction.query(
        `DELETE FROM dose_logs WHERE medication_id = $1 AND state IS NULL
           AND to_char(scheduled_at AT TIME ZONE 'Asia/Kolkata', 'HH24:MI') = ANY ($2)`,
        [course.id, coveredTimes],
      );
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
