import type {PlainDate} from '@kushalam/domain/time';
import type {Line} from '../layout/lines';
import {parseDate, startsWithDate} from '../syntax/dates';
import {isHeaderLabel} from '../syntax/headings';

/** A cumulative report heads its columns with dates. Only the collection date's column holds this report's results. */
export function labelDateColumns(
  line: Line,
  collectedOn: PlainDate | null,
): Line {
  const dateCells = line.filter(cell => startsWithDate(cell.text));
  if (
    dateCells.length < 2 ||
    !line.every(cell => dateCells.includes(cell) || isHeaderLabel(cell.text))
  ) {
    return line;
  }
  return line.map(cell =>
    dateCells.includes(cell)
      ? {
          ...cell,
          text: parseDate(cell.text) === collectedOn ? 'Current' : 'Previous',
        }
      : cell,
  );
}
