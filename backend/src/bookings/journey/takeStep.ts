import {
  applyStep,
  checkStep,
  getDueStep,
} from '@kushalam/domain/bookings/applyStep';
import {getEntry} from '@kushalam/domain/bookings/journey';
import {getJourney} from '@kushalam/domain/bookings/journeys';
import type {Transaction} from '../../platform/database';
import {ProblemError} from '../../platform/problemError';
import {restoreCredit} from '../packages/credits';
import {insertRefund} from '../payments/refunds';
import {announceStep, type StepInput} from './announceStep';
import type {BookingTransaction} from './hooks';
import {
  listStateValues,
  STATE_COLUMNS,
  STATE_PARAMETERS,
  type StoredBooking,
} from './storedBooking';
import {updateRefundDeadline} from './updateRefundDeadline';

export function assertStepAllowed(
  booking: StoredBooking,
  {step, party}: StepInput,
  now: Date,
): void {
  const problem = checkStep(
    getJourney(booking.type),
    booking,
    step,
    party,
    now,
  );
  if (problem) {
    throw new ProblemError(problem);
  }
}

async function saveStep(
  transaction: Transaction,
  booking: StoredBooking,
  {step, party, actorId, detail = {}}: StepInput,
): Promise<void> {
  await transaction.deferStatement(
    `WITH booking AS (
       UPDATE bookings SET (${STATE_COLUMNS}) = (${STATE_PARAMETERS}) WHERE id = $24 RETURNING id, status
     )
     INSERT INTO booking_events (booking_id, sequence, status, step, party, actor_id, detail, occurred_at)
     SELECT id, (SELECT max(sequence) + 1 FROM booking_events WHERE booking_id = $24),
            status, $25, $26, $27, $28, $29
     FROM booking`,
    [
      ...listStateValues(booking),
      booking.id,
      step,
      party,
      actorId,
      JSON.stringify(detail),
      transaction.now,
    ],
  );
}

/**
 * Takes one step on a locked booking: checks the journey table, then writes the new state, the
 * event, its notices and any refund. Returns the booking after the steps that follow from it.
 */
export async function takeStep(
  transaction: BookingTransaction,
  previous: StoredBooking,
  input: StepInput,
): Promise<StoredBooking> {
  const {now, bookingHooks} = transaction;
  const {step, detail = {}} = input;
  assertStepAllowed(previous, input, now);
  const booking = applyStep(
    getJourney(previous.type),
    previous,
    step,
    detail,
    now,
  );
  const change = {step, previous, booking};
  await saveStep(transaction, booking, input);
  await getEntry(bookingHooks, booking.type).afterStep(transaction, change);
  await announceStep(transaction, change, input);

  const {paymentId, payerId, packageCreditId} = booking;
  if (previous.holdsCredit && !booking.holdsCredit && packageCreditId) {
    const {userId} = await restoreCredit(transaction, packageCreditId);
    return takeStep(transaction, booking, {
      step: 'credit_restored',
      party: 'system',
      detail: {hasPendingRefunds: booking.refundDueAt !== null},
      notifiedPayerId: userId,
    });
  }
  const amountPaise = previous.retainedPaise - booking.retainedPaise;
  if (amountPaise > 0 && paymentId && payerId) {
    return startRefund(transaction, booking, {
      id: paymentId,
      payerId,
      amountPaise,
    });
  }
  return takeDueStep(transaction, booking);
}

/** Refunds `amountPaise` of the payment `id`, and puts that on the timeline. */
export async function startRefund(
  transaction: BookingTransaction,
  booking: StoredBooking,
  {
    id,
    payerId,
    amountPaise,
  }: {id: string; payerId: string; amountPaise: number},
): Promise<StoredBooking> {
  await insertRefund(transaction, id, amountPaise);
  return takeStep(
    transaction,
    await updateRefundDeadline(transaction, booking),
    {
      step: 'refund_started',
      party: 'system',
      detail: {amountPaise},
      notifiedPayerId: payerId,
    },
  );
}

/** Takes the overdue or timeout step if the booking's deadline has passed. */
export async function takeDueStep(
  transaction: BookingTransaction,
  booking: StoredBooking,
): Promise<StoredBooking> {
  const step = getDueStep(getJourney(booking.type), booking, transaction.now);
  return step
    ? await takeStep(transaction, booking, {step, party: 'system'})
    : booking;
}
