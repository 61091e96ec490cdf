// Entry point of a server process whose adapters and clock the parent process controls.
import {
  runEntryPoint,
  waitForShutdownSignal,
} from '@kushalam/backend/runEntryPoint';
import {startServer} from '@kushalam/backend/server';
import {readSettings} from '@kushalam/backend/settings';
import * as remoteAdapters from './remoteAdapters';
import {connectRpc} from './rpc';
import type {ServerControls} from './serverProcess';

await runEntryPoint(async () => {
  let clockOffsetMs = Number(process.env.CLOCK_OFFSET_MS);
  const server = await startServer(readSettings(process.env), {
    ...remoteAdapters,
    clock: {now: () => new Date(Date.now() + clockOffsetMs)},
  });
  connectRpc(process, {
    runDueWork: server.runDueWork,
    setClockOffset(offsetMs) {
      clockOffsetMs = offsetMs;
      return Promise.resolve();
    },
  } satisfies ServerControls);
  await waitForShutdownSignal();
  await server.close();
  process.exit(0);
});
