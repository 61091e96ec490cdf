import {
  recordRoutes,
  type HealthRecord,
  type RecordDraft,
  type RecordType,
} from '@kushalam/domain/contract/records';
import {matchAnalyte} from '@kushalam/domain/results/matchAnalyte';
import type {Reading} from '@kushalam/domain/results/reading';
import type {PrintedRow} from '@kushalam/domain/results/row';
import {toIndiaDate} from '@kushalam/domain/time';
import {useEffect, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../useApiMutation';
import {useLanguage} from '../useLanguage';
import {useNow} from '../useNow';
import {useServices} from '../useServices';
import {useFileUpload, type FileUpload} from './useFileUpload';
import {useRecordForm, type RecordForm} from './useRecordForm';

interface NewRecord {
  /** The uploaded file and what was read from it. */
  draft: RecordDraft | null;
  fileUpload: FileUpload;
  form: RecordForm;
}

/** Uploads a file for `memberId`, fills the form from its reading, and creates the record. */
export function useNewRecord(
  memberId: string,
  presetType: RecordType | undefined,
  onCreated: (record: HealthRecord) => void,
): NewRecord {
  const {t} = useTranslation();
  const language = useLanguage();
  const {client} = useServices();
  const today = toIndiaDate(useNow());
  const [draft, setDraft] = useState<RecordDraft | null>(null);
  const creation = useApiMutation(recordRoutes.createRecord, {
    onSuccess: onCreated,
  });

  const form = useRecordForm(
    {title: '', type: presetType ?? 'document', date: today, results: []},
    submission =>
      creation.mutateAsync({
        body: {...submission, memberId, fileUrl: draft?.file.fileUrl ?? ''},
      }),
  );
  const {control, formState, getValues, setValue} = form.fields;
  const {dirtyFields} = formState;

  // Today's date would put an old report at the wrong end of its trends, so it is never assumed.
  const defaultDate =
    useWatch({control, name: 'type'}) === 'lab_report' ? '' : today;
  const printedDate = draft?.reading.collectedOn;
  const suggestedDate = useRef(today);
  useEffect(() => {
    const isDateEdited = getValues('date') !== suggestedDate.current;
    const isNewlyRead = !!printedDate && printedDate !== suggestedDate.current;
    suggestedDate.current = printedDate ?? defaultDate;
    if (isNewlyRead || !isDateEdited) {
      setValue('date', suggestedDate.current);
    }
  }, [printedDate, defaultDate, getValues, setValue]);

  function suggestTitle([firstRow, ...otherRows]: PrintedRow[]): string {
    if (!firstRow) {
      return '';
    }
    const name = matchAnalyte(firstRow)?.name[language] ?? firstRow.test;
    return otherRows.length > 0
      ? t('records.form.suggestedTitle', {name, count: otherRows.length})
      : name;
  }

  function fillForm({rows}: Reading): void {
    if (!presetType && !dirtyFields.type) {
      setValue('type', rows.length > 0 ? 'lab_report' : 'document');
    }
    if (!dirtyFields.title) {
      setValue('title', suggestTitle(rows));
    }
    form.editor.loadRows(rows);
  }

  const fileUpload = useFileUpload(
    ({fileUrl}, options) =>
      client.request(
        recordRoutes.getRecordDraft,
        {params: {id: memberId}, query: {fileUrl}},
        options,
      ),
    newDraft => {
      setDraft(newDraft);
      fillForm(newDraft.reading);
    },
  );

  return {draft, fileUpload, form};
}
