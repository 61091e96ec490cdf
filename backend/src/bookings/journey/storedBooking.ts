import type {JourneyState} from '@kushalam/domain/bookings/journeyState';
import type {Address} from '@kushalam/domain/contract/addresses';
import type {BookingType} from '@kushalam/domain/contract/bookings';
import type {LocalizedText} from '@kushalam/domain/language';
import type {ScalarValue} from '../../platform/transaction';

export interface StoredBooking extends JourneyState {
  id: string;
  reference: string;
  type: BookingType;
  patientId: string;
  patientName: string;
  bookedBy: string;
  callbackPhone: string;
  address: Address | null;
  preparation: LocalizedText[];
  notes: string;
  sampleNumber: string | null;
  paymentId: string | null;
  payerId: string | null;
  packageCreditId: string | null;
  refundDueAt: Date | null;
}

/** Selects a `BookingRow` from `bookings` joined to `patients`. */
export const BOOKING_COLUMNS = `
  bookings.id, bookings.reference, bookings.type, bookings.patient_id AS "patientId",
  patients.name AS "patientName", bookings.booked_by AS "bookedBy",
  bookings.callback_phone AS "callbackPhone", bookings.address, bookings.preparation,
  bookings.notes, bookings.sample_number AS "sampleNumber", bookings.payment_id AS "paymentId",
  bookings.payer_id AS "payerId", bookings.refund_due_at AS "refundDueAt",
  bookings.package_credit_id AS "packageCreditId", bookings.holds_credit AS "holdsCredit",
  bookings.stage, bookings.status, bookings.last_step AS "lastStep", bookings.items,
  bookings.amount_paise AS "amountPaise", bookings.is_paid AS "isPaid",
  bookings.retained_paise AS "retainedPaise", bookings.provider_id AS "providerId",
  bookings.record_id AS "recordId", bookings.created_at AS "createdAt",
  bookings.starts_at AS "startsAt", bookings.ends_at AS "endsAt",
  bookings.service_started_at AS "serviceStartedAt", bookings.finished_at AS "finishedAt",
  bookings.wait_owner AS "waitOwner", bookings.due_at AS "dueAt",
  bookings.first_due_at AS "firstDueAt", bookings.deadline_at AS "deadlineAt",
  bookings.is_overdue AS "isOverdue", bookings.is_provider_at_fault AS "isProviderAtFault",
  bookings.is_fasting AS "isFasting", bookings.missed_visit_count AS "missedVisitCount"`;

export const SELECT_BOOKING = `
  SELECT ${BOOKING_COLUMNS}
  FROM bookings JOIN patients ON patients.id = bookings.patient_id WHERE bookings.id = $1`;

/** Selects the `BookingEvent` list of the enclosing query's `bookings` row. */
export const EVENTS_COLUMN = `
  (SELECT json_agg(json_build_object(
     'sequence', event.sequence, 'step', event.step, 'party', event.party, 'actorName', actor.name,
     'detail', event.detail, 'occurredAt', event.occurred_at) ORDER BY event.sequence)
   FROM booking_events event LEFT JOIN users actor ON actor.id = event.actor_id
   WHERE event.booking_id = bookings.id) AS events`;

type WithIsoDate<Value> = Value extends Date ? string : Value;

/** A booking as the database returns it, with ISO strings for dates. */
export type BookingRow = {
  [Key in keyof StoredBooking]: WithIsoDate<StoredBooking[Key]>;
};

function parseOptionalDate(text: string | null): Date | null {
  return text === null ? null : new Date(text);
}

export function parseBookingRow<Row extends BookingRow>(
  row: Row,
): Omit<Row, keyof BookingRow> & StoredBooking {
  return {
    ...row,
    createdAt: new Date(row.createdAt),
    startsAt: new Date(row.startsAt),
    endsAt: new Date(row.endsAt),
    serviceStartedAt: parseOptionalDate(row.serviceStartedAt),
    finishedAt: parseOptionalDate(row.finishedAt),
    dueAt: parseOptionalDate(row.dueAt),
    firstDueAt: parseOptionalDate(row.firstDueAt),
    deadlineAt: parseOptionalDate(row.deadlineAt),
    refundDueAt: parseOptionalDate(row.refundDueAt),
  };
}

export const STATE_COLUMNS = `
  stage, status, last_step, items, amount_paise, is_paid, retained_paise, provider_id, record_id,
  created_at, starts_at, ends_at, service_started_at, finished_at, wait_owner, due_at,
  first_due_at, deadline_at, is_overdue, is_provider_at_fault, is_fasting, missed_visit_count, holds_credit`;

export const STATE_PARAMETERS = `
  $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22, $23`;

/** Returns the values of `STATE_PARAMETERS`, in the order of `STATE_COLUMNS`. */
export function listStateValues(state: JourneyState): ScalarValue[] {
  return [
    state.stage,
    state.status,
    state.lastStep,
    JSON.stringify(state.items),
    state.amountPaise,
    state.isPaid,
    state.retainedPaise,
    state.providerId,
    state.recordId,
    state.createdAt,
    state.startsAt,
    state.endsAt,
    state.serviceStartedAt,
    state.finishedAt,
    state.waitOwner,
    state.dueAt,
    state.firstDueAt,
    state.deadlineAt,
    state.isOverdue,
    state.isProviderAtFault,
    state.isFasting,
    state.missedVisitCount,
    state.holdsCredit,
  ];
}
