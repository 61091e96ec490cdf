import {CONSULT_NOW_TEXTS} from '@kushalam/domain/bookings/data/consultTexts';
import type {
  ConsultNow,
  consultRoutes,
  Queue,
} from '@kushalam/domain/contract/consults';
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
const MAX_NOTIFIED_DOCTOR_COUNT = 10;
/** A doctor whose app has not read the queue for this long is offline. */
const PRESENCE_TIMEOUT_MINUTES = 10;

const FROM_ON_DEMAND_DOCTORS = `
  FROM consultants JOIN providers ON providers.user_id = consultants.provider_id
  WHERE on_demand AND verification = 'verified'`;

/** $1 is the time now. Losing verification clears `online_until`. */
export const COUNT_ONLINE_DOCTORS =
  'SELECT count(*) FROM consultants WHERE on_demand AND online_until > $1::timestamptz';

export function getConsultNow({database, clock}: Context): Promise<ConsultNow> {
  return database.queryOne(
    `SELECT fee_paise AS "feePaise", (${COUNT_ONLINE_DOCTORS}) AS "onlineDoctorCount",
            (SELECT count(*) FROM consults WHERE queue_number IS NOT NULL) AS "waitingCount"
     FROM consult_now_fee`,
    [clock.now()],
  );
}

async function listWaitingPatients({
  database,
  clock,
}: Context): Promise<Queue['items']> {
  const now = clock.now();
  const rows = await database.query<
    Omit<Queue['items'][number], 'patientAge'> & {dob: string}
  >(
    `SELECT bookings.id, notes AS symptoms, dob, gender AS "patientGender", language, due_at AS "acceptBy"
     FROM consults JOIN bookings USING (id) JOIN patients ON patients.id = bookings.patient_id
     WHERE queue_number IS NOT NULL AND due_at > $1
     ORDER BY queue_number LIMIT ${MAX_LISTED_PATIENT_COUNT}`,
    [now],
  );
  return rows.map(({dob, ...row}) => ({...row, patientAge: getAge(dob, now)}));
}

export const SELECT_DOCTOR_STATE = `
  SELECT on_demand AS "onDemand",
         (SELECT id FROM bookings
          WHERE provider_id = $1 AND type = 'consult_now' AND finished_at IS NULL) AS "currentJobId"
  FROM consultants WHERE provider_id = $1`;

/** Also serves as the doctor's heartbeat. */
export async function getQueue(
  context: Context,
  {user}: {user: {id: string}},
): Promise<Queue> {
  const doctor = await context.database.queryOne<Omit<Queue, 'items'>>(
    `WITH heartbeat AS (UPDATE consultants SET online_until = $2 WHERE provider_id = $1 AND on_demand)
     ${SELECT_DOCTOR_STATE}`,
    [user.id, addMinutes(context.clock.now(), PRESENCE_TIMEOUT_MINUTES)],
  );
  return {
    ...doctor,
    items: doctor.onDemand ? await listWaitingPatients(context) : [],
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

async function publishPositions(transaction: Transaction): Promise<void> {
  const entries = await transaction.query<{id: string; patientId: string}>(
    `SELECT id, patient_id AS "patientId" FROM consults JOIN bookings USING (id)
     WHERE queue_number IS NOT NULL ORDER BY queue_number LIMIT ${MAX_LISTED_PATIENT_COUNT}`,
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

/** One patient needs one doctor, so only the free doctors who were online last get a notice. */
async function notifyFreeDoctors(transaction: Transaction): Promise<void> {
  const {userIds} = await transaction.queryOne<{userIds: string[]}>(
    `SELECT ARRAY(
       SELECT provider_id ${FROM_ON_DEMAND_DOCTORS} AND NOT EXISTS (
         SELECT FROM bookings
         WHERE provider_id = consultants.provider_id AND type = 'consult_now' AND finished_at IS NULL)
       ORDER BY online_until DESC NULLS LAST LIMIT ${MAX_NOTIFIED_DOCTOR_COUNT}
     ) AS "userIds"`,
  );
  const notice = createBookingNotice('patient_waiting', PATIENT_WAITING_TITLE, [
    CONSULT_NOW_TEXTS.typeName,
  ]);
  await notifyAccounts(transaction, userIds, {
    notice,
    target: {type: 'worklist'},
  });
}

/** Puts a Consult Now into the queue or takes it out, and tells the doctors and those who wait. */
export async function updateQueue(
  transaction: Transaction,
  {previous, booking}: StepChange,
): Promise<void> {
  const isWaiting = isOffered(booking);
  if (isWaiting === isOffered(previous)) {
    return;
  }
  await transaction.query(
    "UPDATE consults SET queue_number = CASE WHEN $2 THEN nextval('consult_queue_numbers') END WHERE id = $1",
    [booking.id, isWaiting],
  );
  await publishPositions(transaction);
  const {userIds} = await transaction.queryOne<{userIds: string[]}>(
    `SELECT ARRAY(SELECT provider_id ${FROM_ON_DEMAND_DOCTORS}) AS "userIds"`,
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
  // The joins of an earlier doctor's call say nothing about the next one's mode.
  await transaction.query('DELETE FROM call_joins WHERE booking_id = $1', [
    booking.id,
  ]);
  await notifyFreeDoctors(transaction);
}
