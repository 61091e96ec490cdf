import {createAlternation, getWords} from './patterns';

/** A `remark` column holds words that are not read. A `previous` or `unknown` column may also hold numbers. */
export type ColumnRole =
  'test' | 'value' | 'unit' | 'range' | 'remark' | 'previous' | 'unknown';

const HEADER_WORD = createAlternation(`
  tests? names? investigations? descriptions? parameters? examinations? analytes? particulars components? (?:bio)?markers? assay
  results? values? observed observations? obtained findings? readings? measured current present latest your patients? actual
  units? uom measure(?:ment)? bio biological ref reference ranges? intervals? normals? abnormal limits? expected standard
  min(?:imum)? max(?:imum)? lower upper low high
  methods? methodology technology technique specimen sample type flags? status remarks? comments? interpretation indicator
  previous prev prior last code sr sl no s in out outside within of the and with done lab
`);

// Matches each word of a string that consists only of header words.
const HEADER_WORDS = new RegExp(`${HEADER_WORD}(?=${HEADER_WORD}{0,5}$)`, 'gy');

// The Indic half of a bilingual label.
const TRANSLATION = /[^a-z\d]/g;

/** Ignores the printed spaces, because a letter-spaced label is extracted with spaces inside its words. */
function getHeaderWords(label: string): string[] {
  return (
    getWords(label).join('').replace(TRANSLATION, '').match(HEADER_WORDS) ?? []
  );
}

export function isHeaderLabel(text: string): boolean {
  return getHeaderWords(text).length > 0;
}

// The first match decides.
const ROLE_PATTERNS: [ColumnRole, RegExp][] = [
  [
    'previous',
    /\b(?:prev|prior|last|past|old|earlier|histor|change|delta|trend|variation)/,
  ],
  ['unknown', /\b(?:code|no\b|critical|panic|alert)/],
  [
    'test',
    /^(?:test (?:name|description)|investigation|parameter)s?(?! (?:result|value))\b/,
  ],
  ['value', /^(?:result|value)s? (?:and |with )?(?:flag|unit)/],
  ['range', /^(?:ref|bio|normal).* method/],
  [
    'remark',
    /method|techn|specimen|sample|flag|status|remark|comment|interpretation|indicator/,
  ],
  ['value', /abnormal|\b(?:in|within|out of|outside) range/],
  [
    'range',
    /\b(?:ref|bio\b|biological|range|interval|normal|limit|expected|standard|min|max|low|high|upper)/,
  ],
  ['value', /result|value|observ|finding|reading|current/],
  ['unit', /unit|uom/],
  [
    'test',
    /test|name|description|parameter|examination|analyte|particulars|component|marker|assay|investigation/,
  ],
];

const NOTES_TERM = createAlternation(String.raw`
  interpretations? notes? comments? remarks? impression advice disclaimer limitations? references? guidelines?
  clinical\s(?:significance|use|notes?|information) (?:bio\.?\s)?ref(?:erence|\.)?\s(?:ranges?|intervals?|values?)
  expected\svalues causes
`);
const NOTES_HEADING = new RegExp(
  String.raw`^\W*(?:(?:please|test|result|important)\s)?${NOTES_TERM}\b`,
  'i',
);

const LEGEND_TERM = createAlternation(`
  interpretation category classification risk levels? conditions? causes? stage group (?<!report.)status range
  pregnan(?:t|cy) desirable optimal borderline goals? targets? trimester increased decreased remarks? comments? meaning indication grade pattern qty price amount
`);
const LEGEND_LABEL = new RegExp(String.raw`\b${LEGEND_TERM}\b`, 'i');

/** Judges a label by its key words, whatever other words it has. */
export function guessColumnRole(label: string): ColumnRole {
  const words = getWords(label).join(' ');
  return (
    ROLE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'unknown'
  );
}

export function getColumnRole(label: string): ColumnRole {
  return guessColumnRole(getHeaderWords(label).join(' '));
}

export function isNotesHeading(text: string): boolean {
  return NOTES_HEADING.test(text);
}

/** Matches a column label of a legend: a table that explains results instead of reporting them. */
export function isLegendLabel(text: string): boolean {
  return LEGEND_LABEL.test(text);
}

export function isEndOfReport(text: string): boolean {
  return /^\W*end of (?:the )?report/i.test(text);
}

/** A bill also has "Description" and "Value" columns. */
export function isBillLabel(text: string): boolean {
  return /^(?:qty|rate|price|amount|discount|mrp|charges?)\b/i.test(text);
}

const OTHER_RESULTS_TERM = createAlternation(String.raw`
  (?:previous|prior|past|earlier|last|old)\s(?:\w+\s){0,2}(?:result|value|report|visit|reading|test|record)s?
  (?<!clinical\s)histor(?:y|ical) trends? cumulative comparative delta\scheck quality\scontrol [ie]?qc calibration
`);
const OTHER_RESULTS_CAPTION = new RegExp(
  String.raw`^(?:[^\s:]+\s){0,4}${OTHER_RESULTS_TERM}\b(?!\s?:\s?(?!\d+[-/]\w)\S)`,
  'i',
);

/** Matches the caption of earlier results or of quality control, but not a remark such as "Previous result: 5.4". */
export function isOtherResultsCaption(text: string): boolean {
  return OTHER_RESULTS_CAPTION.test(text) && !/^\p{Ll}|\.$/u.test(text);
}

/** Matches a column label of a table of earlier results or of quality control. */
export function isOtherResultsLabel(text: string): boolean {
  return /\b(?:date|visit|lot|mean|sd|cv|target|assigned)\b/i.test(text);
}

/** Matches the label of a column that says what a result would mean. */
export function isExplanationLabel(text: string): boolean {
  return /interpret|significan|meaning|indicat(?:es|ion)|inference|suggest|implication|diagnosis|condition|category|classification|action/i.test(
    text,
  );
}

const MAX_CAPTION_WORD_COUNT = 10;

export function isLegendCaption(text: string): boolean {
  return (
    !/^\p{Ll}|\.$/u.test(text) &&
    getWords(text).length <= MAX_CAPTION_WORD_COUNT &&
    /\b(?:as per|according to|goals?|targets?|criteria|guide(?:lines?)?|grading|legend|significant|understanding|classification|cut.?offs?|recommend\w+|(?:critical|panic) (?:value|limit)s?)\b/i.test(
      text,
    )
  );
}
