import {memoize} from '../memoize';

/** The standard unit of white cell and platelet counts. */
export const CELL_COUNT_UNIT = 'thousand/µL';

/** Rewrites that bring the spellings of one unit to one key, applied in order. */
const UNIT_REWRITES: [RegExp, string][] = [
  [/[\s.^*_()[\]{}]/g, ''],
  [/^[x×]/, ''],
  [/μ|micro|mc(?=[gl])/g, 'u'],
  [/per(?!cent)/, '/'],
  [/lit(?:re|er)|(?:lit|ltr?)$/, 'l'],
  [/^([mnpu]?)(?:gms?|grams?)(?=[/%])/, '$1g'],
  [/^([mu]?g)(?:%|\/100ml)$/, '$1/dl'],
  [/\/?(?:cumm|cmm|mm3)$/, '/ul'],
  [/cells?\//, '/'],
  [/^(?:thou(?:sands?)?|th|k|10e?3|1000)\/ul$|^10e?9\/l$/, 'thousand/ul'],
  [/^(?:mill?(?:ions?)?|m|10e?6)\/ul$|^10e?12\/l$/, 'million/ul'],
  [/^(?:la(?:kh|c)s?|10e?5)\//, 'lakh/'],
  [/^mm(?:\/|at|in)(?:1(?:st)?)?(?:h|hrs?|hour)$/, 'mm/h'],
  [/^ml\/min\/173(?:m2|sqm)$/, 'ml/min/1.73m2'],
  [/^sec(?:ond)?s?$/, 's'],
  [/^hpf$/, '/hpf'],
  [/^percent$/, '%'],
  [/iu\//, 'u/'],
  [/^(?:ratio|-+)$/, ''],
];

/** Each table lists units of one dimension, as multiples of its first. */
const UNIT_SCALES: ReadonlyMap<string, number>[] = [
  {
    'mg/dl': 1,
    'g/dl': 1e3,
    'g/l': 100,
    'mg/l': 0.1,
    'ug/ml': 0.1,
    'ug/dl': 1e-3,
    'ug/l': 1e-4,
    'ng/ml': 1e-4,
    'ng/dl': 1e-6,
    'ng/l': 1e-7,
    'pg/ml': 1e-7,
  },
  {'mmol/l': 1, 'umol/l': 1e-3, 'nmol/l': 1e-6, 'pmol/l': 1e-9},
  {'/ul': 1, 'thousand/ul': 1e3, 'lakh/ul': 1e5, 'million/ul': 1e6},
  {'u/l': 1, 'u/ml': 1e3, 'mu/ml': 1, 'mu/l': 1e-3, 'uu/ml': 1e-3},
  {'mg/g': 1, 'ug/mg': 1},
].map(scales => new Map<string, number>(Object.entries(scales)));

const UNSCALED_UNITS = new Set([
  '%',
  '/hpf',
  'fl',
  'meq/l',
  'ml/min/1.73m2',
  'mm/h',
  'pg',
  's',
]);

/** Returns the same key for every spelling of a unit: "gm%" and "g/dL" give "g/dl". */
export const normalizeUnit = memoize((unit: string): string =>
  UNIT_REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    unit.normalize('NFKC').toLowerCase(),
  ),
);

export function isKnownUnit(unit: string): boolean {
  const key = normalizeUnit(unit);
  return UNSCALED_UNITS.has(key) || UNIT_SCALES.some(table => table.has(key));
}

/** Removes binary floating-point noise, so that 0.1 × 3 compares equal to 0.3. */
export function roundToPrecision(number: number): number {
  return Number(number.toPrecision(12));
}

/** Returns the multiplier from `fromUnit` to `toUnit`, or null if their dimensions differ. */
export function getScaleFactor(
  fromUnit: string,
  toUnit: string,
): number | null {
  const fromKey = normalizeUnit(fromUnit);
  const toKey = normalizeUnit(toUnit);
  if (fromKey === toKey) {
    return 1;
  }
  for (const table of UNIT_SCALES) {
    const fromScale = table.get(fromKey);
    const toScale = table.get(toKey);
    if (fromScale && toScale) {
      return roundToPrecision(fromScale / toScale);
    }
  }
  return null;
}

/** Formats a measurement that stands beside one in `shownUnit`, naming its unit only if that differs. */
export function formatBesideUnit(
  {value, unit}: {value: string; unit: string},
  shownUnit: string,
): string {
  return getScaleFactor(unit, shownUnit) === 1
    ? value
    : `${value} ${unit}`.trim();
}

export interface StandardUnit {
  unit: string;
  /** Multipliers to `unit` that hold for this analyte only, such as from mmol/L by its molar mass. */
  factors?: Record<string, number>;
}

/** Returns the multiplier from `printedUnit` to the analyte's unit, or null if none is known. */
export function getUnitFactor(
  printedUnit: string,
  analyte: StandardUnit,
): number | null {
  const factors = {[analyte.unit]: 1, ...analyte.factors};
  for (const [unit, factor] of Object.entries(factors)) {
    const scale = getScaleFactor(printedUnit, unit);
    if (scale !== null) {
      return roundToPrecision(scale * factor);
    }
  }
  return null;
}
