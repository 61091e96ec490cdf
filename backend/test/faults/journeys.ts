import {
  acceptOffer,
  bookLabTests,
  cancelBooking,
  collectSample,
  payBooking,
} from '@kushalam/dev-server/actions/bookings';
import {bookConsult} from '@kushalam/dev-server/actions/consults';
import {
  bookHomeCare,
  checkIn,
  checkOut,
  recordVitals,
} from '@kushalam/dev-server/actions/homeCare';
import {
  acceptQuote,
  deliverOrder,
  dispatchOrder,
  orderMedicines,
  packOrder,
  sendQuote,
} from '@kushalam/dev-server/actions/medicines';
import type {AccountHolder, Person} from '@kushalam/dev-server/actions/people';
import {uploadFile} from '@kushalam/dev-server/actions/reports';
import {createLabReportPdf} from '@kushalam/dev-server/reports/createLabReportPdf';
import {createReportRows} from '@kushalam/dev-server/reports/reportRows';
import {TEST_START_TIME} from '@kushalam/dev-server/startTestServer';
import type {Booking} from '@kushalam/domain/contract/bookings';
import {paymentRoutes} from '@kushalam/domain/contract/payments';
import {providerRoutes} from '@kushalam/domain/contract/providers';
import {reportRoutes} from '@kushalam/domain/contract/reports';
import {vi} from 'vitest';

export const REPORT_ROWS = createReportRows(['4548-4', '718-7', '2823-3']);

const reportPdf = await createLabReportPdf({
  labName: 'Sunrise Diagnostics',
  patientName: 'Asha',
  age: 40,
  gender: 'female',
  sampleNumber: 'GN-20418',
  collectedAt: TEST_START_TIME,
  rows: REPORT_ROWS,
});

export interface Participants {
  patient: AccountHolder;
  lab: Person;
  doctor: Person;
  assistant: Person;
  pharmacy: Person;
}

/** What the server acknowledged, and so must hold afterwards. */
export interface Outcome {
  booking: Booking;
  /** Each is on the timeline exactly once. */
  steps: string[];
  /** After every deadline has passed. */
  finalStatus: Booking['status'];
}

export function getReportPdf(bookingId: string) {
  return Buffer.concat([reportPdf, Buffer.from(`%${bookingId}\n`)]);
}

/** Pays, and polls as the app does while the gateway's answer is missing. */
async function completePayment(patient: Person, booking: Booking) {
  const {id, state} = await payBooking(patient, booking.id);
  if (state !== 'success') {
    await vi.waitUntil(
      async () =>
        (await patient.call(paymentRoutes.getPayment, {params: {id}})).state ===
        'success',
      {timeout: 300_000, interval: 1_000},
    );
  }
  return booking;
}

async function payForLabTest(patient: AccountHolder) {
  return completePayment(
    patient,
    await bookLabTests(patient, {memberId: patient.memberId}),
  );
}

async function receiveLabReport({
  patient,
  lab,
}: Participants): Promise<Outcome> {
  const booking = await payForLabTest(patient);
  const {id} = booking;
  await acceptOffer(lab, id);
  await collectSample(lab, id);
  const {fileUrl} = await uploadFile(lab, getReportPdf(id));
  await lab.call(reportRoutes.publishReport, {
    params: {id},
    body: {fileUrl, rows: REPORT_ROWS},
  });
  return {
    booking,
    steps: ['paid', 'confirmed', 'collected', 'report_ready'],
    finalStatus: 'report_ready',
  };
}

async function cancelLabTest({patient}: Participants): Promise<Outcome> {
  const booking = await payForLabTest(patient);
  await cancelBooking(patient, booking.id);
  return {
    booking,
    steps: ['paid', 'cancelled', 'refund_completed'],
    finalStatus: 'refunded',
  };
}

async function leaveUnaccepted({patient}: Participants): Promise<Outcome> {
  const booking = await payForLabTest(patient);
  return {
    booking,
    steps: ['paid', 'unaccepted', 'refund_completed'],
    finalStatus: 'refunded',
  };
}

async function leaveUnpaid({patient}: Participants): Promise<Outcome> {
  const booking = await bookLabTests(patient, {memberId: patient.memberId});
  return {booking, steps: ['lapsed'], finalStatus: 'cancelled'};
}

async function missConsult({patient, doctor}: Participants): Promise<Outcome> {
  const {items} = await patient.call(providerRoutes.listSlots, {
    query: {providerId: doctor.userId},
  });
  const booking = await bookConsult(patient, doctor, {
    memberId: patient.memberId,
    startsAt: items.findLast(slot => slot.state === 'open')!.start,
  });
  await completePayment(patient, booking);
  return {
    booking,
    steps: ['paid', 'provider_absent', 'refund_completed'],
    finalStatus: 'refunded',
  };
}

async function receiveHomeCare({
  patient,
  assistant,
}: Participants): Promise<Outcome> {
  const booking = await completePayment(
    patient,
    await bookHomeCare(patient, {memberId: patient.memberId}),
  );
  for (const takeStep of [acceptOffer, checkIn, recordVitals, checkOut]) {
    await takeStep(assistant, booking.id);
  }
  return {
    booking,
    steps: ['paid', 'checked_in', 'vitals_recorded', 'checked_out'],
    finalStatus: 'completed',
  };
}

async function receiveMedicines({
  patient,
  pharmacy,
}: Participants): Promise<Outcome> {
  const booking = await orderMedicines(patient, {memberId: patient.memberId});
  await acceptQuote(patient, (await sendQuote(pharmacy, booking.id)).id);
  await completePayment(patient, booking);
  for (const takeStep of [packOrder, dispatchOrder, deliverOrder]) {
    await takeStep(pharmacy, booking.id);
  }
  return {
    booking,
    steps: ['quote_accepted', 'paid', 'dispatched', 'delivered'],
    finalStatus: 'completed',
  };
}

/** The load takes these in turn. */
export const JOURNEYS = [
  receiveLabReport,
  cancelLabTest,
  receiveHomeCare,
  leaveUnaccepted,
  receiveLabReport,
  missConsult,
  cancelLabTest,
  receiveLabReport,
  leaveUnpaid,
  receiveMedicines,
];
