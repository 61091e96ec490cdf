import type {BookingTypeHooks} from '../../bookings/journey/hooks';
import {VISIT_HOOKS} from '../../bookings/visits/hooks';
import {createHomeCareBooking} from './createHomeCareBooking';
import {enqueueCancelledVisit} from './fileCancelledVisit';
import {listVitals} from './readVitals';

export const HOME_CARE_HOOKS: BookingTypeHooks = {
  ...VISIT_HOOKS,
  createBooking: createHomeCareBooking,
  async afterStep(transaction, change) {
    await VISIT_HOOKS.afterStep(transaction, change);
    await enqueueCancelledVisit(transaction, change);
  },
  readDetails: async (database, booking, {memberId}) => ({
    vitals: (await listVitals(database, booking.id)).map(vitals => ({
      ...vitals,
      memberId,
    })),
    visitNote: booking.events.find(event => event.step === 'checked_out')
      ?.detail.visitNote,
  }),
};
