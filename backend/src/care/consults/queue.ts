import type {consultRoutes, Queue} from '@kushalam/domain/contract/consults';
import {addMinutes, getAge} from '@kushalam/domain/time';
import type {Context} from '../../platform/context';
import type {RouteRequest} from '../../platform/http/endpoint';
import {SELECT_ON_DEMAND_STATE} from './onDemandProviders';

// The Consult Now queue as a provider sees it.

export const MAX_LISTED_PATIENT_COUNT = 50;
/** A provider whose app has not read the queue for this long is offline. */
const PRESENCE_TIMEOUT_MINUTES = 10;

async function listWaitingPatients(
  {database, clock}: Context,
  providerId: string,
): Promise<Queue['items']> {
  const now = clock.now();
  const rows = await database.query<
    Omit<Queue['items'][number], 'patientAge'> & {dob: string}
  >(
    `SELECT bookings.id, notes AS symptoms, dob, gender AS "patientGender", language, due_at AS "acceptBy"
     FROM consults JOIN bookings USING (id) JOIN patients ON patients.id = bookings.patient_id
     WHERE queue_number IS NOT NULL AND due_at > $1
       AND requested_kind = (SELECT kind FROM providers WHERE user_id = $2)
     ORDER BY queue_number LIMIT ${MAX_LISTED_PATIENT_COUNT}`,
    [now, providerId],
  );
  return rows.map(({dob, ...row}) => ({...row, patientAge: getAge(dob, now)}));
}

/** Also serves as the provider's heartbeat. */
export async function getQueue(
  context: Context,
  {user}: {user: {id: string}},
): Promise<Queue> {
  const state = await context.database.queryOne<Omit<Queue, 'items'>>(
    `WITH heartbeat AS (UPDATE consultants SET online_until = $2 WHERE provider_id = $1 AND on_demand)
     ${SELECT_ON_DEMAND_STATE}`,
    [user.id, addMinutes(context.clock.now(), PRESENCE_TIMEOUT_MINUTES)],
  );
  return {
    ...state,
    items: state.onDemand ? await listWaitingPatients(context, user.id) : [],
  };
}

export async function setOnDemand(
  context: Context,
  request: RouteRequest<typeof consultRoutes.setOnDemand>,
): Promise<Queue> {
  await context.database.query(
    'UPDATE consultants SET on_demand = $2 WHERE provider_id = $1',
    [request.user.id, request.body.onDemand],
  );
  return getQueue(context, request);
}
