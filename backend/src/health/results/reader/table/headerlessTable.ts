import {matchAnalyte} from '@kushalam/domain/results/matchAnalyte';
import {joinText} from '../layout/geometry';
import {cleanTestName, isTestName} from '../syntax/testNames';
import {hasRole, type Column} from './columns';
import {splitSecondResult} from './secondResult';
import {filterTokens, type Section, type Table} from './table';
import {isContent, isRangeToken, type Token} from './tokens';

const SERIAL_NUMBER = /^\d+[.)]?$/;
const MIN_HEADER_LABEL_COUNT = 3;

function getContent(line: Token[]): Token[] {
  return line
    .slice(SERIAL_NUMBER.test(line[0]?.text ?? '') ? 1 : 0)
    .filter(isContent);
}

/** Returns the columns of a line that has a name, a number, and two of: a unit, a range, a known analyte. */
function inferColumns([test, value, ...others]: Token[]): Column[] {
  if (
    test?.kind !== 'text' ||
    value?.kind !== 'number' ||
    !isTestName(test.text)
  ) {
    return [];
  }
  const unit = others.find(({kind}) => kind === 'unit');
  const range = others.find(isRangeToken);
  const row = {
    test: cleanTestName(test.text),
    value: value.text,
    unit: unit?.text ?? '',
    range: '',
  };
  const evidence = [unit, range, matchAnalyte(row)].filter(Boolean);
  const columns: (Column | undefined)[] = [
    {...test, role: 'test'},
    {...value, role: 'value'},
    unit && {...unit, role: 'unit'},
    range && {...range, role: 'range'},
  ];
  return evidence.length >= 2
    ? columns
        .filter(column => column !== undefined)
        .sort((a, b) => a.left - b.left)
    : [];
}

/** Returns the text of a header whose labels are unknown, which would otherwise be taken for a legend's. */
function findUnknownHeader(lines: Token[][]): string {
  const firstRowIndex = lines.findIndex(
    line => inferColumns(getContent(line)).length > 0,
  );
  const header = lines
    .slice(0, firstRowIndex)
    .findLast(
      line =>
        line.length >= MIN_HEADER_LABEL_COUNT &&
        line.every(({kind}) => kind === 'text'),
    );
  return joinText(header ?? []);
}

/** Takes the columns of a report that has no known header from its fullest row. */
export function findHeaderlessTable(sections: Section[]): Table | undefined {
  const lines = sections.flatMap(section => section.lines);
  const resultLines = lines
    .map(getContent)
    .filter(line => inferColumns(line).length > 0);
  const [columns] = resultLines
    .map(inferColumns)
    .sort((a, b) => b.length - a.length);
  // Only a header could tell which of two numbers is the current result.
  const isAmbiguous = resultLines.some(
    line =>
      splitSecondResult(line).tokens.filter(({kind}) => kind === 'number')
        .length > 1,
  );
  if (!columns || isAmbiguous) {
    return undefined;
  }
  const header = hasRole(columns, 'range') ? findUnknownHeader(lines) : '';
  return {
    columns,
    sections: filterTokens(
      {columns, sections},
      (_token, _index, line) => joinText(line) !== header,
    ),
  };
}
