import {
  recordRoutes,
  type HealthRecord,
  type RecordDraft,
} from '@kushalam/domain/contract/records';
import type {Reading} from '@kushalam/domain/results/reading';
import {toIndiaDate} from '@kushalam/domain/time';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../useApiMutation';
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
  onCreated: (record: HealthRecord) => void,
): NewRecord {
  const {t} = useTranslation();
  const {client} = useServices();
  const today = toIndiaDate(useNow());
  const [draft, setDraft] = useState<RecordDraft | null>(null);
  const creation = useApiMutation(recordRoutes.createRecord, {
    onSuccess: onCreated,
  });

  const form = useRecordForm(
    {title: '', type: 'document', date: today, results: []},
    submission =>
      creation.mutateAsync({
        body: {...submission, memberId, fileUrl: draft?.file.fileUrl ?? ''},
      }),
  );
  const {dirtyFields} = form.fields.formState;

  function fillForm({rows, collectedOn}: Reading): void {
    const isLabReport = rows.length > 0;
    if (!dirtyFields.type) {
      form.fields.setValue('type', isLabReport ? 'lab_report' : 'document');
    }
    if (!dirtyFields.title) {
      form.fields.setValue(
        'title',
        isLabReport ? t('records.types.lab_report') : '',
      );
    }
    // Today's date would put an old report at the wrong end of its trends, so it is never assumed.
    if (collectedOn || !dirtyFields.date) {
      form.fields.setValue('date', collectedOn ?? (isLabReport ? '' : today));
    }
    form.editor.loadRows(rows);
  }

  const fileUpload = useFileUpload(
    ({fileUrl}, signal) =>
      client.request(
        recordRoutes.getRecordDraft,
        {params: {id: memberId}, query: {fileUrl}},
        {signal},
      ),
    newDraft => {
      setDraft(newDraft);
      fillForm(newDraft.reading);
    },
  );

  return {draft, fileUpload, form};
}
