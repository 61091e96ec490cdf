import type {Gender} from '../contract/fields';
import {memoize} from '../memoize';
import {
  createClosedInterval,
  createComparatorInterval,
  type Interval,
} from './interval';
import {getScaleFactor, isKnownUnit} from './units';
import {
  normalizeNotation,
  NUMBER_PATTERN,
  parseComparator,
  parseNumber,
  parseValue,
} from './value';

export type ParsedRange =
  | {kind: 'number' | 'titre'; interval: Interval}
  | {kind: 'text'; text: string}
  | {kind: 'unknown'};

interface LabelledInterval {
  label: string;
  interval: Interval;
}

const UNKNOWN_RANGE: ParsedRange = {kind: 'unknown'};

const BOUNDS_PATTERN = `${NUMBER_PATTERN} ?(?:-|to) ?${NUMBER_PATTERN}|[<>]=? ?${NUMBER_PATTERN}`;
const BOUNDS_SEPARATOR = new RegExp(`(${BOUNDS_PATTERN})`);
const TWO_SIDED = new RegExp(
  `^(${NUMBER_PATTERN}) ?(?:-|to) ?(${NUMBER_PATTERN})$`,
);
const ONE_SIDED = new RegExp(`^([<>]=?) ?(${NUMBER_PATTERN})$`);

/** In "Normal: -2 to 3" and "Male -13-17", the hyphen may be a minus sign or punctuation. */
const AMBIGUOUS_HYPHEN = /\b(?!to\b)[a-z]+[ :).=]+-\d/;

const GENDER_LABELS = {
  female: /^(?:f|females?|wom[ae]n)$/,
  male: /^(?:m|males?|m[ae]n)$/,
};
const REFERENCE_TIER =
  /^(?:|desirable|optim(?:al|um)|sufficien(?:t|cy)|non ?diabetic|negative|non ?reactive)$/;
const OTHER_TIER =
  /high|low|borderline|(?:near|>) optimal|deficien|insufficien|toxic|diabet|impaired|risk|positive|reactive|equivocal|elevated|undesirable/;

/** Returns `text` without its units, or null if one of them is not the row's `unit`. */
function removeUnits(text: string, unit: string): string | null {
  const unitPattern = /[a-zμ%/][^\s,;|()]*/g;
  const isRowUnit = (word: string): boolean =>
    unit === '' ? isKnownUnit(word) : getScaleFactor(word, unit) === 1;
  const words = text.match(unitPattern) ?? [];
  return words.some(word => isKnownUnit(word) && !isRowUnit(word))
    ? null
    : text.replace(unitPattern, word => (isRowUnit(word) ? '' : word));
}

function parseBounds(text: string): Interval | null {
  const [, comparator, limit] = ONE_SIDED.exec(text) ?? [];
  if (limit) {
    return createComparatorInterval(
      parseComparator(comparator),
      parseNumber(limit),
    );
  }
  const [, low, high] = TWO_SIDED.exec(text) ?? [];
  return low && high && parseNumber(low) < parseNumber(high)
    ? createClosedInterval(parseNumber(low), parseNumber(high))
    : null;
}

/** Splits "Male: 13-17 Female: 12-15" or "13-17 (M), 12-15 (F)". Returns none if any text is left unexplained. */
function parseLabelledIntervals(text: string): LabelledInterval[] {
  if (AMBIGUOUS_HYPHEN.test(text)) {
    return [];
  }
  // Any other hyphen after a label, or a doubled one between numbers, is not a minus sign.
  const parts = text
    .replace(/\b(?!to\b)([a-z]+ ?:? ?)-/g, '$1 ')
    .replace(/(\d ?)--/g, '$1-')
    .split(BOUNDS_SEPARATOR);
  const gaps = parts
    .filter((_, index) => index % 2 === 0)
    .map(gap => gap.replace(/[^\p{L}\d<>]+/gu, ' ').trim());
  const hasTrailingLabels = gaps.at(-1) !== '';
  if (gaps.some(gap => /\d/.test(gap)) || (hasTrailingLabels && gaps[0])) {
    return [];
  }
  const labels = hasTrailingLabels ? gaps.slice(1) : gaps.slice(0, -1);
  const intervals = labels.flatMap((label, index) => {
    const interval = parseBounds(parts[index * 2 + 1] ?? '');
    return interval ? [{label: removeFillerWords(label), interval}] : [];
  });
  return intervals.length === labels.length ? intervals : [];
}

function removeFillerWords(label: string): string {
  return label.replace(/\b(?:normal|reference|range|level)\b/g, '').trim();
}

/** Ends "Sufficiency >30" where "Toxicity >100" starts. Returns null if another tier starts or ends inside `reference`. */
function excludeOtherTiers(
  reference: LabelledInterval,
  tiers: LabelledInterval[],
): Interval | null {
  const toxic = tiers.find(({label}) => /toxic/.test(label))?.interval;
  const interval =
    toxic &&
    reference.interval.high === Infinity &&
    toxic.low > reference.interval.low
      ? {
          ...reference.interval,
          high: toxic.low,
          includesHigh: !toxic.includesLow,
        }
      : reference.interval;
  const hasOverlap = tiers
    .flatMap(tier => [tier.interval.low, tier.interval.high])
    .some(bound => bound > interval.low && bound < interval.high);
  return hasOverlap ? null : interval;
}

/** Returns the one interval that applies to `gender`, or null if the labels leave any doubt. */
function selectInterval(
  candidates: LabelledInterval[],
  gender: Gender | null,
): Interval | null {
  const isByGender = candidates.every(({label}) =>
    Object.values(GENDER_LABELS).some(pattern => pattern.test(label)),
  );
  const isByTier = candidates.every(
    ({label}) => REFERENCE_TIER.test(label) || OTHER_TIER.test(label),
  );
  const matches = candidates.filter(({label}) =>
    isByGender
      ? gender !== null &&
        gender !== 'other' &&
        GENDER_LABELS[gender].test(label)
      : isByTier && REFERENCE_TIER.test(label),
  );
  const [match] = matches;
  if (!match || matches.length > 1) {
    return null;
  }
  return isByGender ? match.interval : excludeOtherTiers(match, candidates);
}

function parsePrintedRange(
  printedRange: string,
  unit: string,
  gender: Gender | null,
): ParsedRange {
  const text = normalizeNotation(printedRange);
  if (!/\d/.test(text)) {
    return /\p{L}/u.test(text) ? {kind: 'text', text} : UNKNOWN_RANGE;
  }
  const titre = parseValue(text);
  if (titre.kind === 'titre' && titre.comparator) {
    return {
      kind: 'titre',
      interval: createComparatorInterval(titre.comparator, titre.dilution),
    };
  }
  const bounds = removeUnits(text, unit);
  const interval =
    bounds && selectInterval(parseLabelledIntervals(bounds), gender);
  return interval ? {kind: 'number', interval} : UNKNOWN_RANGE;
}

/** Returns the part of a printed range that applies to a patient of `gender`, for a value in `unit`. */
export const parseRange = memoize(parsePrintedRange);
