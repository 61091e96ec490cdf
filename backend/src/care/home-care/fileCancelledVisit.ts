import {isCancelled} from '@kushalam/domain/bookings/journeyState';
import {toIndiaDate} from '@kushalam/domain/time';
import {
  runBookingTransaction,
  type BookingContext,
  type StepChange,
} from '../../bookings/journey/hooks';
import {
  fileJobRecord,
  storeProviderPdf,
} from '../../bookings/journey/jobDocuments';
import {lockBooking} from '../../bookings/journey/lockBooking';
import {takeStep} from '../../bookings/journey/takeStep';
import type {Transaction} from '../../platform/database';
import {enqueueMessages, type OutboxHandler} from '../../platform/work/outbox';
import {listVitals} from './readVitals';
import {createVisitBlocks, VISIT_TITLE} from './visitDocument';

const MESSAGE_KIND = 'cancelled_visit';

interface CancelledVisit {
  bookingId: string;
  /** The assistant who made the visit, whom the booking may no longer name. */
  providerId: string;
}

/** A PDF cannot be stored inside the step's transaction, so the outbox files it. */
export async function enqueueCancelledVisit(
  transaction: Transaction,
  {previous, booking}: StepChange,
): Promise<void> {
  const {stage, providerId} = previous;
  if (stage === 'checked_in' && providerId && isCancelled(booking)) {
    await enqueueMessages<CancelledVisit>(transaction, {kind: MESSAGE_KIND}, [
      {bookingId: booking.id, providerId},
    ]);
  }
}

/** Files the readings of a visit that closed before its check-out, once. */
async function fileCancelledVisit(
  context: BookingContext,
  {bookingId, providerId}: CancelledVisit,
): Promise<void> {
  const vitals = await listVitals(context.database, bookingId);
  const [firstVitals] = vitals;
  if (!firstVitals) {
    return;
  }
  const issuedAt = new Date(firstVitals.measuredAt);
  const fileId = await storeProviderPdf(context, {
    bookingId,
    providerId,
    issuedAt,
    isSigned: false,
    title: VISIT_TITLE,
    createBlocks: translate => createVisitBlocks(vitals, null, translate),
  });
  await runBookingTransaction(context, async transaction => {
    const booking = await lockBooking(transaction, bookingId);
    if (booking.recordId) {
      return;
    }
    const recordId = await fileJobRecord(
      transaction,
      {...booking, providerId},
      {type: 'vitals', title: VISIT_TITLE, fileId, date: toIndiaDate(issuedAt)},
    );
    await takeStep(transaction, booking, {
      step: 'vitals_filed',
      party: 'system',
      detail: {recordId},
    });
  });
}

export function createCancelledVisitHandler(
  context: BookingContext,
): OutboxHandler<CancelledVisit> {
  return {
    kind: MESSAGE_KIND,
    deliver: (_context, visit) => fileCancelledVisit(context, visit),
  };
}
