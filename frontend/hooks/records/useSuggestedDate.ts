import type {recordFieldsSchema} from '@kushalam/domain/contract/records';
import type {PlainDate} from '@kushalam/domain/time';
import {useEffect, useRef} from 'react';
import {useWatch} from 'react-hook-form';
import type {z} from 'zod';
import type {SchemaForm} from '../useSchemaForm';

export type RecordFields = z.infer<typeof recordFieldsSchema>;

/**
 * Fills a record's date from its file, and clears an unedited one when the record becomes a lab
 * report: the day of the upload would put an old report at the wrong end of its trends.
 */
export function useSuggestedDate(
  {control, getValues, setValue}: SchemaForm<RecordFields, RecordFields>,
  initialFields: RecordFields,
  printedDate?: PlainDate | null,
): void {
  const type = useWatch({control, name: 'type'});
  const isNewLabReport = type === 'lab_report' && type !== initialFields.type;
  const suggestedDate =
    printedDate ?? (isNewLabReport ? '' : initialFields.date);
  const previousSuggestion = useRef(initialFields.date);

  useEffect(() => {
    if (printedDate || getValues('date') === previousSuggestion.current) {
      setValue('date', suggestedDate);
    }
    previousSuggestion.current = suggestedDate;
  }, [printedDate, suggestedDate, getValues, setValue]);
}
