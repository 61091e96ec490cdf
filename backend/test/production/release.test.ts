import {execFile} from 'node:child_process';
import {writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {promisify} from 'node:util';
import {
  bookLabTests,
  createCollectedBooking,
  payBooking,
} from '@kushalam/dev-server/actions/bookings';
import {createProvider, signUp} from '@kushalam/dev-server/actions/people';
import {getRecord, publishReport} from '@kushalam/dev-server/actions/reports';
import {createApiClient} from '@kushalam/dev-server/apiClient';
import {startCluster} from '@kushalam/dev-server/cluster/startCluster';
import {createThrowawayDatabase} from '@kushalam/dev-server/database/manageDatabases';
import {resultRoutes} from '@kushalam/domain/contract/results';
import {afterAll, expect, onTestFinished, test, vi} from 'vitest';
import {runScript} from '../support/runOps';

const cluster = await startCluster({
  build: 'release',
  processCount: 3,
  environment: {DATABASE_POOL_SIZE: '3', SHUTDOWN_TIMEOUT_SECONDS: undefined},
});
afterAll(cluster.close);
const release = cluster.release!;
const [{url, monitoringUrl}] = cluster.processes;
const {DATABASE_URL} = cluster.context.settings;
const asha = await signUp(cluster);
const lab = await createProvider(cluster);
const {memberId} = asha;

async function getStatus(requestUrl: string) {
  return (await fetch(requestUrl)).status;
}

test('the release holds only the source of the server and the domain', () => {
  expect(
    release.sourcePaths.filter(path => !/^(backend|domain)\/src\//.test(path)),
  ).toEqual([]);
});

test('servers that start at once on an empty database all become ready', async () => {
  const statuses = cluster.processes.map(child =>
    getStatus(`${child.monitoringUrl}/ready`),
  );
  expect(await Promise.all(statuses)).toEqual([200, 200, 200]);
});

test("a lab's report is read and reaches the patient", async () => {
  const {id} = await createCollectedBooking(asha, lab, {memberId});
  const {recordId} = await publishReport(lab, id, {
    valuesByLoinc: {'4548-4': '7.4'},
  });
  expect((await getRecord(asha, recordId)).results).toContainEqual(
    expect.objectContaining({analyteCode: '4548-4', value: '7.4'}),
  );
});

test('a PDF in Telugu embeds its font', async () => {
  const lakshmi = await signUp(cluster, {name: 'లక్ష్మి'});
  const query = {memberId: lakshmi.memberId};
  await publishReport(
    lab,
    (await createCollectedBooking(lakshmi, lab, query)).id,
  );
  const response = await lakshmi.send(resultRoutes.downloadResultSummary, {
    query,
  });
  expect(await response.text()).toContain('NotoSansTelugu');
});

test('the release describes its routes', async () => {
  expect(await (await fetch(`${url}/openapi.json`)).json()).toHaveProperty([
    'paths',
    '/bookings/{id}',
    'get',
    'responses',
    '200',
    'content',
    'application/json',
    'schema',
    'properties',
    'timeline',
  ]);
});

test('operations staff run their commands from the release', async () => {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    [join(dirname(release.entryPath), 'ops.js'), 'provider', 'list'],
    {env: {...process.env, DATABASE_URL}},
  );
  expect(stdout).toContain(lab.name);
});

test.each(['/dev/sms', '/metrics', '/ready'])(
  'the public port does not serve %s',
  async path => {
    expect(await getStatus(url + path)).toBe(404);
  },
);

test('the metrics count requests by route pattern', async () => {
  const metrics = await (await fetch(`${monitoringUrl}/metrics`)).text();
  expect(metrics).toContain(
    'kushalam_http_request_duration_seconds_count{method="POST",route="/auth/otp/verify",status="200"}',
  );
});

test('by default no web page may read a response', async () => {
  const {headers} = await fetch(`${url}/health`, {
    headers: {Origin: 'http://localhost:8081'},
  });
  expect(headers.get('Access-Control-Allow-Origin')).toBeNull();
});

test('responses carry the security headers', async () => {
  const {headers} = await fetch(`${url}/health`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});

test('an operator is told every missing setting at once', async () => {
  await expect(
    cluster.startProcess({
      DATABASE_URL: '',
      TOKEN_SECRET: '',
      ADAPTERS_MODULE: '',
    }),
  ).rejects.toThrow(
    /DATABASE_URL: is required; TOKEN_SECRET: is required; ADAPTERS_MODULE: is required/,
  );
});

test('an operator is told which adapters their module lacks', async () => {
  const ADAPTERS_MODULE = join(dirname(release.adaptersPath), 'partial.js');
  await writeFile(ADAPTERS_MODULE, 'export const smsSender = {sendSms() {}};');
  await expect(cluster.startProcess({ADAPTERS_MODULE})).rejects.toThrow(
    'does not export: paymentGateway, abhaGateway, notifier',
  );
});

test('the release refuses a database that a dev entry has used', async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const environment = {DATABASE_URL: database.url};
  await runScript(
    'dev/server/src/cli/devOps.ts',
    ['provider', 'list'],
    environment,
  );
  await expect(cluster.startProcess(environment)).rejects.toThrow(
    'names a development database',
  );
});

test('the dev server refuses a database that the release has used', async () => {
  expect(
    await runScript('dev/server/src/cli/devServer.ts', [], {
      DATABASE_URL,
      PORT: '0',
    }),
  ).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('names a production database'),
  });
});

test('a payment in progress at SIGTERM is answered before the server exits', async () => {
  const {id} = await bookLabTests(asha, {memberId});
  const child = await cluster.startProcess();
  const {createCharge} = cluster.gateway;
  let exitCode;
  vi.spyOn(cluster.gateway, 'createCharge').mockImplementationOnce(
    async request => {
      exitCode = child.stop('SIGTERM');
      await vi.waitUntil(
        async () => (await getStatus(`${child.monitoringUrl}/ready`)) === 503,
        {timeout: 5_000},
      );
      return createCharge(request);
    },
  );

  const payment = await payBooking(
    createApiClient(child.url, asha.getToken),
    id,
  );

  expect(payment.state).toBe('success');
  expect(await exitCode).toBe(0);
});
