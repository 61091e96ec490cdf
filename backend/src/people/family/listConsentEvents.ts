import type {
  ConsentEvent,
  familyRoutes,
} from '@kushalam/domain/contract/family';
import type {Page} from '@kushalam/domain/contract/page';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {createPage, decodeCursor} from '../../platform/pagination';

const eventIdSchema = z.int();

/** Lists the events of the patients on the user's number, and of the unapproved requests sent to it. */
export async function listConsentEvents(
  {database}: Context,
  {user, query}: RouteRequest<typeof familyRoutes.listConsentEvents>,
): Promise<Page<ConsentEvent>> {
  const beforeId =
    decodeCursor(query.cursor, eventIdSchema) ?? Number.MAX_SAFE_INTEGER;
  const rows = await database.query<ConsentEvent>(
    `SELECT event.id, event.kind, event.method, nullif(manager.name, '') AS "managerName",
            event.patient_name AS "patientName", event.created_at AS "createdAt"
     FROM users
     CROSS JOIN LATERAL (
       SELECT consent_events.*, patients.name AS patient_name
       FROM patients JOIN consent_events ON consent_events.patient_id = patients.id
       WHERE patients.phone = users.phone
       UNION ALL
       SELECT consent_events.*, patients.name
       FROM consent_events JOIN patients ON patients.id = consent_events.patient_id
       WHERE consent_events.phone = users.phone AND patients.phone IS NULL
     ) event
     JOIN users manager ON manager.id = event.manager_id
     WHERE users.id = $1 AND event.id < $2
     ORDER BY event.id DESC LIMIT $3`,
    [user.id, beforeId, query.limit + 1],
  );
  return createPage(rows, query.limit, row => row.id);
}
