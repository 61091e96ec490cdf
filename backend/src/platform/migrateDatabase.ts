import {readdir} from 'node:fs/promises';
import {isDeepStrictEqual} from 'node:util';
import type {Logger} from 'pino';
import {MIGRATIONS_DIRECTORY} from '../migrationsDirectory';
import {connectClient} from './connectClient';

const MIGRATIONS_TABLE = 'schema_migrations';

async function listAppliedFileNames(databaseUrl: string): Promise<string[]> {
  const client = await connectClient(databaseUrl);
  try {
    const table = await client.query(
      'SELECT WHERE to_regclass($1) IS NOT NULL',
      [MIGRATIONS_TABLE],
    );
    if (table.rowCount === 0) {
      return [];
    }
    const {rows} = await client.query<{name: string}>(
      `SELECT name FROM ${MIGRATIONS_TABLE}`,
    );
    return rows.map(({name}) => `${name}.sql`);
  } finally {
    await client.end();
  }
}

export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  const fileNames = new Set(await readdir(MIGRATIONS_DIRECTORY));
  const appliedFileNames = new Set(await listAppliedFileNames(databaseUrl));
  // Most starts have nothing to apply, and node-pg-migrate is slow to load.
  if (isDeepStrictEqual(fileNames, appliedFileNames)) {
    return;
  }
  const {runner} = await import('node-pg-migrate');
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: MIGRATIONS_TABLE,
    singleTransaction: true,
    // Several servers may start at once.
    advisoryLockMode: 'wait',
    logger,
  });
}
