import {isTestName} from '../syntax/testNames';
import type {Column} from './columns';
import type {Section, Table} from './table';
import {isContent, type Token} from './tokens';

/** Returns the columns of a line that reads as a name, a number, a unit and a range. */
function inferColumns(line: Token[]): Column[] | undefined {
  const [test, value, ...others] = line.filter(isContent);
  const unit = others.find(token => token.kind === 'unit');
  const range = others.find(
    token => token.kind === 'interval' || token.kind === 'labelledRange',
  );
  if (
    test?.kind !== 'text' ||
    !isTestName(test.text) ||
    value?.kind !== 'number' ||
    !unit ||
    !range
  ) {
    return undefined;
  }
  const columns: Column[] = [
    {...test, role: 'test'},
    {...value, role: 'value'},
    {...unit, role: 'unit'},
    {...range, role: 'range'},
  ];
  return columns.sort((a, b) => a.left - b.left);
}

/** Takes the columns of a report that has no header from its first complete row. */
export function findHeaderlessTable(sections: Section[]): Table | undefined {
  const completeLines = sections
    .flatMap(section => section.lines)
    .filter(inferColumns);
  // Only a header could tell which of two numbers is the current result.
  const isAmbiguous = completeLines.some(
    line => line.filter(token => token.kind === 'number').length > 1,
  );
  const columns = inferColumns(completeLines[0] ?? []);
  return columns && !isAmbiguous ? {columns, sections} : undefined;
}
