import {SPECIALTIES} from '@kushalam/domain/contract/providers';
import {toIndiaDate} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';
import {listSectionRows} from './exportCatalogue';
import {rejectImport, type CatalogueRow} from './parseCatalogue';
import {SECTIONS, type Cells} from './sections';

function describeChange(
  {section, item}: CatalogueRow,
  previous: Cells | undefined,
): string | null {
  if (!previous) {
    return `Added ${section.name} ${item.id}`;
  }
  const cells = section.schema.encode(item);
  const differences = section.columns
    .filter(column => cells[column] !== previous[column])
    .map(column => `${column} "${previous[column]}" → "${cells[column]}"`);
  return differences.length > 0
    ? `Changed ${section.name} ${item.id}: ${differences.join(', ')}`
    : null;
}

async function findReferenceError(
  transaction: Transaction,
  {section, item}: CatalogueRow,
): Promise<string | null> {
  if (section.name === 'package') {
    const coveredItem = await transaction.queryOptional(
      `SELECT id FROM lab_tests WHERE $1 = 'lab' AND id = $2
       UNION ALL SELECT id FROM home_care_services WHERE $1 = 'home_care' AND id = $2
       UNION ALL SELECT $2 WHERE $1 = 'consult' AND $2 = ANY ($3)`,
      [item.covers_type, item.covers_id, SPECIALTIES],
    );
    return coveredItem
      ? null
      : `covers_id "${String(item.covers_id)}" names no ${String(item.covers_type)} item`;
  }
  if (item.active) {
    return null;
  }
  const liveCredit = await transaction.queryOptional(
    `SELECT id FROM package_credits
     WHERE type = $1 AND item_id = $2 AND remaining > 0 AND expires_on >= $3 LIMIT 1`,
    [section.name, item.id, toIndiaDate(transaction.now)],
  );
  return liveCredit
    ? `${item.id} must stay active while families hold credits for it`
    : null;
}

/** Adds and replaces the given items, leaves the others as they are, and returns one line per change. */
export async function importCatalogue(
  transaction: Transaction,
  rows: CatalogueRow[],
): Promise<string[]> {
  const changes: string[] = [];
  for (const section of SECTIONS) {
    // Blocks a concurrent import, and no reader.
    await transaction.query(
      `LOCK TABLE ${section.table} IN SHARE ROW EXCLUSIVE MODE`,
    );
    const storedRows = await listSectionRows(transaction, section);
    const storedRowsById = new Map(storedRows.map(cells => [cells.id, cells]));
    for (const row of rows.filter(candidate => candidate.section === section)) {
      const change = describeChange(row, storedRowsById.get(row.item.id));
      if (change) {
        await transaction.query(`DELETE FROM ${section.table} WHERE id = $1`, [
          row.item.id,
        ]);
        await transaction.query(section.insertSql, [row.item]);
        changes.push(change);
      }
    }
  }

  const errors: string[] = [];
  for (const row of rows) {
    const error = await findReferenceError(transaction, row);
    if (error) {
      errors.push(`Row ${row.rowNumber}: ${error}.`);
    }
  }
  return errors.length > 0 ? rejectImport(errors) : changes;
}
