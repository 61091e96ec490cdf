import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createThrowawayDatabase} from '@kushalam/dev-server/database/manageDatabases';
import {startDevServer} from '@kushalam/dev-server/startDevServer';
import {expect, onTestFinished, test} from 'vitest';
import {createScenario, PANEL_PAISE} from './scenario';

test('a family is refunded for a deadline that passed while no server ran', async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const filesDirectory = await mkdtemp(join(tmpdir(), 'kushalam-files-'));
  onTestFinished(() => rm(filesDirectory, {recursive: true}));
  const environment = {
    DATABASE_URL: database.url,
    FILES_DIRECTORY: filesDirectory,
    PORT: '0',
  };

  const firstServer = await startDevServer({environment});
  const scenario = await createScenario(firstServer);
  await scenario.createPaid().finally(firstServer.close);

  const secondServer = await startDevServer({
    environment,
    startTime: new Date(scenario.getTime(2, '10:00')),
  });
  onTestFinished(secondServer.close);
  await expect
    .poll(() => [...secondServer.gateway.refunds.values()], {timeout: 20_000})
    .toMatchObject([{amountPaise: PANEL_PAISE}]);
});
