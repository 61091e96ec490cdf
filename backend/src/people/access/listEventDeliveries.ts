import type {Queryable} from '../../platform/database';
import type {EventDelivery} from '../../platform/live/startSocketServer';

export function listEventDeliveries(
  database: Queryable,
  eventIds: string[],
): Promise<EventDelivery[]> {
  return database.query<EventDelivery>(
    `SELECT event.name, event.payload, array_agg(sessions.id) AS "sessionIds"
     FROM live_events event
     CROSS JOIN LATERAL (
       SELECT unnest(event.user_ids) AS user_id
       UNION SELECT user_id FROM patient_access WHERE patient_id = event.patient_id
     ) recipient
     JOIN sessions USING (user_id)
     WHERE event.id = ANY ($1::bigint[])
     GROUP BY event.id ORDER BY array_position($1, event.id)`,
    [eventIds],
  );
}
