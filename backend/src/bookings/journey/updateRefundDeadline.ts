import type {Transaction} from '../../platform/database';
import type {StoredBooking} from './storedBooking';

/** Copies the due times of a locked booking's pending refunds to the booking. */
export async function updateRefundDeadline(
  transaction: Transaction,
  booking: StoredBooking,
): Promise<StoredBooking> {
  const {dueAt} = await transaction.queryOne<{dueAt: string | null}>(
    `UPDATE bookings SET (refund_due_at, refund_deadline_at) = (
       SELECT min(refunds.due_at), min(refunds.due_at) FILTER (WHERE NOT refunds.is_delayed)
       FROM payments JOIN refunds ON refunds.payment_id = payments.id
       WHERE payments.booking_id = $1 AND refunds.gateway_ref IS NULL
     )
     WHERE id = $1 RETURNING refund_due_at AS "dueAt"`,
    [booking.id],
  );
  return {...booking, refundDueAt: dueAt ? new Date(dueAt) : null};
}
