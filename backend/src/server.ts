import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {Router} from 'express';
import type {Adapters} from './adapters';
import type {Context} from './platform/context';
import {openDatabase} from './platform/database';
import {createFileStore} from './platform/fileStore';
import {createHttpApp} from './platform/http/createHttpApp';
import {startSocketServer} from './platform/live/startSocketServer';
import {createLogger} from './platform/logger';
import {migrateDatabase} from './platform/migrateDatabase';
import {startWorker} from './platform/work/startWorker';
import {createServices} from './services';
import type {Settings} from './settings';

/** How long `close` waits for requests in progress. */
const DRAIN_TIMEOUT_MS = 5_000;

export interface RunningServer {
  port: number;
  context: Context;
  /** An entry point mounts its own routes here. */
  router: Router;
  runDueWork: () => Promise<void>;
  close: () => Promise<void>;
}

export async function startServer(
  settings: Settings,
  adapters: Adapters,
): Promise<RunningServer> {
  const logger = createLogger(settings.LOG_LEVEL);
  await migrateDatabase(settings.DATABASE_URL, logger);
  const database = openDatabase({
    url: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    clock: adapters.clock,
    logger,
  });
  const fileStore = createFileStore(settings.FILES_DIRECTORY);
  const context: Context = {...adapters, settings, database, fileStore, logger};

  const services = createServices(context);
  const router = Router();
  const httpServer = createServer(
    createHttpApp(context, {
      endpoints: services.features.flatMap(feature => feature.endpoints),
      authenticate: services.authenticate,
      fallbackRouter: router,
    }),
  );
  const closeServers = await startSocketServer(context, httpServer, services);
  const worker = startWorker(context, services.features);

  async function close(): Promise<void> {
    const drainTimer = setTimeout(
      () => httpServer.closeAllConnections(),
      DRAIN_TIMEOUT_MS,
    );
    await Promise.all([closeServers(), worker.stop()]);
    clearTimeout(drainTimer);
    services.close();
    await database.close();
  }

  try {
    await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
  } catch (error) {
    await close();
    throw error;
  }
  const {port} = httpServer.address() as AddressInfo;
  logger.info({port}, 'server started');
  return {port, context, router, runDueWork: () => worker.runDueWork(), close};
}
