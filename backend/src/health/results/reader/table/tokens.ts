import {
  mergeBoxes,
  sliceBox,
  type Span,
  type TextBox,
} from '../layout/geometry';
import type {Line} from '../layout/lines';
import {createMatcher} from '../syntax/patterns';
import {
  INTERVAL,
  isInterval,
  isLabelledRange,
  isRangeLabel,
  RANGE_CAPTION,
} from '../syntax/ranges';
import {isKnownUnit, UNIT} from '../syntax/units';
import {
  DASH,
  FLAG,
  FLAG_SYMBOL,
  NUMBER,
  QUALITATIVE_VALUE,
  TITRE,
} from '../syntax/values';

/** An `interval` or a `qualitative` token can be a value or a range: only its column tells. */
export type TokenKind =
  | 'number'
  | 'interval'
  | 'labelledRange'
  | 'qualitative'
  | 'unit'
  | 'flag'
  | 'punctuation'
  | 'text';

export interface Token extends TextBox {
  kind: TokenKind;
  /** The extent of the cell that the token was split from. */
  cell: Span;
}

const WORD_END = String.raw`(?=$|\s|${FLAG_SYMBOL})`;
// A unit or a flag may touch its number: 5.4%, 12.5H.
const NUMBER_END = String.raw`(?![\d.,:+]|${DASH})`;

const NAME_END = new RegExp(
  String.raw`(?<=\D:(?!- |-$)|:- |\d: | = )(?=(?:(?!\D:).)*(?:$|${RANGE_CAPTION}))`,
  'i',
);

// The first match decides.
const TOKEN_SOURCES: [TokenKind, string][] = [
  [
    'interval',
    String.raw`[(\[]\s?${INTERVAL}(?:\s?${UNIT})?\s?[)\]]|${INTERVAL}${NUMBER_END}`,
  ],
  ['labelledRange', String.raw`\(?${RANGE_CAPTION}.*\d.*`],
  ['unit', String.raw`(?:${UNIT}|[(\[]${UNIT}[)\]])${WORD_END}`],
  ['qualitative', `${QUALITATIVE_VALUE}${WORD_END}`],
  ['number', `(?:${TITRE}|${NUMBER})${NUMBER_END}`],
  ['flag', `${FLAG}${WORD_END}|${FLAG_SYMBOL}+`],
  ['punctuation', `(?::-|=|${DASH}+)${WORD_END}|:`],
];
const TOKEN_PATTERNS = TOKEN_SOURCES.map(([kind, source]) => ({
  kind,
  pattern: new RegExp(`^(?:${source})`, 'i'),
}));

const isSignedNumber = createMatcher(String.raw`[-−]\d.*`);

/** Splits `cell` from `start` into tokens, or returns undefined if any part of it is free text. */
function scanTokens(cell: TextBox, start: number): Token[] | undefined {
  const remainder = cell.text.slice(start).trimStart();
  if (remainder === '') {
    return [];
  }
  const tokenStart = cell.text.length - remainder.length;
  for (const {kind, pattern} of TOKEN_PATTERNS) {
    const match = pattern.exec(remainder);
    if (match) {
      const tokenEnd = tokenStart + match[0].length;
      const following = scanTokens(cell, tokenEnd);
      return (
        following && [
          {...sliceBox(cell, tokenStart, tokenEnd), kind, cell},
          ...following,
        ]
      );
    }
  }
  return undefined;
}

function tokenizeCell(cell: TextBox, cellIndex: number): Token[] {
  const tokens = scanTokens(cell, 0);
  const startsWithLabel = !tokens || /^[a-z]{3}/i.test(cell.text);
  if (
    startsWithLabel &&
    tokens?.[0]?.kind !== 'interval' &&
    isLabelledRange(cell.text)
  ) {
    return [{...cell, kind: 'labelledRange', cell}];
  }
  if (tokens) {
    return tokens;
  }
  // "Haemoglobin : 12.5 g/dL" is one cell when only spaces separate its parts.
  const nameEnd = cell.text.search(NAME_END);
  const result =
    nameEnd > 0 && !isRangeLabel(cell.text.slice(0, nameEnd))
      ? scanTokens(cell, nameEnd)
      : undefined;
  // Beyond the first cell, a label and an interval are a tier of a range.
  return result && (cellIndex === 0 || !result.some(isRangeToken))
    ? [
        {
          ...sliceBox(cell, 0, cell.text.slice(0, nameEnd).trimEnd().length),
          kind: 'text',
          cell,
        },
        ...result,
      ]
    : [{...cell, kind: 'text', cell}];
}

/** Joins an interval whose limits are aligned in cells of their own: "13.0", "-", "17.0". */
function joinIntervalCells(line: Line): Line {
  const cells = [...line];
  for (let end = cells.length; end >= 2; end--) {
    for (const cellCount of [3, 2]) {
      const parts = cells.slice(Math.max(end - cellCount, 0), end);
      const isSplitInterval =
        parts.length === cellCount &&
        isInterval(parts.map(part => part.text).join(' ')) &&
        !parts.some(
          ({text}) =>
            isInterval(text) || isSignedNumber(text) || isKnownUnit(text),
        );
      if (isSplitInterval) {
        cells.splice(end - cellCount, cellCount, parts.reduce(mergeBoxes));
      }
    }
  }
  return cells;
}

// Tables and forms are read from the same lines.
const tokensByLine = new WeakMap<Line, Token[]>();

/** Classifies the text of a line by its form alone. */
export function tokenizeLine(line: Line): Token[] {
  const tokens =
    tokensByLine.get(line) ?? joinIntervalCells(line).flatMap(tokenizeCell);
  tokensByLine.set(line, tokens);
  return tokens;
}

export function isContent(token: Token): boolean {
  return token.kind !== 'flag' && token.kind !== 'punctuation';
}

export function isValueToken({kind}: Token): boolean {
  return kind === 'number' || kind === 'qualitative' || kind === 'interval';
}

export function isRangeToken({kind}: Token): boolean {
  return kind === 'interval' || kind === 'labelledRange';
}
