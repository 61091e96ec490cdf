import {findIndexes, listIndexes} from './concept';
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

/**
 * Returns the last token that the negator at `origin` reaches. That is the nearest content word,
 * so an unknown word ends the scope and "not well chest pain" denies nothing that matters.
 * Only an explicit list extends it: "no fever, cough or chest pain".
 */
function findScopeEnd(
  classes: TokenClasses,
  origin: number,
  direction: Direction,
): number {
  let scopeEnd = skipFillers(classes, origin, direction);
  let coversWholeList = classes.listSummaries.has(origin);
  const nearestDistance = Math.abs(scopeEnd - origin);

  for (let distance = 1; distance <= MAX_LIST_TOKEN_COUNT; distance++) {
    const index = origin + distance * direction;
    const isBoundary =
      distance >= nearestDistance && classes.listBoundaries.has(index);
    if (isBoundary || (classes.keys[index] ?? '.') === '.') {
      break;
    }
    const isConnector = classes.listConnectors.has(index);
    if (direction === 1 && isConnector) {
      scopeEnd = skipFillers(classes, index, direction);
    } else if (direction === -1) {
      coversWholeList ||= isConnector || classes.listSummaries.has(index);
      scopeEnd = coversWholeList ? Math.min(index, scopeEnd) : scopeEnd;
    }
  }
  return scopeEnd;
}

/** Maps the index of each negated token to the index of its negator. */
export function findNegations(keys: string[]): Map<number, number> {
  const keyText = keys.join(' ');
  const leadingNegators = findIndexes(grammar.LEADING_NEGATOR, keyText);
  const trailingNegators = findIndexes(grammar.TRAILING_NEGATOR, keyText);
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
      ...trailingNegators,
    ]),
  };
  const negations = new Map<number, number>();

  function negateScope(origin: number, direction: Direction): void {
    if (falseNegators.has(origin)) {
      return;
    }
    const bounds = [
      origin + direction,
      findScopeEnd(classes, origin, direction),
    ];
    listIndexes({start: Math.min(...bounds), end: Math.max(...bounds)}).forEach(
      index => negations.set(index, origin),
    );
  }

  leadingNegators.forEach(index => negateScope(index, 1));
  trailingNegators.forEach(index =>
    negateScope(index, hindiVerbs.has(index + 1) ? 1 : -1),
  );
  findIndexes(grammar.TELUGU_NEGATIVE_VERB, keyText).forEach(index => {
    if (!trailingNegators.has(index)) {
      negations.set(index, index);
    }
  });
  return negations;
}
