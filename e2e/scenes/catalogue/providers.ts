import {choosePdf, createTap, tapButton} from '../interactions';
import type {Scene} from '../Scene';
import {createBookingScene, createBookingScenes} from './createBookingScene';

export const PROVIDER_SCENES: Scene[] = [
  {route: 'ProviderHome', variant: 'unverified', viewer: 'unverifiedDoctor'},

  {route: 'ProviderHome', variant: 'lab', viewer: 'lab'},
  {route: 'ProviderHome', variant: 'lab-empty', viewer: 'idleLab'},
  ...createBookingScenes(
    {route: 'JobDetail', viewer: 'lab'},
    {
      'lab-confirmed': ({labs}) => labs.confirmed,
      'lab-reported': ({labs}) => labs.reported,
    },
  ),
  createBookingScene({
    route: 'JobDetail',
    variant: 'reject-sample',
    viewer: 'lab',
    getBooking: ({labs}) => labs.collected,
    interact: createTap(labels => labels.jobs.actions.reject_sample),
  }),
  createBookingScene({
    route: 'PublishReport',
    variant: 'empty',
    viewer: 'lab',
    getBooking: ({labs}) => labs.collected,
  }),
  createBookingScene({
    route: 'PublishReport',
    viewer: 'lab',
    getBooking: ({labs}) => labs.collected,
    interact: context =>
      choosePdf(context, context.data.bookings.labs.unpublishedPdf),
  }),
  createBookingScene({
    route: 'MarkCritical',
    viewer: 'lab',
    getBooking: ({labs}) => labs.collected,
  }),
  createBookingScene({
    route: 'CorrectReport',
    viewer: 'lab',
    getBooking: ({labs}) => labs.reported,
  }),
  createBookingScene({
    route: 'CorrectReport',
    variant: 'row',
    viewer: 'lab',
    getBooking: ({labs}) => labs.reported,
    interact: createTap(labels => labels.publishing.rows.add),
  }),
  createBookingScene({
    route: 'CorrectReport',
    variant: 'paste',
    viewer: 'lab',
    getBooking: ({labs}) => labs.reported,
    interact: createTap(labels => labels.publishing.paste.title),
  }),
  createBookingScene({
    route: 'CorrectReport',
    variant: 'review',
    viewer: 'lab',
    getBooking: ({labs}) => labs.reported,
    async interact(context) {
      await tapButton(context.page, context.labels.records.file.change);
      await choosePdf(context, context.data.bookings.labs.unpublishedPdf);
      await context.page.getByRole('main').getByText('HbA1c').waitFor();
      await tapButton(context.page, context.labels.publishing.correct.action);
    },
  }),
  {
    route: 'ProviderHome',
    variant: 'call-record',
    viewer: 'lab',
    interact: createTap(labels => labels.publishing.calls.record),
  },
  createBookingScene({
    route: 'WithdrawReport',
    viewer: 'lab',
    getBooking: ({labs}) => labs.reported,
  }),

  {route: 'ProviderHome', variant: 'doctor', viewer: 'doctor'},
  {
    route: 'ProviderHome',
    variant: 'nutritionist-empty',
    viewer: 'nutritionist',
  },
  {route: 'Availability', viewer: 'nutritionist'},
  createBookingScene({
    route: 'JobDetail',
    variant: 'consult-completed',
    viewer: 'doctor',
    getBooking: ({consults}) => consults.completed,
  }),
  createBookingScene({
    route: 'JobDetail',
    variant: 'consult',
    viewer: 'doctor',
    getBooking: ({consults}) => consults.started,
  }),
  createBookingScene({
    route: 'ConsultNote',
    viewer: 'doctor',
    getBooking: ({consults}) => consults.started,
    interact: createTap(labels => labels.consults.medicine.add),
  }),

  {route: 'ProviderHome', variant: 'home-care', viewer: 'assistant'},
  {route: 'Settings', variant: 'provider', viewer: 'assistant'},
  {route: 'Consents', variant: 'provider', viewer: 'assistant'},
  createBookingScene({
    route: 'JobDetail',
    variant: 'home-care',
    viewer: 'assistant',
    getBooking: ({homeCare}) => homeCare.started,
  }),
  createBookingScene({
    route: 'RecordVitals',
    viewer: 'assistant',
    getBooking: ({homeCare}) => homeCare.started,
  }),
  createBookingScene({
    route: 'VisitNote',
    viewer: 'assistant',
    getBooking: ({homeCare}) => homeCare.started,
  }),

  {route: 'ProviderHome', variant: 'pharmacy', viewer: 'pharmacy'},
  {route: 'ProviderHome', variant: 'pharmacy-empty', viewer: 'idlePharmacy'},
  createBookingScene({
    route: 'JobDetail',
    variant: 'order',
    viewer: 'pharmacy',
    getBooking: ({orders}) => orders.dispatched,
  }),
  ...createBookingScenes(
    {route: 'Quote', viewer: 'pharmacy'},
    {
      empty: ({orders}) => orders.requested,
      sent: ({orders}) => orders.quoted,
    },
  ),
  createBookingScene({
    route: 'DeliverOrder',
    viewer: 'pharmacy',
    getBooking: ({orders}) => orders.dispatched,
  }),
];
