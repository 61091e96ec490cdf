import {DANGER_SIGNS, type DangerSign} from './dangerSigns';
import {DANGER_RULES} from './matcher/dangerRules';
import {LONG_AGO, ONGOING, PAST_EVENT} from './matcher/data/qualifiers';
import {parseText} from './matcher/parseText';
import {
  matchAny,
  findMatches,
  matchNear,
  excludeNear,
  type Pattern,
} from './matcher/patterns';

function excludePastSymptoms(rule: Pattern): Pattern {
  const unclaimedDate = excludeNear(PAST_EVENT, LONG_AGO, 2);
  return matchAny(
    excludeNear(unclaimedDate, rule, 4),
    matchNear(rule, ONGOING, 1),
  );
}

/**
 * Lists the danger signs that `text` describes, in English, Hindi or Telugu, in their own scripts
 * or romanised. An empty list is not evidence that the person is safe.
 */
export function findDangerSigns(text: string): DangerSign[] {
  // The first parse compiles the vocabulary, which must not delay a screen whose field is empty.
  if (text === '') {
    return [];
  }
  const parsedText = parseText(text);
  return DANGER_SIGNS.filter(
    sign =>
      findMatches(excludePastSymptoms(DANGER_RULES[sign]), parsedText).length >
      0,
  );
}
