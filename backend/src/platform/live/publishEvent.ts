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

/** Every server process receives the event's id when the transaction commits. */
export async function publishEvent<Name extends LiveEventName>(
  transaction: Transaction,
  name: Name,
  payload: LiveEvents[Name],
  {patientId, userIds = []}: Audience,
): Promise<void> {
  await transaction.query(
    `INSERT INTO live_events (name, payload, patient_id, user_ids, expires_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING pg_notify('${LIVE_EVENT_CHANNEL}', id::text)`,
    [
      name,
      payload,
      patientId,
      userIds,
      addMinutes(transaction.now, RETENTION_MINUTES),
    ],
  );
}
