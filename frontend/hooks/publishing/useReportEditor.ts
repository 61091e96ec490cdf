import {
  reportRoutes,
  type ReportConfirmations,
  type ReportDraft,
} from '@kushalam/domain/contract/reports';
import {toReportRow} from '@kushalam/domain/results/row';
import {useState} from 'react';
import {hasErrorCode} from '../../utils/apiError';
import {useFileUpload, type FileUpload} from '../records/useFileUpload';
import {useApiMutation} from '../useApiMutation';
import {useServices} from '../useServices';
import type {ReportPurpose} from './useReportDraft';
import {useRowEditor, type RowEditor} from './useRowEditor';

/** What the lab confirms or adds in the last step before publishing. */
export interface ReviewAnswers extends Partial<ReportConfirmations> {
  pendingTestIds?: string[];
  /** By row key. An entry overrides the row's own mark. */
  criticalDecisions?: Record<string, boolean>;
  reason?: string;
}

export interface ReportEditor {
  /** The chosen file with its reading and checks. */
  upload: ReportDraft['upload'];
  fileUpload: FileUpload;
  rowEditor: RowEditor;
  submitReport: (answers: ReviewAnswers) => void;
  isSubmitting: boolean;
  submitError: unknown;
  hasUnsavedChanges: boolean;
}

export function useReportEditor(
  draft: ReportDraft,
  purpose: ReportPurpose,
  onSuccess: () => void,
): ReportEditor {
  const {client} = useServices();
  const params = {id: draft.bookingId};
  const rowEditor = useRowEditor(draft.rows);
  // A refetch of `draft` must not move the version that the rows were loaded from.
  const [published] = useState(draft.published);
  const [upload, setUpload] = useState(draft.upload);
  const publication = useApiMutation(reportRoutes.publishReport, {onSuccess});
  const correction = useApiMutation(reportRoutes.correctReport, {onSuccess});
  const mutation = purpose === 'publish' ? publication : correction;

  const fileUpload = useFileUpload(
    ({fileUrl}, options) =>
      client.request(
        reportRoutes.getReportDraft,
        {params, query: {fileUrl, purpose}},
        options,
      ),
    fileDraft => {
      setUpload(fileDraft.upload);
      rowEditor.loadRows(fileDraft.rows);
      mutation.reset();
    },
  );

  // The same file may have been published for another patient since it was read.
  function onError(error: Error): void {
    if (upload && hasErrorCode(error, 'report_file_duplicate')) {
      setUpload({...upload, isPublishedForAnotherPatient: true});
    }
  }

  function submitReport({
    criticalDecisions = {},
    pendingTestIds,
    reason,
    ...confirmations
  }: ReviewAnswers): void {
    const fileUrl = upload?.file.fileUrl;
    const rows = rowEditor.rows.map(row =>
      toReportRow({
        ...row,
        isCritical: criticalDecisions[row.key] ?? row.isCritical,
      }),
    );
    if (purpose === 'publish' && fileUrl) {
      publication.mutate(
        {
          params,
          body: {...confirmations, fileUrl, rows, pendingTestIds, reason},
        },
        {onError},
      );
    } else if (purpose === 'correct' && published && reason) {
      correction.mutate(
        {
          params,
          body: {
            ...confirmations,
            fileUrl,
            rows,
            reason,
            baseVersion: published.version,
          },
        },
        {onError},
      );
    }
  }

  const isSubmitting = mutation.isPending || mutation.isSuccess;
  return {
    upload,
    fileUpload,
    rowEditor,
    submitReport,
    isSubmitting,
    submitError: mutation.error,
    hasUnsavedChanges: rowEditor.isEdited || upload !== null,
  };
}
