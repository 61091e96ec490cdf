import {
  CONSULT_NOW_NAMES,
  SPECIALTY_NAMES,
} from '@kushalam/domain/care/consultTexts';
import {parseSlotId} from '@kushalam/domain/care/slots';
import type {
  NewConsult,
  NewConsultNow,
} from '@kushalam/domain/contract/consults';
import {idSchema} from '@kushalam/domain/contract/fields';
import {addMinutes, isAdult} from '@kushalam/domain/time';
import {setAttachments} from '../../bookings/journey/attachments';
import {
  insertBooking,
  type BookingOrder,
} from '../../bookings/journey/insertBooking';
import {
  requirePatientAccess,
  type Patient,
} from '../../people/access/requirePatientAccess';
import type {Transaction} from '../../platform/database';
import {ADULT_PRESENT} from './messages';
import {createSlotProblem, requireOpenSlot} from './openSlot';
import {reserveSlot} from './reserveSlot';

interface ConsultOrder extends Pick<BookingOrder, 'startsAt' | 'endsAt'> {
  patient: Patient;
  item: Omit<BookingOrder['items'][number], 'turnaroundHours'>;
  slotProviderId: string | null;
}

async function insertConsult(
  transaction: Transaction,
  userId: string,
  body: NewConsult | NewConsultNow,
  {patient, item, slotProviderId, startsAt, endsAt}: ConsultOrder,
): Promise<{id: string}> {
  const booking = await insertBooking(transaction, {
    startsAt,
    endsAt,
    type: body.type,
    patientId: patient.id,
    bookedBy: userId,
    items: [{...item, turnaroundHours: 0}],
    address: null,
    isFasting: false,
    preparation: isAdult(patient.dob, startsAt) ? [] : [ADULT_PRESENT],
    notes: body.symptoms,
  });
  await transaction.deferStatement(
    'INSERT INTO consults (id, slot_provider_id, requested_kind) VALUES ($1, $2, $3)',
    [
      booking.id,
      slotProviderId,
      body.type === 'consult_now' ? body.requestedKind : null,
    ],
  );
  if (body.recordIds.length > 0) {
    await setAttachments(transaction, booking.id, body.recordIds);
  }
  return booking;
}

export async function createConsult(
  transaction: Transaction,
  userId: string,
  body: NewConsult,
): Promise<{id: string}> {
  const {providerId, startMs} = parseSlotId(body.slotId);
  if (!idSchema.safeParse(providerId).success) {
    throw createSlotProblem(null);
  }
  const [{slot, provider}, patient] = await Promise.all([
    requireOpenSlot(transaction, {providerId, startMs, slotId: body.slotId}),
    requirePatientAccess(transaction, userId, body.memberId),
  ]);
  const {specialty, feePaise} = provider;
  const booking = await insertConsult(transaction, userId, body, {
    patient,
    item: {
      id: specialty,
      name: SPECIALTY_NAMES[specialty],
      pricePaise: feePaise,
    },
    slotProviderId: providerId,
    startsAt: new Date(slot.start),
    endsAt: addMinutes(slot.start, slot.durationMin),
  });
  await reserveSlot(
    transaction,
    {id: booking.id, bookedBy: userId},
    slot,
    'held',
  );
  return booking;
}

export async function createConsultNow(
  transaction: Transaction,
  userId: string,
  body: NewConsultNow,
): Promise<{id: string}> {
  const {pricePaise} = await transaction.queryOne<{pricePaise: number}>(
    'SELECT fee_paise AS "pricePaise" FROM consult_now_fee',
  );
  return insertConsult(transaction, userId, body, {
    patient: await requirePatientAccess(transaction, userId, body.memberId),
    item: {
      id: body.type,
      name: CONSULT_NOW_NAMES[body.requestedKind],
      pricePaise,
    },
    slotProviderId: null,
    startsAt: transaction.now,
    endsAt: transaction.now,
  });
}
