import type {ReportDraft, ReportRow} from '../contract/reports';
import {normalizeText} from '../text';
import {diffRows, type RowChange} from './changes';
import {isBeyondCriticalLimit} from './criticalLimits';

export type PublicationKind = 'partial' | 'final' | 'correction';

/** What a lab has to see or answer before a report is published. */
export interface PublicationChecks<Row> {
  isPartial: boolean;
  hasNameMismatch: boolean;
  hasDuplicateFile: boolean;
  isFileAlone: boolean;
  /** Rows without a value in a report that has nothing to follow. */
  omittedTestNames: string[];
  unmarkedCriticalRows: Row[];
  /** Differences from the values that the family already has. */
  changes: RowChange[];
  needsReason: boolean;
}

export function checkPublication<Row extends ReportRow>(
  {upload, published}: Pick<ReportDraft, 'upload' | 'published'>,
  typedRows: readonly Row[],
  kind: PublicationKind,
): PublicationChecks<Row> {
  const rows = typedRows.map(row => ({
    ...row,
    value: normalizeText(row.value),
  }));
  const filledRows = rows.filter(({value}) => value !== '');
  const emptyRows = rows.filter(({value}) => value === '');
  const publishedRows = published?.rows.filter(({value}) => value !== '') ?? [];
  // A correction replaces the published rows. Any other report adds to them.
  const isCorrection = kind === 'correction';
  const changes = (published ? diffRows(publishedRows, filledRows) : []).filter(
    ({before, after}) => isCorrection || (before && after),
  );
  const isFileAlone =
    filledRows.length === 0 && (isCorrection || publishedRows.length === 0);
  return {
    isPartial: kind === 'partial',
    hasNameMismatch: upload?.nameCheck === 'mismatch',
    hasDuplicateFile: upload?.isPublishedForAnotherPatient ?? false,
    isFileAlone,
    omittedTestNames:
      kind === 'final' && !isFileAlone ? emptyRows.map(({test}) => test) : [],
    unmarkedCriticalRows: filledRows.filter(
      row => !row.isCritical && isBeyondCriticalLimit(row),
    ),
    changes,
    needsReason: isCorrection || changes.length > 0,
  };
}

/** False for a complete report of the right patient, which is published with one tap. */
export function needsReview(checks: PublicationChecks<unknown>): boolean {
  return Object.values(checks).some(check =>
    Array.isArray(check) ? check.length > 0 : check === true,
  );
}
