import {authRoutes} from '@kushalam/domain/contract/auth';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {QueryObserver} from '@tanstack/react-query';
import {startLiveUpdates} from '../../api/liveUpdates';
import {buildQueryOptions} from '../../api/queries';
import {createServices} from '../../api/services';
import {createToken} from '../support/people';
import {API_URL} from '../support/testApi';
import {createTestPhone} from '../support/testPhone';

const {listMembers} = familyRoutes;
const LATENCY_MS = 100;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts live updates with a screen whose first request for the members is in flight. */
async function startWatchingMembers() {
  const {api, device} = await createTestPhone();
  api.handleRoute(
    listMembers,
    () => new Promise(resolve => setTimeout(resolve, LATENCY_MS, {items: []})),
  );
  const services = await createServices(device, API_URL);
  const stopLiveUpdates = startLiveUpdates(services, device);
  new QueryObserver(
    services.queryClient,
    buildQueryOptions(
      services.client,
      listMembers,
      {},
      {events: ['member.changed']},
    ),
  ).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(1);

  async function countRequests() {
    await jest.advanceTimersByTimeAsync(2 * LATENCY_MS);
    return api.listRequests(listMembers).length;
  }
  return {api, device, countRequests, stopLiveUpdates};
}

test('a query is refetched for the events it names and no others', async () => {
  const {api, countRequests} = await startWatchingMembers();
  api.socket.sendEvent('record.changed');
  expect(await countRequests()).toBe(1);
  api.socket.sendEvent('member.changed');
  expect(await countRequests()).toBe(2);
});

test("an event during a screen's first request is not lost", async () => {
  const {api, countRequests} = await startWatchingMembers();
  api.socket.sendEvent('member.changed');
  expect(await countRequests()).toBe(2);
});

test('a reconnect refetches what the user is looking at', async () => {
  const {api, countRequests} = await startWatchingMembers();
  await countRequests();
  api.socket.emit('connect');
  expect(await countRequests()).toBe(2);
});

test('the socket is open only while the phone is online', async () => {
  const {api, device} = await startWatchingMembers();
  device.setOnline(false);
  expect(api.socket.active).toBe(false);
  device.setOnline(true);
  expect(api.socket.active).toBe(true);
});

test('a socket refused for its token reconnects after a refresh', async () => {
  const {api} = await startWatchingMembers();
  api.handleRoute(authRoutes.refreshSession, () => ({
    token: createToken(),
    refreshToken: 'refresh-2',
  }));
  api.socket.refuseConnection('unauthenticated');
  await jest.advanceTimersByTimeAsync(1000);
  expect(api.listRequests(authRoutes.refreshSession)).toHaveLength(1);
  expect(api.socket.active).toBe(true);
});

test('the socket stays closed for a user who signs out before a reconnect', async () => {
  const {api, stopLiveUpdates} = await startWatchingMembers();
  api.socket.refuseConnection('unauthenticated');
  stopLiveUpdates();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(api.socket.active).toBe(false);
});
