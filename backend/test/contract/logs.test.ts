import {createPhoneNumber} from '@kushalam/dev-server/actions/people';
import {startCluster} from '@kushalam/dev-server/cluster/startCluster';
import {authRoutes} from '@kushalam/domain/contract/auth';
import {afterAll, beforeAll, expect, test, vi} from 'vitest';
import {listCases, prepareCase} from './cases';
import {createFixture, createProviders, PRIVATE_TEXT} from './fixture';
import {sendAs} from './operations';

const SETUP_TIMEOUT_MS = 240_000;

const server = await startCluster({build: 'source', processCount: 1});
afterAll(server.close);
let log: string;

/** Makes every write fail with an error that quotes its row, as a constraint violation does. */
async function failAllWrites() {
  await server.database.query(`DO $$ DECLARE name text; BEGIN
    FOR name IN SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('sessions', 'rate_limits') LOOP
      EXECUTE format('ALTER TABLE %I ADD CHECK (false) NOT VALID', name);
      COMMIT;
    END LOOP; END $$`);
}

// Sends every operation once while it succeeds, and once more while every write fails.
beforeAll(async () => {
  const fixture = await createFixture(server, await createProviders(server));
  const requests = [];
  for (const [, requestCase] of listCases(server)) {
    const {actor, input} = await prepareCase(fixture, requestCase);
    const sendRequest = () =>
      sendAs(server, actor, requestCase.operation, input);
    requests.push(sendRequest);
    await sendRequest();
  }
  vi.spyOn(server.smsSender, 'sendSms').mockImplementation(
    async ({to, variables}) => {
      throw new Error(`Cannot send ${variables.code} to ${to}`);
    },
  );
  await server.api.send(authRoutes.requestOtp, {
    body: {phone: createPhoneNumber()},
  });
  await failAllWrites();
  for (const sendRequest of requests) {
    await sendRequest();
  }
  log = (await server.processes[0].readLog()).replaceAll(
    /"time":\d+|[\da-f-]{36}/g,
    '',
  );
}, SETUP_TIMEOUT_MS);

test('the log records requests and failures', () => {
  expect(log).toContain('"route":"/records/:id"');
  expect(log).toContain('Cannot send [digits]');
  expect(log).toContain('violates check constraint');
});

test.each([
  ['token', /eyJ[\w-]+\./],
  ['code or phone number', /\d{6}/],
  ['name or address', /Asha|Ramarao|Lakshmi|Brodipet/i],
  [
    'health data',
    new RegExp(`${PRIVATE_TEXT}|potassium|metformin|diabetes|2823-3`, 'i'),
  ],
])('the log holds no %s', (_kind, pattern) => {
  expect(log.split('\n').filter(line => pattern.test(line))).toEqual([]);
});
