import {recordDatabaseEnvironment} from '../platform/databaseEnvironment';
import {systemClock} from '../platform/systemClock';
import {runEntryPoint} from '../runEntryPoint';
import {readDatabaseUrl} from '../settings';
import {runOpsProgram, type OpsTarget} from './program';

async function resolveProductionTarget(): Promise<OpsTarget> {
  const databaseUrl = readDatabaseUrl(process.env);
  await recordDatabaseEnvironment(databaseUrl, 'production');
  return {databaseUrl, clock: systemClock};
}

await runEntryPoint(() => runOpsProgram(resolveProductionTarget));
