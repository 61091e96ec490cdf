import {z} from 'zod';
import type {Gender} from '../contract/fields';
import {judgeRow, resultFlagSchema} from './judge';
import {matchAnalyte} from './matchAnalyte';
import {parseRange} from './range';
import type {PrintedRow} from './row';
import {getUnitFactor} from './units';
import {parseValue} from './value';

/** What can be computed from a printed row. Numbers are in the printed unit. */
export const rowInterpretationSchema = z.object({
  analyteCode: z.string().nullable(),
  flag: resultFlagSchema,
  /** Null unless the value is one exact number. */
  number: z.number().nullable(),
  rangeLow: z.number().nullable(),
  rangeHigh: z.number().nullable(),
  /** The multiplier from the printed unit to the analyte's unit, if one is known. */
  factor: z.number().nullable(),
});
export type RowInterpretation = z.infer<typeof rowInterpretationSchema>;

function toFiniteOrNull(number: number | undefined): number | null {
  return number !== undefined && Number.isFinite(number) ? number : null;
}

export function interpretRow(
  row: PrintedRow,
  gender: Gender | null,
): RowInterpretation {
  const analyte = matchAnalyte(row);
  const value = parseValue(row.value);
  const range = parseRange(row.range, row.unit, gender);
  const interval = range.kind === 'number' ? range.interval : undefined;
  const isExact = value.kind === 'number' && value.comparator === null;
  return {
    analyteCode: analyte?.code ?? null,
    flag: judgeRow(row, gender),
    number: isExact ? value.number : null,
    rangeLow: toFiniteOrNull(interval?.low),
    rangeHigh: toFiniteOrNull(interval?.high),
    factor: analyte && getUnitFactor(row.unit, analyte),
  };
}
