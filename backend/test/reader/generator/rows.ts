import type {ReadingRow} from '@kushalam/domain/results/reading';
import {METHODS, MULTILINE_RANGES, type SampleTest} from './data/panels';
import type {ColumnKey, Layout} from './layouts';
import type {PickItem} from './random';

export interface PrintedRow {
  /** Lines within a cell are separated by newlines. */
  cells: Partial<Record<ColumnKey, string>>;
  methodLine?: string;
  isFlagged: boolean;
  expected: ReadingRow[];
}

const ABSOLUTE_COUNT = {value: '2150', unit: '/cumm', range: '1000 - 3000'};

function wrapName(name: string) {
  return name.replace(/(.{1,24})(?: |$)/g, '$1\n').trim();
}

function joinWords(...words: (string | false)[]) {
  return words.filter(Boolean).join(' ');
}

export function createRow(
  sample: SampleTest,
  layout: Layout,
  pickItem: PickItem,
): PrintedRow {
  const unit = pickItem(sample.units);
  const hasUnitColumn = layout.columns.includes('unit');
  const range =
    layout.multilineRanges &&
    unit &&
    hasUnitColumn &&
    pickItem([true, false, false])
      ? pickItem(MULTILINE_RANGES[layout.multilineRanges])
      : pickItem(sample.ranges);
  const isUnitInRange =
    !hasUnitColumn && layout.unitInside === 'range' && range !== '';
  const isPending =
    layout.hasPendingRows && unit && range && pickItem([true, false, false]);
  const value = isPending ? '' : pickItem(sample.values);

  // Flags are picked without regard to the value, because a printed flag can be wrong.
  const isFlagged = !isPending && pickItem([true, false, false]);
  const flag =
    isFlagged && Array.isArray(layout.flags) ? pickItem(layout.flags) : '';
  const valueCell = joinWords(
    value,
    !hasUnitColumn && !isUnitInRange && unit,
    !layout.columns.includes('flag') && flag,
  );
  const method = pickItem(METHODS);
  const methodLines = {
    bracketed: `(${method})`,
    labelled: `Method : ${method}`,
    small: method,
  };
  const hasSecondResult =
    layout.besideTable === 'secondResult' && unit === '%' && !isPending;

  return {
    cells: {
      test:
        (layout.wrapsNames ? wrapName(sample.name) : sample.name) +
        layout.nameSuffix,
      value: valueCell,
      [isFlagged ? 'abnormal' : 'normal']: valueCell,
      previous: pickItem(['', '7.7', '123']),
      range: joinWords(range, isUnitInRange && unit),
      unit,
      flag,
      method,
    },
    methodLine: layout.methodLine ? methodLines[layout.methodLine] : undefined,
    isFlagged,
    expected: [
      {test: sample.name, value, unit, range: range.replaceAll('\n', ' ')},
      ...(hasSecondResult ? [{test: sample.name, ...ABSOLUTE_COUNT}] : []),
    ],
  };
}
