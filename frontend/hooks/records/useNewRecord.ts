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
    draft?.reading.collectedOn,
  );
  const {formState, setValue} = form.fields;
  const {dirtyFields} = formState;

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
