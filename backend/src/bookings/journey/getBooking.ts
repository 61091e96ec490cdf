import type {Booking} from '@kushalam/domain/contract/bookings';
import {ProblemError} from '../../platform/problemError';
import {PAYMENT_COLUMNS} from '../payments/payments';
import {toBookingView, type BookingRelations} from './bookingView';
import type {BookingContext} from './hooks';
import {queryBooking} from './queryBookings';
import {
  BOOKING_COLUMNS,
  EVENTS_COLUMN,
  type StoredBooking,
} from './storedBooking';
import {VIEWER_COLUMNS} from './summaryView';

export interface BookingRequest {
  user: {id: string};
  params: {id: string};
}

const SELECT_FAMILY_BOOKING = `
  SELECT ${BOOKING_COLUMNS}, ${VIEWER_COLUMNS}, ${EVENTS_COLUMN},
    (SELECT to_json(payment) FROM (
       SELECT ${PAYMENT_COLUMNS} FROM payments WHERE payments.id = bookings.payment_id
     ) payment) AS payment,
    (SELECT json_build_object('name', name, 'phone', phone)
     FROM users WHERE users.id = bookings.provider_id AND phone IS NOT NULL
       AND role NOT IN ('doctor', 'nutritionist')) AS provider
  FROM bookings
  JOIN patients ON patients.id = bookings.patient_id
  LEFT JOIN members ON members.owner_id = $1::uuid AND members.patient_id = bookings.patient_id
  LEFT JOIN patient_access access ON access.member_id = members.id
  WHERE bookings.id = $2::uuid AND (access.member_id IS NOT NULL OR bookings.payer_id = $1::uuid)`;

/** Throws `not_found` unless the user has access to the patient or is the payer. */
export function readFamilyBooking(
  context: BookingContext,
  {user, params}: BookingRequest,
): Promise<StoredBooking & BookingRelations> {
  return queryBooking<BookingRelations>(context, SELECT_FAMILY_BOOKING, [
    user.id,
    params.id,
  ]);
}

/** As `readFamilyBooking`, but a payer without consent gets `consent_required`. */
export async function readConsentedBooking(
  context: BookingContext,
  request: BookingRequest,
): Promise<StoredBooking & BookingRelations> {
  const booking = await readFamilyBooking(context, request);
  if (booking.isPayerView) {
    throw new ProblemError('consent_required');
  }
  return booking;
}

export async function getBooking(
  context: BookingContext,
  request: BookingRequest,
): Promise<Booking> {
  const booking = await readFamilyBooking(context, request);
  const now = context.clock.now();
  const view = toBookingView(booking, request.user.id, now);
  if (booking.isPayerView) {
    return view;
  }
  const details = await context.bookingHooks[booking.type]?.readDetails?.(
    context.database,
    booking,
    {party: 'family', memberId: view.memberId ?? undefined, now},
  );
  return Object.assign(view, details);
}
