import {createAccountFeature} from './account/routes';
import {createChatFeature} from './bookings/chat/routes';
import {createCheckoutFeature} from './bookings/checkout/routes';
import type {BookingHooks} from './bookings/journey/hooks';
import {createJourneyFeature} from './bookings/journey/routes';
import {createVisitFeature} from './bookings/visits/routes';
import {createCallFeature} from './care/calls/routes';
import {CONSULT_HOOKS, CONSULT_NOW_HOOKS} from './care/consults/hooks';
import {createConsultFeature} from './care/consults/routes';
import {HOME_CARE_HOOKS} from './care/home-care/hooks';
import {createHomeCareFeature} from './care/home-care/routes';
import {LAB_HOOKS} from './care/labs/hooks';
import {createReportFeature} from './care/labs/reports/routes';
import {createLabFeature} from './care/labs/routes';
import {MEDICINE_HOOKS} from './care/pharmacy/hooks';
import {createPharmacyFeature} from './care/pharmacy/routes';
import {createEmergencyFeature} from './health/emergency/routes';
import {createFileFeature} from './health/files/routes';
import {createMedicationFeature} from './health/medications/routes';
import {createRecordFeature} from './health/records/routes';
import {createCriticalResultFeature} from './health/results/critical/routes';
import {createReportReader} from './health/results/reader/reportReader';
import {createResultFeature} from './health/results/routes';
import {createAbhaFeature} from './people/abha/routes';
import {listEventDeliveries} from './people/access/listEventDeliveries';
import {createAddressFeature} from './people/addresses/routes';
import {createAuthenticator} from './people/auth/createAuthenticator';
import {getSessionUser} from './people/auth/getSessionUser';
import {createAuthFeature} from './people/auth/routes';
import {createFamilyFeature} from './people/family/routes';
import {createNoticeFeature} from './people/notices/routes';
import type {Context} from './platform/context';
import type {Feature} from './platform/feature';
import type {SocketServerOptions} from './platform/live/startSocketServer';
import {createPlatformFeature} from './platform/routes';

export const BOOKING_HOOKS: BookingHooks = {
  consult: CONSULT_HOOKS,
  consult_now: CONSULT_NOW_HOOKS,
  lab: LAB_HOOKS,
  home_care: HOME_CARE_HOOKS,
  medicine: MEDICINE_HOOKS,
};

export interface Services extends SocketServerOptions {
  features: Feature[];
  close(): void;
}

export function createServices(
  context: Context,
  reportReader = createReportReader(),
): Services {
  const readerContext = {...context, reportReader};
  const bookingContext = {...context, bookingHooks: BOOKING_HOOKS};
  const features = [
    createNoticeFeature(context),
    createFamilyFeature(context),
    createAddressFeature(context),
    createAuthFeature(context),
    createAbhaFeature(context),
    createResultFeature(context),
    createCriticalResultFeature(context),
    createFileFeature(context),
    createRecordFeature(readerContext),
    createMedicationFeature(context),
    createEmergencyFeature(context),
    createJourneyFeature(bookingContext),
    createCheckoutFeature(bookingContext),
    createVisitFeature(bookingContext),
    createChatFeature(context),
    createLabFeature(bookingContext),
    createReportFeature(readerContext),
    createConsultFeature(bookingContext),
    createCallFeature(bookingContext),
    createHomeCareFeature(bookingContext),
    createPharmacyFeature(bookingContext),
    createAccountFeature(bookingContext),
  ];
  const routes = features.flatMap(feature =>
    feature.endpoints.map(endpoint => endpoint.route),
  );
  return {
    features: [...features, createPlatformFeature(context, routes)],
    authenticate: createAuthenticator(context),
    getSessionUser,
    listEventDeliveries,
    close: () => reportReader.close(),
  };
}
