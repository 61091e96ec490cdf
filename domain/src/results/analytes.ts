import {LANGUAGES} from '../language';
import {normalizeText} from '../text';
import type {Analyte} from './data/analyte';
import {BLOOD_COUNT_ANALYTES} from './data/bloodCount';
import {CHEMISTRY_ANALYTES} from './data/chemistry';
import {IMMUNOASSAY_ANALYTES} from './data/immunoassay';
import {URINE_ANALYTES} from './data/urine';

export type {Analyte};
export type AnalyteCode = Analyte['code'];

export const ANALYTES: readonly Analyte[] = [
  ...BLOOD_COUNT_ANALYTES,
  ...CHEMISTRY_ANALYTES,
  ...IMMUNOASSAY_ANALYTES,
  ...URINE_ANALYTES,
];

const ANALYTES_BY_CODE = new Map(
  ANALYTES.map(analyte => [analyte.code, analyte]),
);

export function getAnalyte(code: AnalyteCode | null): Analyte | undefined {
  return code === null ? undefined : ANALYTES_BY_CODE.get(code);
}

export function splitWords(text: string): string[] {
  return (
    normalizeText(text)
      .toLowerCase()
      .match(/[\p{L}\p{M}\d]+/gu) ?? []
  );
}

/** Returns the analytes with a name or spelling in which every word of `query` starts a word. */
export function searchAnalytes(query: string): Analyte[] {
  const prefixes = splitWords(query);
  if (prefixes.length === 0) {
    return [];
  }
  return ANALYTES.filter(({name, spellings}) =>
    [...LANGUAGES.map(language => name[language]), ...spellings]
      .map(splitWords)
      .some(words =>
        prefixes.every(prefix => words.some(word => word.startsWith(prefix))),
      ),
  );
}
