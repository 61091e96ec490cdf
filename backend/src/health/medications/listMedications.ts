import type {
  Medication,
  medicationRoutes,
} from '@kushalam/domain/contract/medications';
import {
  addDays,
  fromIndiaTime,
  toIndiaDate,
  type PlainDate,
} from '@kushalam/domain/time';
import {requirePatientAccess} from '../../people/access/requirePatientAccess';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {requireFound} from '../../platform/problemError';

const ISO_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

export const MEDICATION_COLUMNS = `
  medication.id, medication.name, medication.dose, medication.times, medication.active,
  medication.start_date AS "startDate", medication.end_date AS "endDate", medication.end_time AS "endTime",
  medication.record_id AS "recordId", medication.scheduled_after AS "scheduledAfter"`;

/** Selects `Dose` rows. Timestamps are formatted here, because pg does not parse them inside JSON. */
export const SELECT_DOSES = `
  SELECT log.id, log.medication_id AS "medicationId", log.name, log.dose, log.state,
         to_char(log.scheduled_at, ${ISO_FORMAT}) AS "scheduledAt",
         to_char(log.logged_at, ${ISO_FORMAT}) AS "loggedAt",
         (SELECT name FROM users WHERE id = log.logged_by) AS "loggedByName"
  FROM dose_logs log`;

interface MedicationFilter {
  memberId?: string;
  medicationIds?: string[];
  /** `doseLogs` covers this day and the two next to it. Defaults to today. */
  date?: PlainDate;
}

export async function findMedications(
  {database, clock}: Context,
  userId: string,
  {memberId, medicationIds, date = toIndiaDate(clock.now())}: MedicationFilter,
): Promise<Medication[]> {
  const medications = await database.query<Medication>(
    `SELECT ${MEDICATION_COLUMNS}, access.member_id AS "memberId",
            (SELECT coalesce(json_agg(dose_log), '[]') FROM (
               ${SELECT_DOSES}
               WHERE log.medication_id = medication.id
                 AND log.scheduled_at >= $4 AND log.scheduled_at < $4 + interval '3 days'
               ORDER BY log.scheduled_at
             ) dose_log) AS "doseLogs"
     FROM patient_access access JOIN medications medication USING (patient_id)
     WHERE access.user_id = $1
       AND ($2::uuid IS NULL OR access.member_id = $2)
       AND ($3::uuid[] IS NULL OR medication.id = ANY ($3))
     ORDER BY medication.sequence`,
    [userId, memberId, medicationIds, fromIndiaTime(addDays(date, -1))],
  );
  if (memberId && medications.length === 0) {
    await requirePatientAccess(database, userId, memberId);
  }
  return medications;
}

export async function getMedication(
  context: Context,
  userId: string,
  medicationId: string,
): Promise<Medication> {
  const [medication] = await findMedications(context, userId, {
    medicationIds: [medicationId],
  });
  return requireFound(medication);
}

export async function listMedications(
  context: Context,
  {user, query}: RouteRequest<typeof medicationRoutes.listMedications>,
): Promise<{items: Medication[]}> {
  return {items: await findMedications(context, user.id, query)};
}
