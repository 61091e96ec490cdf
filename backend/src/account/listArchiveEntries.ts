import {extname} from 'node:path';
import type {Queryable} from '../platform/database';
import {
  ACCOUNT_TABLES,
  LEDGER_TABLES,
  PATIENT_TABLES,
  type OwnedTable,
} from './dataInventory';

export type ArchiveEntry = {path: string} & ({text: string} | {fileId: string});

/** Derived values, and a number that may be another manager's. */
const OMITTED_COLUMNS = [
  'search_text',
  'search_signature',
  'request_hash',
  'list_group',
  'list_order',
  'callback_phone',
];

// File systems allow 255 bytes, and an Indic letter takes three.
const MAX_LABEL_LENGTH = 60;

/** The start of `id` keeps apart two people or files with one label. */
function createPathSegment(label: string, id: string): string {
  const safeLabel = label.replace(/[^\p{L}\p{M}\d-]+/gu, ' ');
  return `${safeLabel.slice(0, MAX_LABEL_LENGTH).trim()} ${id.slice(0, 8)}`;
}

interface Owner {
  id: string;
  directory: string;
}

/** $1 is an `Owner[]` as JSON. */
const OWNERS = 'json_to_recordset($1) AS owner (id uuid, directory text)';

function listTableEntries(
  database: Queryable,
  tables: Record<string, OwnedTable>,
  owners: Owner[],
): Promise<ArchiveEntry[]> {
  const selections = Object.entries(tables)
    .filter(([, {exportedRows}]) => exportedRows)
    .map(
      ([table, {rows, exportedRows}]) =>
        `SELECT '${table}.json' AS name, jsonb_pretty(jsonb_agg(to_jsonb(${table}.*) - $2::text[])) AS text
         FROM ${table} WHERE ${`(${rows}) AND ${exportedRows}`.replaceAll('$1', 'owner.id')}`,
    );
  return database.query(
    `SELECT directory || '/' || name AS path, text
     FROM ${OWNERS}, LATERAL (${selections.join(' UNION ALL ')}) entry WHERE text IS NOT NULL`,
    [JSON.stringify(owners), OMITTED_COLUMNS],
  );
}

async function listFileEntries(
  database: Queryable,
  patients: Owner[],
): Promise<ArchiveEntry[]> {
  const files = await database.query<{
    id: string;
    directory: string;
    name: string;
    label: string;
  }>(
    `SELECT file.*, directory FROM ${OWNERS}, LATERAL (
       SELECT DISTINCT ON (files.id) files.id, files.name, label
       FROM patient_files JOIN files ON files.id = file_id
       WHERE patient_id = owner.id AND NOT is_withdrawn
     ) file`,
    [JSON.stringify(patients)],
  );
  return files.map(({id, directory, name, label}) => ({
    path: `${directory}/${createPathSegment(label, id)}${extname(name)}`,
    fileId: id,
  }));
}

export function listAccountEntries(
  database: Queryable,
  userId: string,
): Promise<ArchiveEntry[]> {
  return listTableEntries(database, {...ACCOUNT_TABLES, ...LEDGER_TABLES}, [
    {id: userId, directory: 'Account'},
  ]);
}

export async function listPatientEntries(
  database: Queryable,
  patients: {id: string; name: string}[],
): Promise<ArchiveEntry[]> {
  const owners = patients.map(({id, name}) => ({
    id,
    directory: createPathSegment(name, id),
  }));
  const tableEntries = await listTableEntries(
    database,
    PATIENT_TABLES,
    owners.map(({id, directory}) => ({id, directory: `${directory}/data`})),
  );
  return [...tableEntries, ...(await listFileEntries(database, owners))];
}
