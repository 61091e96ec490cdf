import {createServer} from 'node:http';
import express from 'express';
import type {Context} from '../context';
import {listenOnPort} from '../http/httpServer';
import {createMetrics, type Metrics} from './metrics';

export interface Monitoring extends Pick<Metrics, 'recordRequest'> {
  port: number;
  close(): void;
}

/** Serves liveness, readiness and metrics on their own port, so that the public proxy cannot expose them. */
export async function startMonitoring(
  context: Context,
  port: number,
  isAcceptingRequests: () => boolean,
): Promise<Monitoring> {
  const {registry, recordRequest} = createMetrics(context);

  function isDatabaseReachable(): Promise<boolean> {
    return context.database.query('SELECT 1').then(
      () => true,
      () => false,
    );
  }

  const app = express();
  app.get('/live', (_request, response) => {
    response.sendStatus(200);
  });
  app.get('/ready', async (_request, response) => {
    const isReady = isAcceptingRequests() && (await isDatabaseReachable());
    response.sendStatus(isReady ? 200 : 503);
  });
  app.get('/metrics', async (_request, response) => {
    response.type(registry.contentType).end(await registry.metrics());
  });

  const server = createServer(app);
  return {
    port: await listenOnPort(server, port, context.settings.MONITORING_HOST),
    recordRequest,
    close: () => server.close().closeAllConnections(),
  };
}
