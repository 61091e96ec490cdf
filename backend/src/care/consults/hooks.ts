import {QUEUE_TIMEOUT_MINUTES} from '@kushalam/domain/bookings/consultJourney';
import {isCancelled} from '@kushalam/domain/bookings/journeyState';
import type {BookingTypeHooks} from '../../bookings/journey/hooks';
import {scheduleCallAnnouncement} from './announceCall';
import {bookSlot, holdSlot, SLOT_RESCHEDULING} from './bookedSlot';
import {createConsult, createConsultNow} from './createConsult';
import {updateQueue} from './updateQueue';
import {readConsultDetails} from './readConsultDetails';

export const CONSULT_HOOKS: BookingTypeHooks = {
  createBooking: createConsult,
  preparePayment: holdSlot,
  claimProvider: bookSlot,
  readDetails: readConsultDetails,
  rescheduling: SLOT_RESCHEDULING,
  async afterStep(transaction, change) {
    await scheduleCallAnnouncement(transaction, change);
    if (isCancelled(change.booking) && !isCancelled(change.previous)) {
      await transaction.query(
        'DELETE FROM slot_reservations WHERE booking_id = $1',
        [change.booking.id],
      );
    }
  },
};

export const CONSULT_NOW_HOOKS: BookingTypeHooks = {
  createBooking: createConsultNow,
  receiptDelayMinutes: QUEUE_TIMEOUT_MINUTES,
  readDetails: readConsultDetails,
  async afterStep(transaction, change) {
    await scheduleCallAnnouncement(transaction, change);
    await updateQueue(transaction, change);
  },
};
