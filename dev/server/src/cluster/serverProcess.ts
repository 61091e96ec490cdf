import {fork} from 'node:child_process';
import {closeSync, openSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import {setTimeout} from 'node:timers/promises';
import type {Environment} from '@kushalam/backend/settings';
import {SERVER_NODE_ARGUMENTS} from '../../../../backend/scripts/buildRelease';
import type {AdapterMethods} from './adapterMethods';
import {connectRpc, type CallRemote} from './rpc';

const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 10;
const STARTED_LINE =
  /"port":(\d+),"monitoringPort":(\d+),"msg":"server started"/;

/** Served by `serverMain.ts`, and not by a release. */
export type ServerControls = {
  runDueWork: () => Promise<void>;
  setClockOffset: (offsetMs: number) => Promise<void>;
};

export interface ServerProcess {
  pid: number;
  url: string;
  monitoringUrl: string;
  callControl: CallRemote<ServerControls>;
  /** Returns everything that the process has written to stdout and stderr. */
  readLog(): Promise<string>;
  isRunning(): boolean;
  /** Sends `signal` and returns the exit code, which is null if the signal ended the process. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

export interface ServerProcessOptions {
  entryPath: string;
  environment: Environment;
  logPath: string;
  adapterMethods: AdapterMethods;
}

/** Resolves once the server listens. Rejects with its log if it exits first. */
export async function startServerProcess({
  entryPath,
  environment,
  logPath,
  adapterMethods,
}: ServerProcessOptions): Promise<ServerProcess> {
  const logDescriptor = openSync(logPath, 'a');
  const child = fork(entryPath, {
    cwd: dirname(entryPath),
    execArgv: entryPath.endsWith('.ts')
      ? ['--import', 'tsx']
      : SERVER_NODE_ARGUMENTS,
    env: {
      PGPASSWORD: process.env.PGPASSWORD,
      ...environment,
      PORT: '0',
      MONITORING_PORT: '0',
      LOG_LEVEL: 'info',
    },
    stdio: ['ignore', logDescriptor, logDescriptor, 'ipc'],
  });
  closeSync(logDescriptor);
  const exitCode = new Promise<number | null>(resolve =>
    child.once('exit', resolve),
  );
  const handle = {
    callControl: connectRpc<ServerControls>(child, adapterMethods),
    readLog: () => readFile(logPath, 'utf8'),
    isRunning: () => child.exitCode === null && child.signalCode === null,
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitCode;
    },
  };

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (handle.isRunning() && Date.now() < deadline) {
    const [, port, monitoringPort] =
      STARTED_LINE.exec(await handle.readLog()) ?? [];
    if (port && child.pid) {
      return {
        ...handle,
        pid: child.pid,
        url: `http://127.0.0.1:${port}`,
        monitoringUrl: `http://127.0.0.1:${monitoringPort}`,
      };
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  await handle.stop('SIGKILL');
  throw new Error(`The server did not start: ${await handle.readLog()}`);
}
