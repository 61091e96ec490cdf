import {z} from 'zod';
import {localizedTextSchema} from '../language';
import {newBookingSchema, typeDetailsSchema} from './bookingTypes';
import {idParamsSchema, idSchema, paiseSchema, timestampSchema} from './fields';
import {availabilitySchema} from './labs';
import {createPageSchema, pageQuerySchema} from './page';
import {paymentSchema} from './payments';
import {defineRoute} from './route';
import {nextStepSchema, timelineEntrySchema} from './timeline';

export type {TypeDetails} from './bookingTypes';
export type {NextStep, Party, TimelineEntry} from './timeline';

export const BOOKING_TYPES = [
  'consult',
  'consult_now',
  'lab',
  'home_care',
  'medicine',
] as const;
export const bookingTypeSchema = z.enum(BOOKING_TYPES);
export type BookingType = z.infer<typeof bookingTypeSchema>;

export const bookingStatusSchema = z.enum([
  'created',
  'paid',
  'confirmed',
  'in_progress',
  'sample_collected',
  'completed',
  'report_ready',
  'cancelled',
  'refunded',
]);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

export const BOOKING_GROUPS = ['needs_you', 'upcoming', 'past'] as const;
export type BookingGroup = (typeof BOOKING_GROUPS)[number];

/**
 * `reschedule`, `new_window`, `recollect` and `change_provider` call `rescheduleBooking`.
 * `cancel` and `refund` (the remedy for a provider's failure) call `cancelBooking`.
 */
export const BOOKING_ACTIONS = [
  'join_call',
  'pay',
  'choose_quote',
  'rate',
  'recollect',
  'new_window',
  'change_provider',
  'refund',
  'reschedule',
  'cancel',
  'add_to_calendar',
  'book_again',
] as const;
export type BookingAction = (typeof BOOKING_ACTIONS)[number];

export const bookingItemSchema = z.object({
  /** The catalogue id. */
  id: z.string(),
  name: localizedTextSchema,
  pricePaise: paiseSchema,
  /** For a lab test, `delivered` means reported. `forfeited` is cancelled without a refund. */
  state: z.enum(['pending', 'delivered', 'refunded', 'forfeited']),
});
export type BookingItem = z.infer<typeof bookingItemSchema>;

/** What the family's and the provider's views of a booking share. */
export const trackingSchema = z.object({
  id: idSchema,
  /** To read over the phone, such as K7M4-92QD. */
  reference: z.string(),
  type: bookingTypeSchema,
  status: bookingStatusSchema,
  /** "Diabetes panel", or "HbA1c + 2 more". */
  title: localizedTextSchema,
  /** For a chip: "At the lab". */
  statusLabel: localizedTextSchema,
  patientName: z.string(),
  startsAt: timestampSchema.nullable(),
  endsAt: timestampSchema.nullable(),
  /** Null once the booking is finished and no refund is on its way. */
  nextStep: nextStepSchema.nullable(),
  /** The newest record that the booking produced, such as the lab report. */
  recordId: idSchema.nullable(),
});
export type Tracking = z.infer<typeof trackingSchema>;

export const bookingSummarySchema = trackingSchema.extend({
  /** The reader's own member for the patient. Null if that link is gone. */
  memberId: idSchema.nullable(),
  providerId: idSchema.nullable(),
  /** The saved address that was booked, if the reader booked it. It may since have been deleted. */
  addressId: idSchema.nullable(),
  /** India time, such as 07:00-09:00. Screens format `startsAt` and `endsAt` instead. */
  window: z.string().nullable(),
  amountPaise: paiseSchema,
  createdAt: timestampSchema,
  group: z.enum(BOOKING_GROUPS),
  /** "The sample is at the lab". */
  headline: localizedTextSchema,
  /** Null for a cancelled booking and in the payer's view. */
  progress: z.object({completed: z.int(), total: z.int()}).nullable(),
  /** True for a payer without consent, who sees only money steps, the receipt and Cancel. */
  isPayerView: z.boolean(),
});
export type BookingSummary = z.infer<typeof bookingSummarySchema>;

/** What cancelling does to the booking's package credit. Null if it holds none. */
const creditOutcomeSchema = z.enum(['restored', 'lost']).nullable();

export const refundQuoteSchema = z.object({
  paidPaise: paiseSchema,
  refundPaise: paiseSchema,
  credit: creditOutcomeSchema,
  /** Why the refund is this amount, or why the credit is restored or lost. */
  explanation: localizedTextSchema,
});
export type RefundQuote = z.infer<typeof refundQuoteSchema>;

export const visitDetailsSchema = z.object({
  items: z.array(bookingItemSchema),
  address: z.string().nullable(),
  landmark: z.string().nullable(),
  /** One instruction per entry. Empty if no preparation is needed. */
  preparation: z.array(localizedTextSchema),
  notes: z.string().nullable(),
});
export type VisitDetails = z.infer<typeof visitDetailsSchema>;

export const bookingSchema = bookingSummarySchema.extend({
  ...visitDetailsSchema.shape,
  ...typeDetailsSchema.shape,
  timeline: z.array(timelineEntrySchema),
  /** `BOOKING_ACTIONS` values, the main action first. */
  actions: z.array(z.string()),
  /** Null for a consult, whose provider is reached only in the app. */
  provider: z.object({name: z.string(), phone: z.string()}).nullable(),
  /** The payment that paid for the booking, or else the newest attempt. */
  payment: paymentSchema.nullable(),
  /** Present if a package credit paid for the booking. */
  packageCreditId: idSchema.optional(),
  /** `recordId` is null in the payer's view, which downloads `fileUrl` instead. */
  receipt: z
    .object({
      number: z.string(),
      recordId: idSchema.nullable(),
      fileUrl: z.string(),
    })
    .nullable(),
  /** Present if `actions` has `cancel` or `refund`. */
  refundQuote: refundQuoteSchema.nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

const bookingRoute = {access: ['patient'], params: idParamsSchema} as const;
const stepRoute = {...bookingRoute, method: 'POST', idempotent: true} as const;

export const bookingRoutes = {
  createBooking: defineRoute({
    method: 'POST',
    path: '/bookings',
    summary: 'Create an unpaid booking at the catalogue price',
    access: ['patient'],
    idempotent: true,
    body: newBookingSchema,
    response: bookingSchema,
    status: 201,
  }),
  listBookings: defineRoute({
    method: 'GET',
    path: '/bookings',
    summary: "List the family's bookings: needs you, then upcoming, then past",
    access: ['patient'],
    query: pageQuerySchema.extend({
      memberId: idSchema.optional(),
      type: bookingTypeSchema.optional(),
    }),
    response: createPageSchema(bookingSummarySchema),
  }),
  getBooking: defineRoute({
    ...bookingRoute,
    method: 'GET',
    path: '/bookings/:id',
    summary: 'Get a booking with its timeline, next step and allowed actions',
    response: bookingSchema,
  }),
  payWithCredit: defineRoute({
    ...stepRoute,
    path: '/bookings/:id/credit',
    summary: 'Pay for a booking with the package credit that expires soonest',
    response: bookingSchema,
  }),
  rateConsult: defineRoute({
    ...stepRoute,
    path: '/bookings/:id/rating',
    summary: 'Rate a completed consult, once',
    body: z.object({stars: z.int('required').min(1).max(5)}),
    response: bookingSchema,
  }),
  acceptQuote: defineRoute({
    ...stepRoute,
    path: '/quotes/:id/accept',
    summary: "Choose the quote that sets an unpaid medicine order's price",
    response: bookingSchema,
  }),
  attachPrescription: defineRoute({
    ...bookingRoute,
    method: 'PUT',
    path: '/bookings/:id/prescription',
    summary: 'Attach a prescription record to an unpaid medicine order',
    body: z.object({recordId: idSchema}),
    response: bookingSchema,
  }),
  getRefundQuote: defineRoute({
    ...bookingRoute,
    method: 'GET',
    path: '/bookings/:id/refund-quote',
    summary: 'Get the refund that cancelling now would give',
    response: refundQuoteSchema,
  }),
  cancelBooking: defineRoute({
    ...stepRoute,
    path: '/bookings/:id/cancel',
    summary: 'Cancel a booking, if the refund is still the expected amount',
    /** A mismatch is the `refund_changed` problem, whose `details` is the new quote. */
    body: z.object({
      expectedRefundPaise: paiseSchema,
      expectedCredit: creditOutcomeSchema.default(null),
    }),
    response: bookingSchema,
  }),
  getBookingAvailability: defineRoute({
    ...bookingRoute,
    method: 'GET',
    path: '/bookings/:id/availability',
    summary: 'List the windows or slots that a booking can move to',
    response: availabilitySchema,
  }),
  rescheduleBooking: defineRoute({
    ...stepRoute,
    path: '/bookings/:id/reschedule',
    summary: 'Move a booking to a new window or slot at the same price',
    body: z.object({
      startsAt: timestampSchema,
      /** True for the `change_provider` action. */
      changeProvider: z.boolean().default(false),
    }),
    response: bookingSchema,
  }),
  getBookingCalendar: defineRoute({
    ...bookingRoute,
    method: 'GET',
    path: '/bookings/:id/calendar',
    summary: 'Download the booking as an iCalendar file',
    response: 'file',
  }),
  getBookingReceipt: defineRoute({
    ...bookingRoute,
    method: 'GET',
    path: '/bookings/:id/receipt',
    summary: 'Download the receipt as a PDF',
    response: 'file',
  }),
};
