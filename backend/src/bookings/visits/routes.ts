import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import type {BookingContext} from '../journey/hooks';
import {takeJobStep} from '../journey/takeJobStep';
import {acceptOffer, declineOffer} from './answerOffer';
import {getBookingCalendar} from './getBookingCalendar';
import {getWorklist} from './getWorklist';
import {sendReminder} from './sendReminder';

export function createVisitFeature(context: BookingContext): Feature {
  return {
    endpoints: [
      createEndpoint(
        context,
        bookingRoutes.getBookingCalendar,
        getBookingCalendar,
      ),
      createEndpoint(context, jobRoutes.getWorklist, getWorklist),
      createEndpoint(context, jobRoutes.acceptOffer, acceptOffer),
      createEndpoint(context, jobRoutes.declineOffer, declineOffer),
      createEndpoint(context, jobRoutes.startTrip, (_context, request) =>
        takeJobStep(context, request, {
          step: 'on_the_way',
          detail: request.body,
        }),
      ),
      createEndpoint(context, jobRoutes.reportNobodyHome, (_context, request) =>
        takeJobStep(context, request, {step: 'nobody_home'}),
      ),
    ],
    sweeps: [
      {table: 'visits', dueColumn: 'remind_at', processRow: sendReminder},
    ],
  };
}
