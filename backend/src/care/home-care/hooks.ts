import type {BookingTypeHooks} from '../../bookings/journey/hooks';
import {VISIT_HOOKS} from '../../bookings/visits/hooks';
import {createHomeCareBooking} from './createHomeCareBooking';
import {listVitals} from './readVitals';

export const HOME_CARE_HOOKS: BookingTypeHooks = {
  ...VISIT_HOOKS,
  createBooking: createHomeCareBooking,
  readDetails: async (database, booking) => ({
    vitals: await listVitals(database, booking.id),
    visitNote: booking.events.find(event => event.step === 'checked_out')
      ?.detail.visitNote,
  }),
};
