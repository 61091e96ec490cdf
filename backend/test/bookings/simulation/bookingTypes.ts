import {bookLabTests} from '@kushalam/dev-server/actions/bookings';
import {
  acceptConsultNow,
  bookConsult,
  bookConsultNow,
  completeConsult,
  createDoctor,
  recordJoins,
  setOnDemand,
} from '@kushalam/dev-server/actions/consults';
import {
  bookHomeCare,
  checkIn,
  checkOut,
  createCareAssistant,
  recordVitals,
} from '@kushalam/dev-server/actions/homeCare';
import {
  createPharmacy,
  deliverOrder,
  dispatchOrder,
  orderMedicines,
  packOrder,
  sendQuote,
} from '@kushalam/dev-server/actions/medicines';
import type {Person} from '@kushalam/dev-server/actions/people';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import type {Booking, BookingType} from '@kushalam/domain/contract/bookings';
import {consultRoutes} from '@kushalam/domain/contract/consults';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {pharmacyRoutes} from '@kushalam/domain/contract/pharmacy';
import {providerRoutes} from '@kushalam/domain/contract/providers';
import type {RecordType} from '@kushalam/domain/contract/records';
import type {Scenario} from '../scenario';
import {
  LAB_ACTIONS,
  VISIT_ACTIONS,
  type ActionInput,
  type Actions,
} from './actions';

interface SimulatedType {
  recordType: RecordType;
  /** A package that the daughter has bought. */
  packageId?: string;
  providerActions: Actions;
  createProviders: (
    server: DevServer,
    scenario: Scenario,
  ) => Promise<Person[]> | Person[];
  createBooking: (
    scenario: Scenario,
    providers: Person[],
    choice: number,
  ) => Promise<Booking>;
  /** What a provider may do while the booking has none. */
  listOfferActions: (input: ActionInput) => Promise<string[]> | string[];
}

const LAB_ORDERS = [
  ['cbc', 'tsh', 'vitamin_d'],
  ['lipid_profile', 'hba1c'],
  ['diabetes_panel'],
];

const CONSULT_ACTIONS: Actions = {
  accept: ({provider, booking}) => acceptConsultNow(provider, booking.id),
  join_call: ({server, provider, booking}) =>
    recordJoins(server, booking.id, [provider]),
  write_note: ({provider, booking}) => completeConsult(provider, booking.id),
  drop: VISIT_ACTIONS.drop,
};

function createPair(create: () => Promise<Person>) {
  return Promise.all([create(), create()]);
}

async function listVisitOfferActions({booking, provider}: ActionInput) {
  const {offers} = await provider.call(jobRoutes.getWorklist);
  return offers.some(offer => offer.id === booking.id)
    ? ['accept', 'decline']
    : [];
}

export const SIMULATED_TYPES: Record<BookingType, SimulatedType> = {
  lab: {
    recordType: 'lab_report',
    packageId: 'diabetes_year',
    providerActions: LAB_ACTIONS,
    createProviders: (_server, {lab, otherLab}) => [lab, otherLab],
    createBooking: ({daughter, fatherMemberId: memberId}, _providers, choice) =>
      bookLabTests(daughter, {
        memberId,
        testIds: LAB_ORDERS[choice % LAB_ORDERS.length],
      }),
    listOfferActions: listVisitOfferActions,
  },
  consult: {
    recordType: 'prescription',
    packageId: 'family_doctor',
    providerActions: CONSULT_ACTIONS,
    createProviders: server => createPair(() => createDoctor(server)),
    async createBooking(
      {daughter, fatherMemberId: memberId},
      [doctor],
      choice,
    ) {
      const {slots} = await daughter.call(providerRoutes.getProvider, {
        params: {id: doctor.userId},
      });
      return bookConsult(daughter, doctor, {
        memberId,
        startsAt: slots[choice % 20].start,
      });
    },
    listOfferActions: () => [],
  },
  consult_now: {
    recordType: 'prescription',
    providerActions: CONSULT_ACTIONS,
    createProviders: server =>
      createPair(async () => {
        const doctor = await createDoctor(server);
        await setOnDemand(doctor);
        return doctor;
      }),
    createBooking: ({daughter, fatherMemberId: memberId}) =>
      bookConsultNow(daughter, {memberId}),
    async listOfferActions({booking, provider}) {
      const {items} = await provider.call(consultRoutes.getQueue);
      return items.some(item => item.id === booking.id) ? ['accept'] : [];
    },
  },
  home_care: {
    recordType: 'vitals',
    packageId: 'monthly_vitals',
    providerActions: {
      ...VISIT_ACTIONS,
      check_in: ({provider, booking}) => checkIn(provider, booking.id),
      record_vitals: ({provider, booking}) =>
        recordVitals(provider, booking.id),
      check_out: ({provider, booking}) => checkOut(provider, booking.id),
    },
    createProviders: (server, {pinCode}) =>
      createPair(() => createCareAssistant(server, {pinPrefixes: [pinCode]})),
    createBooking: ({daughter, fatherMemberId: memberId}) =>
      bookHomeCare(daughter, {memberId}),
    listOfferActions: listVisitOfferActions,
  },
  medicine: {
    recordType: 'bill',
    providerActions: {
      send_quote: ({provider, booking, variant}) =>
        sendQuote(provider, booking.id, {deliveryFeePaise: variant}),
      pack_order: ({provider, booking}) => packOrder(provider, booking.id),
      dispatch_order: ({provider, booking}) =>
        dispatchOrder(provider, booking.id),
      deliver_order: ({provider, booking}) =>
        deliverOrder(provider, booking.id),
      delay: VISIT_ACTIONS.delay,
      drop: VISIT_ACTIONS.drop,
    },
    createProviders: (server, {pinCode}) =>
      createPair(() => createPharmacy(server, {pinPrefixes: [pinCode]})),
    createBooking: ({daughter, fatherMemberId: memberId}) =>
      orderMedicines(daughter, {memberId}),
    async listOfferActions({booking, provider}) {
      const {items} = await provider.call(pharmacyRoutes.listQuoteRequests);
      return items.some(item => item.id === booking.id && !item.ownQuote)
        ? ['send_quote']
        : [];
    },
  },
};
