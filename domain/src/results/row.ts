import {z} from 'zod';
import {createRequiredTextSchema, createTextSchema} from '../contract/fields';

export const MAX_ROW_COUNT = 500;
export const MAX_VALUE_LENGTH = 200;

/** One line of a lab report, as printed. */
export const printedRowSchema = z.object({
  test: createRequiredTextSchema(200),
  /** Empty while the result is still to follow. */
  value: createTextSchema(MAX_VALUE_LENGTH),
  unit: createTextSchema(60),
  range: createTextSchema(500),
  /** The heading that the row stands under, such as "Urine routine". */
  section: createTextSchema(200).optional(),
});
export type PrintedRow = z.infer<typeof printedRowSchema>;

/** Returns only the printed fields of a row and its critical mark. */
export function toReportRow({
  test,
  value,
  unit,
  range,
  section,
  isCritical = false,
}: PrintedRow & {isCritical?: boolean}): PrintedRow & {isCritical: boolean} {
  return {test, value, unit, range, section, isCritical};
}
