import {
  createAlternation,
  createMatcher,
  createVocabularyMatcher,
  getWords,
} from './patterns';
import {UNIT} from './units';
import {COMPARATOR, DASH, NUMBER, TITRE} from './values';

const LIMIT = `(?:${TITRE}|${NUMBER})`;
const BOUND_WORD = createAlternation(String.raw`
  up\s?to (?:less|more|greater)\sthan(?:\sor\sequal\sto)? below above under over within max\.? min\.?
`);

/** Two limits or one: 13.0 - 17.0, 0.7 to 1.3, <= 2, Up to 200, 60 and above. */
export const INTERVAL = String.raw`(?:${LIMIT}\s?(?:${DASH}{1,2}|to|±)\s?<?${LIMIT}|(?:${COMPARATOR}|${BOUND_WORD})\s?${LIMIT}|${LIMIT}\s(?:and|or|&)\s(?:above|below|more|less))`;

const INTERVAL_WITH_UNIT = new RegExp(
  String.raw`${INTERVAL}(?:\s?(?<unit>${UNIT})(?![a-z\d/]))?`,
  'gi',
);

/** Precedes a range that has no column of its own: "Ref:", "Normal range :-". */
export const RANGE_CAPTION = String.raw`(?:(?:bio(?:logical|\.)?\s?)?ref(?:erence|\.)?(?:\s?(?:range|interval|value)s?)?|normal\s(?:range|value)s?|range)\.?\s?:-?\s?`;

export const isInterval = createMatcher(
  String.raw`[(\[]?${INTERVAL}(?:\s?${UNIT})?[)\]]?`,
);

/** Matches whom a range applies to, or the name of a tier: "Adult male", "Borderline high". */
export const isRangeLabel = createVocabularyMatcher(String.raw`
  m f males? females? m[ae]n wom[ae]n boys? girls? adults? child(?:ren)? infants? new born newborns? neonates? elderly
  age years? yrs? y months? weeks? days? pregnan(?:t|cy) trimester first second third st nd rd \d+
  cord follicular luteal ovulatory mid cycle phase pre post (?:pre|post)?menopausal smokers?
  normal abnormal desirable undesirable optim(?:al|um) near above below borderline border line high low very moderate(?:ly)?
  mild(?:ly)? severe(?:ly)? average acceptable elevated increased decreased risk major no ideal target goal therapeutic
  (?:de|insuf|suf)ficien(?:t|cy) toxic(?:ity)? intoxication potential non (?:pre|non)?diabet(?:ic|ics|es) impaired
  good fair poor excellent unsatisfactory control negative positive equivocal indeterminate reactive
  range level at to and or of for in
`);

export function containsInterval(text: string): boolean {
  return text.search(INTERVAL_WITH_UNIT) >= 0;
}

/** Matches text that holds only intervals, their units and their labels. */
export function isLabelledRange(text: string): boolean {
  const labels = text.replace(INTERVAL_WITH_UNIT, ' ');
  return (
    labels !== text && (getWords(labels).length === 0 || isRangeLabel(labels))
  );
}

/** Matches several intervals that nothing labels, which are the cells of a row of tiers. */
export function isIntervalSequence(text: string): boolean {
  return (
    (text.match(INTERVAL_WITH_UNIT)?.length ?? 0) > 1 &&
    text.replace(INTERVAL_WITH_UNIT, '').trim() === ''
  );
}

/** Separates the unit from a range that includes it. A range in several units stays as printed. */
export function extractUnit(range: string): {unit: string; range: string} {
  const [unit, ...otherUnits] = new Set(
    [...range.matchAll(INTERVAL_WITH_UNIT)].flatMap(
      match => match.groups?.unit ?? [],
    ),
  );
  if (!unit || otherUnits.length > 0) {
    return {unit: '', range};
  }
  return {
    unit,
    range: range.replace(INTERVAL_WITH_UNIT, match =>
      match.endsWith(unit) ? match.slice(0, -unit.length).trim() : match,
    ),
  };
}
