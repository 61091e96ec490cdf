import {findIndexes, listIndexes, type Concept, type Span} from './concept';
import * as grammar from './data/grammar';

const MAX_LIST_TOKEN_COUNT = 14;

type Direction = 1 | -1;

interface TokenClasses {
  keys: string[];
  fillers: Set<number>;
  listConnectors: Set<number>;
  listSummaries: Set<number>;
  listBoundaries: Set<number>;
}

function skipFillers(
  {fillers}: TokenClasses,
  origin: number,
  direction: Direction,
): number {
  let index = origin + direction;
  while (fillers.has(index)) {
    index += direction;
  }
  return index;
}

/** Lists the tokens from `first` on that could belong to one list of complaints. */
function listCandidates(
  classes: TokenClasses,
  first: number,
  direction: Direction,
): number[] {
  const indexes = Array.from(
    {length: MAX_LIST_TOKEN_COUNT},
    (_, offset) => first + offset * direction,
  );
  const boundary = indexes.findIndex(
    index =>
      classes.listBoundaries.has(index) || (classes.keys[index] ?? '.') === '.',
  );
  return boundary === -1 ? indexes : indexes.slice(0, boundary);
}

// A negator reaches the nearest content word, so "not well chest pain" denies nothing that matters.
// Only an explicit list takes it further.

/** "No fever, cough or chest pain". */
function findScopeAfter(classes: TokenClasses, negator: number): Span {
  const nearest = skipFillers(classes, negator, 1);
  const lastConnector = listCandidates(classes, nearest, 1)
    .filter(index => classes.listConnectors.has(index))
    .pop();
  return {
    start: negator + 1,
    end: skipFillers(classes, lastConnector ?? negator, 1),
  };
}

/** "Na bukhar hai na saans ki takleef": each "na" covers a noun, or two joined by a postposition. */
function findPairedScope(classes: TokenClasses, negator: number): Span {
  const nearest = skipFillers(classes, negator, 1);
  const phrase = listCandidates(classes, nearest, 1);
  const hasPostposition = phrase.length > 2 && classes.fillers.has(nearest + 1);
  return {
    start: negator + 1,
    end: hasPostposition ? skipFillers(classes, nearest, 1) : nearest,
  };
}

/** "Dard ya bukhar nahi", "noppi, jwaram levu". */
function findScopeBefore(classes: TokenClasses, negator: number): Span {
  const nearest = skipFillers(classes, negator, -1);
  const candidates = listCandidates(classes, nearest, -1);
  const hasSummary = listIndexes({start: nearest, end: negator}).some(index =>
    classes.listSummaries.has(index),
  );
  const isList = candidates.some(
    index =>
      classes.listConnectors.has(index) ||
      (hasSummary && classes.keys[index] === ','),
  );
  return {start: isList ? Math.min(...candidates) : nearest, end: negator - 1};
}

/** Maps the index of each negated token to the index of its negator. */
export function findNegations(keys: string[]): Map<number, number> {
  const keyText = keys.join(' ');
  const findStarts = (concept: Concept): number[] =>
    concept.findSpans(keyText).map(span => span.start);
  const candidates = findStarts(grammar.PAIRED_NEGATOR);
  const isPaired =
    candidates.length > 1 && findStarts(grammar.HINDI_MARKER).length > 0;
  const pairedNegators = isPaired ? candidates : [];
  const leadingNegators = findStarts(grammar.LEADING_NEGATOR);
  const trailingNegators = new Set(findStarts(grammar.TRAILING_NEGATOR));
  const falseNegators = findIndexes(grammar.FALSE_NEGATOR, keyText);
  const hindiVerbs = findIndexes(grammar.HINDI_VERB_AFTER_NEGATOR, keyText);
  const classes: TokenClasses = {
    keys,
    fillers: findIndexes(grammar.FILLER, keyText),
    listConnectors: findIndexes(grammar.LIST_CONNECTOR, keyText),
    listSummaries: findIndexes(grammar.LIST_SUMMARY, keyText),
    listBoundaries: new Set([
      ...findIndexes(grammar.FINITE_VERB, keyText),
      ...findIndexes(grammar.CONTRAST, keyText),
      ...leadingNegators,
      ...pairedNegators,
      ...trailingNegators,
    ]),
  };
  const negations = new Map<number, number>();

  function negateScope(
    negator: number,
    findScope: typeof findScopeAfter,
  ): void {
    if (!falseNegators.has(negator)) {
      listIndexes(findScope(classes, negator)).forEach(index =>
        negations.set(index, negator),
      );
    }
  }

  pairedNegators.forEach(index => negateScope(index, findPairedScope));
  leadingNegators.forEach(index => negateScope(index, findScopeAfter));
  trailingNegators.forEach(index =>
    negateScope(
      index,
      hindiVerbs.has(index + 1) ? findScopeAfter : findScopeBefore,
    ),
  );
  findIndexes(grammar.TELUGU_NEGATIVE_VERB, keyText).forEach(index => {
    if (!trailingNegators.has(index)) {
      negations.set(index, index);
    }
  });
  return negations;
}
