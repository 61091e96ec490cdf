import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createReportReader} from '@kushalam/backend/health/results/reader/reportReader';
import {fromIndiaTime} from '@kushalam/domain/time';
import {
  createThrowawayDatabase,
  disableSynchronousCommit,
  type ThrowawayDatabase,
} from './database/manageDatabases';
import type {DevServer} from './DevServer';
import {loadEnvironmentFile} from './loadEnvironmentFile';
import {startDevServer, type DevServerOptions} from './startDevServer';

/** A Monday, 10:00 in India. */
export const TEST_START_TIME = fromIndiaTime('2027-01-11', '10:00');

/** A reader process takes seconds to start, so it outlives each server and ends with this process. */
const sharedReportReader = {...createReportReader(), close: () => undefined};

/** Only a test run has a template. A benchmark gets PostgreSQL's default durability. */
async function createTestDatabase(): Promise<ThrowawayDatabase> {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  const database = await createThrowawayDatabase(templateName);
  if (templateName) {
    await disableSynchronousCommit(database.url);
  }
  return database;
}

/** Starts a server on a free port, with a database and a file directory that `close` deletes. */
export async function startTestServer({
  environment,
  startTime = TEST_START_TIME,
  isClockFrozen = true,
}: Partial<DevServerOptions> = {}): Promise<DevServer> {
  loadEnvironmentFile();
  const database = await createTestDatabase();
  const filesDirectory = await mkdtemp(join(tmpdir(), 'kushalam-files-'));

  async function deleteData(): Promise<void> {
    await database.drop();
    await rm(filesDirectory, {recursive: true, force: true});
  }

  try {
    const server = await startDevServer({
      environment: {
        DATABASE_URL: database.url,
        DATABASE_POOL_SIZE: '5',
        FILES_DIRECTORY: filesDirectory,
        LOG_LEVEL: 'error',
        PORT: '0',
        ...environment,
      },
      startTime,
      isClockFrozen,
      reportReader: sharedReportReader,
    });
    return {...server, close: () => server.close().finally(deleteData)};
  } catch (error) {
    await deleteData();
    throw error;
  }
}
