export type ColumnKey =
  | 'test'
  | 'value'
  | 'normal'
  | 'abnormal'
  | 'unit'
  | 'range'
  | 'method'
  | 'flag'
  | 'previous';

const PLAIN_LAYOUT = {
  columns: ['test', 'value', 'unit', 'range'] as ColumnKey[],
  unitInside: 'value' as 'value' | 'range',
  labels: {test: 'Test', value: 'Result', unit: 'Unit', range: 'Reference'},
  align: 'left' as 'left' | 'center' | 'right',
  headerAlign: 'left' as 'left' | 'center' | 'right',
  verticalAlign: 'top' as 'top' | 'middle' | 'bottom',
  font: 'Helvetica',
  flags: null as [high: string, low: string] | 'arrow' | 'bold' | null,
  multilineRanges: null as 'bySex' | 'tiers' | null,
  methodLine: null as 'bracketed' | 'labelled' | 'small' | null,
  watermark: null as 'diagonal' | 'horizontal' | null,
  besideTable: null as 'prose' | 'secondTable' | 'secondResult' | null,
  nameSuffix: '',
  wrapsNames: false,
  hasPendingRows: false,
  hasNotes: false,
  hasNotesPage: false,
  repeatsHeader: true,
  nameLabel: 'Patient Name:' as string | null,
  ageAndSex: '27 YRS / M',
  printedDate: '14/5/2023 11:03:00AM',
  collectedOn: '2023-05-14',
};

export type Layout = typeof PLAIN_LAYOUT;
type Variants = Record<string, Partial<Layout>>;

/** A layout takes at most one variant from each group. */
export const VARIANT_GROUPS: Variants[] = [
  {
    'the range before the unit': {columns: ['test', 'value', 'range', 'unit']},
    'the unit before the value': {columns: ['test', 'unit', 'value', 'range']},
    'the unit inside the value': {columns: ['test', 'value', 'range']},
    'the unit inside the range': {
      columns: ['test', 'value', 'range'],
      unitInside: 'range',
    },
    'a method column first': {
      columns: ['method', 'test', 'value', 'unit', 'range'],
    },
    'a method column before the value': {
      columns: ['test', 'method', 'value', 'unit', 'range'],
    },
    'a method column after the value': {
      columns: ['test', 'value', 'method', 'unit', 'range'],
    },
    'a method column last': {
      columns: ['test', 'value', 'unit', 'range', 'method'],
    },
    'an unheaded flag column before the value': {
      columns: ['test', 'flag', 'value', 'unit', 'range'],
      flags: ['H', 'L'],
    },
    'an unheaded flag column after the value': {
      columns: ['test', 'value', 'flag', 'range', 'unit'],
      flags: ['High', 'Low'],
    },
    'an unheaded flag column before the name': {
      columns: ['flag', 'test', 'value', 'unit', 'range'],
      flags: ['H', 'L'],
    },
    'columns for normal and abnormal results': {
      columns: ['test', 'normal', 'abnormal', 'unit', 'range'],
    },
    'a column of previous results': {
      columns: ['test', 'value', 'previous', 'unit', 'range'],
    },
  },
  {
    'an "Investigation" header': {
      labels: {
        test: 'Investigation',
        value: 'Value',
        unit: 'Units',
        range: 'Normal Range',
      },
    },
    'a "Description" header': {
      labels: {
        test: 'DESCRIPTION',
        value: 'RESULT',
        unit: 'UNIT',
        range: 'Bio. Ref. Interval',
      },
    },
    'wrapped headers': {
      labels: {
        test: 'Test Name',
        value: 'Observed\nValue',
        unit: 'Unit',
        range: 'Biological\nReference\nInterval',
      },
    },
  },
  {
    'centred cells': {align: 'center', headerAlign: 'center'},
    'right-aligned cells': {align: 'right', headerAlign: 'right'},
    'cells left of their header': {headerAlign: 'center'},
    'cells right of their header': {align: 'right'},
  },
  {
    'vertically centred cells': {verticalAlign: 'middle', wrapsNames: true},
    'bottom-aligned cells': {verticalAlign: 'bottom', multilineRanges: 'bySex'},
  },
  {
    'a serif font': {font: 'Times-Roman'},
    'a monospaced font': {font: 'Courier'},
    'a symbol font': {font: 'symbol'},
  },
  {
    'flags as letters': {flags: ['H', 'L']},
    'flags as words': {flags: ['High', 'Low']},
    'flags with asterisks': {flags: ['H*', 'L**']},
    'flags as arrows': {flags: 'arrow'},
    'flags as bold type': {flags: 'bold'},
  },
  {
    'ranges by sex': {multilineRanges: 'bySex'},
    'ranges in tiers': {multilineRanges: 'tiers'},
  },
  {
    'the method in brackets on the next line': {methodLine: 'bracketed'},
    'the method labelled on the next line': {methodLine: 'labelled'},
    'the method in small type on the next line': {methodLine: 'small'},
  },
  {
    'a diagonal watermark': {watermark: 'diagonal'},
    'a horizontal watermark': {watermark: 'horizontal'},
  },
  {
    'prose beside the table': {besideTable: 'prose'},
    'two tables side by side': {besideTable: 'secondTable'},
    'a percentage and a count on one line': {
      besideTable: 'secondResult',
      columns: PLAIN_LAYOUT.columns,
    },
  },
  {'a colon after the name': {nameSuffix: ' :'}},
  {'wrapped names': {wrapsNames: true}},
  {'pending tests': {hasPendingRows: true}},
  {'notes and interpretation tables': {hasNotes: true}},
  {'a page of notes only': {hasNotesPage: true}},
  {'the header on the first page only': {repeatsHeader: false}},
  {
    'a "Name :" label': {nameLabel: 'Name :', ageAndSex: '20/Male'},
    'the name as a bare heading': {nameLabel: null},
  },
  {
    'a date with a month name': {
      printedDate: '12-Aug-2011',
      collectedOn: '2011-08-12',
    },
    'a date with a short year': {
      printedDate: '03:11 PM 02 Dec, 22',
      collectedOn: '2022-12-02',
    },
  },
];

export function createLayout(...variants: Partial<Layout>[]): Layout {
  return Object.assign({}, PLAIN_LAYOUT, ...variants);
}
