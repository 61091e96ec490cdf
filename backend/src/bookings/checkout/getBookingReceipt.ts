import type {Download} from '../../platform/http/endpoint';
import {ProblemError} from '../../platform/problemError';
import {readFamilyBooking, type BookingRequest} from '../journey/getBooking';
import type {BookingContext} from '../journey/hooks';
import {createReceipt} from './createReceipt';

/** Rendered from the ledger, so that a payer keeps it without access to the patient's Records. */
export async function getBookingReceipt(
  context: BookingContext,
  request: BookingRequest,
): Promise<Download> {
  const {payment} = await readFamilyBooking(context, request);
  if (!payment?.receiptNumber) {
    throw new ProblemError('not_found');
  }
  const {fileName, pdf} = await createReceipt(context.database, payment.id);
  return {fileName, contentType: 'application/pdf', content: pdf};
}
