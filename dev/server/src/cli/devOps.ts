import {runOpsProgram, type OpsTarget} from '@kushalam/backend/ops/program';
import {openDatabase} from '@kushalam/backend/platform/database';
import {claimDatabase} from '@kushalam/backend/platform/databaseEnvironment';
import {createLogger} from '@kushalam/backend/platform/logger';
import {runEntryPoint} from '@kushalam/backend/runEntryPoint';
import {createLocalClock} from '../adapters/localClock';
import {getDevDatabaseUrl} from '../database/databaseUrl';
import {restoreClockOffset} from '../database/devState';
import {createDatabaseIfMissing} from '../database/manageDatabases';
import {loadEnvironmentFile} from '../loadEnvironmentFile';

async function resolveDevTarget(): Promise<OpsTarget> {
  loadEnvironmentFile();
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await claimDatabase(databaseUrl, 'development');
  const clock = createLocalClock(false);
  const database = openDatabase({
    url: databaseUrl,
    poolSize: 1,
    clock,
    logger: createLogger('error'),
  });
  await restoreClockOffset(database, clock);
  await database.close();
  return {databaseUrl, clock};
}

await runEntryPoint(() => runOpsProgram(resolveDevTarget));
