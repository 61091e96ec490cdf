import {recordFieldsSchema} from '@kushalam/domain/contract/records';
import {toReportRow, type PrintedRow} from '@kushalam/domain/results/row';
import type {PlainDate} from '@kushalam/domain/time';
import {useRef, useState} from 'react';
import {hasErrorCode} from '../../utils/apiError';
import {useRowEditor, type RowEditor} from '../publishing/useRowEditor';
import {useSchemaForm, type SchemaForm} from '../useSchemaForm';
import {useSuggestedDate, type RecordFields} from './useSuggestedDate';

export interface RecordSubmission extends RecordFields {
  rows: PrintedRow[];
  confirmNameMismatch: boolean;
}

export interface RecordForm {
  fields: SchemaForm<RecordFields, RecordFields>;
  editor: RowEditor;
  /** True after the server refused a report that bears another name. */
  needsNameConfirmation: boolean;
  answerNameConfirmation: (isConfirmed: boolean) => void;
  hasUnsavedChanges: boolean;
  /** True while the record is being saved, and afterwards. */
  isSubmitted: boolean;
}

/** The fields and the rows of a record that the family adds or edits. */
export function useRecordForm(
  initialValues: RecordFields & {results: PrintedRow[]},
  saveRecord: (submission: RecordSubmission) => Promise<unknown>,
  printedDate?: PlainDate | null,
): RecordForm {
  const {title, type, date, results} = initialValues;
  const editor = useRowEditor(results);
  const [needsNameConfirmation, setNeedsNameConfirmation] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  // Holds for one submission, so that it never covers another file or member.
  const isNameConfirmed = useRef(false);

  const fields = useSchemaForm(recordFieldsSchema, {
    defaultValues: {title, type, date},
    async onSubmit(values) {
      try {
        await saveRecord({
          ...values,
          rows:
            values.type === 'lab_report' ? editor.rows.map(toReportRow) : [],
          confirmNameMismatch: isNameConfirmed.current,
        });
        setIsSaved(true);
      } catch (error) {
        if (!hasErrorCode(error, 'report_name_mismatch')) {
          throw error;
        }
        setNeedsNameConfirmation(true);
      } finally {
        isNameConfirmed.current = false;
      }
    },
  });
  useSuggestedDate(fields, initialValues, printedDate);

  const isSubmitted = fields.isSubmitting || isSaved;
  return {
    fields,
    editor,
    needsNameConfirmation,
    answerNameConfirmation(isConfirmed) {
      setNeedsNameConfirmation(false);
      isNameConfirmed.current = isConfirmed;
      if (isConfirmed) {
        fields.submit();
      }
    },
    hasUnsavedChanges: fields.formState.isDirty || editor.isEdited,
    isSubmitted,
  };
}
