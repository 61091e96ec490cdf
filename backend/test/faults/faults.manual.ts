import {mkdir, mkdtemp, readdir, rm, symlink} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {getRecord} from '@kushalam/dev-server/actions/reports';
import {
  startCluster,
  type Cluster,
} from '@kushalam/dev-server/cluster/startCluster';
import {fileRoutes} from '@kushalam/domain/contract/files';
import {DAY_MINUTES} from '@kushalam/domain/time';
import pLimit from 'p-limit';
import {beforeAll, expect, test} from 'vitest';
import {checkInvariants} from '../bookings/simulation/checkInvariants';
import {getReportPdf, REPORT_ROWS} from './journeys';
import {runLoad} from './runLoad';

const BOOKING_COUNT = Number(process.env.BOOKING_COUNT ?? 10_000);
/** Past the retries, the last slot's deadline, and the expiry of unused files. */
const SETTLING_MINUTES = [60, 30 * DAY_MINUTES, 2 * DAY_MINUTES];

let cluster: Cluster;
let outcomes: Awaited<ReturnType<typeof runLoad>>;

beforeAll(async () => {
  const directory = await mkdtemp(join(tmpdir(), 'kushalam-faults-'));
  await mkdir(join(directory, 'files'));
  await symlink('files', join(directory, 'store'));
  cluster = await startCluster({
    build: 'source',
    processCount: 2,
    environment: {
      FILES_DIRECTORY: join(directory, 'store'),
      TMPDIR: directory,
      DATABASE_POOL_SIZE: '8',
    },
  });
  return () => cluster.close().finally(() => rm(directory, {recursive: true}));
});

beforeAll(async () => {
  outcomes = await runLoad(cluster, BOOKING_COUNT);
  for (const minutes of SETTLING_MINUTES) {
    await cluster.advanceClock(minutes);
  }
  console.log({
    charges: cluster.gateway.charges.size,
    refunds: cluster.gateway.refunds.size,
  });
});

function listOutcomesWith(step: string) {
  return outcomes.filter(({steps}) => steps.includes(step));
}

async function checkEach(
  selected: typeof outcomes,
  checkOutcome: (outcome: (typeof outcomes)[number]) => Promise<void>,
) {
  const limit = pLimit(8);
  await Promise.all(
    selected.map(outcome => limit(checkOutcome, outcome)),
  ).finally(limit.clearQueue);
}

async function selectIds(sql: string) {
  return (await cluster.database.query<{id: string}>(sql))
    .map(({id}) => id)
    .sort();
}

test('the stored bookings are exactly the acknowledged ones', async () => {
  expect(await selectIds('SELECT id FROM bookings')).toEqual(
    outcomes.map(({booking}) => booking.id).sort(),
  );
});

test("every booking keeps the property test's rules and ends as acknowledged", () =>
  checkEach(outcomes, async expected => {
    const {booking, steps} = await checkInvariants(
      cluster,
      {daughter: expected.patient},
      expected.booking,
    );
    expect(steps.filter(step => expected.steps.includes(step))).toEqual(
      expected.steps,
    );
    expect(booking).toMatchObject({
      status: expected.finalStatus,
      nextStep: null,
    });
  }));

test('the gateway took one charge for each paid booking', () => {
  expect(cluster.gateway.charges.size).toBe(listOutcomesWith('paid').length);
});

test('the gateway made one refund for each refunded booking', () => {
  expect(cluster.gateway.refunds.size).toBe(
    listOutcomesWith('refund_completed').length,
  );
});

test('every published report has its values and its file', () =>
  checkEach(listOutcomesWith('report_ready'), async ({patient, booking}) => {
    const records = await cluster.database.query<{id: string}>(
      `SELECT id FROM records WHERE booking_id = $1 AND type = 'lab_report'`,
      [booking.id],
    );
    const {results, file} = await getRecord(patient, records[0].id);
    const response = await patient.send(fileRoutes.downloadFile, {
      params: {id: file!.id},
    });
    expect({
      recordCount: records.length,
      resultCount: results.length,
      hasSameBytes: getReportPdf(booking.id).equals(
        Buffer.from(await response.arrayBuffer()),
      ),
    }).toEqual({
      recordCount: 1,
      resultCount: REPORT_ROWS.length,
      hasSameBytes: true,
    });
  }));

test('every report was announced by one SMS', () => {
  const announcements = cluster.smsSender
    .listSms()
    .filter(({template}) => template === 'report_ready');
  expect(announcements.length).toBe(listOutcomesWith('report_ready').length);
});

test('every payment has its receipt', async () => {
  expect(
    await selectIds('SELECT id FROM payments WHERE receipt_record_id IS NULL'),
  ).toEqual([]);
});

test('the file store holds exactly the files of the records', async () => {
  const storedIds = await readdir(cluster.context.settings.FILES_DIRECTORY);
  expect(storedIds.sort()).toEqual(
    await selectIds('SELECT DISTINCT file_id AS id FROM record_files'),
  );
});

test('no background work is stuck', async () => {
  expect(
    await selectIds(
      'SELECT kind AS id FROM outbox UNION SELECT sweep_name FROM sweep_failures',
    ),
  ).toEqual([]);
});

test('no process ended by itself', () => {
  expect(cluster.processes.filter(child => child.isRunning())).toHaveLength(2);
});
