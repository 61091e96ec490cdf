import {Router} from 'express';
import type {Adapters} from './adapters';
import type {ReportReader} from './health/results/reader/reportReader';
import type {Context} from './platform/context';
import {createHttpApp} from './platform/http/createHttpApp';
import {
  createHttpServer,
  drainConnections,
  listenOnPort,
} from './platform/http/httpServer';
import {startSocketServer} from './platform/live/startSocketServer';
import {migrateDatabase} from './platform/migrateDatabase';
import {
  startMonitoring,
  type Monitoring,
} from './platform/monitoring/startMonitoring';
import {openContext} from './platform/openContext';
import {startWorker} from './platform/work/startWorker';
import {createServices} from './services';
import type {Settings} from './settings';

export interface RunningServer {
  port: number;
  context: Context;
  /** An entry point mounts its own routes here. */
  router: Router;
  runDueWork: () => Promise<void>;
  /** Stops accepting requests, and waits for those in progress and for background work. */
  close: () => Promise<void>;
}

export async function startServer(
  settings: Settings,
  adapters: Adapters,
  reportReader?: ReportReader,
): Promise<RunningServer> {
  const context = await openContext(settings, adapters);
  const {database, logger} = context;
  await migrateDatabase(settings.DATABASE_URL, logger);

  let monitoring: Monitoring | undefined;
  let isDraining = false;
  const services = createServices(context, reportReader);
  const router = Router();
  const httpServer = createHttpServer(
    createHttpApp(context, {
      endpoints: services.features.flatMap(feature => feature.endpoints),
      authenticate: services.authenticate,
      fallbackRouter: router,
      onResponse(request) {
        logger.info(request);
        monitoring?.recordRequest(request);
      },
    }),
  );
  const closeServers = await startSocketServer(context, httpServer, services);
  const worker = startWorker(context, services.features);

  async function close(): Promise<void> {
    isDraining = true;
    drainConnections(httpServer, settings.SHUTDOWN_TIMEOUT_SECONDS * 1000);
    await Promise.all([closeServers(), worker.stop()]);
    services.close();
    monitoring?.close();
    await database.close();
  }

  try {
    const port = await listenOnPort(httpServer, settings.PORT, settings.HOST);
    if (settings.MONITORING_PORT !== undefined) {
      monitoring = await startMonitoring(
        context,
        settings.MONITORING_PORT,
        () => !isDraining,
      );
    }
    logger.info({port, monitoringPort: monitoring?.port}, 'server started');
    return {
      port,
      context,
      router,
      runDueWork: () => worker.runDueWork(),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
