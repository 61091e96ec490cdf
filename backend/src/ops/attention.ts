import {formatRupees} from '@kushalam/domain/money';
import {toIndiaWallClock, type Instant} from '@kushalam/domain/time';
import {REFUND_MESSAGE_KIND} from '../bookings/payments/refunds';
import {listUnattendedCriticalResults} from '../health/results/critical/listUnattendedCriticalResults';
import type {Transaction} from '../platform/database';

const FAILING_REFUND_ATTEMPT_COUNT = 3;

/** Table rows by heading. */
type AttentionItems = Record<string, object[]>;

export function formatIndiaTime(instant: Instant): string {
  return toIndiaWallClock(instant).format('YYYY-MM-DD HH:mm');
}

async function listCriticalResults(
  transaction: Transaction,
): Promise<object[]> {
  const results = await listUnattendedCriticalResults(transaction);
  return results.map(result => ({
    booking: result.bookingReference,
    patient: result.patientName,
    phones: result.phones.join(' '),
    provider: `${result.providerName} ${result.providerPhone}`,
    providerCalls: result.callCount,
    since: formatIndiaTime(result.raisedAt),
  }));
}

/** Includes deadlines that no sweep has worked yet, which shows a server that has stopped. */
async function listOverdueBookings(
  transaction: Transaction,
): Promise<object[]> {
  const bookings = await transaction.query<{since: string}>(
    `SELECT reference AS booking, stage, patients.name AS patient, callback_phone AS phone,
            concat_ws(' ', provider.name, provider.phone) AS provider, first_due_at AS since
     FROM bookings
     JOIN patients ON patients.id = bookings.patient_id
     LEFT JOIN users provider ON provider.id = bookings.provider_id
     WHERE is_paid AND (is_overdue OR deadline_at <= $1) ORDER BY first_due_at`,
    [transaction.now],
  );
  return bookings.map(booking => ({
    ...booking,
    since: formatIndiaTime(booking.since),
  }));
}

async function listFailingRefunds(transaction: Transaction): Promise<object[]> {
  const refunds = await transaction.query<{amount: number; since: string}>(
    `SELECT coalesce(bookings.reference, payments.receipt_number) AS booking, refunds.amount_paise AS amount,
            payments.gateway_ref AS payment, outbox.attempt_count AS attempts,
            refunds.created_at AS since
     FROM outbox
     JOIN refunds ON refunds.id = (outbox.payload ->> 'refundId')::uuid
     JOIN payments ON payments.id = refunds.payment_id
     LEFT JOIN bookings ON bookings.id = payments.booking_id
     WHERE outbox.kind = $1 AND (outbox.attempt_count >= $2 OR refunds.due_at <= $3)
     ORDER BY refunds.created_at`,
    [REFUND_MESSAGE_KIND, FAILING_REFUND_ATTEMPT_COUNT, transaction.now],
  );
  return refunds.map(refund => ({
    ...refund,
    amount: formatRupees(refund.amount),
    since: formatIndiaTime(refund.since),
  }));
}

/** New providers, and dormant ones who have signed in again. */
function listPendingProviders(transaction: Transaction): Promise<object[]> {
  return transaction.query(
    `SELECT name, kind, phone FROM providers JOIN users ON users.id = user_id
     WHERE verification = 'pending' ORDER BY name`,
  );
}

export async function listAttentionItems(
  transaction: Transaction,
): Promise<AttentionItems> {
  return {
    'Unacknowledged critical results': await listCriticalResults(transaction),
    'Overdue bookings': await listOverdueBookings(transaction),
    'Failing refunds': await listFailingRefunds(transaction),
    'Providers to verify': await listPendingProviders(transaction),
  };
}

export function printAttentionItems(items: AttentionItems): void {
  for (const [heading, rows] of Object.entries(items)) {
    console.log(`${heading}: ${rows.length}`);
    if (rows.length > 0) {
      console.table(rows);
    }
  }
}
