import pg from 'pg';
import {getDatabaseName, replaceDatabaseName} from '../database/databaseUrl';

/** Ends the connections of one throwaway database, and refuses new ones until `duringOutage` settles. */
export async function interruptDatabase<Result>(
  databaseUrl: string,
  duringOutage: () => Promise<Result>,
): Promise<Result> {
  const name = getDatabaseName(databaseUrl);
  const alterStatement = `ALTER DATABASE ${pg.escapeIdentifier(name)} ALLOW_CONNECTIONS`;
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    await client.query(`${alterStatement} false`);
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [name],
    );
    return await duringOutage();
  } finally {
    await client.query(`${alterStatement} true`);
    await client.end();
  }
}
