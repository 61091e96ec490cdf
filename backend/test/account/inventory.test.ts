import {expect, test} from 'vitest';
import {
  ACCOUNT_TABLES,
  LEDGER_TABLES,
  PATIENT_TABLES,
  UNOWNED_TABLES,
} from '../../src/account/dataInventory';
import {setUpServer} from '../support/setUpServer';
import {listTables} from './fixtures';

const server = await setUpServer();

async function listReferencingTables(referencedTables: string[]) {
  const foreignKeys = await server.database.query<{name: string}>(
    `SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint
     WHERE contype = 'f' AND confrelid::regclass::text = ANY ($1) ORDER BY name`,
    [referencedTables],
  );
  return foreignKeys.map(foreignKey => foreignKey.name);
}

test('dataInventory.ts lists every table', async () => {
  const ownedTables = Object.keys({
    ...PATIENT_TABLES,
    ...ACCOUNT_TABLES,
    ...LEDGER_TABLES,
  });
  expect([...ownedTables, ...UNOWNED_TABLES].sort()).toEqual(
    (await listTables(server)).sort(),
  );
});

test("a table that references a patient's data is listed as the patient's", async () => {
  const tables = await listReferencingTables(Object.keys(PATIENT_TABLES));
  expect(tables.filter(table => !(table in PATIENT_TABLES))).toEqual([
    'members',
    'payments',
  ]);
});

test('only the tables in the view patient_files reference a file', async () => {
  expect(await listReferencingTables(['files'])).toEqual([
    'messages',
    'records',
    'report_versions',
  ]);
});
