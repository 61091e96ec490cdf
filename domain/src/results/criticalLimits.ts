import {
  createClosedInterval,
  createComparatorInterval,
  isEntirelyBelow,
} from './interval';
import {matchAnalyte} from './matchAnalyte';
import type {PrintedRow} from './row';
import {getUnitFactor, roundToPrecision} from './units';
import {parseValue} from './value';

const GLUCOSE_LIMITS = createClosedInterval(46, 450);

/** Adult limits in each analyte's unit. They only prompt the lab, whose own limits decide. */
const NON_CRITICAL_INTERVALS = new Map([
  ['2823-3', createClosedInterval(2.8, 6.2)], // Potassium
  ['2951-2', createClosedInterval(120, 158)], // Sodium
  ['1558-6', GLUCOSE_LIMITS],
  ['1521-4', GLUCOSE_LIMITS],
  ['2345-7', GLUCOSE_LIMITS],
  ['17861-6', createClosedInterval(6.6, 12.9)], // Calcium
  ['718-7', createClosedInterval(7, 20)], // Haemoglobin
  ['26515-7', createClosedInterval(37, Infinity)], // Platelets
  ['26464-8', createClosedInterval(2, 30)], // White cells
  ['6301-6', createClosedInterval(-Infinity, 5)], // INR
]);

export function isBeyondCriticalLimit(row: PrintedRow): boolean {
  const analyte = matchAnalyte(row);
  const limits = analyte && NON_CRITICAL_INTERVALS.get(analyte.code);
  const factor = analyte && getUnitFactor(row.unit, analyte);
  const value = parseValue(row.value);
  if (!limits || factor === null || value.kind !== 'number') {
    return false;
  }
  const interval = createComparatorInterval(
    value.comparator,
    roundToPrecision(value.number * factor),
  );
  return isEntirelyBelow(interval, limits) || isEntirelyBelow(limits, interval);
}
