import {normalizeDigits} from '../../text';
import {findIndexes, type Concept, type Span} from './concept';
import {CONTRAST} from './data/grammar';
import {HARMLESS_PHRASE} from './data/harmlessPhrases';
import {findNegations} from './findNegations';
import {toPhoneticKey} from './toPhoneticKey';

export interface ParsedText {
  findSpans(concept: Concept): Span[];
  /** The clause number of each token. */
  clauseIndexes: number[];
  /** The index of each negated token's negator. */
  negations: Map<number, number>;
}

const TOKEN_PATTERN = /[a-z]+|\d+|[\u0900-\u0963]+|[\u0C00-\u0C63]+|[.,/]/g;
const MASKED_KEY = '-';

function tokenize(text: string): string[] {
  const cleanText = normalizeDigits(text.normalize('NFKC').toLowerCase())
    .replace(/['’`]|\u200B|\u200C|\u200D/g, '')
    .replace(/\.{2,}/g, ' ')
    .replace(/[!?;।॥|\n]/g, '.');
  return cleanText.match(TOKEN_PATTERN) ?? [];
}

export function parseText(text: string): ParsedText {
  const keys = tokenize(text).map(toPhoneticKey);
  const keyText = keys.join(' ');
  const contrasts = findIndexes(CONTRAST, keyText);
  const harmlessIndexes = findIndexes(HARMLESS_PHRASE, keyText);
  const maskedText = keys
    .map((key, index) => (harmlessIndexes.has(index) ? MASKED_KEY : key))
    .join(' ');
  const spanCache = new Map<Concept, Span[]>();
  let clauseIndex = 0;

  return {
    findSpans(concept) {
      const spans = spanCache.get(concept) ?? concept.findSpans(maskedText);
      spanCache.set(concept, spans);
      return spans;
    },
    clauseIndexes: keys.map((key, index) =>
      key === '.' || key === ',' || contrasts.has(index)
        ? ++clauseIndex
        : clauseIndex,
    ),
    negations: findNegations(keys),
  };
}
