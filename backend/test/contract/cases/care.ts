import {
  getFirstWindowStart,
  payBooking,
} from '@kushalam/dev-server/actions/bookings';
import {
  checkIn,
  createConfirmedHomeCare,
  recordVitals,
} from '@kushalam/dev-server/actions/homeCare';
import {
  acceptQuote,
  dispatchOrder,
  orderMedicines,
  packOrder,
  sendQuote,
} from '@kushalam/dev-server/actions/medicines';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {homeCareRoutes} from '@kushalam/domain/contract/homeCare';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {pharmacyRoutes} from '@kushalam/domain/contract/pharmacy';
import {
  addressFather,
  addressTarget,
  defineCase,
  PRIVATE_TEXT,
  uploadPhoto,
  type Fixture,
} from '../fixture';
import {addPrescriptionPhoto} from './health';

const AVAILABILITY_QUERY = {pinCode: '522002'};
const ORDER_LINE = {name: 'Metformin 500 mg', quantity: '60 tablets'};
const VITALS = {
  bpSys: 138,
  bpDia: 86,
  pulse: 74,
  spo2: 97,
  tempC: 36.8,
  sugarMgdl: 110,
};

/** Every pharmacy that serves the PIN code may quote. */
const OPEN_TO_PHARMACIES = {openTo: ['an unassigned pharmacy']};

function confirmHomeCare({daughter, providers, memberId}: Fixture) {
  return createConfirmedHomeCare(daughter, providers.care_assistant, {
    memberId,
    notes: PRIVATE_TEXT,
  });
}

async function startHomeCare(fixture: Fixture) {
  return checkIn(
    fixture.providers.care_assistant,
    (await confirmHomeCare(fixture)).id,
  );
}

export function placeOrder({daughter, memberId}: Fixture) {
  return orderMedicines(daughter, {
    memberId,
    lines: [ORDER_LINE],
    notes: PRIVATE_TEXT,
  });
}

async function quoteOrder(fixture: Fixture) {
  return sendQuote(fixture.providers.pharmacy, (await placeOrder(fixture)).id);
}

async function payOrder(fixture: Fixture) {
  const booking = await acceptQuote(
    fixture.daughter,
    (await quoteOrder(fixture)).id,
  );
  await payBooking(fixture.daughter, booking.id);
  return booking;
}

async function packPaidOrder(fixture: Fixture) {
  return packOrder(fixture.providers.pharmacy, (await payOrder(fixture)).id);
}

export const CARE_CASES = [
  defineCase(homeCareRoutes.getHomeCareAvailability, {
    query: AVAILABILITY_QUERY,
  }),
  defineCase(
    bookingRoutes.createBooking,
    async ({daughter, memberId, addressId}) => {
      const startsAt = getFirstWindowStart(
        await daughter.call(homeCareRoutes.getHomeCareAvailability, {
          query: AVAILABILITY_QUERY,
        }),
      );
      return {
        body: {
          type: 'home_care',
          serviceId: 'vitals_check',
          notes: PRIVATE_TEXT,
          memberId,
          addressId,
          startsAt,
        },
      };
    },
    {variant: 'for home care'},
  ),
  defineCase(jobRoutes.checkIn, addressTarget(confirmHomeCare)),
  defineCase(
    jobRoutes.recordVitals,
    addressTarget(startHomeCare, {...VITALS, isAlarmConfirmed: true}),
  ),
  defineCase(
    jobRoutes.checkOut,
    addressTarget(startHomeCare, {note: PRIVATE_TEXT}),
  ),
  defineCase(homeCareRoutes.getLatestBloodPressure, async fixture => {
    await recordVitals(
      fixture.providers.care_assistant,
      (await startHomeCare(fixture)).id,
    );
    return addressFather()(fixture);
  }),

  defineCase(
    bookingRoutes.createBooking,
    async fixture => {
      const {memberId, addressId} = fixture;
      const prescriptionRecordId = (await addPrescriptionPhoto(fixture)).id;
      return {
        body: {
          type: 'medicine',
          lines: [ORDER_LINE],
          notes: PRIVATE_TEXT,
          memberId,
          addressId,
          prescriptionRecordId,
        },
      };
    },
    {variant: 'for medicines'},
  ),
  defineCase(
    pharmacyRoutes.getQuoteRequest,
    addressTarget(placeOrder),
    OPEN_TO_PHARMACIES,
  ),
  defineCase(
    pharmacyRoutes.sendQuote,
    async fixture => ({
      body: {
        bookingId: (await placeOrder(fixture)).id,
        items: [{...ORDER_LINE, pricePaise: 12_000, needsPrescription: false}],
        deliveryFeePaise: 0,
      },
    }),
    OPEN_TO_PHARMACIES,
  ),
  defineCase(bookingRoutes.acceptQuote, addressTarget(quoteOrder)),
  defineCase(bookingRoutes.attachPrescription, async fixture => ({
    params: {id: (await placeOrder(fixture)).id},
    body: {recordId: (await addPrescriptionPhoto(fixture)).id},
  })),
  defineCase(jobRoutes.packOrder, addressTarget(payOrder)),
  defineCase(jobRoutes.dispatchOrder, addressTarget(packPaidOrder)),
  defineCase(jobRoutes.deliverOrder, async fixture => {
    const {pharmacy} = fixture.providers;
    const {id} = await dispatchOrder(
      pharmacy,
      (await packPaidOrder(fixture)).id,
    );
    return {params: {id}, body: {fileUrl: await uploadPhoto(pharmacy)}};
  }),
];
