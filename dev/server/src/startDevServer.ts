import type {ReportReader} from '@kushalam/backend/health/results/reader/reportReader';
import {startServer} from '@kushalam/backend/server';
import {readSettings, type Environment} from '@kushalam/backend/settings';
import express, {type RequestHandler} from 'express';
import {createLocalAbhaGateway} from './adapters/localAbhaGateway';
import {createLocalClock} from './adapters/localClock';
import {createLocalGateway} from './adapters/localGateway';
import {
  createLocalNotifier,
  createLocalSmsSender,
} from './adapters/localMessaging';
import {createApiClient} from './apiClient';
import {createControlsRouter} from './controlsRouter';
import {restoreClockOffset, saveClockOffset} from './database/devState';
import type {DevServer} from './DevServer';
import {createWorkbenchRouter} from './workbench/router';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export const DEFAULT_ENVIRONMENT: Environment = {
  TOKEN_SECRET: 'development-secret-that-protects-nothing',
  ALLOWED_PHONE_COUNTRIES: 'IN,US,CA,GB,AE,AU,SG',
  // Every local client has the same IP address.
  OTP_HOURLY_LIMIT_PER_IP: '100000',
  REQUEST_LIMIT_PER_MINUTE: '1000000',
  UPLOAD_DAILY_LIMIT: '1000000',
  SHUTDOWN_TIMEOUT_SECONDS: '2',
  LOG_LEVEL: 'warn',
  OPERATOR_NAME: 'Kushalam Health',
  OPERATOR_EMAIL: 'privacy@kushalam.example',
  OPERATOR_PHONE: '+919000000099',
};

// `dev:phone` opens the server to the local network, which must not reach the controls.
const requireLoopbackClient: RequestHandler = (request, _response, next) => {
  next(request.socket.remoteAddress === '127.0.0.1' ? undefined : 'router');
};

export interface DevServerOptions {
  /** The server's settings. DATABASE_URL and FILES_DIRECTORY are required. */
  environment: Environment;
  startTime?: Date;
  isClockFrozen?: boolean;
  reportReader?: ReportReader;
}

export async function startDevServer({
  environment,
  startTime,
  isClockFrozen = false,
  reportReader,
}: DevServerOptions): Promise<DevServer> {
  const settings = {
    ...readSettings({...DEFAULT_ENVIRONMENT, ...environment}),
    ALLOWED_ORIGINS: [LOOPBACK_ORIGIN],
  };
  const clock = createLocalClock(isClockFrozen);
  if (startTime) {
    clock.setTime(startTime);
  }
  const gateway = createLocalGateway();
  const smsSender = createLocalSmsSender();
  const notifier = createLocalNotifier();

  const adapters = {
    clock,
    paymentGateway: gateway,
    abhaGateway: createLocalAbhaGateway(clock, smsSender),
    smsSender,
    notifier,
  };
  const {router, ...runningServer} = await startServer(
    settings,
    adapters,
    reportReader,
  );
  const {database} = runningServer.context;
  await restoreClockOffset(database, clock);

  async function advanceClock(minutes: number): Promise<void> {
    await runningServer.runDueWork();
    clock.advanceMinutes(minutes);
    await saveClockOffset(database, clock);
    await runningServer.runDueWork();
  }

  const url = `http://127.0.0.1:${runningServer.port}`;
  const server = {
    ...runningServer,
    url,
    database,
    clock,
    gateway,
    smsSender,
    notifier,
    api: createApiClient(url),
    advanceClock,
  };
  router.use(
    '/dev',
    requireLoopbackClient,
    express.json(),
    createControlsRouter(server),
    createWorkbenchRouter(server),
  );
  return server;
}
