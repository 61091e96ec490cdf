import {readlink, rename, symlink} from 'node:fs/promises';
import {devNull} from 'node:os';
import {setTimeout} from 'node:timers/promises';
import {interruptDatabase} from '@kushalam/dev-server/cluster/interruptDatabase';
import type {Cluster} from '@kushalam/dev-server/cluster/startCluster';
import {paymentRoutes} from '@kushalam/domain/contract/payments';
import {reportRoutes} from '@kushalam/domain/contract/reports';
import {vi} from 'vitest';
import type {Network} from './network';

const FAULT_DURATION_MS = 1_000;
const REPEAT_TIMEOUT_MS = 15_000;
const WAIT_OPTIONS = {timeout: 50_000, interval: 10};

type Interceptor = (
  callAdapter: () => Promise<unknown>,
  argument,
) => Promise<unknown>;

/** Routes an adapter's `methods` through `intercept` until `whileActive` settles. */
async function interceptCalls(
  adapter,
  methods: string[],
  intercept: Interceptor,
  whileActive: () => Promise<unknown>,
) {
  const originals = Object.fromEntries(
    methods.map(name => [name, adapter[name]]),
  );
  for (const name of methods) {
    adapter[name] = argument =>
      intercept(() => originals[name].call(adapter, argument), argument);
  }
  await whileActive().finally(() => Object.assign(adapter, originals));
}

function hangForever() {
  return new Promise(() => undefined);
}

function createAdapterFaults(
  cluster: Cluster,
  name: string,
  adapter,
  methods: string[],
) {
  async function disruptCalls(disrupt: () => Promise<unknown>) {
    let callCount = 0;
    const intercept: Interceptor = async callAdapter => {
      // Every second call takes effect although the server is not told.
      if (callCount++ % 2 === 0) {
        await callAdapter();
      }
      return disrupt();
    };
    await interceptCalls(adapter, methods, intercept, async () => {
      await vi.waitUntil(() => callCount > 0, WAIT_OPTIONS);
      await setTimeout(FAULT_DURATION_MS);
    });
  }

  /** Holds one call's answer until its lease has expired and it has been repeated. Returns whether it was. */
  async function holdOneCall() {
    let heldCall: string | undefined;
    let isRepeated = false;
    const waitForRepeat = () =>
      vi
        .waitUntil(() => isRepeated, {timeout: REPEAT_TIMEOUT_MS})
        .catch(() => false);
    const intercept: Interceptor = async (callAdapter, argument) => {
      isRepeated ||= heldCall === JSON.stringify(argument);
      if (!heldCall) {
        heldCall = JSON.stringify(argument);
        await waitForRepeat();
      }
      return callAdapter();
    };
    await interceptCalls(adapter, methods, intercept, async () => {
      await vi.waitUntil(() => heldCall, WAIT_OPTIONS);
      cluster.clock.advanceMinutes(1);
      await cluster.syncClocks();
      await waitForRepeat();
    });
    return isRepeated;
  }

  // A call is not repeated if a concurrent one has already finished its work.
  function answerTwice() {
    return vi.waitUntil(holdOneCall, {timeout: 10 * REPEAT_TIMEOUT_MS});
  }

  return {
    [`${name} hangs`]: () => disruptCalls(hangForever),
    [`${name} fails`]: () =>
      disruptCalls(() => Promise.reject(new Error('Injected failure'))),
    [`${name} answers twice`]: answerTwice,
  };
}

/** Returns the faults by name. Each resolves after it has hit a request and has been undone. */
export function createFaults(
  cluster: Cluster,
  network: Network,
): Record<string, () => Promise<unknown>> {
  const {database, gateway, smsSender} = cluster;
  const {DATABASE_URL, FILES_DIRECTORY} = cluster.context.settings;

  /** Kills the process after the gateway has taken the money and before it has answered. */
  async function killDuringPayment() {
    let exit: Promise<unknown> | undefined;
    const intercept: Interceptor = async (callAdapter, {idempotencyKey}) => {
      const charge = await callAdapter();
      const {id: bookingId} = await database.queryOne(
        'SELECT booking_id AS id FROM payments WHERE id = $1',
        [idempotencyKey],
      );
      const request = [...network.openRequests].find(
        ({route, id}) => route === paymentRoutes.payBooking && id === bookingId,
      );
      exit ??= request?.target.stop('SIGKILL');
      return charge;
    };
    await interceptCalls(gateway, ['createCharge'], intercept, () =>
      vi.waitUntil(() => exit !== undefined, WAIT_OPTIONS),
    );
    await exit;
    await cluster.startProcess();
  }

  /** Kills the process while its transaction has written the record and waits to write the results. */
  async function killDuringPublishing() {
    await database.runTransaction(async transaction => {
      await transaction.query('LOCK TABLE results IN SHARE MODE');
      await vi.waitUntil(
        () =>
          transaction.queryOptional(`SELECT FROM pg_locks WHERE NOT granted AND mode = 'RowExclusiveLock'
               AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`),
        WAIT_OPTIONS,
      );
      const request = await vi.waitUntil(
        () =>
          [...network.openRequests].find(
            ({route}) => route === reportRoutes.publishReport,
          ),
        WAIT_OPTIONS,
      );
      await request.target.stop('SIGKILL');
    });
    await cluster.startProcess();
  }

  async function waitForRetry() {
    const initialCount = network.counts.retries;
    await vi.waitUntil(
      () => network.counts.retries > initialCount,
      WAIT_OPTIONS,
    );
    await setTimeout(FAULT_DURATION_MS);
  }

  // FILES_DIRECTORY is a symbolic link, and renaming over it is atomic.
  async function linkFileStore(targetPath: string) {
    await symlink(targetPath, `${FILES_DIRECTORY}.next`);
    await rename(`${FILES_DIRECTORY}.next`, FILES_DIRECTORY);
  }

  async function breakFileStore() {
    const directory = await readlink(FILES_DIRECTORY);
    await linkFileStore(devNull);
    await waitForRetry().finally(() => linkFileStore(directory));
  }

  return {
    'SIGKILL during a payment': killDuringPayment,
    ...createAdapterFaults(cluster, 'gateway', gateway, [
      'createCharge',
      'getCharge',
      'refundCharge',
    ]),
    'database connections cut': () =>
      interruptDatabase(DATABASE_URL, waitForRetry),
    'SIGKILL during publishing': killDuringPublishing,
    ...createAdapterFaults(cluster, 'SMS', smsSender, ['sendSms']),
    'file store refuses': breakFileStore,
  };
}
