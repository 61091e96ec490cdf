import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout} from 'node:timers/promises';
import type {Context} from '@kushalam/backend/platform/context';
import {openContext} from '@kushalam/backend/platform/openContext';
import {readSettings, type Environment} from '@kushalam/backend/settings';
import {createLocalAbhaGateway} from '../adapters/localAbhaGateway';
import {createLocalClock} from '../adapters/localClock';
import {createLocalGateway} from '../adapters/localGateway';
import {
  createLocalNotifier,
  createLocalSmsSender,
} from '../adapters/localMessaging';
import {createApiClient} from '../apiClient';
import {createThrowawayDatabase} from '../database/manageDatabases';
import type {DevServer} from '../DevServer';
import {loadEnvironmentFile} from '../loadEnvironmentFile';
import {DEFAULT_ENVIRONMENT} from '../startDevServer';
import {TEST_START_TIME} from '../startTestServer';
import {createAdapterMethods} from './adapterMethods';
import {installRelease, type Release} from './installRelease';
import {startServerProcess, type ServerProcess} from './serverProcess';

const SOURCE_ENTRY_PATH = join(import.meta.dirname, 'serverMain.ts');
const OUTBOX_POLL_INTERVAL_MS = 100;

export interface ClusterOptions {
  /** `release` is the production build, whose clock is the system's and cannot be moved. */
  build: 'release' | 'source';
  processCount: number;
  environment?: Environment;
}

/** Server processes on one throwaway database. As a DevServer it addresses the first process. */
export interface Cluster extends DevServer {
  /** Every process started so far, stopped ones included. */
  processes: ServerProcess[];
  release: Release | undefined;
  startProcess(environment?: Environment): Promise<ServerProcess>;
  /** Sets every running process's clock to `clock`. */
  syncClocks(): Promise<void>;
}

async function waitForOutbox({database, clock}: Context): Promise<void> {
  while (
    await database.queryOptional(
      'SELECT id FROM outbox WHERE due_at <= $1 OR attempt_count = 1 LIMIT 1',
      [clock.now()],
    )
  ) {
    await setTimeout(OUTBOX_POLL_INTERVAL_MS);
  }
}

/** Starts the processes at the same moment, on an empty database. */
export async function startCluster(options: ClusterOptions): Promise<Cluster> {
  loadEnvironmentFile();
  const directory = await mkdtemp(join(tmpdir(), 'kushalam-cluster-'));
  const release =
    options.build === 'release' ? await installRelease(directory) : undefined;
  const throwawayDatabase = await createThrowawayDatabase();
  const environment = {
    ...DEFAULT_ENVIRONMENT,
    DATABASE_URL: throwawayDatabase.url,
    DATABASE_POOL_SIZE: '5',
    FILES_DIRECTORY: join(directory, 'files'),
    ADAPTERS_MODULE: release?.adaptersPath,
    ...options.environment,
  };
  const clock = createLocalClock(false);
  if (!release) {
    clock.setTime(TEST_START_TIME);
  }
  const smsSender = createLocalSmsSender();
  const adapters = {
    clock,
    smsSender,
    paymentGateway: createLocalGateway(),
    abhaGateway: createLocalAbhaGateway(clock, smsSender),
    notifier: createLocalNotifier(),
  };
  const context = await openContext(
    readSettings({...environment, DATABASE_POOL_SIZE: '3', LOG_LEVEL: 'error'}),
    adapters,
  );
  const processes: ServerProcess[] = [];
  let startCount = 0;

  function getClockOffsetMs(): number {
    return clock.now().getTime() - Date.now();
  }

  async function startProcess(overrides?: Environment): Promise<ServerProcess> {
    const serverProcess = await startServerProcess({
      entryPath: release?.entryPath ?? SOURCE_ENTRY_PATH,
      environment: {
        ...environment,
        CLOCK_OFFSET_MS: String(getClockOffsetMs()),
        ...overrides,
      },
      logPath: join(directory, `server-${startCount++}.log`),
      adapterMethods: createAdapterMethods(adapters),
    });
    processes.push(serverProcess);
    return serverProcess;
  }

  async function forEachProcess(
    action: (serverProcess: ServerProcess) => Promise<unknown>,
  ): Promise<void> {
    await Promise.all(processes.filter(child => child.isRunning()).map(action));
  }

  function syncClocks(): Promise<void> {
    if (release) {
      throw new Error("A release's clock cannot be moved");
    }
    return forEachProcess(child =>
      child.callControl('setClockOffset', getClockOffsetMs()),
    );
  }

  function runDueWork(): Promise<void> {
    return release
      ? waitForOutbox(context)
      : forEachProcess(child => child.callControl('runDueWork'));
  }

  async function advanceClock(minutes: number): Promise<void> {
    clock.advanceMinutes(minutes);
    await syncClocks();
    await runDueWork();
  }

  async function close(): Promise<void> {
    await forEachProcess(child => child.stop('SIGTERM'));
    await context.database.close();
    await throwawayDatabase.drop();
    await rm(directory, {recursive: true, force: true});
  }

  const starts = await Promise.allSettled(
    Array.from({length: options.processCount}, () => startProcess()),
  );
  const failure = starts.find(start => start.status === 'rejected');
  const url = processes[0]?.url;
  if (failure || !url) {
    await close();
    throw new Error('The cluster did not start', {cause: failure?.reason});
  }
  return {
    ...adapters,
    url,
    port: Number(new URL(url).port),
    context,
    database: context.database,
    gateway: adapters.paymentGateway,
    api: createApiClient(url),
    processes,
    release,
    startProcess,
    syncClocks,
    runDueWork,
    advanceClock,
    close,
  };
}
