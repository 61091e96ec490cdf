import {
  bookLabTests,
  cancelBooking,
  createCollectedBooking,
  createConfirmedBooking,
  createPaidBooking,
  payBooking,
  rejectSample,
} from '@kushalam/dev-server/actions/bookings';
import {sendMessage} from '@kushalam/dev-server/actions/chat';
import {
  acceptConsultNow,
  completeConsult,
  createConfirmedConsult,
  createQueuedConsult,
  recordJoins,
  setOnDemand,
} from '@kushalam/dev-server/actions/consults';
import {
  checkIn,
  createCompletedHomeCare,
  createConfirmedHomeCare,
  recordVitals,
} from '@kushalam/dev-server/actions/homeCare';
import {
  acceptQuote,
  createPharmacy,
  dispatchOrder,
  orderMedicines,
  packOrder,
  sendQuote,
} from '@kushalam/dev-server/actions/medicines';
import type {AccountHolder, Person} from '@kushalam/dev-server/actions/people';
import {
  correctReport,
  createBookingReportPdf,
  publishReport,
} from '@kushalam/dev-server/actions/reports';
import type {DevServer} from '@kushalam/dev-server/DevServer';
import {criticalResultRoutes} from '@kushalam/domain/contract/criticalResults';

const HBA1C = '4548-4';
const POTASSIUM = '2823-3';

interface BookingFamily {
  server: DevServer;
  carer: AccountHolder;
  memberId: string;
}

export async function seedLabBookings(
  {server, carer, memberId}: BookingFamily,
  lab: Person,
) {
  const buildOrder = (...testIds: string[]) => ({memberId, testIds});
  const collectTests = (...testIds: string[]) =>
    createCollectedBooking(carer, lab, buildOrder(...testIds));

  const cancelled = await createPaidBooking(carer, buildOrder('vitamin_b12'));
  await cancelBooking(carer, cancelled.id);
  const rejected = await collectTests('ferritin');
  await rejectSample(lab, rejected.id);

  const reported = await collectTests('electrolytes');
  const report = await publishReport(lab, reported.id);
  await correctReport(lab, reported.id, {[POTASSIUM]: '6.8'});
  const criticalResults = await carer.call(
    criticalResultRoutes.listCriticalResults,
  );

  const collected = await collectTests('diabetes_panel');
  const confirmed = await createConfirmedBooking(
    carer,
    lab,
    buildOrder('lipid_profile', 'thyroid_profile'),
  );
  await sendMessage(server, carer, confirmed.id, 'Can he have tea before?');
  await sendMessage(server, lab, confirmed.id, 'Only water, please.');
  return {
    unpaid: await bookLabTests(carer, buildOrder('vitamin_d')),
    confirmed,
    collected,
    rejected,
    reported,
    cancelled,
    report,
    criticalResultId: criticalResults.items[0]?.id,
    /** The report that the lab has yet to upload for `collected`. */
    unpublishedPdf: await createBookingReportPdf(lab, collected.id, {
      valuesByLoinc: {[HBA1C]: '7.2'},
    }),
  };
}

export async function seedConsults(
  {server, carer, memberId}: BookingFamily,
  doctor: Person,
) {
  async function startConsult() {
    const consult = await createQueuedConsult(carer, {memberId});
    await acceptConsultNow(doctor, consult.id);
    await recordJoins(server, consult.id, [carer, doctor]);
    return consult;
  }

  await setOnDemand(doctor);
  const completed = await completeConsult(doctor, (await startConsult()).id);
  return {
    completed,
    started: await startConsult(),
    queued: await createQueuedConsult(carer, {memberId: carer.memberId}),
    confirmed: await createConfirmedConsult(carer, doctor, {memberId}),
  };
}

export async function seedHomeCare(
  {carer, memberId}: BookingFamily,
  assistant: Person,
) {
  const completed = await createCompletedHomeCare(carer, assistant, {memberId});
  const started = await createConfirmedHomeCare(carer, assistant, {memberId});
  await checkIn(assistant, started.id);
  await recordVitals(assistant, started.id, {bpSys: 196, bpDia: 112, spo2: 96});
  return {completed, started};
}

export async function seedOrders(
  {server, carer, memberId}: BookingFamily,
  pharmacy: Person,
  prescriptionRecordId: string | undefined,
) {
  const dispatched = await orderMedicines(carer, {memberId});
  await acceptQuote(carer, (await sendQuote(pharmacy, dispatched.id)).id);
  await payBooking(carer, dispatched.id);
  await packOrder(pharmacy, dispatched.id);
  await dispatchOrder(pharmacy, dispatched.id);

  const quoted = await orderMedicines(carer, {memberId});
  const competitor = await createPharmacy(server, {name: 'Lakshmi Medicals'});
  await sendQuote(pharmacy, quoted.id);
  await sendQuote(competitor, quoted.id, {pricesPaise: [9800, null]});

  const accepted = await orderMedicines(carer, {
    memberId,
    prescriptionRecordId,
  });
  const quote = await sendQuote(pharmacy, accepted.id, {
    needsPrescription: true,
  });
  await acceptQuote(carer, quote.id);
  return {
    accepted,
    dispatched,
    quoted,
    requested: await orderMedicines(carer, {memberId}),
  };
}
