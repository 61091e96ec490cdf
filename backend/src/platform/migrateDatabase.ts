import {runner} from 'node-pg-migrate';
import type {Logger} from 'pino';
import {MIGRATIONS_DIRECTORY} from '../migrationsDirectory';

export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    // Several servers may start at once.
    advisoryLockMode: 'wait',
    logger,
  });
}
