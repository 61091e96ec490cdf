import {createAlternation, createMatcher} from './patterns';

/** Western or Indian digit grouping: 150,000 or 1,50,000. */
export const NUMBER = String.raw`[-+−]?(?:\d{1,3}(?:,\d{2,3})*,\d{3}(?:\.\d+)?|\d+(?:\.\d+)?|\.\d+)`;
export const TITRE = String.raw`1\s?:\s?\d+`;
export const COMPARATOR = String.raw`(?:[<>]\s?(?:or\s?|/)?=|=\s?[<>]|[<>≤≥])`;
export const DASH = '[-‐‑‒–—−~]';

const MODIFIER = createAlternation(`
  non not no weakly weak strongly slightly slight mildly pale light dark deep faint semi very a
`);
const FINDING = createAlternation(String.raw`
  negative positive neg pos [-+]ve reactive nonreactive detected equivocal indeterminate
  nil none absent present traces? seen found normal abnormal adequate inadequate reduced
  few occasional rare scanty moderate many plenty numerous sterile growth immune agglutination
  yellow(?:ish)? straw amber red(?:dish)? brown(?:ish)? green(?:ish)? whit(?:e|ish) gr[ae]y(?:ish)? colou?rless colou?red
  clear hazy turbid cloudy acidic alkaline neutral solid formed soft loose watery
  normocytic normochromic microcytic macrocytic hypochromic aromatic viscous opalescent opaque milky
  calcium\soxalates? triple\sphosphates? amorphous(?:\s(?:urate|phosphate)s?)? hyaline granular
`);
const GRADE = String.raw`(?:[1-4]\s?\+|\+{1,4})`;
const FINDING_PHRASE = String.raw`(?:${MODIFIER}\s?[-\s]\s?)?${FINDING}`;
const BLOOD_GROUP = String.raw`["']?(?:AB|[ABO])["']?(?:\s?(?:rh\s?)?(?:positive|negative|[-+](?:ve)?))?`;

/** A result in words or grades: Negative, Pale yellow, Present (++), 2+, G1, B Positive. */
export const QUALITATIVE_VALUE = String.raw`(?:${FINDING_PHRASE}(?:(?:\sto\s|\s?[,/-]\s?|\s)${FINDING_PHRASE}){0,2}(?:\s?\(\s?${GRADE}\s?\)|\s?${GRADE})?|${GRADE}|G[1-5][ab]?|A[1-3]|${BLOOD_GROUP})`;

const FLAG_WORD = createAlternation(String.raw`
  h l hh ll hi lo n c[hl]? (?:very\s|critical(?:ly)?\s|borderline\s)?(?:high|low) borderline critical panic
`);
export const FLAG_SYMBOL = '[*#!↑↓⇑⇓⬆⬇▲▼△▽●•✓✔⚠†¹²³]';
export const FLAG = String.raw`(?:\**(?:${FLAG_WORD}|[(\[]\s?${FLAG_WORD}\s?[)\]])[*!]*|${FLAG_SYMBOL}+)`;

export const isValue = createMatcher(
  String.raw`(?:(?:${COMPARATOR}|(?:less|more|greater) than)\s?)?(?:${TITRE}|${NUMBER})|\d+\s?(?:${DASH}|to)\s?\d+|${QUALITATIVE_VALUE}`,
);
export const isNumber = createMatcher(NUMBER);
export const isTitre = createMatcher(String.raw`(?:${COMPARATOR}\s?)?${TITRE}`);
export const isQualitativeValue = createMatcher(QUALITATIVE_VALUE);

export const isModifier = createMatcher(`(?!a$)${MODIFIER}-?`);
const isBracketedGrade = createMatcher(String.raw`\(${GRADE}\)`);

/** Matches one value on two lines: "Non" above "Reactive", or "Present" above "(++)". */
export function isWrappedValue(upper: string, lower: string): boolean {
  return isModifier(upper) || isBracketedGrade(lower);
}

/** Matches what labs print in a cell that has no content. */
export const isPlaceholder = createMatcher(String.raw`${DASH}*|\.|n\.?/?a\.?`);
export const isPendingNotice = createMatcher(
  String.raw`(?:results? |report )?(?:pending|awaited|to follow|in progress|(?:in|under) process)`,
);
