import {memoize} from '../memoize';
import {ANALYTES, type Analyte} from './analytes';
import {isPresenceWord} from './judge';
import {parseRange} from './range';
import type {PrintedRow} from './row';
import {BLOOD_WORD, hasUnlistedSpecimen, isUrineRow} from './specimen';
import {getUnitFactor, isKnownUnit, normalizeUnit} from './units';
import {parseValue} from './value';

/** Words that name the specimen or the method, and so do not tell analytes apart. */
const IGNORED_WORDS = new Set(
  `serum plasma blood whole edta urine urinary spot level levels test of
   calculated calc measured quantitative automated westergren hplc clia eclia cmia ise
   ifcc enzymatic hexokinase jaffe photometry`.split(/\s+/),
);

/** A level that no blood range reaches. Above it, the specimen is urine or the unit is wrong. */
const BLOOD_RANGE_CEILINGS = new Map([
  ['2160-0', 5], // Creatinine
  ['3091-6', 100], // Urea
  ['3094-0', 50], // Urea nitrogen
  ['3084-1', 12], // Uric acid
  ['2951-2', 160], // Sodium
  ['2823-3', 8], // Potassium
  ['2075-0', 125], // Chloride
  ['17861-6', 13], // Calcium
  ['2777-1', 12], // Phosphorus
  ['19123-9', 4], // Magnesium
  ['26464-8', 100], // White cells
  ['26499-4', 100], // Neutrophils
  ['26449-9', 10], // Eosinophils
  ['26515-7', 1000], // Platelets
]);

/** A level that every range of the analyte reaches. */
const BLOOD_RANGE_FLOORS = new Map([
  ['17861-6', 7], // "Calcium" with a lower range is ionised calcium.
]);

/** Units that convert arithmetically but show that the name stands for another test. */
const EXCLUDED_UNITS = new Map([
  ['2885-2', /^[mu]g\//], // Total protein in milligrams is of urine or spinal fluid.
  ['1751-7', /^[mu]g\//], // So is albumin.
  ['718-7', /^[mu]g\//], // Haemoglobin in milligrams is free haemoglobin.
  ['2571-8', /^[nu]g\//], // "TG" in nanograms is thyroglobulin.
  ['3026-2', /^(?:ng\/dl|p)/], // "T4" in ng/dL or pmol/L is free T4.
  ['3053-6', /^p/], // "T3" in pg/mL or pmol/L is free T3.
]);

/** Returns a key that ignores case, punctuation, word order, plurals and British spelling. */
function createNameKey(name: string): string {
  const text = name.normalize('NFKC').toLowerCase();
  const words = (text.match(/[\p{L}\p{M}\d]+/gu) ?? [])
    .join(' ')
    // Joins the letters of a dotted abbreviation: "S.G.P.T" becomes "sgpt".
    .replace(/\b[a-z](?: [a-z]\b){2,}/g, letters => letters.replace(/ /g, ''))
    // A leading "S." or "Sr." stands for serum; elsewhere, as in "Protein S", it does not.
    .replace(/^sr? /, '')
    .split(' ')
    .filter(word => !IGNORED_WORDS.has(word))
    .map(word =>
      word
        .replace('haem', 'hem')
        .replace('leuco', 'leuko')
        .replace(/^(.{4,})s$/, '$1'),
    );
  // Word order distinguishes a ratio from its inverse.
  return (words.includes('ratio') ? words : words.sort()).join(' ');
}

const ANALYTES_BY_NAME_KEY = new Map<string, Analyte[]>();
for (const analyte of ANALYTES) {
  const names = [...Object.values(analyte.name), ...analyte.spellings];
  for (const key of new Set(names.map(createNameKey))) {
    ANALYTES_BY_NAME_KEY.set(key, [
      ...(ANALYTES_BY_NAME_KEY.get(key) ?? []),
      analyte,
    ]);
  }
}

/** A name in parts, such as "Packed Cell Volume (PCV)", fits only the analytes that every part names. */
const findCandidates = memoize((name: string): Analyte[] => {
  const wholeNameMatches = ANALYTES_BY_NAME_KEY.get(createNameKey(name));
  if (wholeNameMatches) {
    return wholeNameMatches;
  }
  const [first = [], ...rest] = name
    .split(/[()[\];/]| - /)
    .map(createNameKey)
    .filter(key => key !== '')
    .map(key => ANALYTES_BY_NAME_KEY.get(key) ?? []);
  return first.filter(analyte => rest.every(part => part.includes(analyte)));
});

function canBeUrineResult(row: PrintedRow, analyte: Analyte): boolean {
  if (isUrineRow(row)) {
    // The worded analytes are dipstick results, not concentrations.
    return analyte.ucum !== '' || parseValue(row.value).kind !== 'number';
  }
  if (BLOOD_WORD.test(row.test) || /^blood\b|\bblood\)?$/i.test(row.test)) {
    return false;
  }
  if (analyte.ucum === '[pH]') {
    const range = parseRange(row.range, row.unit, null);
    return range.kind === 'number' && range.interval.low <= 5;
  }
  return analyte.ucum === ''
    ? isPresenceWord(row.value)
    : getUnitFactor(row.unit, analyte) !== null;
}

function canBeBloodResult(row: PrintedRow, analyte: Analyte): boolean {
  if (isUrineRow(row) || (analyte.ucum !== '' && isPresenceWord(row.value))) {
    return false;
  }
  if (EXCLUDED_UNITS.get(analyte.code)?.test(normalizeUnit(row.unit))) {
    return false;
  }
  const ceiling = BLOOD_RANGE_CEILINGS.get(analyte.code);
  const factor = getUnitFactor(row.unit, analyte);
  if (ceiling === undefined || factor === null) {
    return !/24|day/i.test(row.unit);
  }
  const range = parseRange(row.range, row.unit, null);
  if (range.kind === 'number') {
    const upperBound = range.interval.high * factor;
    const floor = BLOOD_RANGE_FLOORS.get(analyte.code) ?? 0;
    return upperBound >= floor && upperBound <= ceiling;
  }
  // Without a range, only a value that blood cannot reach shows another specimen.
  const value = parseValue(row.value);
  return value.kind !== 'number' || value.number * factor <= ceiling * 5;
}

/** Returns the analyte that a printed row reports, or null if it is unknown or in doubt. */
export function matchAnalyte(row: PrintedRow): Analyte | null {
  if (hasUnlistedSpecimen(row)) {
    return null;
  }
  const candidates = findCandidates(row.test).filter(analyte =>
    analyte.specimen === 'urine'
      ? canBeUrineResult(row, analyte)
      : canBeBloodResult(row, analyte),
  );
  const convertible = candidates.filter(
    analyte => getUnitFactor(row.unit, analyte) !== null,
  );
  // A known unit that does not convert measures something else. An unknown or missing one
  // leaves the name to decide, unless the name may stand for either a percentage or a count.
  const needsConvertibleUnit =
    convertible.length > 0 ||
    isKnownUnit(row.unit) ||
    candidates.some(({panel, unit}) => panel === 'blood_count' && unit === '%');
  const matches = needsConvertibleUnit ? convertible : candidates;
  return matches.length === 1 ? (matches[0] ?? null) : null;
}
