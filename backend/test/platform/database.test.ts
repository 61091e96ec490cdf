import {signUp} from '@kushalam/dev-server/actions/people';
import {interruptDatabase} from '@kushalam/dev-server/cluster/interruptDatabase';
import {familyRoutes} from '@kushalam/domain/contract/family';
import {expect, test, vi} from 'vitest';
import {setUpServer} from '../support/setUpServer';

const server = await setUpServer({environment: {LOG_LEVEL: 'silent'}});
const {database} = server;

test('a user gets a 503 while the database is down, and an answer once it is back', async () => {
  const user = await signUp(server);
  const getStatus = async () =>
    (await user.send(familyRoutes.listMembers)).status;

  const statusDuringOutage = await interruptDatabase(
    server.context.settings.DATABASE_URL,
    getStatus,
  );

  expect([statusDuringOutage, await getStatus()]).toEqual([503, 200]);
});

test('two transactions that deadlock both commit', async () => {
  let lockCount = 0;
  const lockInOrder = (keys: number[]) =>
    database.runTransaction(async transaction => {
      for (const key of keys) {
        await transaction.query('SELECT pg_advisory_xact_lock($1)', [key]);
        lockCount += 1;
        await vi.waitUntil(() => lockCount >= 2, {timeout: 10_000});
      }
      return 'committed';
    });
  expect(await Promise.all([lockInOrder([1, 2]), lockInOrder([2, 1])])).toEqual(
    ['committed', 'committed'],
  );
});

test('a transaction that caught a failed statement is not reported as committed', async () => {
  const result = database.runTransaction(transaction =>
    transaction.query('SELECT 1 / 0').catch(() => 'saved'),
  );
  await expect(result).rejects.toThrow('COMMIT rolled back');
});

const INSERT_KEY = `INSERT INTO rate_limits (key, request_count, expires_at) VALUES ($1, 1, 'infinity')`;
const SELECT_KEYS = 'SELECT key FROM rate_limits WHERE key LIKE $1';

test('a query sees the statements deferred before it', async () => {
  const rows = await database.runTransaction(async transaction => {
    await transaction.deferStatement(INSERT_KEY, ['seen']);
    return transaction.query(SELECT_KEYS, ['seen']);
  });
  expect(rows).toEqual([{key: 'seen'}]);
});

test('the commit includes every deferred statement', async () => {
  await database.runTransaction(async transaction => {
    for (let index = 0; index < 120; index++) {
      await transaction.deferStatement(INSERT_KEY, [`many:${index}`]);
    }
  });
  expect(await database.query(SELECT_KEYS, ['many:%'])).toHaveLength(120);
});

test('a deferred statement that fails rolls the transaction back with its own error', async () => {
  const result = database.runTransaction(async transaction => {
    for (const key of ['failed:1', 'failed:1', 'failed:2']) {
      await transaction.deferStatement(INSERT_KEY, [key]);
    }
  });
  await expect(result).rejects.toThrow('duplicate key');
  expect(await database.query(SELECT_KEYS, ['failed:%'])).toEqual([]);
});

test.each(['query', 'deferStatement'] as const)(
  'a transaction that has ended refuses %s',
  async method => {
    const transaction = await database.runTransaction(async open => open);
    await expect(transaction[method](INSERT_KEY, ['late'])).rejects.toThrow(
      'The transaction has ended',
    );
  },
);

test('each call of a batch gets the rows for its own values', async () => {
  const sql = `SELECT $2::text AS name WHERE $1::integer > 0`;
  const rows = await Promise.all([
    database.queryBatched(sql, ['1', 'first']),
    database.queryBatched(sql, ['0', 'second']),
    database.queryBatched(sql, ['1', null]),
  ]);
  expect(rows).toEqual([[{name: 'first'}], [], [{name: null}]]);
});

test.each(['not a number', '\u0000'])(
  'the invalid value %j fails only its own call of a batch',
  async invalidValue => {
    const sql = 'SELECT $1::integer AS value';
    const results = await Promise.allSettled(
      ['1', invalidValue, '3'].map(value =>
        database.queryBatched(sql, [value]),
      ),
    );
    expect(results).toMatchObject([
      {value: [{value: 1}]},
      {status: 'rejected'},
      {value: [{value: 3}]},
    ]);
  },
);

test('a batched query sees a write made since the same call', async () => {
  const sql = 'SELECT key FROM rate_limits WHERE key = $1::text';
  await database.queryBatched(sql, ['fresh']);
  await database.query(INSERT_KEY, ['fresh']);
  expect(await database.queryBatched(sql, ['fresh'])).toEqual([{key: 'fresh'}]);
});
