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

async function listTableEntries(
  database: Queryable,
  tables: Record<string, OwnedTable>,
  {ownerId, directory}: {ownerId: string; directory: string},
): Promise<ArchiveEntry[]> {
  const entries: ArchiveEntry[] = [];
  for (const [table, {rows, exportedRows}] of Object.entries(tables)) {
    if (!exportedRows) {
      continue;
    }
    const {text} = await database.queryOne<{text: string | null}>(
      `SELECT jsonb_pretty(jsonb_agg(to_jsonb(${table}.*) - $2::text[])) AS text
       FROM ${table} WHERE (${rows}) AND ${exportedRows}`,
      [ownerId, OMITTED_COLUMNS],
    );
    if (text) {
      entries.push({path: `${directory}/${table}.json`, text});
    }
  }
  return entries;
}

export function listAccountEntries(
  database: Queryable,
  userId: string,
): Promise<ArchiveEntry[]> {
  return listTableEntries(
    database,
    {...ACCOUNT_TABLES, ...LEDGER_TABLES},
    {ownerId: userId, directory: 'Account'},
  );
}

export async function listPatientEntries(
  database: Queryable,
  patient: {id: string; name: string},
): Promise<ArchiveEntry[]> {
  const directory = createPathSegment(patient.name, patient.id);
  const files = await database.query<{id: string; name: string; label: string}>(
    `SELECT DISTINCT ON (files.id) files.id, files.name, label
     FROM patient_files JOIN files ON files.id = file_id
     WHERE patient_id = $1 AND NOT is_withdrawn`,
    [patient.id],
  );
  const tableEntries = await listTableEntries(database, PATIENT_TABLES, {
    ownerId: patient.id,
    directory: `${directory}/data`,
  });
  return [
    ...tableEntries,
    ...files.map(({id, name, label}) => ({
      path: `${directory}/${createPathSegment(label, id)}${extname(name)}`,
      fileId: id,
    })),
  ];
}
