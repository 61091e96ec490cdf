import {homeCareRoutes} from '@kushalam/domain/contract/homeCare';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import type {BookingContext} from '../../bookings/journey/hooks';
import {takeJobStep} from '../../bookings/journey/takeJobStep';
import {toAvailability} from '../../bookings/visits/availability';
import {isAreaCovered} from '../../bookings/visits/visitProviders';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {listHomeCareServices} from './catalogue';
import {checkOut} from './checkOut';
import {createCancelledVisitHandler} from './fileCancelledVisit';
import {getLatestBloodPressure} from './readVitals';
import {recordVitals} from './recordVitals';

export function createHomeCareFeature(context: BookingContext): Feature {
  const {database, clock} = context;
  return {
    endpoints: [
      createEndpoint(
        context,
        homeCareRoutes.listHomeCareServices,
        async () => ({items: await listHomeCareServices(database)}),
      ),
      createEndpoint(
        context,
        homeCareRoutes.getHomeCareAvailability,
        async (_context, {query}) => {
          const isCovered = await isAreaCovered(
            database,
            'care_assistant',
            query.pinCode,
          );
          return toAvailability({isCovered, isMorningOnly: false}, clock.now());
        },
      ),
      createEndpoint(
        context,
        homeCareRoutes.getLatestBloodPressure,
        getLatestBloodPressure,
      ),
      createEndpoint(context, jobRoutes.checkIn, (_context, request) =>
        takeJobStep(context, request, {step: 'checked_in'}),
      ),
      createEndpoint(context, jobRoutes.recordVitals, recordVitals),
      createEndpoint(context, jobRoutes.checkOut, checkOut),
    ],
    outboxHandlers: [createCancelledVisitHandler(context)],
  };
}
