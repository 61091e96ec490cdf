import {loadAdapters} from './loadAdapters';
import {claimDatabase} from './platform/databaseEnvironment';
import {runEntryPoint, waitForShutdownSignal} from './runEntryPoint';
import {startServer} from './server';
import {readProductionSettings} from './settings';

await runEntryPoint(async () => {
  const settings = readProductionSettings(process.env);
  const adapters = await loadAdapters(settings.ADAPTERS_MODULE);
  await claimDatabase(settings.DATABASE_URL, 'production');
  const server = await startServer(settings, adapters);
  await waitForShutdownSignal();
  await server.close();
  // An adapter may hold a connection or a timer open.
  process.exit(0);
});
