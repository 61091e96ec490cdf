import {CONSULT_NOW_TEXTS} from '@kushalam/domain/bookings/data/consultTexts';
import type {ConsultantKind} from '@kushalam/domain/contract/providers';
import type {StepChange} from '../../bookings/journey/hooks';
import {createBookingNotice} from '../../bookings/journey/messages';
import {isOffered} from '../../bookings/visits/updateVisit';
import {notifyAccounts} from '../../people/notices/sendNotice';
import type {Transaction} from '../../platform/database';
import {publishEvent, publishEvents} from '../../platform/live/publishEvent';
import {PATIENT_WAITING_TITLE} from './messages';
import {FROM_ON_DEMAND_PROVIDERS} from './onDemandProviders';
import {MAX_LISTED_PATIENT_COUNT} from './queue';

const MAX_NOTIFIED_PROVIDER_COUNT = 10;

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
    // Makes the next heartbeat record the join of a patient who stayed in an earlier provider's call.
    await transaction.query(
      'UPDATE call_peers SET media = NULL WHERE booking_id = $1',
      [booking.id],
    );
    return;
  }
  // The joins of an earlier provider's call say nothing about the next one's mode.
  await transaction.query('DELETE FROM call_joins WHERE booking_id = $1', [
    booking.id,
  ]);
  await notifyFreeProviders(transaction, kind);
}
