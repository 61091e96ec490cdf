import {getBooking} from '@kushalam/dev-server/actions/bookings';
import {signIn} from '@kushalam/dev-server/actions/people';
import {getRecord, publishReport} from '@kushalam/dev-server/actions/reports';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {criticalResultRoutes} from '@kushalam/domain/contract/criticalResults';
import {recordRoutes} from '@kushalam/domain/contract/records';
import {expect, test} from 'vitest';
import {runOpsCommand} from '../support/runOpsCommand';
import {createScenario} from '../bookings/scenario';
import {POTASSIUM} from '../records/fixtures';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();
const {daughter, lab, createCollected, createConfirmed} =
  await createScenario(server);
const unstartedId = await createConfirmed();
const reportedId = await createCollected();
const {recordId} = await publishReport(lab, reportedId, {
  valuesByLoinc: {[POTASSIUM]: '6.9'},
});
const {refreshToken} = await signIn(server, lab.phone);
await runOpsCommand(server, 'provider', 'delete', lab.phone);

test('a deleted provider is signed out', async () => {
  await expect(
    server.api.call(authRoutes.refreshSession, {body: {refreshToken}}),
  ).rejects.toMatchObject({status: 401});
});

test("a deleted provider's number starts a new account", async () => {
  const {user} = await signIn(server, lab.phone);
  expect(user).toMatchObject({role: 'patient', name: null});
});

test("a deleted provider's unstarted job is offered to others", async () => {
  expect(await getBooking(daughter, unstartedId)).toMatchObject({
    status: 'paid',
    providerId: null,
  });
});

test("a family keeps a deleted lab's report, under its name", async () => {
  expect((await getRecord(daughter, recordId)).providerName).toBe(lab.name);
});

test('a finished booking offers no call to a deleted lab', async () => {
  expect((await getBooking(daughter, reportedId)).provider).toBeNull();
});

test('a FHIR export has no empty number for a deleted lab', async () => {
  const response = await daughter.send(recordRoutes.downloadFhirBundle, {
    params: {id: recordId},
  });
  const {entry} = await response.json();
  const {resource} = entry.find(
    item => item.resource.resourceType === 'Organization',
  );
  expect(resource).not.toHaveProperty('telecom');
});

test('a critical result keeps its number to call', async () => {
  const {items} = await daughter.call(criticalResultRoutes.listCriticalResults);
  expect(items).toMatchObject([{providerPhone: lab.phone}]);
});
