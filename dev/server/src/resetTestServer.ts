import type {Database} from '@kushalam/backend/platform/database';
import type {DevServer} from './DevServer';
import {TEST_START_TIME} from './startTestServer';

/** The tables that the migrations fill. */
const SEEDED_TABLES = [
  'schema_migrations',
  'lab_tests',
  'home_care_services',
  'packages',
  'consult_now_fee',
];

/** One statement, so that foreign keys need no order. TRUNCATE would discard the connections' query plans. */
async function deleteAllRows(database: Database): Promise<void> {
  const tables = await database.query<{name: string}>(
    `SELECT quote_ident(tablename) AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> ALL ($1) ORDER BY name`,
    [SEEDED_TABLES],
  );
  const deletions = tables.map(
    ({name}, index) => `deletion_${index} AS (DELETE FROM ${name})`,
  );
  await database.runTransaction(transaction =>
    transaction.query(`WITH ${deletions.join(', ')} SELECT`),
  );
}

/** Returns a test server to its starting state, which is much faster than starting another. */
export async function resetTestServer(server: DevServer): Promise<void> {
  await server.runDueWork();
  await deleteAllRows(server.database);
  server.clock.setTime(TEST_START_TIME);
  server.gateway.nextOutcome = 'succeed';
  server.gateway.charges.clear();
  server.gateway.refunds.clear();
  server.smsSender.clearSms();
  server.notifier.notifications = [];
}
