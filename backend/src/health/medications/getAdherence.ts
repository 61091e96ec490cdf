import type {
  Adherence,
  AdherenceDay,
  medicationRoutes,
} from '@kushalam/domain/contract/medications';
import {
  ADHERENCE_DAY_COUNT,
  calculateAdherence,
} from '@kushalam/domain/medications/adherence';
import {addDays, fromIndiaTime, toIndiaDate} from '@kushalam/domain/time';
import {requirePatientAccess} from '../../people/access/requirePatientAccess';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';

export async function getAdherence(
  {database, clock}: Context,
  {user, params}: RouteRequest<typeof medicationRoutes.getAdherence>,
): Promise<Adherence> {
  const tomorrow = addDays(toIndiaDate(clock.now()), 1);
  const firstDate = addDays(tomorrow, -ADHERENCE_DAY_COUNT);
  const loggedDays = await database.query<AdherenceDay>(
    `SELECT (log.scheduled_at AT TIME ZONE 'Asia/Kolkata')::date AS date,
            count(*) FILTER (WHERE state = 'taken') AS taken,
            count(*) FILTER (WHERE state = 'skipped') AS skipped,
            count(*) FILTER (WHERE state = 'missed') AS missed
     FROM patient_access access
     JOIN medications USING (patient_id)
     JOIN dose_logs log ON log.medication_id = medications.id
     WHERE access.user_id = $1 AND access.member_id = $2
       AND log.scheduled_at >= $3 AND log.scheduled_at < $4
     GROUP BY 1`,
    [user.id, params.id, fromIndiaTime(firstDate), fromIndiaTime(tomorrow)],
  );
  if (loggedDays.length === 0) {
    await requirePatientAccess(database, user.id, params.id);
  }
  const days = Array.from({length: ADHERENCE_DAY_COUNT}, (_value, index) => {
    const date = addDays(firstDate, index);
    const emptyDay = {date, taken: 0, skipped: 0, missed: 0};
    return loggedDays.find(day => day.date === date) ?? emptyDay;
  });
  return {percent: calculateAdherence(days), days};
}
