import {loadAdapters} from './loadAdapters';
import {runEntryPoint, waitForShutdownSignal} from './runEntryPoint';
import {startServer} from './server';
import {readSettings} from './settings';

await runEntryPoint(async () => {
  const server = await startServer(
    readSettings(process.env),
    await loadAdapters(process.env),
  );
  await waitForShutdownSignal();
  await server.close();
});
