import {familyRoutes} from '@kushalam/domain/contract/family';
import {defineRoute} from '@kushalam/domain/contract/route';
import {DAY_MINUTES} from '@kushalam/domain/time';
import {setTimeout as sleep} from 'node:timers/promises';
import {z} from 'zod';
import {buildQueryOptions} from '../../api/queries';
import {createServices, type Services} from '../../api/services';
import {DAUGHTER, FATHER, LAB, SELF} from '../support/people';
import {API_URL, createProblem} from '../support/testApi';
import type {TestDevice} from '../support/testDevice';
import {createTestPhone} from '../support/testPhone';

const NOTES = [
  {id: 'own-note', memberId: SELF.id, text: 'secret-of-self'},
  {id: 'father-note', memberId: FATHER.id, text: 'secret-of-father'},
  {id: 'daughter-note', memberId: DAUGHTER.id, text: 'secret-of-daughter'},
];
const EVERYONE = ['daughter', 'father', 'self'];
const WITHOUT_FATHER = ['daughter', 'self'];

function defineGetRoute(path: string) {
  return defineRoute({
    method: 'GET',
    path,
    summary: path,
    access: ['patient'],
    response: z.unknown(),
  });
}
const listNotes = defineGetRoute('/notes');
const getNote = defineGetRoute('/notes/:id');
const getSummary = defineGetRoute('/summary');

async function fetchRoute({client, queryClient}: Services, route, input = {}) {
  await queryClient.prefetchQuery(buildQueryOptions(client, route, input));
  await sleep(0);
}

/** Caches each member's note as a list item, a detail and a file. */
async function startWithCachedNotes() {
  const {api, device} = await createTestPhone();
  api.handleRoute(listNotes, () => ({items: NOTES}));
  api.handleRoute(getNote, ({url}) => NOTES.find(({id}) => url?.endsWith(id)));
  const services = await createServices(device, API_URL);
  await fetchRoute(services, familyRoutes.listMembers);
  await fetchRoute(services, listNotes);
  for (const {id, memberId, text} of NOTES) {
    await fetchRoute(services, getNote, {params: {id}});
    device.files.keys.add(`${memberId}/${id}/${text}`);
  }

  async function revokeFatherConsent() {
    api.handleRoute(familyRoutes.listMembers, () => ({
      items: [SELF, {...FATHER, consent: 'revoked'}, DAUGHTER],
    }));
    await fetchRoute(services, familyRoutes.listMembers);
  }
  return {api, device, services, revokeFatherConsent};
}

function findOwners(content: unknown) {
  return [
    ...new Set(JSON.stringify(content).match(/(?<=secret-of-)\w+/g)),
  ].sort();
}

function expectCachedOwners(
  {queryClient}: Services,
  device: TestDevice,
  expected: string[],
) {
  expect({
    memory: findOwners(queryClient.getQueriesData({})),
    disk: findOwners([...device.keyValueStore.values]),
    files: findOwners([...device.files.keys]),
  }).toEqual({memory: expected, disk: expected, files: expected});
}

test("a family's data is there after a restart without a network", async () => {
  const {device} = await startWithCachedNotes();
  device.setOnline(false);
  expectCachedOwners(await createServices(device, API_URL), device, EVERYONE);
});

test('a father who revokes consent leaves the memory, the disk and the files', async () => {
  const {device, services, revokeFatherConsent} = await startWithCachedNotes();
  await revokeFatherConsent();
  expectCachedOwners(services, device, WITHOUT_FATHER);
});

test('a response that names no member is dropped with the member it was requested for', async () => {
  const {api, device, services, revokeFatherConsent} =
    await startWithCachedNotes();
  api.handleRoute(getSummary, () => ({text: 'secret-of-father'}));
  await fetchRoute(services, getSummary, {query: {memberId: FATHER.id}});
  await revokeFatherConsent();
  expectCachedOwners(services, device, WITHOUT_FATHER);
});

test('a father who revokes consent leaves every page of a paged list', async () => {
  const {device, services, revokeFatherConsent} = await startWithCachedNotes();
  services.queryClient.setQueryData(['/notes', {}, {isPaged: true}], {
    pages: [{items: NOTES}, {items: NOTES}],
  });
  await revokeFatherConsent();
  expectCachedOwners(services, device, WITHOUT_FATHER);
});

test('a slow response does not bring back a father who has revoked consent', async () => {
  const {api, device, services, revokeFatherConsent} =
    await startWithCachedNotes();
  api.handleRoute(listNotes, async () => {
    await revokeFatherConsent();
    return {items: NOTES};
  });
  await fetchRoute(services, listNotes);
  await sleep(10);
  expectCachedOwners(services, device, WITHOUT_FATHER);
});

test.each(['not_found', 'consent_required'])(
  'a record that answers %s leaves the phone, with its list entry and file',
  async code => {
    const {api, device, services} = await startWithCachedNotes();
    api.handleRoute(getNote, () => createProblem(code));
    await fetchRoute(services, getNote, {params: {id: 'father-note'}});
    expectCachedOwners(services, device, WITHOUT_FATHER);
  },
);

test("another adult's data is kept until just before 7 days without contact", async () => {
  const {device} = await startWithCachedNotes();
  device.advanceClock(7 * DAY_MINUTES - 1);
  expectCachedOwners(await createServices(device, API_URL), device, EVERYONE);
});

test("another adult's data lapses after 7 days without contact, despite restarts", async () => {
  const {device} = await startWithCachedNotes();
  device.advanceClock(4 * DAY_MINUTES);
  await createServices(device, API_URL);
  device.advanceClock(3 * DAY_MINUTES);
  expectCachedOwners(
    await createServices(device, API_URL),
    device,
    WITHOUT_FATHER,
  );
});

test('contact with the server starts the 7 days again', async () => {
  const {device, services} = await startWithCachedNotes();
  device.advanceClock(6 * DAY_MINUTES);
  await fetchRoute(services, familyRoutes.listMembers);
  device.advanceClock(6 * DAY_MINUTES);
  expectCachedOwners(await createServices(device, API_URL), device, EVERYONE);
});

test('a user who signs out leaves nothing on the phone', async () => {
  const {device, services} = await startWithCachedNotes();
  await services.sessionStore.getState().endSession();
  await sleep(0);
  expectCachedOwners(services, device, []);
  expect([
    ...device.keyValueStore.values,
    ...device.secureStore.values,
  ]).toEqual([]);
});

test("a lab that loses its verification keeps no patient's data", async () => {
  const {device, services} = await startWithCachedNotes();
  const {updateSession} = services.sessionStore.getState();
  await updateSession({user: LAB});
  await updateSession({user: {...LAB, verification: 'rejected'}});
  await sleep(0);
  expectCachedOwners(services, device, []);
});

test('a damaged stored response does not stop the app from starting', async () => {
  const {device} = await startWithCachedNotes();
  device.keyValueStore.values.set('query-damaged', '{"state":');
  expectCachedOwners(await createServices(device, API_URL), device, EVERYONE);
});
