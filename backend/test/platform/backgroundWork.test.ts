import {randomUUID} from 'node:crypto';
import {EventEmitter, once} from 'node:events';
import pLimit from 'p-limit';
import {expect, onTestFinished, test, vi} from 'vitest';
import {createLogger} from '../../src/platform/logger';
import {
  createOutboxDispatcher,
  enqueueMessages,
  type OutboxHandler,
} from '../../src/platform/work/outbox';
import {startWorker} from '../../src/platform/work/startWorker';
import {runSweep, type Sweep} from '../../src/platform/work/sweep';
import {listTasks} from '../../src/platform/work/tasks';
import {createServices} from '../../src/services';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer();
const {database, clock} = server;
const context = {...server.context, logger: createLogger('silent')};

async function enqueueTestMessage() {
  const handler = {
    kind: randomUUID(),
    deliver: vi.fn().mockResolvedValue(undefined),
  };
  await database.runTransaction(transaction =>
    enqueueMessages(transaction, handler, [{text: 'hello'}]),
  );
  return handler;
}

async function deliverDueMessages(handler: OutboxHandler) {
  const dispatcher = createOutboxDispatcher(context, handler);
  const messageCount = await dispatcher.startDeliveries();
  await dispatcher.waitForDeliveries();
  return messageCount;
}

/** Creates a table with two due rows, and a sweep that fails on the earlier one after updating it. */
async function createFailingSweep(table: string) {
  await database.query(
    `CREATE TABLE ${table} (id uuid DEFAULT gen_random_uuid(), label text, due_at timestamptz)`,
  );
  await database.query(
    `INSERT INTO ${table} (label, due_at) VALUES ('failing', '2020-01-01'), ('healthy', '2020-01-02')`,
  );
  const attemptedLabels: string[] = [];
  const sweep = {
    table,
    dueColumn: 'due_at',
    async processRow(transaction, id) {
      const {label} = await transaction.queryOne(
        `UPDATE ${table} SET due_at = NULL WHERE id = $1 RETURNING label`,
        [id],
      );
      attemptedLabels.push(label);
      if (label === 'failing') {
        throw new Error('processing failed');
      }
    },
  };
  for (let index = 0; index < 3; index++) {
    await runSweep(context, sweep);
  }
  return {sweep, attemptedLabels};
}

test('a message from a rolled-back transaction is never delivered', async () => {
  const handler = {kind: randomUUID(), deliver: vi.fn()};
  const failingTransaction = database.runTransaction(async transaction => {
    await enqueueMessages(transaction, handler, [{}]);
    throw new Error('rollback');
  });
  await expect(failingTransaction).rejects.toThrow('rollback');
  expect(await deliverDueMessages(handler)).toBe(0);
});

test('concurrent workers deliver a message once', async () => {
  const handler = await enqueueTestMessage();
  await Promise.all([1, 2, 3].map(() => deliverDueMessages(handler)));
  expect(handler.deliver).toHaveBeenCalledOnce();
});

test('a failed delivery waits for its backoff', async () => {
  const handler = await enqueueTestMessage();
  handler.deliver.mockRejectedValueOnce(new Error('unavailable'));
  await deliverDueMessages(handler);
  expect(await deliverDueMessages(handler)).toBe(0);
});

test('a retry has the same payload and idempotency key', async () => {
  const handler = await enqueueTestMessage();
  handler.deliver.mockRejectedValueOnce(new Error('unavailable'));
  await deliverDueMessages(handler);
  clock.advanceMinutes(1);
  await deliverDueMessages(handler);
  const [firstAttempt, secondAttempt] = handler.deliver.mock.calls.map(call =>
    call.slice(1),
  );
  expect(secondAttempt).toEqual(firstAttempt);
});

test('a hanging delivery delays none of the 50 messages behind it', async () => {
  const handler = await enqueueTestMessage();
  const gateway = new EventEmitter();
  handler.deliver.mockReturnValueOnce(once(gateway, 'response'));
  await database.runTransaction(transaction =>
    enqueueMessages(transaction, handler, Array(50).fill({})),
  );
  const worker = startWorker(context, [
    {endpoints: [], outboxHandlers: [handler]},
  ]);
  onTestFinished(async () => {
    gateway.emit('response');
    await worker.stop();
  });
  await vi.waitFor(() => expect(handler.deliver).toHaveBeenCalledTimes(51), {
    timeout: 10_000,
  });
});

test('a failing row is rolled back and blocks no other', async () => {
  await createFailingSweep('first_deadlines');
  expect(
    await database.query(
      'SELECT label FROM first_deadlines WHERE due_at IS NOT NULL',
    ),
  ).toEqual([{label: 'failing'}]);
});

test('a failing row is retried after its backoff', async () => {
  const {sweep, attemptedLabels} = await createFailingSweep('second_deadlines');
  clock.advanceMinutes(1);
  await runSweep(context, sweep);
  expect(attemptedLabels).toEqual(['failing', 'healthy', 'failing']);
});

test('a row that fails with an invalid statement still deferred also backs off', async () => {
  await database.query(
    `CREATE TABLE third_deadlines AS SELECT gen_random_uuid() AS id, timestamptz '2020-01-01' AS due_at`,
  );
  const sweep: Sweep = {
    table: 'third_deadlines',
    dueColumn: 'due_at',
    async processRow(transaction) {
      await transaction.deferStatement('SELECT 1 / 0', []);
      throw new Error('processing failed');
    },
  };
  await runSweep(context, sweep);
  expect(await runSweep(context, sweep)).toBe(0);
});

test('the pool recovers when a connection is lost inside a transaction', async () => {
  const interrupted = database.runTransaction(transaction =>
    transaction.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  );
  await expect(interrupted).rejects.toThrow();
  expect(await database.query('SELECT 1 AS value')).toEqual([{value: 1}]);
});

test('an index gives the next due time of every task', async () => {
  const tasks = createServices(context).features.flatMap(feature =>
    listTasks(context, feature, pLimit(1)),
  );
  await database.runTransaction(async transaction => {
    await transaction.query('SET LOCAL enable_seqscan = off');
    await transaction.query('SET LOCAL enable_bitmapscan = off');
    for (const {nextDueTimeSql} of tasks) {
      const plan = await transaction.query(`EXPLAIN ${nextDueTimeSql}`);
      expect(JSON.stringify(plan), nextDueTimeSql).toContain('Index Only Scan');
    }
  });
});
