import type {BookingTypeHooks, StepChange} from '../../bookings/journey/hooks';
import {VISIT_HOOKS} from '../../bookings/visits/hooks';
import {closePartialReport} from '../../health/records/closePartialReport';
import type {Transaction} from '../../platform/database';
import {createLabBooking} from './createLabBooking';
import {prepareRecollection} from './prepareRecollection';

async function afterStep(
  transaction: Transaction,
  change: StepChange,
): Promise<void> {
  await VISIT_HOOKS.afterStep(transaction, change);
  const {step, previous, booking} = change;
  if (step === 'sample_rejected' || step === 'report_withdrawn') {
    await prepareRecollection(transaction, booking);
  }
  const hasJustFinished = booking.finishedAt && !previous.finishedAt;
  const isLatePartialReport = booking.finishedAt && step === 'partial_report';
  if (
    (hasJustFinished || isLatePartialReport) &&
    booking.recordId &&
    booking.items.some(item => !item.isDelivered)
  ) {
    await closePartialReport(transaction, booking.recordId);
  }
}

export const LAB_HOOKS: BookingTypeHooks = {
  ...VISIT_HOOKS,
  createBooking: createLabBooking,
  afterStep,
};
