import type {Consent, familyRoutes} from '@kushalam/domain/contract/family';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';

export async function listConsents(
  {database}: Context,
  {user}: RouteRequest<typeof familyRoutes.listConsents>,
): Promise<{items: Consent[]}> {
  const items = await database.query<Consent>(
    `SELECT member.id, member.consent AS state, member.name AS "patientName",
            manager.name AS "managerName", manager.phone AS "managerPhone",
            CASE WHEN patient.phone IS NULL THEN member.dob = own_patient.dob
                 ELSE patient.id = own_patient.id END AS "isOwn",
            member.updated_at AS "updatedAt"
     FROM patients own_patient
     JOIN members member ON member.phone = own_patient.phone
     JOIN patients patient ON patient.id = member.patient_id
     JOIN users manager ON manager.id = member.owner_id
     WHERE own_patient.user_id = $1 AND member.consent IN ('pending', 'granted')
       AND NOT member.is_severed
     ORDER BY member.consent = 'pending' DESC, member.sequence DESC`,
    [user.id],
  );
  return {items};
}
