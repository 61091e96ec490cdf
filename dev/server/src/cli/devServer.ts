import {
  runEntryPoint,
  waitForShutdownSignal,
} from '@kushalam/backend/runEntryPoint';
import {launchDevServer} from './launchDevServer';

await runEntryPoint(async () => {
  const server = await launchDevServer();
  console.log(`Kushalam's server is running at ${server.url}`);
  await waitForShutdownSignal();
  await server.close();
});
