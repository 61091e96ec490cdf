import {normalizeText} from '@kushalam/domain/text';
import {InvalidArgumentError} from 'commander';
import Papa from 'papaparse';
import {
  COLUMNS,
  SECTIONS,
  type Cells,
  type Item,
  type Section,
} from './sections';

const DELIMITERS = [',', ';', '\t'];
const MAX_REPORTED_ERROR_COUNT = 20;

export interface CatalogueRow {
  /** As a spreadsheet shows it, from 1. */
  rowNumber: number;
  section: Section;
  item: Item;
}

interface Table {
  columns: string[];
  rows: {rowNumber: number; values: string[]}[];
}

export function rejectImport(errors: string[]): never {
  const omittedCount = errors.length - MAX_REPORTED_ERROR_COUNT;
  const lines = errors.slice(0, MAX_REPORTED_ERROR_COUNT);
  if (omittedCount > 0) {
    lines.push(`And ${omittedCount} more.`);
  }
  throw new InvalidArgumentError(
    ['Nothing was imported.', ...lines].join('\n'),
  );
}

/** Also removes the apostrophe with which the export escapes a formula. */
function normalizeCell(text: string): string {
  return normalizeText(text).replace(/^'(?=[=+@-])/, '');
}

function toIdentifier(text: string): string {
  return text.toLowerCase().replace(/[\s-]+/g, '_');
}

function isHeader(values: string[]): boolean {
  const columns = values.map(toIdentifier);
  return columns.includes('section') && columns.includes('id');
}

/** The delimiter is the one that yields a header row. Title rows mislead Papa's own guess. */
function parseTable(text: string): Table {
  for (const delimiter of DELIMITERS) {
    const {data, errors} = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
    });
    const rows = data.map((values, index) => ({
      rowNumber: index + 1,
      values: values.map(normalizeCell),
    }));
    const header = rows.find(row => isHeader(row.values));
    if (!header) {
      continue;
    }
    if (errors.length > 0) {
      rejectImport(
        errors.map(error => `Row ${(error.row ?? 0) + 1}: ${error.message}.`),
      );
    }
    return {
      columns: header.values.map(toIdentifier),
      rows: rows
        .slice(header.rowNumber)
        .filter(({values}) => values.some(Boolean) && !isHeader(values)),
    };
  }
  return rejectImport([
    'No row has the headers "section" and "id". Start from "catalogue export".',
  ]);
}

/** Returns the row, or its errors. Columns that the catalogue does not have are ignored. */
function parseRow(
  columns: string[],
  values: string[],
): Omit<CatalogueRow, 'rowNumber'> | string[] {
  if (values.length > columns.length) {
    return [
      `it has ${values.length} cells and the header has ${columns.length}; a cell that holds the delimiter needs quotes`,
    ];
  }
  const getCell = (column: string): string =>
    values[columns.indexOf(column)] ?? '';
  const section = SECTIONS.find(
    ({name}) => name === toIdentifier(getCell('section')),
  );
  if (!section) {
    return [
      `section "${getCell('section')}" must be one of: ${SECTIONS.map(({name}) => name).join(', ')}`,
    ];
  }
  const missingColumns = section.columns.filter(
    column => !columns.includes(column),
  );
  if (missingColumns.length > 0) {
    return [`the header lacks ${missingColumns.join(', ')}`];
  }
  const cells: Cells = Object.fromEntries(
    section.columns.map(column => [column, getCell(column)]),
  );
  const {data: item, error} = section.schema.safeDecode(cells);
  if (error) {
    return error.issues.map(
      ({path, message}) =>
        `${String(path[0])} "${getCell(String(path[0]))}" ${message}`,
    );
  }
  return {section, item};
}

export function parseCatalogue(text: string): CatalogueRow[] {
  if (text.includes('\uFFFD')) {
    rejectImport(['The file is not UTF-8 text. Save it as "CSV UTF-8".']);
  }
  const {columns, rows} = parseTable(text.replace(/\r\n?/g, '\n'));
  const errors = COLUMNS.filter(
    column => columns.indexOf(column) !== columns.lastIndexOf(column),
  ).map(column => `The header has two columns named ${column}.`);
  const rowsByKey = new Map<string, CatalogueRow>();
  for (const {rowNumber, values} of rows) {
    const result = parseRow(columns, values);
    if (Array.isArray(result)) {
      errors.push(...result.map(error => `Row ${rowNumber}: ${error}.`));
      continue;
    }
    const key = `${result.section.name} ${result.item.id}`;
    const earlierRow = rowsByKey.get(key);
    if (earlierRow) {
      errors.push(
        `Row ${rowNumber}: ${key} is also in row ${earlierRow.rowNumber}.`,
      );
    }
    rowsByKey.set(key, {rowNumber, ...result});
  }
  return errors.length > 0 ? rejectImport(errors) : [...rowsByKey.values()];
}
