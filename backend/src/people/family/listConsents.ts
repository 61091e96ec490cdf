import type {Consent, familyRoutes} from '@kushalam/domain/contract/family';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';

/** A provider consents only by reading out a code, so gets no requests to approve. */
export async function listConsents(
  {database}: Context,
  {user}: RouteRequest<typeof familyRoutes.listConsents>,
): Promise<{items: Consent[]}> {
  const items = await database.query<Consent>(
    `SELECT member.id, member.consent AS state, member.name AS "patientName",
            manager.name AS "managerName", manager.phone AS "managerPhone",
            CASE WHEN own_patient.id IS NULL THEN false
                 WHEN patient.phone IS NULL THEN member.dob = own_patient.dob
                 ELSE patient.id = own_patient.id END AS "isOwn",
            member.updated_at AS "updatedAt"
     FROM users
     LEFT JOIN patients own_patient ON own_patient.user_id = users.id
     JOIN members member ON member.phone = users.phone
     JOIN patients patient ON patient.id = member.patient_id
     JOIN users manager ON manager.id = member.owner_id
     WHERE users.id = $1 AND NOT member.is_severed
       AND (member.consent = 'granted' OR (member.consent = 'pending' AND own_patient.id IS NOT NULL))
     ORDER BY member.consent = 'pending' DESC, member.sequence DESC`,
    [user.id],
  );
  return {items};
}
