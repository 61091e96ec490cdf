import {
  MAX_CURRENT_MEDICATION_COUNT,
  type Course,
  type MedicationFields,
} from '@kushalam/domain/contract/medications';
import {
  hasDuplicateDose,
  hasRemainingDoses,
} from '@kushalam/domain/medications/schedule';
import {createFieldProblem, ProblemError} from '../../platform/problemError';

/** Throws if `fields` would overfill the list, or repeat a dose that `others` already have. */
export function checkMedicationList(
  others: (Course & {active: boolean})[],
  fields: MedicationFields,
  now: Date,
): void {
  const unfinished = others.filter(other => hasRemainingDoses(other, now));
  if (unfinished.length >= MAX_CURRENT_MEDICATION_COUNT) {
    throw new ProblemError('too_many_medications');
  }
  if (unfinished.some(other => hasDuplicateDose(other, fields))) {
    throw createFieldProblem('name', 'duplicate_medication');
  }
}
