import {ConfigurationError} from '../settings';
import {connectClient} from './connectClient';

/**
 * Records `name` unless the database already has an environment, and returns the recorded one.
 * The table has no migration, because it decides whether this process may migrate.
 */
export async function recordDatabaseEnvironment(
  databaseUrl: string,
  name: string,
): Promise<string | undefined> {
  const client = await connectClient(databaseUrl);
  try {
    await client.query(
      `SELECT pg_advisory_lock(hashtext('database_environment'))`,
    );
    await client.query(
      'CREATE TABLE IF NOT EXISTS database_environment (name text NOT NULL)',
    );
    await client.query(
      'INSERT INTO database_environment SELECT $1 WHERE NOT EXISTS (SELECT FROM database_environment)',
      [name],
    );
    const {rows} = await client.query<{name: string}>(
      'SELECT name FROM database_environment',
    );
    return rows[0]?.name;
  } finally {
    await client.end();
  }
}

/** Refuses a database that another environment used first, which keeps test logins and real accounts apart. */
export async function claimDatabase(
  databaseUrl: string,
  name: string,
): Promise<void> {
  const recordedName = await recordDatabaseEnvironment(databaseUrl, name);
  if (recordedName !== name) {
    throw new ConfigurationError(
      `DATABASE_URL names a ${recordedName} database, which a ${name} server refuses to use. Name another one.`,
    );
  }
}
