import pg from 'pg';
import {ConfigurationError} from '../settings';
import {CONNECTION_TIMEOUT_MS} from './database';

/** Opens a connection outside the pool, for work that precedes it at start-up. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(
      `Cannot connect to DATABASE_URL: ${error.message || error.code}.`,
    );
  });
  return client;
}
