import {createLogger} from '@kushalam/backend/platform/logger';
import {migrateDatabase} from '@kushalam/backend/platform/migrateDatabase';
import {loadEnvironmentFile} from '../loadEnvironmentFile';
import {getDatabaseName} from './databaseUrl';
import {createThrowawayDatabase} from './manageDatabases';

/**
 * A test run's global setup. Migrates one database and names it in TEST_TEMPLATE_DATABASE,
 * so that `startTestServer` copies it instead of migrating. Returns the teardown.
 */
export default async function createTemplateDatabase(): Promise<
  () => Promise<void>
> {
  loadEnvironmentFile();
  const template = await createThrowawayDatabase();
  try {
    await migrateDatabase(template.url, createLogger('error'));
  } catch (error) {
    await template.drop();
    throw error;
  }
  process.env.TEST_TEMPLATE_DATABASE = getDatabaseName(template.url);
  return () => template.drop();
}
