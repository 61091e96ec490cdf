import {systemClock} from '../platform/systemClock';
import {runEntryPoint} from '../runEntryPoint';
import {readDatabaseUrl} from '../settings';
import {runOpsProgram} from './program';

await runEntryPoint(() =>
  runOpsProgram(() => ({
    databaseUrl: readDatabaseUrl(process.env),
    clock: systemClock,
  })),
);
