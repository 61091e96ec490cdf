import {
  acceptOffer,
  bookLabTests,
  collectSample,
  createPaidBooking,
} from '@kushalam/dev-server/actions/bookings';
import {createRequestSender} from '@kushalam/dev-server/actions/chat';
import {
  acceptConsultNow,
  createDoctor,
  createQueuedConsult,
  setOnDemand,
} from '@kushalam/dev-server/actions/consults';
import {
  createProvider,
  signUp,
  type Person,
} from '@kushalam/dev-server/actions/people';
import {publishReport} from '@kushalam/dev-server/actions/reports';
import {createApiClient} from '@kushalam/dev-server/apiClient';
import {startCluster} from '@kushalam/dev-server/cluster/startCluster';
import {callRequests} from '@kushalam/domain/contract/calls';
import {chatRequests} from '@kushalam/domain/contract/chat';
import {fileRoutes, getFileId} from '@kushalam/domain/contract/files';
import {DAY_MINUTES} from '@kushalam/domain/time';
import {afterAll, expect, test, vi} from 'vitest';
import {connectSocket} from '../support/connectSocket';

// Families use the first process, and providers the second.
const cluster = await startCluster({build: 'source', processCount: 2});
afterAll(cluster.close);
const secondServer = {...cluster, url: cluster.processes[1].url};

function moveToSecondServer(provider: Person): Person {
  return {...provider, ...createApiClient(secondServer.url, provider.getToken)};
}

const lab = moveToSecondServer(await createProvider(cluster));

async function openConsult() {
  const asha = await signUp(cluster);
  const doctor = moveToSecondServer(await createDoctor(cluster));
  await setOnDemand(doctor);
  const {id} = await createQueuedConsult(asha, {memberId: asha.memberId});
  await acceptConsultNow(doctor, id);
  return {
    bookingId: id,
    patientPhone: await connectSocket(cluster, asha),
    doctorPhone: await connectSocket(secondServer, doctor),
  };
}

test('a family hears that a lab on another server accepted its booking', async () => {
  const asha = await signUp(cluster);
  const {id} = await createPaidBooking(asha, {memberId: asha.memberId});
  const {events} = await connectSocket(cluster, asha);
  await acceptOffer(lab, id);
  await expect
    .poll(() => events, {timeout: 10_000})
    .toContainEqual({
      name: 'booking.status',
      payload: {bookingId: id, status: 'confirmed'},
    });
});

test('a family downloads a report that was published on another server', async () => {
  const asha = await signUp(cluster);
  const {id} = await createPaidBooking(asha, {memberId: asha.memberId});
  await acceptOffer(lab, id);
  await collectSample(lab, id);
  const {fileUrl} = await publishReport(lab, id);
  const response = await asha.send(fileRoutes.downloadFile, {
    params: {id: getFileId(fileUrl)},
  });
  expect(await response.text()).toMatch(/^%PDF/);
});

test('a message reaches a doctor on another server', async () => {
  const {bookingId, patientPhone, doctorPhone} = await openConsult();
  await createRequestSender(patientPhone.socket)(chatRequests.sendMessage, {
    threadId: bookingId,
    text: 'Namaste',
  });
  expect(await doctorPhone.waitForEvent('message.new')).toMatchObject({
    threadId: bookingId,
  });
});

test("a call's offer, too long for NOTIFY, reaches a patient on another server", async () => {
  const {bookingId, patientPhone, doctorPhone} = await openConsult();
  const sendAsDoctor = createRequestSender(doctorPhone.socket);
  const {peerId: toPeerId} = await createRequestSender(patientPhone.socket)(
    callRequests.joinCall,
    {bookingId},
  );
  const {peerId} = await sendAsDoctor(callRequests.joinCall, {bookingId});
  const signal = {
    type: 'offer',
    attempt: 1,
    sdp: 'a=rtpmap:96 VP8/90000\r\n'.repeat(500),
  } as const;
  await sendAsDoctor(callRequests.sendSignal, {
    bookingId,
    peerId,
    toPeerId,
    signal,
  });
  expect(await patientPhone.waitForEvent('call.signal')).toMatchObject({
    fromPeerId: peerId,
    signal,
  });
});

test('two servers lapse each unpaid booking once', async () => {
  const asha = await signUp(cluster);
  const ids: string[] = [];
  while (ids.length < 20) {
    ids.push((await bookLabTests(asha, {memberId: asha.memberId})).id);
  }
  await cluster.advanceClock(DAY_MINUTES + 1);
  const lapses = await cluster.database.query<{id: string}>(
    `SELECT booking_id AS id FROM booking_events WHERE booking_id = ANY ($1) AND step = 'lapsed'`,
    [ids],
  );
  expect(lapses.map(({id}) => id).sort()).toEqual(ids.sort());
});

test('two servers send each refund to the gateway once', async () => {
  const asha = await signUp(cluster);
  const gatewayRefs: string[] = [];
  while (gatewayRefs.length < 20) {
    gatewayRefs.push(
      (await createPaidBooking(asha, {memberId: asha.memberId})).payment!
        .gatewayRef!,
    );
  }
  const refundCharge = vi.spyOn(cluster.gateway, 'refundCharge');
  await cluster.advanceClock(2 * DAY_MINUTES);
  const refundedRefs = refundCharge.mock.calls.map(
    ([request]) => request.gatewayRef,
  );
  expect(refundedRefs.filter(ref => gatewayRefs.includes(ref)).sort()).toEqual(
    gatewayRefs.sort(),
  );
});
