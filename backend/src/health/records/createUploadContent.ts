import type {Gender} from '@kushalam/domain/contract/fields';
import {getFileId} from '@kushalam/domain/contract/files';
import type {HealthRecord} from '@kushalam/domain/contract/records';
import type {PrintedRow} from '@kushalam/domain/results/row';
import {fromIndiaTime, toIndiaDate} from '@kushalam/domain/time';
import {createFieldProblem} from '../../platform/problemError';
import {createResult, hasValue} from '../results/storeResults';
import type {RecordContent} from './writeRecord';

interface UploadFields extends Pick<HealthRecord, 'type' | 'title' | 'date'> {
  fileUrl: string;
  rows?: PrintedRow[];
}

/** Validates what the family entered for an upload and judges its rows. */
export function createUploadContent(
  {type, title, date, fileUrl, rows = []}: UploadFields,
  gender: Gender | null,
  now: Date,
): RecordContent {
  if (date > toIndiaDate(now)) {
    throw createFieldProblem('date', 'future_date');
  }
  const results = rows
    .filter(hasValue)
    .map(row => ({...createResult(row, gender), collectedOn: date}));
  if (results.length > 0 && type !== 'lab_report') {
    throw createFieldProblem('type', 'rows_need_lab_report');
  }
  return {
    type,
    title,
    localizedTitle: null,
    date,
    providerName: null,
    fileId: getFileId(fileUrl),
    issuedAt: fromIndiaTime(date),
    results,
  };
}
