import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {pharmacyRoutes} from '@kushalam/domain/contract/pharmacy';
import type {BookingContext} from '../../bookings/journey/hooks';
import {takeJobStep} from '../../bookings/journey/takeJobStep';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {acceptQuote} from './acceptQuote';
import {attachPrescription} from './attachPrescription';
import {deliverOrder} from './deliverOrder';
import {listQuoteRequests, readQuoteRequest} from './quoteRequests';
import {sendQuote} from './sendQuote';

export function createPharmacyFeature(context: BookingContext): Feature {
  return {
    endpoints: [
      createEndpoint(
        context,
        pharmacyRoutes.listQuoteRequests,
        listQuoteRequests,
      ),
      createEndpoint(
        context,
        pharmacyRoutes.getQuoteRequest,
        ({database, clock}, {user, params}) =>
          readQuoteRequest(
            database,
            {pharmacyId: user.id, bookingId: params.id},
            clock.now(),
          ),
      ),
      createEndpoint(context, pharmacyRoutes.sendQuote, sendQuote),
      createEndpoint(context, bookingRoutes.acceptQuote, acceptQuote),
      createEndpoint(
        context,
        bookingRoutes.attachPrescription,
        attachPrescription,
      ),
      createEndpoint(context, jobRoutes.packOrder, (_context, request) =>
        takeJobStep(context, request, {step: 'packed'}),
      ),
      createEndpoint(context, jobRoutes.dispatchOrder, (_context, request) =>
        takeJobStep(context, request, {step: 'dispatched'}),
      ),
      createEndpoint(context, jobRoutes.deliverOrder, deliverOrder),
    ],
  };
}
