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
