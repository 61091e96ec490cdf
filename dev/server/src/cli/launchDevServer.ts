import {fileURLToPath} from 'node:url';
import {join} from 'node:path';
import {claimDatabase} from '@kushalam/backend/platform/databaseEnvironment';
import {ConfigurationError} from '@kushalam/backend/settings';
import {getDatabaseName, getDevDatabaseUrl} from '../database/databaseUrl';
import {SQL_STATES} from '../database/describeConnectionError';
import {createDatabaseIfMissing} from '../database/manageDatabases';
import {seedDemoOnce} from '../demo/seedDemo';
import type {DevServer} from '../DevServer';
import {loadEnvironmentFile} from '../loadEnvironmentFile';
import {startDevServer} from '../startDevServer';

const DATA_DIRECTORY = fileURLToPath(new URL('../../../data', import.meta.url));

function rethrowStartError(
  error: NodeJS.ErrnoException & {port?: number},
): never {
  if (error.code === 'EADDRINUSE') {
    throw new ConfigurationError(
      `Port ${error.port} is in use: stop what uses it, or set PORT.`,
    );
  }
  if (error.code === SQL_STATES.insufficientPrivilege) {
    throw new ConfigurationError(
      `PostgreSQL refused to migrate (${error.message}): set DATABASE_URL to a database that this role owns.`,
    );
  }
  throw error;
}

/** Reads `.env`, creates, migrates and seeds the dev database as needed, and starts the server on PORT. */
export async function launchDevServer(host = '127.0.0.1'): Promise<DevServer> {
  loadEnvironmentFile();
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await claimDatabase(databaseUrl, 'development').catch(rethrowStartError);
  const environment = {
    FILES_DIRECTORY: join(DATA_DIRECTORY, getDatabaseName(databaseUrl)),
    ...process.env,
    DATABASE_URL: databaseUrl,
    HOST: host,
  };
  const server = await startDevServer({environment}).catch(rethrowStartError);
  await seedDemoOnce(server);
  server.smsSender.isLogging = true;
  return server;
}
