import type {ReportDraft, ReportRow} from '../contract/reports';
import {normalizeText} from '../text';
import {diffRows, indexRows, type RowChange} from './changes';
import {isBeyondCriticalLimit} from './criticalLimits';
import type {PrintedRow} from './row';

export type PublicationKind = 'partial' | 'final' | 'correction';

/** What a lab has to see or answer before a report is published. */
export interface PublicationChecks<Row> {
  isPartial: boolean;
  hasNameMismatch: boolean;
  hasDuplicateFile: boolean;
  /** The file names another collection date, so it may be an earlier report of this patient. */
  hasDateMismatch: boolean;
  /** A correction with a new file, after which the family keeps the earlier one. */
  replacesFile: boolean;
  isFileAlone: boolean;
  /** The booked or listed tests that a final report gives no value for. */
  omittedTestNames: string[];
  /** The published tests that a correction keeps although they were not read from its file. */
  keptTestNames: string[];
  /** Unmarked rows beyond a critical limit, and changes of a critical value that are within the limits. */
  undecidedCriticalRows: Row[];
  /** Differences from the values that the family already has. */
  changes: RowChange[];
  needsReason: boolean;
}

function listKeptTestNames(
  rows: readonly PrintedRow[],
  publishedRows: readonly PrintedRow[],
  readRows: readonly PrintedRow[],
): string[] {
  if (readRows.length === 0) {
    return [];
  }
  const publishedByKey = indexRows(publishedRows);
  const readByKey = indexRows(readRows);
  return [...indexRows(rows)]
    .filter(([key]) => publishedByKey.has(key) && !readByKey.has(key))
    .map(([, {test}]) => test);
}

/** The draft's `rows` are those of the tests still owed, as sent before a file is chosen. */
export function checkPublication<Row extends ReportRow>(
  {
    upload,
    published,
    collectedOn,
    rows: unreportedRows,
  }: Pick<ReportDraft, 'upload' | 'published' | 'collectedOn' | 'rows'>,
  typedRows: readonly Row[],
  kind: PublicationKind,
): PublicationChecks<Row> {
  const rows = typedRows.map(row => ({
    ...row,
    value: normalizeText(row.value),
  }));
  const filledRows = rows.filter(({value}) => value !== '');
  const expectedRows = new Map<string, PrintedRow>([
    ...indexRows(unreportedRows),
    ...indexRows(rows),
  ]);
  const emptyRows = [...expectedRows.values()].filter(
    ({value}) => value === '',
  );
  const publishedRows = published?.rows.filter(({value}) => value !== '') ?? [];
  // A correction replaces the published rows. Any other report adds to them.
  const isCorrection = kind === 'correction';
  const changes = (published ? diffRows(publishedRows, filledRows) : []).filter(
    ({before, after}) => isCorrection || (before && after),
  );
  const criticalChanges = changes.filter(({before}) =>
    publishedRows.some(row => row === before && row.isCritical),
  );
  const isFileAlone =
    filledRows.length === 0 && (isCorrection || publishedRows.length === 0);
  const needsReason = isCorrection || changes.length > 0;
  return {
    isPartial: kind === 'partial',
    hasNameMismatch: upload?.nameCheck === 'mismatch',
    hasDuplicateFile: upload?.isPublishedForAnotherPatient ?? false,
    hasDateMismatch:
      (upload?.reading.collectedOn ?? collectedOn) !== collectedOn,
    replacesFile: needsReason && upload !== null,
    isFileAlone,
    omittedTestNames:
      kind === 'final' && !isFileAlone ? emptyRows.map(({test}) => test) : [],
    keptTestNames: isCorrection
      ? listKeptTestNames(filledRows, publishedRows, upload?.reading.rows ?? [])
      : [],
    undecidedCriticalRows: filledRows.filter(row =>
      isBeyondCriticalLimit(row)
        ? !row.isCritical
        : criticalChanges.some(({after}) => after === row),
    ),
    changes,
    needsReason,
  };
}

/** False for a complete report of the right patient, which is published with one tap. */
export function needsReview(checks: PublicationChecks<unknown>): boolean {
  return Object.values(checks).some(check =>
    Array.isArray(check) ? check.length > 0 : check === true,
  );
}
