import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {createHmac} from 'node:crypto';
import {getBooking} from '@kushalam/dev-server/actions/bookings';
import {
  acceptConsultNow,
  completeConsult,
  createConfirmedConsult,
  createDoctor,
  createQueuedConsult,
  setOnDemand,
} from '@kushalam/dev-server/actions/consults';
import {createFamily, revokeConsent} from '@kushalam/dev-server/actions/family';
import {signUp, type Person} from '@kushalam/dev-server/actions/people';
import {startDevServer} from '@kushalam/dev-server/startDevServer';
import {callRequests, type CallSignal} from '@kushalam/domain/contract/calls';
import {MINUTE_MS} from '@kushalam/domain/time';
import {expect, onTestFinished, test, vi} from 'vitest';
import {connectClient} from '../chat/fixtures';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();
const VIDEO = {isMicrophoneOn: true, isCameraOn: true, hasPoorNetwork: false};
// Longer than a NOTIFY payload may be.
const OFFER: CallSignal = {
  type: 'offer',
  attempt: 1,
  sdp: 'a=sendrecv\r\n'.repeat(1000),
};
const NOT_FOUND = {code: 'not_found'};

async function createConsult(minutesBeforeStart = 5) {
  const family = await createFamily(server);
  const doctor = await createDoctor(server);
  const {id, startsAt} = await createConfirmedConsult(family.daughter, doctor, {
    memberId: family.fatherMemberId,
  });
  const minutesToStart =
    (Date.parse(startsAt!) - server.clock.now().getTime()) / MINUTE_MS;
  await server.advanceClock(minutesToStart - minutesBeforeStart);
  return {...family, doctor, bookingId: id};
}

async function joinCall(person: Person, bookingId: string, host = server) {
  const {sendRequest, ...connection} = await connectClient(host, person);
  const session = await sendRequest(callRequests.joinCall, {bookingId});
  const peer = {bookingId, peerId: session.peerId};
  const syncCall = async (media = VIDEO) =>
    (await sendRequest(callRequests.syncCall, {...peer, media})).peers;
  await syncCall();
  return {
    ...connection,
    ...session,
    sendRequest,
    syncCall,
    sendSignal: (toPeerId: number, signal = OFFER) =>
      sendRequest(callRequests.sendSignal, {...peer, toPeerId, signal}),
    leaveCall: () => sendRequest(callRequests.leaveCall, peer),
  };
}

/** Starts another server on the same database. */
async function startSecondServer(environment = {}) {
  const {DATABASE_URL, FILES_DIRECTORY} = server.context.settings;
  const secondServer = await startDevServer({
    environment: {DATABASE_URL, FILES_DIRECTORY, PORT: '0', ...environment},
    startTime: server.clock.now(),
    isClockFrozen: true,
  });
  secondServer.clock.setTime(server.clock.now());
  onTestFinished(secondServer.close);
  return secondServer;
}

test('a patient can join from 5 minutes before the slot, and not earlier', async () => {
  const {father, bookingId} = await createConsult(6);

  await expect(joinCall(father, bookingId)).rejects.toMatchObject({
    code: 'call_not_open',
  });
  await server.advanceClock(1);
  expect(await joinCall(father, bookingId)).toMatchObject({iceServers: []});
});

test('a doctor and a patient who both join start a video consult', async () => {
  const {father, doctor, bookingId} = await createConsult();

  await joinCall(father, bookingId);
  await joinCall(doctor, bookingId);

  expect(await getBooking(father, bookingId)).toMatchObject({
    status: 'in_progress',
    consult: {mode: 'video'},
  });
});

test("a doctor's signals reach a patient on another server whole and in order", async () => {
  const {father, doctor, bookingId} = await createConsult();
  const patientPeer = await joinCall(
    father,
    bookingId,
    await startSecondServer(),
  );
  const doctorPeer = await joinCall(doctor, bookingId);
  const signals = [
    OFFER,
    ...Array.from({length: 20}, (_, index): CallSignal => ({
      type: 'candidate',
      attempt: 1,
      candidate: `candidate:${index}`,
      sdpMid: '0',
      sdpMLineIndex: 0,
    })),
  ];

  await Promise.all(
    signals.map(signal => doctorPeer.sendSignal(patientPeer.peerId, signal)),
  );

  await vi.waitFor(
    () =>
      expect(
        patientPeer.events
          .filter(({name}) => name === 'call.signal')
          .map(({payload}) => payload),
      ).toEqual(
        signals.map(signal => ({
          fromPeerId: doctorPeer.peerId,
          toPeerId: patientPeer.peerId,
          signal,
        })),
      ),
    {timeout: 10_000},
  );
});

test('a stranger and another doctor can neither join a call nor signal into it', async () => {
  const {father, bookingId} = await createConsult();
  const {peerId} = await joinCall(father, bookingId);

  for (const outsider of [await signUp(server), await createDoctor(server)]) {
    const {sendRequest} = await connectClient(server, outsider);
    await expect(joinCall(outsider, bookingId)).rejects.toMatchObject(
      NOT_FOUND,
    );
    await expect(
      sendRequest(callRequests.sendSignal, {
        bookingId,
        peerId,
        toPeerId: peerId,
        signal: OFFER,
      }),
    ).rejects.toMatchObject(NOT_FOUND);
  }
});

test('a patient in one call cannot signal to a peer of another', async () => {
  const other = await createConsult();
  const otherPeer = await joinCall(other.father, other.bookingId);
  const {father, bookingId} = await createConsult();
  const peer = await joinCall(father, bookingId);

  await expect(peer.sendSignal(otherPeer.peerId)).rejects.toMatchObject(
    NOT_FOUND,
  );
});

test('a manager whose consent is withdrawn during a call is removed from it', async () => {
  const {daughter, father, fatherMemberId, doctor, bookingId} =
    await createConsult();
  const managerPeer = await joinCall(daughter, bookingId);
  const doctorPeer = await joinCall(doctor, bookingId);

  await revokeConsent(father, fatherMemberId);

  expect(await doctorPeer.syncCall()).toEqual([]);
  await expect(doctorPeer.sendSignal(managerPeer.peerId)).rejects.toMatchObject(
    NOT_FOUND,
  );
  await expect(managerPeer.syncCall()).rejects.toMatchObject(NOT_FOUND);
});

test('a patient who joins from a second phone replaces the first', async () => {
  const {father, doctor, bookingId} = await createConsult();
  const doctorPeer = await joinCall(doctor, bookingId);
  const firstPeer = await joinCall(father, bookingId);

  const secondPeer = await joinCall(father, bookingId);

  await expect(firstPeer.syncCall()).rejects.toMatchObject({
    code: 'call_joined_elsewhere',
  });
  await firstPeer.leaveCall();
  expect(await doctorPeer.syncCall()).toMatchObject([
    {id: secondPeer.peerId, name: 'Ramarao'},
  ]);
});

test('a doctor sees a patient whose heartbeat has stopped as offline', async () => {
  const {father, doctor, bookingId} = await createConsult();
  await joinCall(father, bookingId);
  const doctorPeer = await joinCall(doctor, bookingId);

  await server.advanceClock(1);

  expect(await doctorPeer.syncCall()).toMatchObject([{isOnline: false}]);
});

test('a patient stays in the call while the doctor explains the finished prescription', async () => {
  const {father, doctor, bookingId} = await createConsult();
  const patientPeer = await joinCall(father, bookingId);
  await joinCall(doctor, bookingId);

  await completeConsult(doctor, bookingId);

  expect(
    await patientPeer.syncCall({...VIDEO, isCameraOn: false}),
  ).toHaveLength(1);
});

test("a patient's call ends when the doctor leaves after the prescription", async () => {
  const {father, doctor, bookingId} = await createConsult();
  const patientPeer = await joinCall(father, bookingId);
  const doctorPeer = await joinCall(doctor, bookingId);
  await completeConsult(doctor, bookingId);

  await doctorPeer.leaveCall();

  await expect(patientPeer.syncCall()).rejects.toMatchObject({
    code: 'call_ended',
  });
});

test("a patient's call ends when the doctor's absence is refunded", async () => {
  const {father, bookingId} = await createConsult();
  const patientPeer = await joinCall(father, bookingId);

  await server.advanceClock(15);

  await expect(patientPeer.syncCall()).rejects.toMatchObject({
    code: 'call_ended',
  });
});

test("a patient gets the operator's ICE servers, with relay credentials that last two hours", async () => {
  const {father, bookingId} = await createConsult();
  const secret = 'a-relay-secret-for-this-test-0123456789';
  const host = await startSecondServer({
    STUN_URLS: 'stun:relay.test',
    TURN_URLS: 'turn:relay.test, turns:relay.test',
    TURN_SECRET: secret,
  });

  const {peerId, iceServers} = await joinCall(father, bookingId, host);

  const username = `${server.clock.now().getTime() / 1000 + 7200}:${peerId}`;
  expect(iceServers).toEqual([
    {urls: ['stun:relay.test']},
    {
      urls: ['turn:relay.test', 'turns:relay.test'],
      username,
      credential: createHmac('sha1', secret).update(username).digest('base64'),
    },
  ]);
});

test('a patient who stays in the room while Consult Now changes doctor is present for the second', async () => {
  const patient = await signUp(server);
  const firstDoctor = await createDoctor(server);
  const secondDoctor = await createDoctor(server);
  await setOnDemand(firstDoctor);
  await setOnDemand(secondDoctor);
  const {id} = await createQueuedConsult(patient, {memberId: patient.memberId});
  await acceptConsultNow(firstDoctor, id);
  const {syncCall} = await joinCall(patient, id);
  await firstDoctor.call(jobRoutes.dropJob, {
    params: {id},
    body: {reason: 'Called away'},
  });
  await syncCall();

  await acceptConsultNow(secondDoctor, id);
  await joinCall(secondDoctor, id);
  await syncCall();

  expect((await getBooking(patient, id)).status).toBe('in_progress');
});
