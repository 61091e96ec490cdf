import type {BookingTypeHooks} from '../journey/hooks';
import {requireWindow, toAvailability} from './availability';
import {updateVisit} from './updateVisit';
import {
  assertVisitCovered,
  getVisitProviders,
  recordDecline,
  replaceProvider,
} from './visitProviders';

/** The hooks of every booking that takes place at the patient's address. */
export const VISIT_HOOKS: Omit<BookingTypeHooks, 'createBooking'> = {
  preparePayment: assertVisitCovered,
  afterStep: updateVisit,
  releaseProvider: recordDecline,
  rescheduling: {
    async getAvailability(database, booking, now) {
      const {servingIds} = await getVisitProviders(database, booking.id);
      const isCovered =
        booking.serviceStartedAt !== null || servingIds.length > 0;
      return toAvailability({isCovered, isMorningOnly: booking.isFasting}, now);
    },
    async reserveWindow(transaction, booking, {startsAt, changeProvider}) {
      const window = requireWindow(
        startsAt,
        transaction.now,
        booking.isFasting,
      );
      if (changeProvider && booking.providerId) {
        await replaceProvider(transaction, booking.id, booking.providerId);
      } else if (!booking.serviceStartedAt) {
        await assertVisitCovered(transaction, booking);
        await transaction.query(
          "UPDATE visits SET declined_provider_ids = '{}' WHERE id = $1",
          [booking.id],
        );
      }
      return window;
    },
  },
};
