import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {consultRoutes} from '@kushalam/domain/contract/consults';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {prescriptionRoutes} from '@kushalam/domain/contract/prescriptions';
import {providerRoutes} from '@kushalam/domain/contract/providers';
import type {BookingContext} from '../../bookings/journey/hooks';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {acceptConsultNow} from './acceptConsultNow';
import {announceCall} from './announceCall';
import {completeConsult} from './completeConsult';
import {getProvider, listProviders, listSlots} from './listProviders';
import {getConsultNow} from './getConsultNow';
import {getQueue, setOnDemand} from './queue';
import {rateConsult} from './rateConsult';
import {readPrescription} from './readPrescription';
import {getSchedule, saveSchedule} from './schedule';

export function createConsultFeature(context: BookingContext): Feature {
  return {
    endpoints: [
      createEndpoint(context, providerRoutes.listProviders, listProviders),
      createEndpoint(context, providerRoutes.getProvider, getProvider),
      createEndpoint(context, providerRoutes.listSlots, listSlots),
      createEndpoint(context, providerRoutes.getSchedule, getSchedule),
      createEndpoint(context, providerRoutes.saveSchedule, saveSchedule),
      createEndpoint(context, consultRoutes.getConsultNow, getConsultNow),
      createEndpoint(context, consultRoutes.getQueue, getQueue),
      createEndpoint(context, consultRoutes.setOnDemand, setOnDemand),
      createEndpoint(context, jobRoutes.acceptConsultNow, acceptConsultNow),
      createEndpoint(context, jobRoutes.completeConsult, completeConsult),
      createEndpoint(context, bookingRoutes.rateConsult, rateConsult),
      createEndpoint(
        context,
        prescriptionRoutes.getPrescription,
        ({database}, {user, params}) =>
          readPrescription(database, user.id, params.id),
      ),
    ],
    sweeps: [
      {table: 'consults', dueColumn: 'remind_at', processRow: announceCall},
    ],
  };
}
