import {CONSULT_NOW_TEXTS} from '@kushalam/domain/bookings/data/consultTexts';
import type {
  ConsultNow,
  consultRoutes,
  Queue,
} from '@kushalam/domain/contract/consults';
import {
  CONSULTANT_KINDS,
  type ConsultantKind,
} from '@kushalam/domain/contract/providers';
import {addMinutes, getAge} from '@kushalam/domain/time';
import type {StepChange} from '../../bookings/journey/hooks';
import {createBookingNotice} from '../../bookings/journey/messages';
import {isOffered} from '../../bookings/visits/updateVisit';
import {notifyAccounts} from '../../people/notices/sendNotice';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import type {RouteRequest} from '../../platform/http/endpoint';
import {publishEvent, publishEvents} from '../../platform/live/publishEvent';
import {PATIENT_WAITING_TITLE} from './messages';

const MAX_LISTED_PATIENT_COUNT = 50;
const MAX_NOTIFIED_PROVIDER_COUNT = 10;
/** A provider whose app has not read the queue for this long is offline. */
const PRESENCE_TIMEOUT_MINUTES = 10;

/** $1 is the kind. A subquery, because the planner answers the join by scanning every provider. */
const FROM_ON_DEMAND_PROVIDERS = `
  FROM consultants WHERE on_demand
    AND (SELECT verification = 'verified' AND kind = $1 FROM providers WHERE user_id = consultants.provider_id)`;

/** $1 is the time now. It needs no join, because losing verification clears `online_until`. */
export function buildOnlineCountQuery(kindColumn: string): string {
  return `SELECT count(*) FROM consultants
          WHERE on_demand AND online_until > $1::timestamptz
            AND (specialty = 'nutrition') = (${kindColumn} = 'nutritionist')`;
}

export function getConsultNow({database, clock}: Context): Promise<ConsultNow> {
  return database.queryOne(
    `SELECT fee_paise AS "feePaise",
            (SELECT json_object_agg(kind, json_build_object(
               'onlineCount', (${buildOnlineCountQuery('kind')}),
               'waitingCount', (SELECT count(*) FROM consults WHERE queue_number IS NOT NULL AND requested_kind = kind)))
             FROM unnest($2::text[]) AS kind) AS queues
     FROM consult_now_fee`,
    [clock.now(), CONSULTANT_KINDS],
  );
}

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

export const SELECT_ON_DEMAND_STATE = `
  SELECT on_demand AS "onDemand",
         (SELECT id FROM bookings
          WHERE provider_id = $1 AND type = 'consult_now' AND finished_at IS NULL) AS "currentJobId"
  FROM consultants WHERE provider_id = $1`;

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

async function publishPositions(
  transaction: Transaction,
  kind: ConsultantKind,
): Promise<void> {
  const entries = await transaction.query<{id: string; patientId: string}>(
    `SELECT id, patient_id AS "patientId" FROM consults JOIN bookings USING (id)
     WHERE queue_number IS NOT NULL AND requested_kind = $1
     ORDER BY queue_number LIMIT ${MAX_LISTED_PATIENT_COUNT}`,
    [kind],
  );
  await publishEvents(
    transaction,
    'queue.position',
    entries.map(({id, patientId}, index) => ({
      payload: {bookingId: id, position: index + 1},
      patientId,
    })),
  );
}

/** One patient needs one provider, so only the free ones who were online last get a notice. */
async function notifyFreeProviders(
  transaction: Transaction,
  kind: ConsultantKind,
): Promise<void> {
  const {userIds} = await transaction.queryOne<{userIds: string[]}>(
    `SELECT ARRAY(
       SELECT provider_id ${FROM_ON_DEMAND_PROVIDERS} AND NOT EXISTS (
         SELECT FROM bookings
         WHERE provider_id = consultants.provider_id AND type = 'consult_now' AND finished_at IS NULL)
       ORDER BY online_until DESC NULLS LAST LIMIT ${MAX_NOTIFIED_PROVIDER_COUNT}
     ) AS "userIds"`,
    [kind],
  );
  const notice = createBookingNotice('patient_waiting', PATIENT_WAITING_TITLE, [
    CONSULT_NOW_TEXTS.typeName,
  ]);
  await notifyAccounts(transaction, userIds, {
    notice,
    target: {type: 'worklist'},
  });
}

/** Puts a Consult Now into its queue or takes it out, and tells the providers and those who wait. */
export async function updateQueue(
  transaction: Transaction,
  {previous, booking}: StepChange,
): Promise<void> {
  const isWaiting = isOffered(booking);
  if (isWaiting === isOffered(previous)) {
    return;
  }
  const {kind} = await transaction.queryOne<{kind: ConsultantKind}>(
    `UPDATE consults SET queue_number = CASE WHEN $2 THEN nextval('consult_queue_numbers') END
     WHERE id = $1 RETURNING requested_kind AS kind`,
    [booking.id, isWaiting],
  );
  await publishPositions(transaction, kind);
  const {userIds} = await transaction.queryOne<{userIds: string[]}>(
    `SELECT ARRAY(SELECT provider_id ${FROM_ON_DEMAND_PROVIDERS}) AS "userIds"`,
    [kind],
  );
  await publishEvent(
    transaction,
    'offer.changed',
    {bookingId: booking.id},
    {userIds},
  );
  if (!isWaiting) {
    return;
  }
  // The joins of an earlier provider's call say nothing about the next one's mode.
  await transaction.query('DELETE FROM call_joins WHERE booking_id = $1', [
    booking.id,
  ]);
  await notifyFreeProviders(transaction, kind);
}
