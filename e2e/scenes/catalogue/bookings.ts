import {createTap, tapButton} from '../interactions';
import type {Scene} from '../Scene';
import {createBookingScene, createBookingScenes} from './createBookingScene';

export const BOOKING_SCENES: Scene[] = [
  {route: 'Bookings', viewer: 'daughter'},
  {route: 'Bookings', variant: 'empty', viewer: 'emptyAccount'},
  {
    route: 'Bookings',
    variant: 'new',
    viewer: 'emptyAccount',
    interact: createTap(labels => labels.bookings.list.add),
  },

  {route: 'LabTests', viewer: 'daughter'},
  {
    route: 'LabCheckout',
    viewer: 'daughter',
    getParams: () => ({testIds: ['diabetes_panel']}),
  },
  {
    route: 'LabCheckout',
    variant: 'empty',
    viewer: 'emptyAccount',
    getParams: () => ({testIds: ['hba1c']}),
  },
  {
    route: 'LabCheckout',
    variant: 'review',
    viewer: 'daughter',
    getParams: () => ({testIds: ['diabetes_panel']}),
    async interact({page, labels}) {
      await page.getByRole('radio', {name: '7:00'}).click();
      await tapButton(page, labels.bookings.checkout.review);
    },
  },
  {route: 'Doctors', viewer: 'daughter'},
  {
    route: 'Doctor',
    viewer: 'daughter',
    getParams: ({people}) => ({providerId: people.doctor.userId}),
  },
  {
    route: 'ConsultCheckout',
    viewer: 'daughter',
    getParams: ({slots}) => ({slot: slots[0]}),
  },
  {route: 'ConsultNow', viewer: 'daughter'},
  {route: 'HomeCare', viewer: 'daughter'},
  {
    route: 'HomeCareCheckout',
    viewer: 'daughter',
    getParams: () => ({serviceId: 'vitals_check'}),
  },
  {route: 'Medicines', viewer: 'daughter'},
  {
    route: 'Medicines',
    variant: 'prescriptions',
    viewer: 'daughter',
    interact: createTap(labels => labels.medicines.prescription.choose),
  },
  {route: 'Packages', viewer: 'daughter'},
  {
    route: 'Packages',
    variant: 'purchase',
    viewer: 'emptyAccount',
    interact: createTap(labels => `${labels.packages.buy}:`),
  },

  ...createBookingScenes(
    {route: 'BookingDetail', viewer: 'carer'},
    {
      'lab-unpaid': ({labs}) => labs.unpaid,
      'lab-confirmed': ({labs}) => labs.confirmed,
      'lab-rejected': ({labs}) => labs.rejected,
      'lab-reported': ({labs}) => labs.reported,
      'lab-cancelled': ({labs}) => labs.cancelled,
      'consult-confirmed': ({consults}) => consults.confirmed,
      'consult-queued': ({consults}) => consults.queued,
      'consult-started': ({consults}) => consults.started,
      'consult-completed': ({consults}) => consults.completed,
      'home-care-started': ({homeCare}) => homeCare.started,
      'home-care-completed': ({homeCare}) => homeCare.completed,
      'order-quoted': ({orders}) => orders.quoted,
      'order-accepted': ({orders}) => orders.accepted,
      'order-dispatched': ({orders}) => orders.dispatched,
    },
  ),
  createBookingScene({
    route: 'BookingDetail',
    variant: 'cancel',
    viewer: 'carer',
    getBooking: ({labs}) => labs.confirmed,
    interact: createTap(labels => labels.bookings.actions.cancel),
  }),
  {
    route: 'Reschedule',
    viewer: 'carer',
    getParams: ({bookings}) => ({
      bookingId: bookings.labs.confirmed.id,
      action: 'reschedule',
    }),
  },

  {route: 'Chats', viewer: 'carer'},
  {route: 'Chats', variant: 'empty', viewer: 'emptyAccount'},
  ...createBookingScenes(
    {route: 'Chat', viewer: 'carer'},
    {
      messages: ({labs}) => labs.confirmed,
      empty: ({consults}) => consults.confirmed,
    },
  ),
  createBookingScene({
    route: 'CallRoom',
    viewer: 'carer',
    getBooking: ({consults}) => consults.started,
  }),
  createBookingScene({
    route: 'CallRoom',
    variant: 'ended',
    viewer: 'carer',
    getBooking: ({consults}) => consults.completed,
  }),
];
