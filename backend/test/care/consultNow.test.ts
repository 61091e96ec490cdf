import {
  cancelBooking,
  getBooking,
  payBooking,
} from '@kushalam/dev-server/actions/bookings';
import {
  acceptConsultNow,
  bookConsultNow,
  completeConsult,
  createDoctor,
  createQueuedConsult,
  recordJoins,
  setOnDemand,
  type DoctorDetails,
} from '@kushalam/dev-server/actions/consults';
import {signUp} from '@kushalam/dev-server/actions/people';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {consultRoutes} from '@kushalam/domain/contract/consults';
import {expect, onTestFinished, test, vi} from 'vitest';
import {runOpsCommand} from '../support/runOpsCommand';
import {createScenario, getOutcome, listNotices} from '../bookings/scenario';
import {connectSocket} from '../support/connectSocket';
import {setUpServer} from '../support/setUpServer';
import {readRecordText} from './scenario';

const FEE_PAISE = 39900;

const server = await setUpServer();

async function createOnlineDoctor(details?: DoctorDetails) {
  const doctor = await createDoctor(server, details);
  await setOnDemand(doctor);
  onTestFinished(async () => {
    await runOpsCommand(server, 'provider', 'reject', doctor.phone);
  });
  return doctor;
}

/** The father is waiting in the queue since 10:00. */
async function createQueueScenario() {
  const scenario = await createScenario(server);
  const {id} = await createQueuedConsult(scenario.daughter, {
    memberId: scenario.fatherMemberId,
    symptoms: 'Fever',
  });
  return {...scenario, id};
}

test('a family can queue with no doctor online, and is told so', async () => {
  const {id, readBooking, advanceTo} = await createQueueScenario();
  await advanceTo(0, '10:04');
  expect(await readBooking(id)).toMatchObject({
    status: 'paid',
    consult: {
      queue: {position: 1, onlineCount: 0, remainingSeconds: 360},
    },
  });
});

test('a doctor who leaves the toggle on is online only while their app reads the queue', async () => {
  const {daughter, advanceTo} = await createScenario(server);
  const doctor = await createOnlineDoctor();
  const countOnlineDoctors = async () =>
    (await daughter.call(consultRoutes.getConsultNow)).queues.doctor
      .onlineCount;
  await advanceTo(0, '10:09');
  expect(await countOnlineDoctors()).toBe(1);
  await advanceTo(0, '10:10');
  expect(await countOnlineDoctors()).toBe(0);
  await doctor.call(consultRoutes.getQueue);
  expect(await countOnlineDoctors()).toBe(1);
});

test('a family that no doctor accepts is refunded 10 minutes after paying, and told of 112', async () => {
  const {daughter, readBooking, advanceTo, listRefunds} =
    await createScenario(server);
  const {id} = await bookConsultNow(daughter, {memberId: daughter.memberId});
  await advanceTo(0, '10:05');
  await payBooking(daughter, id);
  await advanceTo(0, '10:14');
  expect((await readBooking(id)).status).toBe('paid');
  await advanceTo(0, '10:15');
  expect((await readBooking(id)).status).toBe('refunded');
  expect(await listRefunds(id)).toEqual([FEE_PAISE]);
  expect(await listNotices(daughter, 'booking_unaccepted')).toMatchObject([
    {title: {en: expect.stringContaining('112')}},
  ]);
});

test('a doctor sees the symptoms and not the name before accepting', async () => {
  const {id, getTime} = await createQueueScenario();
  const doctor = await createOnlineDoctor();
  expect((await doctor.call(consultRoutes.getQueue)).items).toEqual([
    {
      id,
      symptoms: 'Fever',
      patientAge: 72,
      patientGender: 'male',
      language: 'en',
      acceptBy: getTime(0, '10:10'),
    },
  ]);
});

test('a doctor with the toggle off neither sees nor accepts patients', async () => {
  const {id} = await createQueueScenario();
  const doctor = await createDoctor(server);
  expect((await doctor.call(consultRoutes.getQueue)).items).toEqual([]);
  expect(await getOutcome(acceptConsultNow(doctor, id))).toBe('on_demand_off');
});

/** The father waits for a doctor, and after him the daughter for a nutritionist. */
async function createTwoQueueScenario() {
  const {id: doctorBookingId, daughter} = await createQueueScenario();
  const nutritionBooking = await createQueuedConsult(daughter, {
    memberId: daughter.memberId,
    requestedKind: 'nutritionist',
  });
  return {daughter, doctorBookingId, nutritionBooking};
}

test('a doctor and a nutritionist each see only the patients who asked for their kind', async () => {
  const {doctorBookingId, nutritionBooking} = await createTwoQueueScenario();
  const doctor = await createOnlineDoctor();
  const nutritionist = await createOnlineDoctor({kind: 'nutritionist'});
  expect((await doctor.call(consultRoutes.getQueue)).items).toMatchObject([
    {id: doctorBookingId},
  ]);
  expect((await nutritionist.call(consultRoutes.getQueue)).items).toMatchObject(
    [{id: nutritionBooking.id}],
  );
});

test('only the requested kind of provider can accept a patient', async () => {
  const {doctorBookingId, nutritionBooking} = await createTwoQueueScenario();
  const doctor = await createOnlineDoctor();
  const nutritionist = await createOnlineDoctor({kind: 'nutritionist'});
  expect([
    await getOutcome(acceptConsultNow(nutritionist, doctorBookingId)),
    await getOutcome(acceptConsultNow(doctor, nutritionBooking.id)),
    await getOutcome(acceptConsultNow(nutritionist, nutritionBooking.id)),
  ]).toEqual(['not_found', 'not_found', 'ok']);
});

test('each kind has its own positions and counts', async () => {
  const {daughter, nutritionBooking} = await createTwoQueueScenario();
  await createOnlineDoctor();
  const {consult} = await getBooking(daughter, nutritionBooking.id);
  expect(consult?.queue).toMatchObject({position: 1, onlineCount: 0});
  expect((await daughter.call(consultRoutes.getConsultNow)).queues).toEqual({
    doctor: {onlineCount: 1, waitingCount: 1},
    nutritionist: {onlineCount: 0, waitingCount: 1},
  });
});

test('a nutritionist is notified only of the patient who asked for one', async () => {
  const nutritionist = await createOnlineDoctor({kind: 'nutritionist'});
  await createTwoQueueScenario();
  expect(await listNotices(nutritionist, 'patient_waiting')).toHaveLength(1);
});

test('a patient moves up live when the one ahead is accepted', async () => {
  const {id} = await createQueueScenario();
  const person = await signUp(server);
  const booking = await createQueuedConsult(person, {
    memberId: person.memberId,
  });
  expect(booking.consult?.queue?.position).toBe(2);
  const {events} = await connectSocket(server, person);
  await acceptConsultNow(await createOnlineDoctor(), id);
  await vi.waitFor(
    () =>
      expect(events).toContainEqual({
        name: 'queue.position',
        payload: {bookingId: booking.id, position: 1},
      }),
    10_000,
  );
});

test('of two doctors who accept one patient at once, one has the consult', async () => {
  const {id} = await createQueueScenario();
  const doctors = [await createOnlineDoctor(), await createOnlineDoctor()];
  const outcomes = await Promise.all(
    doctors.map(doctor => getOutcome(acceptConsultNow(doctor, id))),
  );
  expect(outcomes.sort()).toEqual(['offer_closed', 'ok']);
});

test('a doctor who accepts two patients at once gets one', async () => {
  const {id, daughter} = await createQueueScenario();
  const other = await createQueuedConsult(daughter, {
    memberId: daughter.memberId,
  });
  const doctor = await createOnlineDoctor();
  const outcomes = await Promise.all(
    [id, other.id].map(bookingId =>
      getOutcome(acceptConsultNow(doctor, bookingId)),
    ),
  );
  expect(outcomes.sort()).toEqual(['doctor_busy', 'ok']);
});

test('a doctor is free again after writing the note', async () => {
  const {id, father} = await createQueueScenario();
  const doctor = await createOnlineDoctor();
  await acceptConsultNow(doctor, id);
  expect((await doctor.call(consultRoutes.getQueue)).currentJobId).toBe(id);
  await recordJoins(server, id, [doctor, father], 'chat');
  await completeConsult(doctor, id, {medicines: []});
  expect((await doctor.call(consultRoutes.getQueue)).currentJobId).toBeNull();
});

test('a family can cancel for the whole fee until the call starts', async () => {
  const {id, daughter, advanceTo} = await createQueueScenario();
  const doctor = await createOnlineDoctor();
  const getRefundPaise = async () =>
    (await daughter.call(bookingRoutes.getRefundQuote, {params: {id}}))
      .refundPaise;
  await acceptConsultNow(doctor, id);
  await advanceTo(0, '10:03');
  expect(await getRefundPaise()).toBe(FEE_PAISE);
  await recordJoins(server, id, [doctor, daughter]);
  expect(await getRefundPaise()).toBe(0);
});

test("a family's receipt has the accepting doctor's registration number", async () => {
  const {id, daughter, advanceTo, readBooking} = await createQueueScenario();
  await advanceTo(0, '10:09');
  await acceptConsultNow(await createOnlineDoctor(), id);
  await advanceTo(0, '10:10');
  const {receipt} = await readBooking(id);
  expect(await readRecordText(daughter, receipt!.recordId)).toContain(
    'APMC/FMR/61204',
  );
});

test('a family that cancels leaves the queue', async () => {
  const {id, daughter} = await createQueueScenario();
  await cancelBooking(daughter, id);
  expect(
    (await daughter.call(consultRoutes.getConsultNow)).queues.doctor
      .waitingCount,
  ).toBe(0);
});

test('a patient who never joins the accepting doctor gets no refund', async () => {
  const {id, advanceTo, readBooking} = await createQueueScenario();
  const doctor = await createOnlineDoctor();
  await acceptConsultNow(doctor, id);
  await recordJoins(server, id, [doctor]);
  await advanceTo(0, '10:10');
  expect(await readBooking(id)).toMatchObject({
    status: 'cancelled',
    nextStep: null,
  });
});

test('a patient whose doctor loses verification is back in the queue', async () => {
  const {id, readBooking} = await createQueueScenario();
  const doctor = await createOnlineDoctor();
  await acceptConsultNow(doctor, id);
  await runOpsCommand(server, 'provider', 'reject', doctor.phone);
  expect(await readBooking(id)).toMatchObject({
    providerId: null,
    consult: {queue: {position: 1}},
  });
});

test('operations change the fee of Consult Now', async () => {
  const person = await signUp(server);
  onTestFinished(async () => {
    await runOpsCommand(server, 'provider', 'set-consult-now-fee', '399');
  });
  await runOpsCommand(server, 'provider', 'set-consult-now-fee', '450');
  expect(
    (await bookConsultNow(person, {memberId: person.memberId})).amountPaise,
  ).toBe(45000);
});
