import type {BookingTypeHooks, StepChange} from '../../bookings/journey/hooks';
import {updateVisit} from '../../bookings/visits/updateVisit';
import {assertVisitCovered} from '../../bookings/visits/visitProviders';
import {closePartialReport} from '../../health/records/closePartialReport';
import type {Transaction} from '../../platform/database';
import {createLabBooking} from './createLabBooking';

async function afterStep(
  transaction: Transaction,
  change: StepChange,
): Promise<void> {
  await updateVisit(transaction, change);
  const {previous, booking} = change;
  const hasJustFinished = booking.finishedAt && !previous.finishedAt;
  if (
    hasJustFinished &&
    booking.recordId &&
    booking.items.some(item => !item.isDelivered)
  ) {
    await closePartialReport(transaction, booking.recordId);
  }
}

export const LAB_HOOKS: BookingTypeHooks = {
  createBooking: createLabBooking,
  assertPayable: assertVisitCovered,
  afterStep,
};
