import {randomBytes} from 'node:crypto';
import {ConfigurationError} from '@kushalam/backend/settings';
import pg from 'pg';
import {
  getDatabaseName,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from './databaseUrl';
import {describeConnectionError, SQL_STATES} from './describeConnectionError';

const CONNECTION_TIMEOUT_MS = 10_000;

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(sql);
  } catch (error) {
    throw new ConfigurationError(
      describeConnectionError(error as Error, client),
      {cause: error},
    );
  } finally {
    await client.end();
  }
}

function createDatabase(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    const {cause} = error as Error;
    if (!(
      cause instanceof pg.DatabaseError &&
      cause.code === SQL_STATES.unknownDatabase
    )) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
}

/** Creates a database beside the dev database: a copy of `templateName`, or else an empty one. */
export async function createThrowawayDatabase(
  templateName?: string,
): Promise<ThrowawayDatabase> {
  const name = `kushalam_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabase(url, templateName);
  return {
    url,
    drop: () =>
      runStatement(
        replaceDatabaseName(url, 'postgres'),
        `DROP DATABASE ${name}`,
      ),
  };
}

/** Lets commits return before they reach the disk. */
export function disableSynchronousCommit(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `ALTER DATABASE ${name} SET synchronous_commit = off`,
  );
}
