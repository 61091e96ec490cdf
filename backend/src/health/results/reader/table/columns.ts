import type {Span, TextBox} from '../layout/geometry';
import {
  getColumnRole,
  guessColumnRole,
  isLegendLabel,
  type ColumnRole,
} from '../syntax/headings';
import type {ColumnEdges} from './columnEdges';

export interface Column extends Span {
  role: ColumnRole;
  /** The remaining fields are set by calibration, which moves the column to its cells. */
  cellFontSize?: number;
  edges?: ColumnEdges;
  headerSpan?: Span;
}

type LabelledColumn = Column & {text: string};

const NORMAL_RESULT_LABEL = /^(?:results? )?\W?normal\W?(?: results?)?$/i;
const ABNORMAL_RESULT_LABEL =
  /^(?:results? )?\W?abnormal\W?(?: results?| values?)?$/i;
const UPPER_LIMIT_LABEL = /\b(?:max|high|upper)/i;
// Labels that mean the test only in the first column.
const LEADING_TEST_LABEL = /^(?:observations?$|tests?\W+method)/i;

export function hasRole(columns: Column[], role: ColumnRole): boolean {
  return columns.some(column => column.role === role);
}

function assignKnownRoles(labels: TextBox[]): LabelledColumn[] {
  const hasAbnormalColumn = labels.some(label =>
    ABNORMAL_RESULT_LABEL.test(label.text),
  );
  return labels.map((label, index) => {
    if (hasAbnormalColumn && NORMAL_RESULT_LABEL.test(label.text)) {
      return {...label, role: 'value'};
    }
    const isTestLabel = index === 0 && LEADING_TEST_LABEL.test(label.text);
    return {...label, role: isTestLabel ? 'test' : getColumnRole(label.text)};
  });
}

/** Gives a role that no known label has to the only other label that suggests it. */
function assignGuessedRoles(columns: LabelledColumn[]): LabelledColumn[] {
  const roles = columns.map(({role, text}) =>
    role === 'unknown' ? guessColumnRole(text) : role,
  );
  return columns.map((column, index) => {
    const role = roles[index] ?? column.role;
    return role === 'previous' ||
      roles.indexOf(role) === roles.lastIndexOf(role)
      ? {...column, role}
      : column;
  });
}

/** In "Test | Parameter | Result" the first column names the panel. In "Test | Description" it names the test. */
function selectTestColumn(columns: LabelledColumn[]): LabelledColumn[] {
  const index = columns.findIndex(
    ({role}, columnIndex) =>
      role === 'test' && columns[columnIndex + 1]?.role === 'test',
  );
  const otherColumn =
    columns[
      /^description/i.test(columns[index + 1]?.text ?? '') ? index + 1 : index
    ];
  return index < 0
    ? columns
    : columns.map(column =>
        column === otherColumn ? {...column, role: 'remark'} : column,
      );
}

/** Of several range columns only the first is read, with its upper limit. None is if each is for one sex. */
function selectRangeColumn(columns: LabelledColumn[]): LabelledColumn[] {
  const isBySex = columns.filter(({text}) => /male\b/i.test(text)).length > 1;
  return columns.map((column, index) => {
    const testIndex = columns.findLastIndex(
      ({role}, otherIndex) => role === 'test' && otherIndex < index,
    );
    const isFurtherRange =
      hasRole(columns.slice(testIndex + 1, index), 'range') &&
      !UPPER_LIMIT_LABEL.test(column.text);
    return column.role === 'range' && (isFurtherRange || isBySex)
      ? {...column, role: 'unknown'}
      : column;
  });
}

/** The test column may be headed by the panel's title, or by nothing. */
function ensureTestColumn(columns: LabelledColumn[]): Column[] {
  const isResultsHeader =
    hasRole(columns, 'value') &&
    (hasRole(columns, 'unit') || hasRole(columns, 'range'));
  const [first, ...others] = columns;
  if (
    !first ||
    !isResultsHeader ||
    hasRole(columns, 'test') ||
    isLegendLabel(first.text)
  ) {
    return columns;
  }
  const isTitle = first.role === 'unknown' || first.role === 'remark';
  return isTitle
    ? [{...first, role: 'test'}, ...others]
    : [{role: 'test', left: 0, right: first.left / 2}, ...columns];
}

/** Returns the columns that a header's labels describe, from left to right. */
export function createColumns(labels: TextBox[]): Column[] {
  const columns = assignGuessedRoles(assignKnownRoles(labels));
  return ensureTestColumn(selectRangeColumn(selectTestColumn(columns)));
}
