import Papa from 'papaparse';
import type {Queryable} from '../../platform/database';
import {
  COLUMNS,
  SECTIONS,
  type Cells,
  type Item,
  type Section,
} from './sections';

export async function listSectionRows(
  database: Queryable,
  section: Section,
): Promise<Cells[]> {
  const items = await database.query<Item>(section.selectSql);
  return items.map(item => ({
    section: section.name,
    ...section.schema.encode(item),
  }));
}

export async function exportCatalogue(database: Queryable): Promise<string> {
  const rows: Cells[] = [];
  for (const section of SECTIONS) {
    rows.push(...(await listSectionRows(database, section)));
  }
  // Without the byte-order mark, Excel does not read the file as UTF-8.
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, {columns: COLUMNS, escapeFormulae: true})}\r\n`;
}
