import {cancelBooking} from '@kushalam/dev-server/actions/bookings';
import {
  completeConsult,
  createDoctor,
  METFORMIN,
  recordJoins,
} from '@kushalam/dev-server/actions/consults';
import {revokeConsent} from '@kushalam/dev-server/actions/family';
import {signUp} from '@kushalam/dev-server/actions/people';
import {getRecord} from '@kushalam/dev-server/actions/reports';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {chatRoutes} from '@kushalam/domain/contract/chat';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {prescriptionRoutes} from '@kushalam/domain/contract/prescriptions';
import {providerRoutes} from '@kushalam/domain/contract/providers';
import {extractText} from 'unpdf';
import {expect, test} from 'vitest';
import {runOpsCommand} from '../support/runOpsCommand';
import {getOutcome, listNotices, listPastSteps} from '../bookings/scenario';
import {setUpServer} from '../support/setUpServer';
import {
  addPhoto,
  createConsultScenario,
  FEE_PAISE,
  getDownloadStatus,
  readRecordText,
} from './scenario';

const server = await setUpServer();

test('a parent books for a child at once, and is told to be present', async () => {
  const {daughter, createConfirmed, readBooking} =
    await createConsultScenario(server);
  const child = await daughter.call(familyRoutes.addMember, {
    body: {name: 'Ishaan', dob: '2020-06-01', relation: 'son'},
  });
  expect(
    await readBooking(await createConfirmed({memberId: child.id})),
  ).toMatchObject({
    status: 'confirmed',
    preparation: [{en: expect.stringContaining('An adult')}],
  });
});

test('a revoked manager cannot book a consult', async () => {
  const {father, fatherMemberId, createHeld} =
    await createConsultScenario(server);
  await revokeConsent(father, fatherMemberId);
  expect(await getOutcome(createHeld())).toBe('consent_required');
});

test('a revoked payer sees neither the doctor nor the symptoms', async () => {
  const {father, fatherMemberId, createConfirmed, readBooking} =
    await createConsultScenario(server);
  const id = await createConfirmed({symptoms: 'Dizziness'});
  await revokeConsent(father, fatherMemberId);
  expect(JSON.stringify(await readBooking(id))).not.toMatch(
    /Meera|Dizziness|physician/,
  );
});

test('only the booked doctor opens only the attached record', async () => {
  const {daughter, doctor, fatherMemberId, createConfirmed} =
    await createConsultScenario(server);
  const attached = await addPhoto(daughter, fatherMemberId);
  const unattached = await addPhoto(daughter, fatherMemberId);
  const id = await createConfirmed({recordIds: [attached.id]});
  expect(
    (await doctor.call(jobRoutes.getJob, {params: {id}})).consult?.attachments,
  ).toMatchObject([{id: attached.id}]);
  expect(await getDownloadStatus(doctor, attached)).toBe(200);
  expect(await getDownloadStatus(doctor, unattached)).toBe(404);
  expect(await getDownloadStatus(await createDoctor(server), attached)).toBe(
    404,
  );
});

test('a doctor reopens the prescription that she signed, and no other record', async () => {
  const {daughter, doctor, fatherMemberId, createStarted} =
    await createConsultScenario(server);
  const otherRecord = await addPhoto(daughter, fatherMemberId);
  const id = await createStarted();
  const {recordId} = await completeConsult(doctor, id);
  const {consult} = await doctor.call(jobRoutes.getJob, {params: {id}});
  const signedRecord = consult!.signedRecord!;
  expect(signedRecord).toMatchObject({id: recordId, type: 'prescription'});
  expect(await getDownloadStatus(doctor, signedRecord.file)).toBe(200);
  expect(await getDownloadStatus(doctor, otherRecord)).toBe(404);
});

test("a doctor cannot open another doctor's prescription", async () => {
  const {doctor, createStarted} = await createConsultScenario(server);
  const {consult} = await completeConsult(doctor, await createStarted());
  const otherDoctor = await createDoctor(server);
  expect(
    await getDownloadStatus(otherDoctor, consult!.signedRecord!.file),
  ).toBe(404);
});

test('a doctor cannot open the attachment of an unpaid or a cancelled consult', async () => {
  const {daughter, doctor, fatherMemberId, createConfirmed, createHeld} =
    await createConsultScenario(server);
  const record = await addPhoto(daughter, fatherMemberId);
  await cancelBooking(
    daughter,
    await createConfirmed({recordIds: [record.id]}),
  );
  await createHeld({recordIds: [record.id]});
  expect(await getDownloadStatus(doctor, record)).toBe(404);
});

test("a daughter cannot attach her own record to her father's consult", async () => {
  const {daughter, createHeld} = await createConsultScenario(server);
  const record = await addPhoto(daughter, daughter.memberId);
  expect(await getOutcome(createHeld({recordIds: [record.id]}))).toBe(
    'attachment_unavailable',
  );
});

test('a family is told when the call opens, 5 minutes before the slot', async () => {
  const {father, createConfirmed, readBooking, advanceTo} =
    await createConsultScenario(server);
  const id = await createConfirmed();
  await advanceTo(0, '15:54');
  expect(await getOutcome(recordJoins(server, id, [father]))).toBe(
    'call_not_open',
  );
  await advanceTo(0, '15:55');
  expect((await readBooking(id)).actions[0]).toBe('join_call');
  expect(await listNotices(father, 'call_open')).toHaveLength(1);
});

test("a doctor's next action is the call only once it is open", async () => {
  const {doctor, createConfirmed, advanceTo} =
    await createConsultScenario(server);
  await createConfirmed();
  const getNextAction = async () =>
    (await doctor.call(jobRoutes.getWorklist)).visitsToday[0].nextAction;
  expect(await getNextAction()).toBeNull();
  await advanceTo(0, '15:55');
  expect(await getNextAction()).toBe('join_call');
});

test("a doctor who waits for the patient keeps the consult in today's list", async () => {
  const {doctor, createConfirmed, advanceTo} =
    await createConsultScenario(server);
  const id = await createConfirmed();
  await advanceTo(0, '16:00');
  await recordJoins(server, id, [doctor]);
  expect(await doctor.call(jobRoutes.getWorklist)).toMatchObject({
    visitsToday: [{id}],
    later: [],
  });
});

test('a patient who waits for a late doctor is not offered a Cancel that forfeits the refund', async () => {
  const {father, createConfirmed, advanceTo, readBooking} =
    await createConsultScenario(server);
  const id = await createConfirmed();
  await advanceTo(0, '16:05');
  await recordJoins(server, id, [father]);
  expect((await readBooking(id)).actions).not.toContain('cancel');
});

test('an outsider cannot join a call', async () => {
  const id = await (await createConsultScenario(server)).createStarted();
  for (const outsider of [await signUp(server), await createDoctor(server)]) {
    expect(await getOutcome(recordJoins(server, id, [outsider]))).toBe(
      'not_found',
    );
  }
});

test('people who rejoin add nothing to the timeline', async () => {
  const {daughter, father, doctor, createStarted, readBooking} =
    await createConsultScenario(server);
  const id = await createStarted();
  await recordJoins(server, id, [doctor, father, daughter], 'audio');
  const booking = await readBooking(id);
  expect(booking.status).toBe('in_progress');
  expect(listPastSteps(booking).slice(3)).toEqual([
    'patient_joined',
    'provider_joined',
  ]);
});

test.each([
  ['nobody', [], 'refunded', [FEE_PAISE]],
  ['only the patient', ['father'], 'refunded', [FEE_PAISE]],
  ['only the doctor', ['doctor'], 'cancelled', []],
])(
  'a consult that %s joined ends 10 minutes past the start',
  async (_name, attendees, status, refunds) => {
    const scenario = await createConsultScenario(server);
    const id = await scenario.createConfirmed();
    await scenario.advanceTo(0, '16:09');
    await recordJoins(
      server,
      id,
      attendees.map(name => scenario[name]),
    );
    await scenario.advanceTo(0, '16:10');
    expect((await scenario.readBooking(id)).status).toBe(status);
    expect(await scenario.listRefunds(id)).toEqual(refunds);
  },
);

test('a family is refunded if no note comes in a day', async () => {
  const {createStarted, advanceTo, listRefunds} =
    await createConsultScenario(server);
  const id = await createStarted();
  await advanceTo(1, '15:59');
  expect(await listRefunds(id)).toEqual([]);
  await advanceTo(1, '16:00');
  expect(await listRefunds(id)).toEqual([FEE_PAISE]);
});

test('a family is refunded in full when the doctor cancels late', async () => {
  const {doctor, createConfirmed, advanceTo, listRefunds} =
    await createConsultScenario(server);
  const id = await createConfirmed();
  await advanceTo(0, '15:30');
  await doctor.call(jobRoutes.dropJob, {
    params: {id},
    body: {reason: 'Called to surgery'},
  });
  expect(await listRefunds(id)).toEqual([FEE_PAISE]);
});

test("a doctor who cancels loses the patient's details and the chat", async () => {
  const {doctor, createStarted} = await createConsultScenario(server);
  const id = await createStarted();
  const params = {id};
  await doctor.call(jobRoutes.dropJob, {
    params,
    body: {reason: 'Called to surgery'},
  });
  expect([
    await getOutcome(doctor.call(jobRoutes.getJob, {params})),
    await getOutcome(doctor.call(chatRoutes.getThread, {params})),
  ]).toEqual(['not_found', 'not_found']);
});

test("a family's receipt still names the doctor who cancelled", async () => {
  const {daughter, doctor, createConfirmed} =
    await createConsultScenario(server);
  const params = {id: await createConfirmed()};
  await doctor.call(jobRoutes.dropJob, {params, body: {reason: 'Unwell'}});
  const response = await daughter.send(bookingRoutes.getBookingReceipt, {
    params,
  });
  const {text} = await extractText(
    new Uint8Array(await response.arrayBuffer()),
  );
  expect(text[0]).toContain('APMC/FMR/61204');
});

test('a family is refunded when the doctor loses verification', async () => {
  const {doctor, createConfirmed, listRefunds} =
    await createConsultScenario(server);
  const id = await createConfirmed();
  await runOpsCommand(server, 'provider', 'reject', doctor.phone);
  expect(await listRefunds(id)).toEqual([FEE_PAISE]);
});

test("a doctor's prescription completes the consult and carries what the guidelines require", async () => {
  const {father, doctor, createStarted} = await createConsultScenario(server);
  const {status, recordId} = await completeConsult(
    doctor,
    await createStarted(),
    {complaints: 'Thirst', testsAdvised: 'HbA1c'},
  );
  expect(status).toBe('completed');
  expect(await getRecord(father, recordId!)).toMatchObject({
    type: 'prescription',
    providerName: doctor.name,
  });
  const text = await readRecordText(father, recordId);
  for (const expected of [
    doctor.name,
    'MBBS, MD',
    'APMC/FMR/61204',
    'Ramarao',
    '72 (',
    'Male',
    'Video',
    'Thirst',
    'Type 2 diabetes',
    'HbA1c',
    'METFORMIN 500 mg',
    '1 tablet, after food',
    'Twice a day 30',
  ]) {
    expect(text).toContain(expected);
  }
});

test('a prescription says audio if the patient had no camera', async () => {
  const {father, doctor, createConfirmed, advanceTo} =
    await createConsultScenario(server);
  const id = await createConfirmed();
  await advanceTo(0, '16:00');
  await recordJoins(server, id, [doctor], 'video');
  await recordJoins(server, id, [father], 'audio');
  const {recordId} = await completeConsult(doctor, id);
  expect(await readRecordText(father, recordId)).toContain('Audio');
});

test("only the family reads a prescription's medicine lines", async () => {
  const {daughter, doctor, createStarted} = await createConsultScenario(server);
  const {recordId} = await completeConsult(doctor, await createStarted());
  const input = {params: {id: recordId!}};
  const stranger = await signUp(server);
  expect(
    await daughter.call(prescriptionRoutes.getPrescription, input),
  ).toEqual({medicines: [METFORMIN]});
  expect(
    await getOutcome(stranger.call(prescriptionRoutes.getPrescription, input)),
  ).toBe('not_found');
});

test("a family's receipt has the doctor's registration number", async () => {
  const {daughter, createConfirmed, readBooking} =
    await createConsultScenario(server);
  const {receipt} = await readBooking(await createConfirmed());
  expect(await readRecordText(daughter, receipt!.recordId)).toContain(
    'APMC/FMR/61204',
  );
});

test('a doctor cannot prescribe for a patient who never joined', async () => {
  const {doctor, createConfirmed} = await createConsultScenario(server);
  expect(
    await getOutcome(completeConsult(doctor, await createConfirmed())),
  ).toBe('step_not_allowed');
});

test('a doctor must confirm the prescribing rules', async () => {
  const {doctor, createStarted} = await createConsultScenario(server);
  await expect(
    completeConsult(doctor, await createStarted(), {rulesConfirmed: false}),
  ).rejects.toMatchObject({problem: {errors: [{code: 'rules_not_confirmed'}]}});
});

test('a doctor who signs twice at once files one prescription', async () => {
  const {doctor, createStarted} = await createConsultScenario(server);
  const id = await createStarted();
  const outcomes = await Promise.all(
    [1, 2].map(() => getOutcome(completeConsult(doctor, id))),
  );
  expect(outcomes.sort()).toEqual(['ok', 'step_already_taken']);
});

test('a nutritionist writes a diet plan and cannot prescribe', async () => {
  const {
    father,
    doctor: nutritionist,
    createStarted,
  } = await createConsultScenario(server, {kind: 'nutritionist'});
  const id = await createStarted();
  expect(await getOutcome(completeConsult(nutritionist, id))).toBe(
    'only_doctors_prescribe',
  );
  const {recordId} = await completeConsult(nutritionist, id, {
    medicines: [],
    advice: 'Breakfast: 2 idlis\nLunch: millet',
  });
  expect(await getRecord(father, recordId!)).toMatchObject({
    type: 'document',
    title: 'Diet plan',
  });
});

test("a family's one rating feeds the doctor's", async () => {
  const {daughter, father, doctor, createStarted} =
    await createConsultScenario(server);
  const id = await createStarted();
  const rate = (person, stars) =>
    getOutcome(
      person.call(bookingRoutes.rateConsult, {params: {id}, body: {stars}}),
    );
  expect(await rate(daughter, 1)).toBe('step_not_allowed');
  await completeConsult(doctor, id);
  expect([await rate(daughter, 4), await rate(father, 1)]).toEqual([
    'ok',
    'step_already_taken',
  ]);
  expect(
    await father.call(providerRoutes.getProvider, {
      params: {id: doctor.userId},
    }),
  ).toMatchObject({rating: 4, ratingCount: 1});
});
