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
import {useState} from 'react';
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
  const {dirtyFields} = form.fields.formState;

  function suggestTitle([firstRow, ...otherRows]: PrintedRow[]): string {
    if (!firstRow) {
      return '';
    }
    const name = matchAnalyte(firstRow)?.name[language] ?? firstRow.test;
    return otherRows.length > 0
      ? t('records.form.suggestedTitle', {name, count: otherRows.length})
      : name;
  }

  function fillForm({rows, collectedOn}: Reading): void {
    const isLabReport = rows.length > 0;
    if (!presetType && !dirtyFields.type) {
      form.fields.setValue('type', isLabReport ? 'lab_report' : 'document');
    }
    if (!dirtyFields.title) {
      form.fields.setValue('title', suggestTitle(rows));
    }
    // Today's date would put an old report at the wrong end of its trends, so it is never assumed.
    if (collectedOn || !dirtyFields.date) {
      form.fields.setValue('date', collectedOn ?? (isLabReport ? '' : today));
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
