import type {LiveEventName, LiveEvents} from '@kushalam/domain/contract/events';
import {addMinutes} from '@kushalam/domain/time';
import type {Transaction} from '../database';

export const LIVE_EVENT_CHANNEL = 'live_events';

const RETENTION_MINUTES = 10;

export interface Audience {
  /** Whoever has access to this patient when the event is delivered. */
  patientId?: string;
  userIds?: string[];
}

/** Every server process receives the events' ids, in order, when the transaction commits. */
export async function publishEvents<Name extends LiveEventName>(
  transaction: Transaction,
  name: Name,
  events: (Audience & {payload: LiveEvents[Name]})[],
): Promise<void> {
  if (events.length === 0) {
    return;
  }
  await transaction.deferStatement(
    `INSERT INTO live_events (name, payload, patient_id, user_ids, expires_at)
     SELECT $1, payload, "patientId", coalesce("userIds", '{}'), $3
     FROM json_to_recordset($2) AS event (payload jsonb, "patientId" uuid, "userIds" uuid[])
     RETURNING pg_notify('${LIVE_EVENT_CHANNEL}', id::text)`,
    [
      name,
      JSON.stringify(events),
      addMinutes(transaction.now, RETENTION_MINUTES),
    ],
  );
}

export function publishEvent<Name extends LiveEventName>(
  transaction: Transaction,
  name: Name,
  payload: LiveEvents[Name],
  audience: Audience,
): Promise<void> {
  return publishEvents(transaction, name, [{...audience, payload}]);
}
